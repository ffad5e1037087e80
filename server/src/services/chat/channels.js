import { randomUUID } from 'node:crypto';
import { directIdOf } from '@turna/common/chat/directId';
import { mayRemoveMembers } from '@turna/common/chat/rules';
import { forbidden, idTaken, invalid } from '../../core/errors.js';
import { wholeList } from '../../core/paging.js';
import { insertChannel, listChannelsOf, updateChannel } from '../../repositories/chat/channels.js';
import {
  advanceReadPosition,
  countUsers,
  deleteMember,
  insertMembers,
  listActiveMemberIds,
  setMuted,
} from '../../repositories/chat/members.js';
import { deleteMentionsUpTo } from '../../repositories/chat/mentions.js';
import { listChatMessagesById } from '../../repositories/chat/messages.js';
import { hint } from '../hints.js';
import { lockChannel, requireChannel } from './access.js';
import { announceChange } from './live.js';

async function channelsOf(space, { orgId, userId }, onlyId) {
  const channels = await listChannelsOf(space, userId, onlyId);
  const lastIds = channels.flatMap(({ lastMessageId }) => lastMessageId ?? []);
  const lastMessages = await listChatMessagesById(space, lastIds);
  const byId = new Map(lastMessages.map((message) => [message.id, message]));
  return channels.map(({ lastMessageId, ...channel }) => ({
    ...channel,
    orgId,
    lastMessage: byId.get(lastMessageId) ?? null,
  }));
}

const channelOf = async (space, actor, channelId) => (await channelsOf(space, actor, channelId))[0];

const hintMembers = async (space, channelId) =>
  hint(space, 'chat', await listActiveMemberIds(space, channelId));

function refuseIfDirect({ type }) {
  if (type === 'direct') throw invalid('id', 'Doğrudan mesajın adı ve üyeleri değiştirilemez');
}

async function admit(space, channelId, userIds) {
  if ((await countUsers(space, userIds)) < new Set(userIds).size)
    throw invalid('memberIds', 'Üyeler kurum rehberinden seçilmeli');
  await insertMembers(space, channelId, userIds);
  await hintMembers(space, channelId);
}

function idOfNew({ id = randomUUID(), type, memberIds }) {
  if (type !== 'direct') return id;
  if (memberIds.length !== 2) throw invalid('memberIds', 'Doğrudan mesaj için bir kişi seçin');
  return directIdOf(...memberIds);
}

export const listChannels = ({ db }, actor) =>
  db.readSpace(actor.orgId, async (space) => wholeList(await channelsOf(space, actor)));

export const readChannel = ({ db }, actor, channelId) =>
  db.readSpace(actor.orgId, async (space) => {
    await requireChannel(space, actor, channelId);
    return channelOf(space, actor, channelId);
  });

/** A repeat gives a channel back to its creator, and a direct conversation to either of its pair. */
export const createChannel = ({ db }, actor, { type = 'channel', ...wanted }) =>
  db.inSpace(actor.orgId, async (space) => {
    const memberIds = [...new Set([actor.userId, ...wanted.memberIds])];
    const id = idOfNew({ ...wanted, type, memberIds });
    if (await insertChannel(space, { ...wanted, id, type, createdBy: actor.userId })) {
      await admit(space, id, memberIds);
      announceChange(space, { channelId: id, changeNo: 0 });
    }
    const channel = await channelOf(space, actor, id);
    if (type !== 'direct' && channel?.createdBy !== actor.userId) throw idTaken();
    return channel;
  });

export const changeChannel = ({ db }, actor, channelId, { muted, ...details }) =>
  db.inSpace(actor.orgId, async (space) => {
    const channel = await lockChannel(space, actor, channelId);
    if (Object.keys(details).length > 0) {
      refuseIfDirect(channel);
      await updateChannel(space, { ...channel, ...details });
      await hintMembers(space, channelId);
    }
    if (muted !== undefined) {
      await setMuted(space, channelId, actor.userId, muted);
      hint(space, 'chat', [actor.userId]);
    }
    return channelOf(space, actor, channelId);
  });

export const addMembers = ({ db }, actor, channelId, { memberIds }) =>
  db.inSpace(actor.orgId, async (space) => {
    refuseIfDirect(await lockChannel(space, actor, channelId));
    await admit(space, channelId, memberIds);
    return channelOf(space, actor, channelId);
  });

export const removeMember = ({ db }, actor, channelId, userId) =>
  db.inSpace(actor.orgId, async (space) => {
    const channel = await lockChannel(space, actor, channelId);
    refuseIfDirect(channel);
    const memberIds = await listActiveMemberIds(space, channelId);
    if (userId !== actor.userId && !mayRemoveMembers(actor.userId, channel, memberIds))
      throw forbidden('Üyeleri yalnızca kanalın kurucusu çıkarabilir');
    await deleteMember(space, channelId, userId);
    hint(space, 'chat', memberIds);
  });

/** With `parentId` it is a thread that was read, which only clears its mentions and replies. */
export const markRead = ({ db }, actor, channelId, mark) =>
  db.inSpace(actor.orgId, async (space) => {
    await requireChannel(space, actor, channelId);
    if (!mark.parentId) await advanceReadPosition(space, channelId, actor.userId, mark.position);
    await deleteMentionsUpTo(space, channelId, actor.userId, mark);
    const { position, parentId = null } = mark;
    space.announce('chatRead', { userId: actor.userId, channelId, parentId, position });
  });
