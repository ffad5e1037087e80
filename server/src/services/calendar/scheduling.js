// What an invitation, a cancellation or a reply that came by mail may change.
import { hasOccurrence, occurrenceOf } from '@turna/common/calendar/occurrences';
import { lockEventsByUid } from '../../repositories/calendar/events.js';
import { HEADINGS, notifyOfEvent } from './notices.js';
import { emptyCopy, occurrenceDayOf, withParts } from './outsideEvents.js';
import { saveEvents } from './saving.js';
import { answerOf, isOrganisedHere, memberIdsOf, withAnswer } from './series.js';

const dayOfPart = (series, { recurrenceId }) =>
  recurrenceId && occurrenceDayOf(series, recurrenceId);

async function lockMeantEvent(space, { userId }, { uid, parts }) {
  const known = await lockEventsByUid(space, userId, uid);
  const concerns = (series) =>
    memberIdsOf(series).includes(userId) || series.organiser.email === parts[0].organiser?.email;
  return known.find(({ ownerId }) => ownerId === userId) ?? known.find(concerns);
}

/** An outsider answers for themselves alone. Colleagues answer in Turna, never by mail. */
async function takeReply(space, owner, known, { parts }, sender) {
  const attendee = known?.attendees.find(({ email, userId }) => email === sender && !userId);
  if (!attendee || known.organiser.userId !== owner.userId) return { outcome: 'refused' };

  let series = known;
  for (const part of parts) {
    const day = dayOfPart(series, part);
    const given = part.attendees.find(({ email }) => email === sender);
    if (!given) return { outcome: 'refused' };
    const isCurrent =
      (!day || hasOccurrence(series, day)) &&
      part.sequence >= (series.exceptions[day]?.askedIn ?? series.askedIn) &&
      part.stamp >= (answerOf(known, day, attendee).stamp ?? '');
    if (isCurrent)
      series = withAnswer(series, day, sender, { response: given.response, stamp: part.stamp });
  }
  if (series === known || known.cancelled) return { outcome: 'superseded' };
  await saveEvents(space, [series]);
  return { outcome: 'answered' };
}

/** "Propose a new time" is an answer too. The event moves only if its organiser then moves it. */
async function takeProposal(space, owner, known, event, sender) {
  const { outcome } = await takeReply(space, owner, known, event, sender);
  const [{ allDay, start, end }] = event.parts;
  return { outcome, proposal: outcome === 'answered' && start ? { allDay, start, end } : null };
}

/** An outside event is changed only by its organiser, or by whoever first sent it. */
async function takeInvitation(space, owner, known, event, sender) {
  if (
    known &&
    (isOrganisedHere(known) || ![known.organiser.email, known.firstSender].includes(sender))
  )
    return { outcome: 'refused' };

  const [first] = event.parts;
  const organiser = first.organiser ?? { email: sender, name: null, userId: null };
  const copy = known ?? { ...emptyCopy(owner, event, organiser), firstSender: sender };
  const series = withParts(copy, event.parts, { owner });
  if (!series) return { outcome: 'superseded' };
  await saveEvents(space, [series]);

  const wasListed = known && !known.cancelled;
  const tell = (heading, shown) =>
    notifyOfEvent(space, [owner.userId], heading, {
      id: shown.id,
      ...occurrenceOf(shown, dayOfPart(series, first)),
    });
  if (!first.cancelled) await tell(wasListed ? HEADINGS.updated : HEADINGS.invited, series);
  else if (wasListed) await tell(HEADINGS.cancelled, known);
  return { outcome: first.cancelled ? 'cancelled' : 'invited', series };
}

const METHODS = {
  REQUEST: { take: takeInvitation, outcome: 'invited' },
  CANCEL: { take: takeInvitation, outcome: 'cancelled' },
  REPLY: { take: takeReply, outcome: 'answered' },
  COUNTER: { take: takeProposal, outcome: 'none' },
};

/** Applies a mail's calendar for its reader. Resolves to `{ outcome, eventId?, occurrence?, proposal? }`. */
export async function applyCalendar(space, owner, mail, { method, events: [event] }) {
  // A ticket or a booking invites nobody: its reader may add it.
  if (event && [null, 'PUBLISH'].includes(method)) return { outcome: 'offered' };
  if (!Object.hasOwn(METHODS, method)) return { outcome: 'none' };
  if (!event) return { outcome: 'unreadable' };
  if (mail.authentication === 'fail' || !mail.fromEmail) return { outcome: 'refused' };

  const known = await lockMeantEvent(space, owner, event);
  // Turna's own mail between colleagues only tells of a change that has been made.
  const {
    outcome,
    proposal,
    series = known,
  } = mail.origin === 'colleague' && known && isOrganisedHere(known)
    ? METHODS[method]
    : await METHODS[method].take(space, owner, known, event, mail.fromEmail);
  if (outcome === 'refused') return { outcome };
  return { outcome, proposal, eventId: series.id, occurrence: dayOfPart(series, event.parts[0]) };
}
