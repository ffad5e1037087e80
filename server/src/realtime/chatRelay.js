import { readAudience, readCounter, readNews } from '../services/chat/live.js';
import { emitToUsers } from './rooms.js';

// Per socket server and channel: the changes after `from`, up to `to`, have been sent on.
// `heard` is the lowest change that was announced since the last read.
const feedsByServer = new WeakMap();

function feedOf(io, { orgId, channelId, changeNo }) {
  if (!feedsByServer.has(io)) feedsByServer.set(io, new Map());
  const feeds = feedsByServer.get(io);
  const key = `${orgId}:${channelId}`;
  if (!feeds.has(key))
    feeds.set(key, { orgId, channelId, from: changeNo - 1, to: changeNo - 1, heard: Infinity });
  return feeds.get(key);
}

/** The socket events that a row stands for, each under the change number that caused it. */
function eventsOf({ reactedNo, ...message }) {
  const names = new Map([
    [message.changeNo, 'message:update'],
    [reactedNo ?? message.position, 'message:react'],
    [message.position, message.parentId ? 'thread:reply' : 'message:new'],
  ]);
  return [...names].map(([changeNo, name]) => ({ changeNo, name, message }));
}

function emitNews(io, feed, { messages, memberIds }, isUnsent) {
  messages
    .flatMap(eventsOf)
    .filter(({ changeNo }) => isUnsent(changeNo))
    .sort((left, right) => left.changeNo - right.changeNo)
    .forEach(({ name, message }) => emitToUsers(io, feed.orgId, memberIds, name, message));
  feed.to = messages.at(-1)?.changeNo ?? feed.to;
}

async function sendOn(context, io, feed) {
  const { from, to, heard } = feed;
  feed.heard = Infinity;
  const since = heard <= from ? heard - 1 : to;
  const news = await readNews(context, feed, since);
  emitNews(io, feed, news, (changeNo) => changeNo > to || (changeNo > since && changeNo <= from));
  feed.from = Math.min(from, since);

  // A counter goes back when a backup is restored.
  if (news.messages.length === 0 && (await readCounter(context, feed)) < to && heard <= to)
    Object.assign(feed, { from: heard - 1, to: heard - 1, heard });
}

/**
 * Announcements from several processes can overtake each other, so one only says that there is
 * news. A channel's changes are then read, one batch at a time, and sent in the counter's order.
 * The very next change needs no reading if it was made here, and its news is `atHand`.
 */
export async function relayChatChange(context, io, event, atHand) {
  const feed = feedOf(io, event);
  if (atHand && !feed.busy && event.changeNo === feed.to + 1) {
    emitNews(io, feed, atHand, (changeNo) => changeNo >= event.changeNo);
    return;
  }
  feed.heard = Math.min(feed.heard, event.changeNo);
  if (feed.busy) return;
  feed.busy = true;
  try {
    while (feed.heard < Infinity) await sendOn(context, io, feed);
  } finally {
    feed.busy = false;
  }
}

export async function relayTyping(context, io, { orgId, channelId, parentId, userId }) {
  const memberIds = await readAudience(context, { orgId, channelId });
  const others = memberIds.filter((id) => id !== userId);
  emitToUsers(io, orgId, others, 'typing', { channelId, parentId, userId });
}
