import { lexemesOf } from '@turna/common/search/lexemes';
import { searchableText } from '@turna/common/search/mail';
import { insertAttachments } from '../../repositories/mail/attachments.js';
import { addUsedBytes } from '../../repositories/mail/mailboxes.js';
import {
  deleteMessageContent,
  findThreadKey,
  insertMessageBody,
  isSpent,
  joinThreads,
  upsertMessage,
} from '../../repositories/mail/newMessages.js';
import { deleteMessages } from '../../repositories/mail/removals.js';
import { insertWords } from '../../repositories/mail/search.js';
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

async function threadKeyFor(space, { id, userId, internetId, referenceIds }) {
  if (referenceIds.length === 0) return internetId ?? id;
  return (await findThreadKey(space, userId, referenceIds)) ?? referenceIds[0];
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
  const { id, userId, attachments } = message;
  const lexemes = lexemesOf(searchableText(message));
  const [changeNo, spent] = await Promise.all([
    beginMailboxChange(space, userId),
    isSpent(space, message),
  ]);
  if (spent) return false;
  message.changeNo = changeNo;
  message.threadKey ??= await threadKeyFor(space, message);
  const saved = await upsertMessage(space, message);
  if (!saved) return false;
  if (message.referenceIds.length > 0) await joinThreads(space, message);

  const { former } = saved;
  const formerKeys = former && [former.rawKey, ...(await deleteMessageContent(space, id))];
  await Promise.all([
    insertMessageBody(space, message),
    insertWords(space, message, lexemes),
    attachments.length > 0 && insertAttachments(space, id, attachments),
    addUsedBytes(space, userId, message.sizeBytes - (former?.sizeBytes ?? 0)),
    handToAssistant(space, message),
  ]);
  const isDropped = (key) => !attachments.some((file) => file.storageKey === key);
  if (former) await releaseFiles(space, formerKeys.filter(isDropped));
  return true;
}

/** Deletes for good those of `ids` that are this user's. Devices learn of it from the change feed. */
export async function removeMessages(space, userId, ids) {
  const changeNo = await beginMailboxChange(space, userId);
  const { sizeBytes, storageKeys } = await deleteMessages(space, userId, ids, changeNo);
  await addUsedBytes(space, userId, -sizeBytes);
  await releaseFiles(space, storageKeys);
}
