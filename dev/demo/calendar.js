import { createHash } from 'node:crypto';
import { isoOf, mondayOf, msAt } from '@turna/common/calendar/times';
import { addDays, dayOf, DEFAULT_TIME_ZONE } from '@turna/common/days';
import { answerEvent } from '@turna/server/services/calendar/attending';
import { createEvent } from '@turna/server/services/calendar/organising';
import { demoEvents } from './events.js';

const idOf = (day, title) =>
  createHash('sha256')
    .update(day + title)
    .digest('hex')
    .replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

function timesOf(day, hours, days) {
  if (!hours) return { start: day, end: addDays(day, days) };
  const [start, end] = hours.split('-').map((time) => isoOf(msAt(day, time, DEFAULT_TIME_ZONE)));
  return { start, end };
}

/** A context whose transactions drop the mail and notifications that they queue, as if long read and deleted. */
function withoutNews(context) {
  const inSpace = (orgId, work) =>
    context.db.inSpace(orgId, async (space) => {
      const result = await work(space);
      for (const table of ['outgoing_mails', 'notifications'])
        await space.run(`DELETE FROM ${table} WHERE xmin = pg_current_xact_id()::xid`);
      return result;
    });
  return { ...context, db: { ...context.db, inSpace } };
}

async function createOnce(
  context,
  people,
  [day, hours, title, organiser, answers = {}, { days, ...more } = {}],
) {
  const id = idOf(more.repeat ? 'series' : day, title);
  const exists = await context.db.inSpace(people[organiser].orgId, (space) =>
    space.row('SELECT FROM events WHERE id = $1', [id]),
  );
  if (exists) return;
  const attendees = Object.keys(answers).map((key) => ({ email: key, ...people[key] }));
  await createEvent(context, people[organiser], {
    id,
    title,
    attendees,
    ...timesOf(day, hours, days),
    ...more,
  });
  for (const [key, response] of Object.entries(answers)) {
    if (response) await answerEvent(context, people[key], id, { response });
  }
}

export async function seedCalendar(context, colleagues) {
  const people = {
    ...colleagues,
    selin: { name: 'Selin Koç', email: 'selin.koc@mavikil.example' },
  };
  const today = dayOf(Date.now(), DEFAULT_TIME_ZONE);
  for (const event of demoEvents(today, mondayOf(today)))
    await createOnce(withoutNews(context), people, event);
}
