import { once } from 'node:events';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { startAssistant } from '../../src/assistant/startAssistant.js';

const MAIL = {
  from: { name: 'Selin Koç', email: 'selin@mavikil.example' },
  owner: { name: 'Deniz Aksoy', email: 'deniz@kuzey.example' },
  subject: 'Teklif',
  text: 'Teklifi yarına kadar gönderir misiniz?',
  receivedAt: new Date(),
};

afterEach(() => vi.useRealTimers());

test.each([
  ['dies', (thread) => thread.terminate()],
  ['answers nothing for a minute', () => vi.advanceTimersByTime(60_000)],
])('when the thread %s, the mails that waited get a new one', async (_, befall) => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const { assess, mailsAtOnce, close } = startAssistant(undefined, console);
  onTestFinished(close);
  const batch = () => Promise.allSettled(Array.from({ length: mailsAtOnce }, () => assess(MAIL)));
  const outcomesOf = async (mails) => [...new Set((await mails).map(({ status }) => status))];

  const starting = once(process, 'worker');
  await assess(MAIL);
  const [thread] = await starting;
  const [underWay, ...waiting] = [batch(), batch(), batch()];
  befall(thread);

  expect(await outcomesOf(underWay)).toContain('rejected');
  for (const mails of waiting) expect(await outcomesOf(mails)).toEqual(['fulfilled']);
});
