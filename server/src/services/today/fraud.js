import { partyOf } from '../../assistant/fraud/domains.js';
import { ibansIn } from '../../assistant/fraud/ibans.js';
import { findImpersonation } from '../../assistant/fraud/impersonation.js';
import { namesAnIban, warningsFor } from '../../assistant/fraud/warnings.js';
import { notFound } from '../../core/errors.js';
import { addJob } from '../../repositories/jobs.js';
import { findMessageRow } from '../../repositories/mail/messages.js';
import { findMailForAssistant } from '../../repositories/today/assessments.js';
import {
  findSender,
  listKnownAddresses,
  markSenderTrusted,
} from '../../repositories/today/correspondents.js';
import { deleteReplyDrafts } from '../../repositories/today/replyDrafts.js';
import { deleteUntouchedTodos } from '../../repositories/today/todos.js';
import {
  listTextsWithAccounts,
  markVerified,
  saveWarnings,
} from '../../repositories/today/warnings.js';
import { hint } from '../hints.js';
import { beginMailboxChange } from '../mail/changes.js';
import { assessAgain } from './assessment.js';

const MOST_COMPARED = 5000;

/** A sender who resembles nobody is compared only once. */
async function impersonationBy(space, { userId, from, receivedAt }) {
  const sender = await findSender(space, userId, from);
  if (sender?.trusted) return [];
  const before = sender?.firstSeenAt ?? receivedAt;
  const known = await listKnownAddresses(space, userId, { before, limit: MOST_COMPARED });
  const signs = findImpersonation(from, known);
  if (signs.length === 0) await markSenderTrusted(space, userId, from);
  return signs;
}

async function earlierIbansOf(space, mail) {
  if (!namesAnIban(mail)) return [];
  const party = partyOf(mail.from.email);
  const earlier = await listTextsWithAccounts(space, mail.userId, {
    party,
    before: mail.receivedAt,
  });
  return earlier.flatMap(({ text }) => ibansIn(text));
}

async function examine({ settings }, space, messageId) {
  const mail = await findMailForAssistant(space, messageId);
  if (mail?.origin !== 'smtp') return { mail, warnings: [] };
  const warnings = warningsFor(mail, {
    impersonation: await impersonationBy(space, mail),
    earlierIbans: await earlierIbansOf(space, mail),
    ownDomain: space.organisation.mailDomain,
    behindGateway: Boolean(settings.MAIL_GATEWAY_ID),
  });
  return { mail, warnings };
}

/** Puts warnings on a mail from outside that shows signs of fraud, and resolves to the mail. */
export async function warnOfFraud(context, { orgId, messageId }) {
  const { db } = context;
  const { mail, warnings } = await db.inSpace(orgId, (space) => examine(context, space, messageId));
  if (warnings.length === 0) return mail;
  // A transaction of its own, because deliveries lock the mailbox before the sender's row.
  await db.inSpace(orgId, async (space) => {
    const changeNo = await beginMailboxChange(space, mail.userId);
    await saveWarnings(space, messageId, { warnings, changeNo });
    hint(space, 'today', [mail.userId]);
  });
  return mail;
}

/** A job apart from the assessment, so that a warning never waits for a language model. */
export async function screenMessage(context, { orgId, messageId }) {
  const mail = await warnOfFraud(context, { orgId, messageId });
  if (mail?.aiStatus !== 'pending') return;
  await context.db.inSpace(orgId, (space) => addJob(space, 'assessMessage', { messageId }));
}

/** The user vouches for a mail: its warnings go, its sender and IBAN become familiar, and it is read afresh. */
export const verifyMessage = ({ db }, { orgId, userId }, messageId) =>
  db.inSpace(orgId, async (space) => {
    const changeNo = await beginMailboxChange(space, userId);
    const message = await findMessageRow(space, userId, messageId);
    if (!message) throw notFound('İleti bulunamadı');
    if (message.warnings.length === 0) return message;
    await markVerified(space, messageId, changeNo);
    await markSenderTrusted(space, userId, message.from);
    await deleteUntouchedTodos(space, messageId);
    await deleteReplyDrafts(space, messageId);
    await assessAgain(space, message);
    return findMessageRow(space, userId, messageId);
  });
