import { notFound } from '../../core/errors.js';
import { findJoinedChannel, lockJoinedChannel } from '../../repositories/chat/channels.js';
import { findChatMessage } from '../../repositories/chat/messages.js';

export const noSuchMessage = () => notFound('Mesaj bulunamadı');

function found(channel) {
  if (!channel) throw notFound('Sohbet bulunamadı');
  return channel;
}

export const requireChannel = (space, actor, channelId) =>
  findJoinedChannel(space, actor.userId, channelId).then(found);

/** Every change to a channel's members or messages starts here, so they happen one at a time. */
export const lockChannel = (space, actor, channelId) =>
  lockJoinedChannel(space, actor.userId, channelId).then(found);

/** Locks a message's channel, and gives both as they then stand. */
export async function lockMessage(space, actor, messageId) {
  const sighted = await findChatMessage(space, messageId);
  const channel = sighted && (await lockJoinedChannel(space, actor.userId, sighted.channelId));
  if (!channel) throw noSuchMessage();
  return { channel, message: await findChatMessage(space, messageId) };
}

export async function requireMessageIn(space, channelId, messageId) {
  const message = await findChatMessage(space, messageId);
  if (message?.channelId !== channelId) throw noSuchMessage();
  return message;
}

export async function requireReadableMessage(space, userId, messageId) {
  const message = await findChatMessage(space, messageId);
  if (!message || !(await findJoinedChannel(space, userId, message.channelId)))
    throw noSuchMessage();
}
