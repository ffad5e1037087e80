import { occurrenceOf } from '@turna/common/calendar/occurrences';
import { DAY_MS, isoOf, rangeOf } from '@turna/common/calendar/times';
import { listLimits } from '@turna/common/limits';
import { eventFilter, eventTerms, nearestFirst } from '@turna/common/search/events';
import { wholeList } from '../../core/paging.js';
import { mapInTurns } from '../../core/turns.js';
import { listMatchingEvents, listUnansweredEvents } from '../../repositories/calendar/events.js';
import { firstOccurrences } from './reading.js';
import { eventFor } from './series.js';

const RECENT_DAYS = 60;

const yearFrom = (now, timeZone) => rangeOf(isoOf(now), isoOf(now + 366 * DAY_MS), timeZone);

/** A series stands for itself unless it has a coming occurrence. A changed one has words of its own. */
function matchesIn(series, matches, ahead) {
  const fits = (shown) => matches({ ...series, ...shown, exceptions: {} });
  const changed = Object.entries(series.exceptions)
    .flatMap(([day, { details }]) => (details ? occurrenceOf(series, day) : []))
    .filter(fits);
  if (series.onlyExceptions || !fits(series)) return changed;
  const [next] = series.repeat ? firstOccurrences([series], ahead, { count: 1 }) : [];
  return [...changed, next?.shown ?? occurrenceOf(series)];
}

/** A common word fills the page from the last weeks alone. A rarer one is left to the index. */
async function listCandidates(space, userId, terms) {
  const limit = listLimits.largestPage;
  const since = isoOf(Date.now() - RECENT_DAYS * DAY_MS);
  const recent = await listMatchingEvents(space, userId, terms, { since, limit });
  return recent.length >= limit / 2 ? recent : listMatchingEvents(space, userId, terms, { limit });
}

export async function searchEvents({ db }, actor, { q }) {
  const candidates = await db.readSpace(actor.orgId, (space) =>
    listCandidates(space, actor.userId, eventTerms(q)),
  );
  const now = Date.now();
  const ahead = yearFrom(now, actor.timeZone);
  const matches = eventFilter(q);
  const found = await mapInTurns(candidates, (series) =>
    matchesIn(series, matches, ahead).map((shown) => eventFor(actor, series, shown)),
  );
  return wholeList(nearestFirst(found.flat(), now, actor.timeZone).slice(0, listLimits.usualPage));
}

export async function findInvitations({ db }, actor) {
  const unanswered = await db.readSpace(actor.orgId, (space) =>
    listUnansweredEvents(space, actor.userId, listLimits.usualPage),
  );
  const ahead = yearFrom(Date.now(), actor.timeZone);
  const coming = await mapInTurns(unanswered, (series) =>
    firstOccurrences([series], ahead, { count: 1 }),
  );
  return wholeList(coming.flat().map(({ series, shown }) => eventFor(actor, series, shown)));
}
