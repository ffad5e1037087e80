import { formWith } from '@turna/dev/harness/doors/calls/shapes';
import { samples } from '@turna/dev/harness/doors/samples';
import { closedGateways } from '@turna/dev/harness/doors/world';
import { importMbox, oldMail } from '@turna/dev/harness/imports';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForThisFile } from '../support.js';
import { damaged } from './hostile.js';
import { untilJobsAreDone } from './jobs.js';
import { sized } from './size.js';

const TRIES = sized(6, 300);

const turna = await serverForThisFile({ gateways: closedGateways });

async function expectAnswer(user, method, path, body) {
  expect((await user.call(method, path, body)).status, path).toBeLessThan(500);
}

async function expectReadable(user, raw) {
  await turna.deliver({ raw, envelope: { from: 'gate@way.example', to: user.email } });
  await untilJobsAreDone(turna);
  const [{ id, aiStatus }] = await user.mailIn('inbox');
  expect(aiStatus).toBe('done');
  await user.get(`/messages/${id}`);
  await user.post(`/messages/${id}/reply-drafts`);
  await user.put(`/drafts/${crypto.randomUUID()}`, {
    original: { mode: 'forward', messageId: id },
  });
  await expectAnswer(user, 'GET', `/messages/${id}/invitation`);
}

const asBody = (type) => (user, body) =>
  expectReadable(
    user,
    oldMail('Rapor', { 'Content-Type': `${type}; charset=utf-8`, To: user.email, body }),
  );

const asFile = (path) => (user, text) => expectAnswer(user, 'POST', path, formWith(text));

async function asMbox(user, text) {
  const ending = await importMbox(user, user, 'eski.mbox', text).then(
    ({ state }) => state,
    ({ message }) => message,
  );
  expect(ending).toMatch(/^done$|gave 400/);
}

async function asSearch(user, text) {
  for (const path of ['/messages/search', '/chat/search', '/events/search', '/contacts'])
    await expectAnswer(user, 'GET', `${path}?${new URLSearchParams({ q: text.slice(0, 200) })}`);
}

const LISTS = [
  '/today',
  '/events?from=2031-03-01&to=2031-05-01',
  '/events/search?q=depo',
  '/events/export',
  '/contacts/export',
  '/admin/users/export',
];

test.each([
  ['MIME', samples.mime, expectReadable],
  ['HTML', samples.html, asBody('text/html')],
  ['words for the assistant', samples.words, asBody('text/plain')],
  ['invitations', samples.iCalendar, asBody('text/calendar')],
  ['calendar files', samples.iCalendar, asFile('/events/import')],
  ['vCards', samples.vCard, asFile('/contacts/import')],
  ['contact tables', samples.contactCsv, asFile('/contacts/import')],
  ['user tables', samples.userCsv, asFile('/admin/users/import')],
  ['mbox files', samples.mbox, asMbox],
  ['search queries', "İzmir'in 48.500 a@b.example sayımı", asSearch],
])('damaged %s: taken or refused, never a fault or a hang', async (_kind, sample, handIn) => {
  const { admin } = await turna.createCompany();
  await fc.assert(
    fc.asyncProperty(damaged(sample), (text) => handIn(admin, text)),
    { numRuns: TRIES, examples: [[sample]], timeout: 30_000, endOnFailure: true, unbiased: true },
  );
  for (const path of LISTS) await expectAnswer(admin, 'GET', path);
  await untilJobsAreDone(turna);
});
