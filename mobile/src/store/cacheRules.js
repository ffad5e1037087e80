import { DAY_MS } from '@turna/common/calendar/times';
import { deviceLimits } from '@turna/common/limits';

export const CACHE = 'cache';
// Raise the number when a cached answer's shape changes; older copies are then dropped.
export const SHAPE = `${CACHE}1`;
export const BODY_PREFIX = `${SHAPE}-mailBody-`;

const UNUSED_MS = deviceLimits.unusedDays * DAY_MS;

export const isBody = (key) => key.startsWith(BODY_PREFIX);
// A query's row is named by its key, as JSON.
const isQuery = (key, topic = '') => key.startsWith(`${SHAPE}-["${topic}`);

export const isBulky = (key) => isBody(key) || isQuery(key, 'image');

const worthOf = ({ key, inUse }) => (isQuery(key, 'image') ? 0 : 1 + Number(inUse));
const dearestFirst = (left, right) => worthOf(right) - worthOf(left) || right.usedAt - left.usedAt;

/** Of rows `{ key, length, usedAt, inUse }`, those to keep. Fetching ahead drops bodies itself. */
export function rowsWorthKeeping(rows, now) {
  let room = deviceLimits.queryCharacters;
  function fits({ length }) {
    if (length > room) return false;
    room -= length;
    return true;
  }
  const queries = rows
    .filter(({ key }) => isQuery(key))
    .filter(({ key, usedAt, inUse }) => inUse || isQuery(key, 'chat') || now - usedAt < UNUSED_MS)
    .sort(dearestFirst)
    .filter(fits);
  return [...queries, ...rows.filter(({ key }) => isBody(key))];
}
