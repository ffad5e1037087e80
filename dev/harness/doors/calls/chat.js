import { PRIVATE, unique } from '../world.js';
import { CROSSED, on, own, REFUSED, SEEN_ONLY, TAKEN_ID } from './shapes.js';

/** A call on a channel that holds a message. */
const onChannel = (moreFor) => async (world) => {
  const { channelId } = await world.make.chatMessage();
  return { params: { id: channelId, userId: world.partner.id }, ...moreFor?.(world) };
};

/** A message that names something private, in a channel that everyone is in. */
const inHall =
  (borrow, more) =>
  async ({ idOf }) => ({
    body: { channelId: await idOf.hall(), text: 'Bakın', ...(await borrow(idOf)) },
    others: REFUSED,
    ...more,
  });

const onHallMessage =
  (body) =>
  async ({ owner, make }) => ({
    params: { id: (await owner.say(await make.hall(), 'Günaydın')).id },
    body,
    ...SEEN_ONLY,
  });

const throughHall =
  (key) =>
  async ({ idOf }) => ({
    params: { id: await idOf.hall() },
    query: { [key]: await idOf.chatMessage() },
    ...CROSSED,
  });

export const chatCalls = {
  'POST /channels': [
    () => ({ body: { name: unique() }, others: 'own' }),
    async ({ idOf }) => ({ body: { id: await idOf.channel(), name: unique() }, ...TAKEN_ID }),
  ],
  'GET /channels/:id': onChannel(),
  'PATCH /channels/:id': onChannel(() => ({ body: { name: unique(), muted: true } })),
  'POST /channels/:id/members': onChannel(({ partner }) => ({ body: { memberIds: [partner.id] } })),
  'DELETE /channels/:id/members/:userId': onChannel(),
  'POST /channels/:id/read': onChannel(() => ({ body: { position: 1 } })),
  'GET /channels/:id/messages': [onChannel(), throughHall('parentId'), throughHall('around')],
  'GET /channels/:id/changes': onChannel(() => ({ query: { since: 0 } })),
  'GET /chat/search': own({ query: { q: PRIVATE } }),
  'GET /chat/messages/:id/mail': on('sharedMail'),
  'GET /chat/messages/:id/mail/images/:number': on('sharedMail', { params: { number: 0 } }),
  'PATCH /chat/messages/:id': [
    on('chatMessage', { body: { text: 'Düzelttim' } }),
    onHallMessage({ text: 'Düzelttim' }),
  ],
  'DELETE /chat/messages/:id': [on('chatMessage'), onHallMessage()],
  'GET /chat/files/:id': on('chatFile'),
  'GET /chat/files/:id/thumbnail': on('chatFile'),

  'message:send': [
    async ({ idOf }) => ({ body: { channelId: await idOf.channel(), text: 'Merhaba' } }),
    inHall(async (idOf) => ({ mailId: await idOf.mail() })),
    inHall(async (idOf) => ({ attachmentIds: [await idOf.upload()] })),
    inHall(async (idOf) => ({ id: await idOf.chatMessage() }), CROSSED),
    inHall(async (idOf) => ({ parentId: await idOf.chatMessage() }), CROSSED),
  ],
  'react:toggle': async ({ idOf }) => ({
    body: { messageId: await idOf.chatMessage(), emoji: '👍' },
  }),
  typing: async ({ idOf }) => ({ body: { channelId: await idOf.channel() } }),
};
