import { buffer } from 'node:stream/consumers';
import { CALENDAR_TYPES } from '@turna/common/calendar/fileTypes';
import { calendarLimits } from '@turna/common/limits';
import { isOutage, notFound } from '../../core/errors.js';
import { findAddressee } from '../../repositories/accounts/users.js';
import { lockCalendar } from '../../repositories/calendar/events.js';
import {
  findCalendarMail,
  findPendingCalendarMail,
  listOfferedParts,
  lockPendingCalendarMail,
  markCalendarMailPending,
  settleCalendarMail,
} from '../../repositories/calendar/mails.js';
import { addJob } from '../../repositories/jobs.js';
import { hint } from '../hints.js';
import { addCalendar } from './files.js';
import { findEvent } from './reading.js';
import { applyCalendar } from './scheduling.js';

const READ_TIMEOUT_MS = 30_000;

async function queue(space, { id, userId }) {
  await markCalendarMailPending(space, { id, userId });
  await addJob(space, 'applyCalendarMails', { userId });
}

/** Called for each delivered mail. A job reads its calendar part, so a bad one never holds up the mail. */
export async function queueCalendarMail(space, message) {
  const hasCalendar = message.attachments.some(({ mimeType }) => CALENDAR_TYPES.includes(mimeType));
  if (hasCalendar && message.origin !== 'import') await queue(space, message);
}

async function calendarOf({ gateways, parsers }, mail, homeZone) {
  if (mail.sizeBytes > calendarLimits.invitationBytes) return undefined;
  const bytes = await buffer(await gateways.files.read(mail.storageKey));
  return parsers.readCalendar({ bytes, homeZone }, READ_TIMEOUT_MS);
}

async function applyOne(context, orgId, owner, mail) {
  const settle = (calendar) =>
    context.db.inSpace(orgId, async (space) => {
      await lockCalendar(space, owner.userId);
      if (!(await lockPendingCalendarMail(space, mail.messageId))) return;
      const result = calendar
        ? await applyCalendar(space, owner, mail, calendar)
        : { outcome: 'unreadable' };
      await settleCalendarMail(space, mail.messageId, result);
      hint(space, 'events', [owner.userId]);
    });

  // Left waiting, a mail that cannot be applied would hold up all that came after it.
  await settle(await calendarOf(context, mail, owner.timeZone)).catch((err) => {
    if (isOutage(err) || err.status === 503) throw err;
    context.log.warn({ err }, 'a calendar mail could not be applied');
    return settle(undefined);
  });
}

/** Applies all of a user's waiting calendar mails, in the order in which they came. */
export async function applyCalendarMails(context, { orgId, userId }) {
  const read = (find) => context.db.inSpace(orgId, (space) => find(space, userId));
  const owner = await read(findAddressee);
  for (let mail; (mail = await read(findPendingCalendarMail));)
    await applyOne(context, orgId, owner, mail);
}

/** What came of a mail's invitation. One that the user has taken out of junk is applied now. */
export const readInvitation = ({ db }, actor, messageId) =>
  db.inSpace(actor.orgId, async (space) => {
    const mail = await findCalendarMail(space, actor.userId, messageId);
    if (!mail) throw notFound('İleti bulunamadı');
    const { outcome, eventId, occurrence, proposal, overlooked } = mail;
    if (overlooked) {
      await queue(space, { id: messageId, userId: actor.userId });
      return { outcome: 'pending', event: null };
    }
    return {
      outcome,
      event: (eventId && (await findEvent(space, actor, eventId, occurrence))) ?? null,
      proposal: proposal ?? undefined,
    };
  });

/** Adds the events of a ticket or a booking, from all its calendar parts. They become the user's own, with nobody invited. */
export async function addOfferedEvents(context, actor, messageId) {
  const files = await context.db.inSpace(actor.orgId, (space) =>
    listOfferedParts(space, actor.userId, messageId),
  );
  if (files.length === 0) throw notFound('İleti bulunamadı');
  const calendars = [];
  for (const file of files) calendars.push(await calendarOf(context, file, actor.timeZone));
  const allOf = (list) => calendars.flatMap((calendar) => calendar?.[list] ?? []);
  const events = new Map(
    allOf('events').map(({ uid, parts }) => [
      uid,
      { uid, parts: parts.map((part) => ({ ...part, attendees: [] })) },
    ]),
  );
  return addCalendar(context, actor, { events: [...events.values()], skipped: allOf('skipped') });
}
