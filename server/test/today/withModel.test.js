import { randomUUID } from 'node:crypto';
import { replyDrafts } from '@turna/common/schemas/assistant';
import { startScriptedModel } from '@turna/dev/standIns/scriptedModel';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { receive, serverForThisFile } from '../support.js';
import { REQUEST, settledToday } from './support.js';

const model = await startScriptedModel();
afterAll(() => model.stop());
const turna = await serverForThisFile({ settings: { AI_URL: model.url } });
const company = await turna.createCompany();

const mend = () => void (model.script = () => {});
const spoil = (spoilt) =>
  (model.script = ({ task }) => (task === spoilt ? { content: '{"kesik' } : {}));
beforeEach(mend);

test('a failed assessment leaves the mail in Diğer and is tried again on opening, keeping a manual priority', async () => {
  const user = await company.addUser('Can Yıldız');
  spoil('assessment');
  await turna.deliver({ to: user.email, ...REQUEST });
  const newest = async () => (await user.mailIn('inbox'))[0];
  await expect
    .poll(newest)
    .toMatchObject({ aiStatus: 'failed', priority: 'other', aiSummary: null });

  mend();
  const { id } = await newest();
  await user.post(`/messages/${id}/priority`, { priority: 'canWait' });
  await user.get(`/messages/${id}`);
  await expect
    .poll(newest)
    .toMatchObject({ aiSummary: 'Bir rapor isteniyor.', priority: 'canWait' });
});

test('a mail keeps the reason for its priority and the meeting that it proposes', async () => {
  model.script = () => ({ answer: { meeting: '12 Mart 2031 saat 10:30' } });
  const text = 'Rapor için 12 Mart 2031 saat 10:30 uygun mu?';
  expect(await receive(turna, company.admin, { text })).toMatchObject({
    priorityReason: 'Sizden bir iş isteniyor',
    meeting: { day: '2031-03-12', time: '10:30' },
  });
});

test('a failed daily summary costs no try and keeps the last good one', async () => {
  const user = await company.addUser('Elif Şahin');
  await receive(turna, user, REQUEST);
  spoil('digest');
  await settledToday(user, 'failed');

  mend();
  const { summary } = await user.post('/today/regenerate');
  expect(summary).toMatchObject({ status: 'ready', regenCount: 0 });

  spoil('digest');
  expect((await user.post('/today/regenerate')).summary).toEqual({ ...summary, status: 'failed' });
});

test("drafts are refused while the model fails, then written once, and only for the mail's owner", async () => {
  const user = await company.addUser('Mert Kaya');
  const path = `/messages/${(await receive(turna, user, REQUEST)).id}/reply-drafts`;
  spoil('drafts');
  expect(await user.call('POST', path)).toMatchObject({
    status: 503,
    body: { error: { code: 'assistantFailed' } },
  });

  mend();
  const drafts = replyDrafts.parse(await user.post(path));
  expect(drafts.items.map(({ tone }) => tone)).toEqual(['short', 'detailed', 'decline']);
  spoil('drafts');
  expect(await user.post(path)).toEqual(drafts);
  expect((await company.admin.call('POST', path)).status).toBe(404);
  expect(await user.mailIn('sent')).toEqual([]);
});

test('a stuck model holds up neither sending nor a fraud warning', async () => {
  const user = await company.addUser('Deniz Aksoy');
  model.script = () => new Promise(() => {});
  for (let count = 0; count < 12; count += 1)
    await turna.deliver({ to: user.email, text: `Rapor ${count}` });
  await turna.deliver({
    to: user.email,
    from: 'Selin Koç <selin@mavlkil.example>',
    text: 'Merhaba',
  });

  const to = [{ name: null, email: 'hans@kunde.example' }];
  await user.post('/messages/send', { id: randomUUID(), to, subject: 'Teklif', bodyText: 'Ekte.' });
  await expect.poll(() => turna.catcher.mailsTo(to[0].email)).toHaveLength(1);
  await expect.poll(async () => (await user.get('/today')).alerts).toHaveLength(1);
  expect((await user.mailIn('inbox')).every(({ aiStatus }) => aiStatus === 'pending')).toBe(true);
});
