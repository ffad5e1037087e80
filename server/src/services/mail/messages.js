import { mailboxLimits } from '@turna/common/limits';
import { id, instant } from '@turna/common/schemas/fields';
import { glimpsesOf } from '@turna/common/search/mail';
import { z } from 'zod';
import { notFound } from '../../core/errors.js';
import { readCursor, toPage, wholeList } from '../../core/paging.js';
import { findSharedAttachment } from '../../repositories/chat/sharedMails.js';
import { findAttachment } from '../../repositories/mail/attachments.js';
import { readChangeNo } from '../../repositories/mail/mailboxes.js';
import {
  findMessage,
  findMessageRow,
  listMessagesChangedSince,
  listMessagesInFolder,
  listRowsWithText,
  listThreadIds,
  listWholeMessages,
} from '../../repositories/mail/messages.js';
import { listIdsRemovedSince } from '../../repositories/mail/removals.js';
import { hurryAssessment } from '../today/assessment.js';
import { noSuchFolder } from './folders.js';

const MOST_CHANGES = 500;
const BODY_BYTES_AT_ONCE = 2 * 1024 * 1024;
const OPENING_LENGTH = 500;

export const position = z.tuple([instant, id]);
export const noSuchMessage = () => notFound('İleti bulunamadı');

// The counter is read before the rows: a change in between is then listed again later, never missed.
export const listMessages = ({ db }, actor, { folderId, priority, limit, cursor }) =>
  db.readSpace(actor.orgId, async (space) => {
    const before = readCursor(cursor, position);
    const [changeNo, rows] = await Promise.all([
      readChangeNo(space, actor.userId, folderId),
      listMessagesInFolder(space, { folderId, priority, before, limit: limit + 1 }),
    ]);
    if (changeNo === undefined) throw noSuchFolder();
    return { ...toPage(rows, limit, (row) => [row.receivedAt, row.id]), changeNo };
  });

export const listChanges = ({ db }, actor, { since }) =>
  db.readSpace(actor.orgId, async (space) => {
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
  const row = await db.readSpace(actor.orgId, (space) =>
    findMessageRow(space, actor.userId, messageId),
  );
  if (!row) throw noSuchMessage();
  return row;
}

/** Reading a message does not mark it read. It does give a failed summary another try. */
export async function readMessage({ db }, { orgId, userId }, messageId) {
  const message = await db.readSpace(orgId, (space) => findMessage(space, userId, messageId));
  if (!message) throw noSuchMessage();
  if (message.aiStatus !== 'done')
    await db.inSpace(orgId, (space) => hurryAssessment(space, message));
  return message;
}

/** For keeping on a device: nothing is marked or tried again. Ask anew for any that are left out. */
export async function listBodies({ db }, actor, { ids }) {
  return wholeList(
    await db.readSpace(actor.orgId, (space) =>
      listWholeMessages(space, actor.userId, ids, BODY_BYTES_AT_ONCE),
    ),
  );
}

export const listConversation = ({ db }, actor, messageId) =>
  db.readSpace(actor.orgId, async (space) => {
    const message = await findMessageRow(space, actor.userId, messageId);
    if (!message) throw noSuchMessage();
    const ids = await listThreadIds(space, message, mailboxLimits.conversationRows);
    const rows = await listRowsWithText(space, ids, OPENING_LENGTH);
    return wholeList(glimpsesOf(rows, ''));
  });

export async function readAttachment({ db, gateways }, actor, attachmentId) {
  const attachment = await db.readSpace(
    actor.orgId,
    async (space) =>
      (await findAttachment(space, actor.userId, attachmentId)) ??
      findSharedAttachment(space, actor.userId, attachmentId),
  );
  if (!attachment) throw notFound('Ek bulunamadı');
  return { ...attachment, content: await gateways.files.read(attachment.storageKey) };
}
