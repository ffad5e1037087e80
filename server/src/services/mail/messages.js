import { id, instant } from '@turna/common/schemas/fields';
import { z } from 'zod';
import { notFound } from '../../core/errors.js';
import { readCursor, toPage } from '../../core/paging.js';
import { findAttachment } from '../../repositories/mail/attachments.js';
import { readChangeNo } from '../../repositories/mail/mailboxes.js';
import {
  findMessage,
  findMessageRow,
  listMessagesChangedSince,
  listMessagesInFolder,
  updateMessage,
} from '../../repositories/mail/messages.js';
import { listIdsRemovedSince } from '../../repositories/mail/removals.js';
import { assessAgain } from '../today/assessment.js';
import { beginMailboxChange } from './changes.js';
import { requireFolder } from './folders.js';

const MOST_CHANGES = 500;

const position = z.tuple([instant, id]);
const noSuchMessage = () => notFound('İleti bulunamadı');

// The counter is read before the rows: a change in between is then listed again later, never missed.
export const listMessages = ({ db }, actor, { folderId, priority, limit, cursor }) =>
  db.inSpace(actor.orgId, async (space) => {
    await requireFolder(space, actor.userId, folderId);
    const changeNo = await readChangeNo(space, actor.userId);
    const before = readCursor(cursor, position);
    const rows = await listMessagesInFolder(space, {
      folderId,
      priority,
      before,
      limit: limit + 1,
    });
    return { ...toPage(rows, limit, (row) => [row.receivedAt, row.id]), changeNo };
  });

export const listChanges = ({ db }, actor, { since }) =>
  db.inSpace(actor.orgId, async (space) => {
    const changeNo = await readChangeNo(space, actor.userId);
    const range = { since, limit: MOST_CHANGES + 1 };
    const items = await listMessagesChangedSince(space, actor.userId, range);
    const removedIds = await listIdsRemovedSince(space, actor.userId, range);
    // A device can be ahead of the server after a backup was restored.
    const reload = items.length + removedIds.length > MOST_CHANGES || since > changeNo;
    return reload
      ? { items: [], removedIds: [], changeNo, reload }
      : { items, removedIds, changeNo, reload };
  });

export async function readMessageRow({ db }, actor, messageId) {
  const row = await db.inSpace(actor.orgId, (space) =>
    findMessageRow(space, actor.userId, messageId),
  );
  if (!row) throw noSuchMessage();
  return row;
}

/** Reading a message does not mark it read. It does give a failed summary another try. */
export const readMessage = ({ db }, actor, messageId) =>
  db.inSpace(actor.orgId, async (space) => {
    const message = await findMessage(space, actor.userId, messageId);
    if (!message) throw noSuchMessage();
    if (message.aiStatus === 'failed') await assessAgain(space, message);
    return message;
  });

export const changeMessage = ({ db }, actor, messageId, changes) =>
  db.inSpace(actor.orgId, async (space) => {
    const changeNo = await beginMailboxChange(space, actor.userId);
    if (changes.folderId) await requireFolder(space, actor.userId, changes.folderId);
    const message = await updateMessage(space, actor.userId, messageId, { ...changes, changeNo });
    if (!message) throw noSuchMessage();
    return message;
  });

export async function readAttachment({ db, gateways }, actor, attachmentId) {
  const attachment = await db.inSpace(actor.orgId, (space) =>
    findAttachment(space, actor.userId, attachmentId),
  );
  if (!attachment) throw notFound('Ek bulunamadı');
  return { ...attachment, content: await gateways.files.read(attachment.storageKey) };
}
