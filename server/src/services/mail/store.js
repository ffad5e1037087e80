import { lexemesOf } from '@turna/common/search/lexemes';
import { searchableText } from '@turna/common/search/mail';
import { deleteAttachments, insertAttachments } from '../../repositories/mail/attachments.js';
import { addUsedBytes } from '../../repositories/mail/mailboxes.js';
import { joinThreads, saveMessage } from '../../repositories/mail/newMessages.js';
import { deleteMessages } from '../../repositories/mail/removals.js';
import { releaseFiles } from '../storedFiles.js';
import { handToAssistant } from '../today/intake.js';
import { beginMailboxChange } from './changes.js';

const BLANK = {
  origin: 'own',
  authentication: 'unknown',
  priority: 'other',
  priorityManual: false,
  flagged: false,
  cc: [],
  bcc: [],
  replyTo: [],
  referenceIds: [],
  headers: {},
  bodyHtml: '',
  remoteImages: [],
  trackers: [],
  attachments: [],
};

const sizeOf = ({ raw, bodyText, attachments }) =>
  raw?.sizeBytes ??
  attachments.reduce((sum, file) => sum + file.sizeBytes, Buffer.byteLength(bodyText));

function withDefaults(given) {
  const isOwn = given.state !== 'received';
  const status = { read: isOwn, aiStatus: isOwn ? 'done' : 'pending' };
  const message = { ...BLANK, ...status, receivedAt: new Date(), ...given };
  return { ...message, sizeBytes: sizeOf(message) };
}

/** Puts a message's attachments in place of those of its former version, if it had one. */
async function attachFiles(space, { id, attachments, isRewritten, formerRawKey }) {
  const formerKeys = isRewritten ? [formerRawKey, ...(await deleteAttachments(space, id))] : [];
  if (attachments.length > 0) await insertAttachments(space, id, attachments);
  const isDropped = (key) => !attachments.some((file) => file.storageKey === key);
  await releaseFiles(space, formerKeys.filter(isDropped));
}

/**
 * Stores, threads and indexes a message: received, sent or a draft. It takes `id`, `userId`, `state`,
 * `folderKind` or `folderId`, `from`, `to`, `subject` and `bodyText`, and may take a `raw` file and
 * anything in BLANK. The owner's draft or failed mail with the same id is rewritten in place.
 *
 * Resolves to false, storing nothing, for a mail that the mailbox already has and for an id that
 * is otherwise taken or was deleted for good.
 */
export async function storeMessage(space, given) {
  const message = withDefaults(given);
  const lexemes = lexemesOf(searchableText(message));
  const [, saved] = await Promise.all([
    beginMailboxChange(space, message.userId),
    saveMessage(space, message, lexemes),
    handToAssistant(space, message),
  ]);
  if (!saved) return false;
  const stored = { ...message, ...saved };
  await Promise.all([
    message.referenceIds.length > 0 && joinThreads(space, stored),
    attachFiles(space, stored),
  ]);
  return true;
}

/** Deletes for good those of `ids` that are this user's. Devices learn of it from the change feed. */
export async function removeMessages(space, userId, ids) {
  const changeNo = await beginMailboxChange(space, userId);
  const { sizeBytes, storageKeys } = await deleteMessages(space, userId, ids, changeNo);
  await addUsedBytes(space, userId, -sizeBytes);
  await releaseFiles(space, storageKeys);
}
