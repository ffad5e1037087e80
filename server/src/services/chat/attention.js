import { findMentions } from '@turna/common/chat/mentions';
import { gistOf } from '@turna/common/chat/rules';
import { listActiveMembers } from '../../repositories/chat/members.js';
import {
  deleteMentionsExcept,
  deleteUnreadOf,
  insertUnreadMentions,
  insertUnreadReplies,
} from '../../repositories/chat/mentions.js';
import { hint } from '../hints.js';
import { notify } from '../notifications.js';

function mentionedIn({ text, authorId }, members) {
  const groups = new Set(findMentions(text, members).map(({ userIds }) => userIds));
  return [...groups].flat().filter((id) => id !== authorId);
}

const targetOf = ({ id, channelId, parentId }) =>
  parentId
    ? { type: 'thread', id: parentId, channelId, messageId: id }
    : { type: 'conversation', id: channelId, messageId: id };

async function alert(space, { channel, message, members, mentionedIds, followerIds = [] }) {
  if (mentionedIds.length > 0) await insertUnreadMentions(space, message, mentionedIds);
  const concerned = new Set([...mentionedIds, ...followerIds]);
  const userIds = members
    .filter(({ id, muted }) => concerned.has(id) && !muted && id !== message.authorId)
    .map(({ id }) => id);
  if (userIds.length === 0) return;

  const author = members.find(({ id }) => id === message.authorId)?.displayName;
  await notify(space, userIds, {
    module: 'chat',
    title: [author, channel.name && `#${channel.name}`].filter(Boolean).join(' · '),
    body: gistOf(message),
    target: targetOf(message),
  });
}

async function markReplyUnread(space, { message, members, mentionedIds, followerIds }) {
  const unnamed = new Set(followerIds);
  for (const id of [message.authorId, ...mentionedIds]) unnamed.delete(id);
  const userIds = members.filter(({ id }) => unnamed.has(id)).map(({ id }) => id);
  if (userIds.length === 0) return;
  await insertUnreadReplies(space, message, userIds);
  hint(space, 'chat', userIds);
}

/** Tells those whom a new message concerns: the other of a pair, the mentioned, and a thread's writers. */
export async function drawAttention(space, channel, message, threadWriterIds) {
  const direct = channel.type === 'direct';
  if (!direct && !message.parentId && !message.text.includes('@')) return;
  const members = await listActiveMembers(space, channel.id);
  const followerIds = direct ? members.map(({ id }) => id) : threadWriterIds;
  const mentionedIds = mentionedIn(message, members);
  const news = { channel, message, members, mentionedIds, followerIds };
  if (message.parentId) await markReplyUnread(space, news);
  await alert(space, news);
}

/** After an edit or a deletion: drops the mentions that are gone, and tells the newly mentioned. */
export async function redrawAttention(space, channel, before, message) {
  if (message.deleted) await deleteUnreadOf(space, message.id);
  if (message.deleted || !(before.text + message.text).includes('@')) return;
  const members = await listActiveMembers(space, channel.id);
  const earlier = new Set(mentionedIn(before, members));
  const current = mentionedIn(message, members);
  await deleteMentionsExcept(space, message.id, current);
  const mentionedIds = current.filter((id) => !earlier.has(id));
  await alert(space, { channel, message, members, mentionedIds });
}
