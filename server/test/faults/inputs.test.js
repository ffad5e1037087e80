import { callerOf, doors } from '@turna/dev/harness/doors/doors';
import { closedGateways, createWorld } from '@turna/dev/harness/doors/world';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForThisFile } from '../support.js';
import { fieldsAt, hostileValue } from './hostile.js';
import { untilJobsAreDone } from './jobs.js';
import { sized } from './size.js';

const TRIES_PER_FIELD = sized(3, 50);
// Fewer than one user may write in a minute.
const TRIES_PER_WORLD = 1500;

const turna = await serverForThisFile({ gateways: closedGateways });
let { seed } = fc.readConfigureGlobal();
let current;

async function worldFor(tries) {
  if (!(current?.triesLeft >= tries)) {
    const world = await createWorld(turna);
    const ids = [world.owner.id, world.partner.id];
    for (const idOf of Object.values(world.idOf)) ids.push(await idOf());
    current = { ...world, ids: ids.filter(Boolean), triesLeft: TRIES_PER_WORLD };
  }
  current.triesLeft -= tries;
  return current;
}

const withValue = (call, { part, key }, value) => ({
  ...call,
  [part]: { ...call[part], [key]: value },
});

function justOverTheLimit({ maxLength, maxItems, maximum, anyOf }) {
  if (anyOf) return justOverTheLimit(anyOf[0]);
  if (maxLength) return 'a'.repeat(maxLength + 1);
  if (maxItems) return Array.from({ length: maxItems + 1 }, (_, n) => String(n));
  return maximum && maximum + 1;
}

for (const door of doors.filter((one) => fieldsAt(one).length > 0)) {
  test(`${door.name} answers hostile input without a fault, and holds its limits`, async () => {
    const fields = fieldsAt(door);
    const world = await worldFor(fields.length * TRIES_PER_FIELD);

    for (const [index, field] of fields.entries()) {
      const call = await door.calls[index % door.calls.length](world);
      const knock = (value) =>
        door.knock(callerOf(door, call, world), withValue(call, field, value));
      // An administrator's call on the owner would end the session that the other calls need.
      const ids = door.access === 'admin' ? world.ids.slice(2) : world.ids;

      const excess = justOverTheLimit(field.schema);
      if (excess)
        expect.soft((await knock(excess)).status, `${field.key} over its limit`).toBe(400);

      const tries = { numRuns: TRIES_PER_FIELD, seed: (seed += 1), unbiased: true };
      for (const value of fc.sample(hostileValue(field, ids), tries))
        expect
          .soft((await knock(value)).status, `${field.key}: ${JSON.stringify(value)}`)
          .toBeLessThan(500);
    }
  });
}

test('what got in can be read back, and stops no job', async () => {
  for (const door of doors.filter(({ name }) => /^GET [^:]+$/.test(name))) {
    const call = await door.calls[0](current);
    expect
      .soft((await door.knock(callerOf(door, call, current), call)).status, door.name)
      .toBe(200);
  }
  await untilJobsAreDone(turna);
});
