import { invalid } from '../../core/errors.js';
import { mapInTurns } from '../../core/turns.js';
import { asDownload } from '../../formats/downloads.js';
import { writeCalendar, writeSeries } from '../../formats/icalendar/write.js';
import { findAddressee } from '../../repositories/accounts/users.js';
import {
  deleteCancelledEvents,
  listUidsInCalendar,
  listWholeCalendar,
  lockCalendar,
} from '../../repositories/calendar/events.js';
import { emptyCopy, isOwner, withParts } from './outsideEvents.js';
import { saveEvents } from './saving.js';
import { personOf } from './series.js';

// Other requests wait while a batch is prepared.
const BATCH = 200;

/** What the user organised, or nobody was invited to, becomes theirs to edit; the rest are invitations. */
function seriesFrom(event, owner) {
  const [{ organiser, attendees }] = event.parts;
  const isOwn = !organiser || isOwner(owner)(organiser) || attendees.length === 0;
  const copy = emptyCopy(owner, event, isOwn ? personOf(owner) : organiser);
  const series = withParts(copy, event.parts, { owner, fromFile: true });
  // Turna counts one sequence for a series and all its occurrences.
  for (const exception of isOwn ? Object.values(series.exceptions) : []) {
    series.sequence = Math.max(series.sequence, exception.sequence ?? 0);
    delete exception.sequence;
  }
  return series;
}

/** Resolves to how many of them were new. */
async function addMissing(space, userId, list) {
  await lockCalendar(space, userId);
  const uids = list.map(({ uid }) => uid);
  const known = new Set(await listUidsInCalendar(space, userId, uids));
  const missing = list.filter(({ uid }) => !known.has(uid));
  await deleteCancelledEvents(space, userId, uids);
  if (missing.length > 0) await saveEvents(space, missing);
  return missing.length;
}

/** Adds the events of a file that has been read to the user's own calendar. Nobody is told. */
export async function addCalendar({ db }, actor, calendar) {
  const owner = await db.inSpace(actor.orgId, (space) => findAddressee(space, actor.userId));
  const result = { imported: 0, alreadyThere: 0, skipped: calendar.skipped };
  for (let at = 0; at < calendar.events.length; at += BATCH) {
    const batch = calendar.events.slice(at, at + BATCH).map((event) => seriesFrom(event, owner));
    for (const { title } of batch.filter(({ cancelled }) => cancelled))
      result.skipped.push({ title, cause: 'İptal edilmiş' });
    const live = batch.filter(({ cancelled }) => !cancelled);
    const added = await db.inSpace(actor.orgId, (space) => addMissing(space, actor.userId, live));
    result.imported += added;
    result.alreadyThere += live.length - added;
  }
  return result;
}

export async function importCalendar(context, actor, bytes) {
  const calendar = await context.parsers.readCalendar({ bytes, homeZone: actor.timeZone });
  if (!calendar)
    throw invalid(
      'file',
      'Dosya okunamadı: bozuk, yarım kalmış ya da UTF-8 olarak kaydedilmiş bir takvim (.ics) dosyası değil',
    );
  return addCalendar(context, actor, calendar);
}

/** A user's whole calendar as iCalendar text. */
export async function calendarFileOf(space, userId) {
  const method = 'PUBLISH';
  const list = await listWholeCalendar(space, userId);
  const written = await mapInTurns(list, (series) => writeSeries(series, { method }));
  return writeCalendar(list, written, method);
}

export async function exportCalendar({ db }, actor) {
  const text = await db.readSpace(actor.orgId, (space) => calendarFileOf(space, actor.userId));
  return asDownload(text, { fileName: 'takvim.ics', mimeType: 'text/calendar; charset=utf-8' });
}
