import { REFUSED } from '@turna/dev/harness/doors/calls/shapes';
import { callerOf, callsByDoor, doors } from '@turna/dev/harness/doors/doors';
import { closedGateways, createWorld, INTERNAL, PRIVATE } from '@turna/dev/harness/doors/world';
import { expect, test } from 'vitest';
import { serverForThisFile } from '../support.js';
import { untilJobsAreDone } from './jobs.js';

const SERVED = [200, 201, 204];
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const turna = await serverForThisFile({ gateways: closedGateways });
const world = await createWorld(turna);
const { company, owner, make } = world;
const rival = await turna.createCompany();
// Apart from the first, whose user would already have taken the ids that the calls name.
const otherRival = await turna.createCompany();

const leaver = await company.addUser('Mert Kaya');
await company.admin.patch(`/admin/users/${leaver.id}`, { role: 'admin' });
await company.admin.patch(`/admin/users/${leaver.id}`, { disabled: true });

const insidersOnly = [
  PRIVATE,
  INTERNAL,
  company.domain,
  company.organisation.id,
  owner.displayName,
];
const intruders = [
  { who: 'a stranger', user: turna.stranger, secrets: insidersOnly },
  { who: 'a disabled user', user: leaver, secrets: insidersOnly },
  {
    who: 'a colleague',
    role: 'member',
    user: await company.addUser('Elif Şahin'),
    secrets: [PRIVATE],
  },
  { who: 'the administrator', role: 'admin', user: company.admin, secrets: [PRIVATE] },
  {
    who: "a rival's user",
    role: 'member',
    isRival: true,
    user: await rival.addUser('Ece Tan'),
    secrets: insidersOnly,
  },
  {
    who: "a rival's administrator",
    role: 'admin',
    isRival: true,
    user: otherRival.admin,
    secrets: insidersOnly,
  },
];
const signedIn = intruders.filter(({ role }) => role);

const tables = await company.sql(
  'SELECT tablename FROM pg_tables WHERE schemaname = current_schema',
);
const everyRow = tables.map(
  ({ tablename }) => `SELECT '${tablename}' || t::text AS line FROM ${tablename} t`,
);

const inputOf = ({ params, query, body }) => JSON.stringify([params, query, body]);

/** The company's rows, in any table, that are the owner's, hold a secret or are named by the call. */
function rowsAtStake(call) {
  const marks = [PRIVATE, INTERNAL, owner.id, ...(inputOf(call).match(UUID) ?? [])];
  return company.sql(
    `SELECT line FROM (${everyRow.join(' UNION ALL ')}) found WHERE line LIKE ANY ($1) ORDER BY line COLLATE "C"`,
    [marks.map((mark) => `%${mark}%`)],
  );
}

function statusesFor({ role, isRival }, { access }, { others = [404], rivals = others }) {
  if (!role) return [401];
  if (access === 'admin' && role !== 'admin') return [403];
  const statuses = isRival ? rivals : others;
  return statuses === 'own' ? SERVED : statuses;
}

const textOf = (body) => (Buffer.isBuffer(body) ? String(body) : JSON.stringify(body));
const leaksIn = (text, secrets) =>
  secrets.filter((secret) => text.toLowerCase().includes(secret.toLowerCase()));

async function expectKeptOut(door, call) {
  await untilJobsAreDone(turna);
  const before = await rowsAtStake(call);
  for (const intruder of intruders) {
    if (intruder.user === callerOf(door, call, world)) continue;
    const { status, body } = await door.knock(intruder.user, call);
    expect.soft(status, intruder.who).toBeOneOf(statusesFor(intruder, door, call));
    const unsaid = intruder.secrets.filter(
      (secret) => !inputOf(call).includes(secret) || secret === PRIVATE,
    );
    expect.soft(leaksIn(textOf(body), unsaid), intruder.who).toEqual([]);
  }
  expect.soft(await rowsAtStake(call)).toEqual(before);
}

test('every route and event that takes anything has a call in calls/, and no call is left over', () => {
  expect(doors.filter(({ calls }) => calls.length === 0).map(({ name }) => name)).toEqual([]);
  expect(doors.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(callsByDoor)));
});

test('only health and signing in are open to a stranger', () => {
  expect(doors.filter(({ access }) => access === 'public').map(({ name }) => name)).toEqual([
    'GET /health',
    ...['activation', 'activate', 'login', 'resend', 'verify'].map((step) => `POST /auth/${step}`),
  ]);
});

// This also gives the lists below something to leak.
test('no socket hears of what is not for it', async () => {
  const listeners = [];
  for (const intruder of signedIn) {
    const heard = [];
    const socket = (await intruder.user.connect()).onAny((...event) => heard.push(event));
    listeners.push({ ...intruder, socket, heard });
  }
  for (const makeOne of Object.values(make)) await makeOne();
  await untilJobsAreDone(turna);
  for (const { who, socket, heard, secrets } of listeners) {
    await socket.emitWithAck('typing', {});
    socket.close();
    expect(leaksIn(textOf(heard), secrets), who).toEqual([]);
  }
});

const signsOut = ({ name }) => name === 'POST /auth/logout';

for (const door of doors.toSorted((left, right) => signsOut(left) - signsOut(right))) {
  test(`${door.name} serves only those with the right`, async () => {
    for (const callIn of door.calls) {
      const call = await callIn(world);
      if (door.access !== 'public') await expectKeptOut(door, call);
      const { status, body } = await door.knock(callerOf(door, call, world), call);
      expect.soft(status, textOf(body)).toBeOneOf(call.crossed ? REFUSED : SERVED);
    }
  });
}
