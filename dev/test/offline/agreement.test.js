import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { receive, serverForThisFile } from '../../../server/test/support.js';
import { startDevice } from '../../harness/device.js';
import { finishSending } from '../../harness/sending.js';
import { actions, BUYER, GUEST, inHours } from './actions.js';
import { onDevice, onServer, openConversation } from './views.js';

const turna = await serverForThisFile();

const mishaps = {
  disconnect: ({ device }) => device.link.cut(),
  reconnect: ({ device }) => device.link.mend(),
  loseReply: ({ device }) => device.link.loseReply(),
  async restart(world) {
    await world.device.restart();
    openConversation(world);
  },
  // Lets the outbox get part of the way.
  linger({ device }, n) {
    device.link.mend();
    return pause(n % 150);
  },
};

const named = (steps, weight) => ({ weight, arbitrary: fc.constantFrom(...Object.keys(steps)) });
const step = fc.tuple(fc.oneof(named(actions, 2), named(mishaps, 1)), fc.nat(999));
const day = fc.noShrink(fc.noBias(fc.array(step, { minLength: 90, maxLength: 90 })));

async function createWorld() {
  const company = await turna.createCompany();
  const user = await company.addUser('Deniz Aksoy');
  for (const subject of ['Bir', 'İki', 'Üç'])
    await receive(turna, user, { subject, text: 'Selam' });
  const channel = await company.admin.post('/channels', { name: 'genel', memberIds: [user.id] });
  const invitation = await company.admin.post('/events', {
    title: 'Bütçe',
    start: inHours(24),
    end: inHours(25),
    allDay: false,
    attendees: [{ email: user.email }],
  });
  await finishSending(company);
  const world = {
    answers: [],
    company,
    user,
    rows: await user.mailIn('inbox'),
    trashId: (await user.folder('trash')).id,
    channelId: channel.id,
    invitationId: invitation.id,
    device: await startDevice(turna, user),
  };
  openConversation(world);
  return { ...world, wanted: await onServer(world) };
}

async function expectNoMailTwice({ company, user, wanted, answers }) {
  const subjects = (mails) => mails.map(({ subject }) => subject).sort();
  const sentTo = (address) =>
    subjects(turna.catcher.mailsTo(address).filter(({ from }) => from.address === user.email));
  expect(sentTo(BUYER)).toEqual(subjects(Object.values(wanted.sent)));
  expect(sentTo(GUEST)).toEqual([...new Set(sentTo(GUEST))]);
  expect(await company.admin.mailIn('inbox')).toHaveLength(answers.length);
}

async function live(world, steps) {
  const { company, device, wanted } = world;
  for (const [index, [name, n]] of steps.entries())
    await (actions[name] ?? mishaps[name])(world, n, `soz${index}`);

  device.link.mend();
  await expect.poll(device.waiting).toEqual([]);
  await finishSending(company);

  expect(await onServer(world)).toEqual(wanted);
  await expectNoMailTwice(world);
  expect(device.files.size).toBe(0);
  await expect.poll(() => onDevice(world)).toEqual(wanted);

  // What it knows is also on its disk.
  await device.link.cut();
  await pause(50);
  await mishaps.restart(world);
  await expect.poll(() => onDevice(world)).toEqual(wanted);
}

test(
  'through disconnects, lost replies and restarts, device and server agree and nothing doubles',
  () =>
    fc.assert(
      fc.asyncProperty(day, async (steps) => {
        const world = await createWorld();
        await live(world, steps).finally(world.device.kill);
      }),
      { numRuns: 3 },
    ),
  180_000,
);
