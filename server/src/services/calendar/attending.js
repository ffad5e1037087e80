import { hasOccurrence } from '@turna/common/calendar/occurrences';
import { invalid } from '../../core/errors.js';
import { updateReminder } from '../../repositories/calendar/entries.js';
import { lockEvent } from '../../repositories/calendar/events.js';
import { hint } from '../hints.js';
import { tellOrganiser } from './outgoingMail.js';
import { findEvent, noSuchEvent } from './reading.js';
import { nextReminderAt } from './reminders.js';
import { saveEvents } from './saving.js';
import { answerOf, memberIdsOf, withAnswer } from './series.js';

async function lockAsMember(space, actor, eventId) {
  const series = await lockEvent(space, eventId);
  if (!series || series.cancelled || !memberIdsOf(series).includes(actor.userId))
    throw noSuchEvent();
  return series;
}

/** The same answer again changes nothing and sends nothing. */
export const answerEvent = ({ db }, actor, eventId, { response, occurrence }) =>
  db.inSpace(actor.orgId, async (space) => {
    const before = await lockAsMember(space, actor, eventId);
    if (occurrence && !hasOccurrence(before, occurrence)) throw noSuchEvent();
    const me = before.attendees.find(({ userId }) => userId === actor.userId);
    if (!me) throw invalid('response', 'Kendi düzenlediğiniz etkinliği yanıtlayamazsınız');

    const days = occurrence ? [occurrence] : [null, ...Object.keys(before.exceptions)];
    if (days.some((day) => answerOf(before, day, me).response !== response)) {
      const series = withAnswer(before, occurrence, me.email, { response });
      await saveEvents(space, [series]);
      await tellOrganiser(space, actor, series, { occurrence, attendee: { ...me, response } });
    }
    return findEvent(space, actor, eventId, occurrence);
  });

/** A reminder is each user's own, and holds for every occurrence. */
export const setReminder = ({ db }, actor, eventId, { reminderMinutes }) =>
  db.inSpace(actor.orgId, async (space) => {
    const series = await lockAsMember(space, actor, eventId);
    const remindAt = nextReminderAt(series, reminderMinutes, Date.now());
    await updateReminder(space, actor.userId, eventId, { reminderMinutes, remindAt });
    hint(space, 'events', [actor.userId]);
  });
