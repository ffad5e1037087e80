import { lastsADayOrMore } from '@turna/common/calendar/occurrences';
import { touches } from '@turna/common/calendar/times';
import { inZone } from '@turna/common/days';

const DAY_MINUTES = 24 * 60;
const SHORTEST_MINUTES = 30;

/** '00' to '23'. */
export const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));

export function minuteOfDay(instant, timeZone) {
  const local = inZone(instant, timeZone);
  return local.getHours() * 60 + local.getMinutes();
}

function blockOf(event, day, timeZone) {
  const starts = Date.parse(event.start) <= day.from ? 0 : minuteOfDay(event.start, timeZone);
  const ends = Date.parse(event.end) >= day.to ? DAY_MINUTES : minuteOfDay(event.end, timeZone);
  const top = Math.min(starts, DAY_MINUTES - SHORTEST_MINUTES);
  return { event, top, bottom: Math.max(ends, top + SHORTEST_MINUTES) };
}

/**
 * Places a day's (a range's) shorter events as `{ event, top, bottom, depth, lane, lanes }`, with
 * `top` and `bottom` in minutes. Overlapping ones that start within `sharedWithin` minutes stand side
 * by side in lanes; a later one lies over them, one `depth` further in.
 */
export function layOutDay(events, day, { timeZone, sharedWithin }) {
  const blocks = events
    .filter((event) => !lastsADayOrMore(event) && touches(event, day))
    .map((event) => blockOf(event, day, timeZone))
    .sort((left, right) => left.top - right.top || right.bottom - left.bottom);

  const groups = [];
  for (const block of blocks) {
    const running = groups.filter(({ laneEnds }) => laneEnds.some((end) => end > block.top));
    let group = groups.at(-1);
    if (!running.includes(group) || block.top - group.blocks.at(-1).top >= sharedWithin) {
      group = {
        blocks: [],
        laneEnds: [],
        depth: 1 + Math.max(-1, ...running.map(({ depth }) => depth)),
      };
      groups.push(group);
    }
    const lane = [...group.laneEnds, 0].findIndex((end) => end <= block.top);
    group.laneEnds[lane] = block.bottom;
    group.blocks.push({ ...block, lane });
  }
  return groups.flatMap(({ depth, laneEnds, blocks: own }) =>
    own.map((block) => ({ ...block, depth, lanes: laneEnds.length })),
  );
}
