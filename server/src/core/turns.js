import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 10;

/** `items.map(work)` for a long list: other requests are served in between. */
export async function mapInTurns(items, work) {
  const results = [];
  let began = performance.now();
  for (const item of items) {
    results.push(work(item));
    if (performance.now() - began < TURN_MS) continue;
    await nextTurn();
    began = performance.now();
  }
  return results;
}
