import { createChannel, listChannels, markRead } from '@turna/server/services/chat/channels';
import { sendChatMessage, toggleReaction } from '@turna/server/services/chat/messages';
import { searchMessages } from '@turna/server/services/mail/search';
import { demoConversations } from './conversations.js';

export async function seedChat(context, people) {
  if ((await listChannels(context, people.deniz)).items.length > 0) return;
  const named = (names) => names.split(' ').map((name) => people[name]);

  const findMailId = async (owner, q) =>
    (await searchMessages(context, owner, { q, limit: 1 })).items[0].id;

  async function write(place, [minutesAgo, author, text, more = {}]) {
    const { reactions = {}, replies = [], mail } = more;
    const mailId = mail && (await findMailId(people[author], mail));
    const createdAt = new Date(Date.now() - minutesAgo * 60_000);
    const message = await sendChatMessage(context, people[author], {
      ...place,
      text,
      mailId,
      createdAt,
    });
    for (const [emoji, givers] of Object.entries(reactions)) {
      for (const giver of named(givers))
        await toggleReaction(context, giver, { messageId: message.id, emoji });
    }
    for (const reply of replies) await write({ ...place, parentId: message.id }, reply);
    return message.position;
  }

  for (const { members, messages, unread = 0, ...details } of demoConversations) {
    const actors = named(members);
    const { id: channelId } = await createChannel(context, actors[0], {
      ...details,
      type: details.name ? 'channel' : 'direct',
      memberIds: actors.map(({ userId }) => userId),
    });
    const positions = [0];
    for (const message of messages) positions.push(await write({ channelId }, message));
    for (const actor of actors) {
      const position = positions.at(actor === people.deniz ? -1 - unread : -1);
      await markRead(context, actor, channelId, { position });
    }
  }
}
