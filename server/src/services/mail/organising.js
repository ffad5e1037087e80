import { canHold, isBin } from '@turna/common/folders';
import { invalid } from '../../core/errors.js';
import { readChangeNo } from '../../repositories/mail/mailboxes.js';
import { findMessageRow } from '../../repositories/mail/messages.js';
import {
  listIdsInBins,
  listIdsInFolder,
  updateMessages,
} from '../../repositories/mail/organising.js';
import { hint } from '../hints.js';
import { assessAgain } from '../today/assessment.js';
import { beginMailboxChange } from './changes.js';
import { requireFolder } from './folders.js';
import { noSuchMessage } from './messages.js';
import { removeMessages } from './store.js';

async function finishMove(space, messages, folder) {
  if (!messages.every((message) => canHold(folder, message)))
    throw invalid('folderId', 'Bu ileti bu klasöre taşınamaz');

  const fromJunk = messages.filter(({ formerKind }) => formerKind === 'junk');
  // Bugün leaves out the to-dos of junk.
  if (fromJunk.length > 0 || folder.kind === 'junk') hint(space, 'today', [folder.userId]);
  if (isBin(folder)) return;
  for (const message of fromJunk) {
    if (message.state === 'received' && !message.aiSummary) await assessAgain(space, message);
  }
}

async function applyChanges(space, userId, ids, changes) {
  const changeNo = await beginMailboxChange(space, userId);
  const folder = changes.folderId && (await requireFolder(space, userId, changes.folderId));
  const messages = await updateMessages(space, userId, ids, { ...changes, changeNo });
  if (messages.length === 0) throw noSuchMessage();
  if (folder) await finishMove(space, messages, folder);
  return { changeNo };
}

async function removeFrom(space, userId, findIds) {
  // Locked first, so that nothing is rescued between being listed and being deleted.
  await beginMailboxChange(space, userId);
  await removeMessages(space, userId, await findIds());
  return { changeNo: await readChangeNo(space, userId) };
}

export const changeMessage = ({ db }, actor, messageId, changes) =>
  db.inSpace(actor.orgId, async (space) => {
    await applyChanges(space, actor.userId, [messageId], changes);
    return findMessageRow(space, actor.userId, messageId);
  });

/** Some may have been deleted on another device meanwhile; the rest still change. */
export const changeMessages = ({ db }, actor, { ids, ...changes }) =>
  db.inSpace(actor.orgId, (space) => applyChanges(space, actor.userId, ids, changes));

export const markFolderRead = ({ db }, actor, folderId, scope) =>
  db.inSpace(actor.orgId, async (space) => {
    const changeNo = await beginMailboxChange(space, actor.userId);
    await requireFolder(space, actor.userId, folderId);
    const ids = await listIdsInFolder(space, folderId, { ...scope, unreadOnly: true });
    await updateMessages(space, actor.userId, ids, { read: true, changeNo });
    return { changeNo };
  });

export const deleteForGood = ({ db }, { orgId, userId }, { ids }) =>
  db.inSpace(orgId, (space) => removeFrom(space, userId, () => listIdsInBins(space, userId, ids)));

export const emptyFolder = ({ db }, { orgId, userId }, folderId, scope) =>
  db.inSpace(orgId, async (space) => {
    if (!isBin(await requireFolder(space, userId, folderId)))
      throw invalid('id', 'Yalnızca Çöp Kutusu ve Gereksiz boşaltılabilir');
    return removeFrom(space, userId, () => listIdsInFolder(space, folderId, scope));
  });
