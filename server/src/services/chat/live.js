import { listActiveMemberIds } from '../../repositories/chat/members.js';
import { listChatChanges, readChannelChangeNo } from '../../repositories/chat/messages.js';
import { requireChannel } from './access.js';

/** `news`, if given, is what readNews would find from this change on. */
export const announceChange = (space, { channelId, changeNo }, news) =>
  space.announce('chatChanged', { channelId, changeNo }, news);

export const announceTyping = ({ db }, actor, { channelId, parentId = null }) =>
  db.inSpace(actor.orgId, async (space) => {
    await requireChannel(space, actor, channelId);
    space.announce('typing', { channelId, parentId, userId: actor.userId });
  });

export const readAudience = ({ db }, { orgId, channelId }) =>
  db.readSpace(orgId, (space) => listActiveMemberIds(space, channelId));

export const readCounter = ({ db }, { orgId, channelId }) =>
  db.readSpace(orgId, (space) => readChannelChangeNo(space, channelId));

/** Members are read after the messages, so that nobody gets what was written once they were out. */
export const readNews = ({ db }, { orgId, channelId }, since) =>
  db.readSpace(orgId, async (space) => ({
    messages: await listChatChanges(space, channelId, { since }),
    memberIds: await listActiveMemberIds(space, channelId),
  }));
