import { isEmail, withoutTag } from '@turna/common/addresses';
import { dayOf } from '@turna/common/days';
import { isAway } from '@turna/common/schemas/sending';
import { threadingOf } from '../../../formats/quoting.js';
import { findAddressee } from '../../../repositories/accounts/users.js';
import {
  deleteAutomaticReplies,
  findOutOfOffice,
  recordAutomaticReply,
  upsertOutOfOffice,
} from '../../../repositories/mail/outOfOffice.js';
import { hint } from '../../hints.js';
import { queueMail } from './queue.js';

const DAYS_BETWEEN_REPLIES = 7;
const NEVER_SET = { enabled: false, text: '', firstDay: null, lastDay: null };
const MACHINES =
  /^(mailer-daemon|postmaster|listserv|majordomo|owner-|bounce)|no[-_.]?t?[-_.]?reply.*@|-(request|bounces)\b.*@/;

const isAutomatic = (headers) =>
  !/^no\b/i.test(headers['auto-submitted'] ?? 'no') ||
  /bulk|list|junk|auto/i.test(headers.precedence ?? '') ||
  /all|oof|autoreply/i.test(headers['x-auto-response-suppress'] ?? '') ||
  ['list-id', 'list-unsubscribe', 'x-autoreply'].some((name) => name in headers);

const isFromPerson = (returnPath, { headers, authentication }) =>
  isEmail(returnPath) &&
  !MACHINES.test(returnPath) &&
  !isAutomatic(headers) &&
  authentication !== 'fail';

/** Answers a mail that has just arrived, if its reader is away. */
export async function answerIfAway(space, userId, mail, setting) {
  if (!mail.returnPath || !setting?.enabled) return;
  const { displayName, emails, timeZone } = await findAddressee(space, userId);
  if (!isAway(setting, dayOf(Date.now(), timeZone))) return;

  // RFC 3834: only mail that a person addressed to this user, and only to its return path.
  const returnPath = mail.returnPath.toLowerCase();
  const named = [...mail.to, ...mail.cc].map(({ email }) => withoutTag(email));
  const writtenTo = emails.find((email) => named.includes(email));
  if (!writtenTo || emails.includes(withoutTag(returnPath)) || !isFromPerson(returnPath, mail))
    return;
  if (!(await recordAutomaticReply(space, userId, returnPath, DAYS_BETWEEN_REPLIES))) return;
  await queueMail(space, userId, {
    automatic: true,
    from: { name: displayName, email: writtenTo },
    to: [{ email: returnPath }],
    subject: `Otomatik yanıt: ${mail.subject}`,
    text: setting.text,
    headers: { 'Auto-Submitted': 'auto-replied', 'X-Auto-Response-Suppress': 'All' },
    ...threadingOf(mail),
  });
}

export const readOutOfOffice = async ({ db }, { orgId, userId }) =>
  (await db.readSpace(orgId, (space) => findOutOfOffice(space, userId))) ?? NEVER_SET;

export const setOutOfOffice = ({ db }, { orgId, userId }, setting) =>
  db.inSpace(orgId, async (space) => {
    await upsertOutOfOffice(space, userId, setting);
    // The next absence is news to everyone again.
    if (!setting.enabled) await deleteAutomaticReplies(space, userId);
    hint(space, 'outOfOffice', [userId]);
    return setting;
  });
