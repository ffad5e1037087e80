import { tzOffset, tzScan } from '@date-fns/tz';
import { DAY_MS, isoOf, MINUTE_MS } from '@turna/common/calendar/times';
import { timeZone as zoneName } from '@turna/common/schemas/fields';
import ICAL from 'ical.js';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

const YEARS_WRITTEN_AHEAD = 10;

const WINDOWS_ZONES = new Map(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map(
    ({ windowsName, iana }) => [windowsName.toLowerCase(), iana[0]],
  ),
);

/** The known zone that stays longest with a VTIMEZONE, week by week for a year from `day`. */
function zoneLike(definition, day) {
  const defined = new ICAL.Timezone(definition);
  let zones = [...WINDOWS_ZONES.values()];
  for (let week = 0; week < 53; week += 1) {
    const noon = Date.parse(day) + (week * 7 + 0.5) * DAY_MS;
    const offset = defined.utcOffset(ICAL.Time.fromDateTimeString(isoOf(noon).slice(0, 19))) / 60;
    const alike = zones.filter(
      (zone) => tzOffset(zone, new Date(noon - offset * MINUTE_MS)) === offset,
    );
    if (alike.length === 0) return week > 0 ? zones[0] : undefined;
    zones = alike;
  }
  return zones[0];
}

/**
 * Gives `zoneOf(tzid, day)`: the IANA zone that a calendar means, if any. A known name comes before
 * the file's own definition, which is often out of date.
 */
export function zoneFinder(calendar) {
  const definitions = calendar.getAllSubcomponents('vtimezone');
  const found = new Map();

  function find(tzid, day) {
    const named = WINDOWS_ZONES.get(tzid.toLowerCase()) ?? zoneName.safeParse(tzid).data;
    const definition = definitions.find((zone) => zone.getFirstPropertyValue('tzid') === tzid);
    return named ?? (definition && zoneLike(definition, day));
  }

  return (tzid, day) => {
    const key = `${day.slice(0, 7)} ${tzid}`;
    if (!found.has(key)) found.set(key, find(tzid, day));
    return found.get(key);
  };
}

function observance({ date, change, offset }) {
  const offsetOf = (minutes) => ICAL.UtcOffset.fromSeconds(minutes * 60).toString();
  const before = offset - change;
  const properties = [
    ['dtstart', {}, 'date-time', isoOf(Number(date) + before * MINUTE_MS).slice(0, 19)],
    ['tzoffsetfrom', {}, 'utc-offset', offsetOf(before)],
    ['tzoffsetto', {}, 'utc-offset', offsetOf(offset)],
  ];
  return [change > 0 ? 'daylight' : 'standard', properties, []];
}

/** A VTIMEZONE, as jCal, with the zone's changes from `sinceMs` on and none from before. */
export function zoneDefinition(timeZone, sinceMs) {
  const start = new Date(sinceMs - DAY_MS);
  const end = new Date(Math.max(sinceMs, Date.now()) + YEARS_WRITTEN_AHEAD * 365 * DAY_MS);
  start.setUTCMinutes(0, 0, 0);
  const changes = [
    { date: start, change: 0, offset: tzOffset(timeZone, start) },
    ...tzScan(timeZone, { start, end }),
  ];
  return ['vtimezone', [['tzid', {}, 'text', timeZone]], changes.map(observance)];
}
