import { idTaken, invalid, notFound } from '../../../core/errors.js';
import { bodiesOf, threadingOf } from '../../../formats/quoting.js';
import { findProfile } from '../../../repositories/accounts/users.js';
import { listAddressesOf } from '../../../repositories/admin/addresses.js';
import {
  deleteTombstone,
  findOriginal,
  listInlineImages,
  upsertDraft,
} from '../../../repositories/mail/drafts.js';
import { storeMessage } from '../store.js';
import { gatherFiles } from './draftFiles.js';

async function copyOfOriginal(space, userId, named, earlier) {
  if (!named) return { original: null, inlineImages: [] };
  const isCopied = earlier?.original?.messageId === named.messageId;
  const found = isCopied ? earlier.original : await findOriginal(space, userId, named.messageId);
  if (!found && named.quoted) throw notFound('Alıntılanan ileti bulunamadı');
  const holderId = isCopied ? earlier.id : named.messageId;
  return {
    original: found ? { ...found, ...named } : null,
    inlineImages:
      named.mode === 'forward' && named.quoted ? await listInlineImages(space, holderId) : [],
  };
}

/** A draft falls back on the user's own address. A mail never goes out under another than was chosen. */
async function senderOf(space, userId, { fromEmail, state }) {
  const held = await listAddressesOf(space, userId);
  const chosen = held.find((address) => address.email === fromEmail);
  if (fromEmail && !chosen && state === 'queued')
    throw invalid('fromEmail', `${fromEmail} adresinden gönderme yetkiniz yok`);
  const { name, email } = chosen ?? held.find(({ kind }) => kind === 'own');
  return { name, email };
}

/**
 * Stores what the user wrote, in the `state` given, over the `earlier` version if there is one.
 * Resolves to the mail as `queueMail` takes it.
 */
export async function storeOwnMail(space, userId, written, earlier) {
  const { id, state, internetId, to, cc, bcc, subject } = written;
  const { timeZone } = await findProfile(space, userId);
  const { original, inlineImages } = await copyOfOriginal(space, userId, written.original, earlier);
  const { attachments, copiedIds } = await gatherFiles(space, userId, {
    ...written,
    inlineImages,
    copiedIds: earlier?.copiedIds,
  });
  const bodies = bodiesOf({ ...written, original }, timeZone);
  const mail = {
    internetId,
    from: await senderOf(space, userId, written),
    to,
    cc,
    bcc,
    subject,
    attachments,
    ...bodies,
    ...threadingOf(original),
  };

  // Words written on one device outweigh a discard on another.
  if (!earlier) await deleteTombstone(space, userId, id);
  const stored = await storeMessage(space, {
    ...mail,
    id,
    userId,
    state,
    folderKind: state === 'queued' ? 'sent' : 'drafts',
    bodyText: mail.text,
    referenceIds: mail.references,
    threadKey: original?.threadKey,
  });
  if (!stored) throw idTaken();
  await upsertDraft(space, { ...written, original, copiedIds });
  return mail;
}
