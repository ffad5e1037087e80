import { randomUUID } from 'node:crypto';

const EVENTS = ['message:new', 'thread:reply', 'message:react', 'message:update', 'typing'];

/** A signed-in user with an open socket. `heard` collects its chat events as `{ event, ...payload }`. */
export async function chatter(user, serverUrl) {
  const socket = await user.connect(serverUrl);
  const heard = [];
  for (const event of EVENTS) socket.on(event, (payload) => heard.push({ event, ...payload }));
  return {
    ...user,
    socket,
    heard,
    say: ({ id: channelId }, text, more) =>
      socket.emitWithAck('message:send', { id: randomUUID(), channelId, text, ...more }),
    react: ({ id: messageId }, emoji, on) =>
      socket.emitWithAck('react:toggle', { messageId, emoji, on }),
    openChannel: (name, ...members) =>
      user.post('/channels', { name, memberIds: members.map(({ id }) => id) }),
    openDirect: ({ id }) => user.post('/channels', { type: 'direct', memberIds: [id] }),
    historyOf: async ({ id }) =>
      (await user.get(`/channels/${id}/messages?limit=200`)).items.reverse(),
  };
}
