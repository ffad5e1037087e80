import { randomUUID } from 'node:crypto';
import { findDraft, markMailSent, reopenMail } from '../../../repositories/mail/drafts.js';
import { addUsedBytes } from '../../../repositories/mail/mailboxes.js';
import { deleteOutgoing } from '../../../repositories/mail/outgoing.js';
import { hint } from '../../hints.js';
import { notify } from '../../notifications.js';
import { withNewFiles } from '../../storedFiles.js';
import { beginMailboxChange } from '../changes.js';
import { postNotice } from '../notices.js';
import { storeOwnMail } from './ownMail.js';

const named = (undelivered) =>
  undelivered.map(({ email, reason }) => `${email}: ${reason}`).join('\n');

const tellSender = (space, { userId, content, undelivered }, target) =>
  notify(space, [userId], {
    module: 'mail',
    title: `Gönderilemedi: ${content.subject}`,
    body: named(undelivered),
    target,
  });

/** Puts the mail into Taslaklar under `id`, addressed only to those who lack it. */
async function returnToDrafts(space, outgoing, id) {
  const { userId, messageId, undelivered } = outgoing;
  const draft = await findDraft(space, userId, messageId);
  const lacking = (addresses) =>
    addresses.filter(({ email }) => undelivered.some((one) => one.email === email));
  const failed = {
    ...draft,
    id,
    undelivered,
    state: 'failed',
    fromEmail: draft.from.email,
    to: lacking(draft.to),
    cc: lacking(draft.cc),
    bcc: lacking(draft.bcc),
    attachmentIds: draft.attachments.map((file) => file.id),
  };
  await storeOwnMail(space, userId, failed, draft);
  await tellSender(space, outgoing, { type: 'draft', draftId: id });
  // Unlike a notification, this alert cannot be switched off.
  hint(space, 'undelivered', [userId]);
}

async function fileAsSent(context, organisation, outgoing) {
  const { id, userId, messageId, content, raw, undelivered } = outgoing;
  const bodyHtml = content.html ? (await context.parsers.readMail(raw)).bodyHtml : '';
  await withNewFiles(context, organisation, [raw], async (space, [file]) => {
    const changeNo = await beginMailboxChange(space, userId);
    if (!(await deleteOutgoing(space, id))) throw new Error('The mail was deleted meanwhile');
    if (undelivered.length > 0) await returnToDrafts(space, outgoing, randomUUID());
    const growth = await markMailSent(space, messageId, { changeNo, raw: file, bodyHtml });
    await addUsedBytes(space, userId, growth);
  });
}

async function fileAsFailed(space, outgoing) {
  const { id, userId, messageId } = outgoing;
  const changeNo = await beginMailboxChange(space, userId);
  if (!(await deleteOutgoing(space, id))) return;
  await reopenMail(space, userId, messageId, changeNo);
  if (!outgoing.withdrawn) await returnToDrafts(space, outgoing, messageId);
}

// There is no draft to go back to, so the news comes as a mail.
async function closeGenerated(space, outgoing) {
  const { userId, from, content, undelivered } = outgoing;
  const wasOpen = await deleteOutgoing(space, outgoing.id);
  if (!wasOpen || undelivered.length === 0 || content.automatic) return;
  const id = await postNotice(space, userId, {
    to: [from],
    subject: `Gönderilemedi: ${content.subject}`,
    bodyText: `“${content.subject}” şu alıcılara ulaşmadı:\n\n${named(undelivered)}`,
  });
  await tellSender(space, outgoing, { type: 'message', id });
}

/** Ends a mail's journey, and tells the sender of anyone it did not reach. */
export function concludeSending(context, organisation, { outcomes, ...given }) {
  const undelivered = outcomes
    .filter(({ state }) => state !== 'delivered')
    .map(({ email, reason }) => ({ email, reason }));
  const outgoing = { ...given, undelivered };
  if (outgoing.messageId && undelivered.length < outcomes.length)
    return fileAsSent(context, organisation, outgoing);
  const close = outgoing.messageId ? fileAsFailed : closeGenerated;
  return context.db.inSpace(organisation.id, (space) => close(space, outgoing));
}
