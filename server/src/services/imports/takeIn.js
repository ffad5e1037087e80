import { randomUUID } from 'node:crypto';
import { isBin } from '@turna/common/folders';
import { importLimits } from '@turna/common/limits';
import { Refusal } from '../../core/errors.js';
import { advanceImport, noteSkippedMail } from '../../repositories/imports/imports.js';
import { inspectMailbox, rememberMail, upsertBookmark } from '../../repositories/imports/seen.js';
import { upsertDraft } from '../../repositories/mail/drafts.js';
import { withMailFiles } from '../mail/delivery.js';
import { storeMessage } from '../mail/store.js';
import { releaseFiles } from '../storedFiles.js';
import { folderFor } from './folders.js';

const mailboxFull = () =>
  new Refusal(409, 'mailboxFull', 'Posta kutusu doldu. Kotayı artırıp aktarımı yeniden başlatın.');

function stateIn(folder, { from }, owner) {
  if (folder.kind === 'drafts') return 'draft';
  const isOwn = owner.emails.includes(from.email) && !['inbox', 'junk'].includes(folder.kind);
  return folder.kind === 'sent' || isOwn ? 'sent' : 'received';
}

async function file(space, owner, mail, { place, deleted, read, flagged, receivedAt }) {
  const folder = await folderFor(space, owner.id, deleted ? { kind: 'trash' } : place);
  const state = stateIn(folder, mail, owner);
  const message = {
    ...mail,
    id: randomUUID(),
    userId: owner.id,
    origin: 'import',
    state,
    folderId: folder.id,
    folderKind: folder.kind,
    bcc: state === 'received' ? [] : mail.writtenBcc,
    read: read || state === 'draft',
    flagged,
    // A date in the future would pin the mail to the top of its list.
    receivedAt: receivedAt > 0 && receivedAt < Date.now() ? receivedAt : new Date(),
    ...(isBin(folder) && { aiStatus: 'done' }),
  };
  if (!(await storeMessage(space, message))) {
    const files = [mail.raw, ...mail.attachments];
    await releaseFiles(
      space,
      files.map(({ storageKey }) => storageKey),
    );
    return 'alreadyThere';
  }
  if (state === 'draft') await upsertDraft(space, { ...message, signature: '', copiedIds: {} });
  return 'imported';
}

async function pass(space, job, { passed, bookmark }, outcome) {
  await advanceImport(space, job.id, { outcome, passed, folderPath: bookmark?.path });
  if (bookmark) await upsertBookmark(space, job.userId, bookmark);
}

async function skip(space, job, found) {
  const { place, receivedAt, tooLarge } = found;
  const note = { folder: place.name, receivedAt, cause: tooLarge ? 'tooLarge' : 'unreadable' };
  await noteSkippedMail(space, job.id, note, importLimits.listedSkips);
  await pass(space, job, found, 'skipped');
}

/**
 * Stores one old mail and moves the import past it, in one transaction. `found` is `{ raw, tooLarge,
 * place, receivedAt, read, flagged, deleted, passed }`, and from IMAP its folder's new `bookmark`.
 */
export async function takeIn(context, turn, found) {
  const { job, owner, organisation, inTurn, hold } = turn;
  const { raw, tooLarge } = found;
  if (tooLarge || !raw?.length) return inTurn((space) => skip(space, job, found));

  const parsed = await context.parsers.readMail(raw);
  async function conclude(space, outcome) {
    await rememberMail(space, owner.id, parsed.fingerprint);
    await pass(space, job, found, outcome);
  }

  const isKnown = await inTurn(async (space) => {
    const { known, full } = await inspectMailbox(space, owner.id, parsed.fingerprint);
    if (known) await conclude(space, 'alreadyThere');
    else if (full) throw mailboxFull();
    return known;
  });
  if (isKnown) return undefined;
  return withMailFiles(context, organisation, { ...parsed, raw }, async (space, mail) => {
    await hold(space);
    await conclude(space, await file(space, owner, mail, found));
  });
}
