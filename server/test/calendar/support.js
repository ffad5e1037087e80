import { calendarMail } from '@turna/dev/harness/invitations';
import { expect } from 'vitest';

export const MEETING = {
  title: 'Bütçe',
  start: '2037-01-12T14:00:00+03:00',
  end: '2037-01-12T15:00:00+03:00',
};

export const eventsOf = async (user, from = '2020-01-01', to = '2040-01-01') =>
  (await user.get(`/events?${new URLSearchParams({ from, to })}`)).items;

export const startsOf = async (...asked) =>
  (await eventsOf(...asked)).map(({ start }) => start.replace(':00.000Z', ''));

/** Delivers a calendar mail over SMTP, and gives what came of it. */
export async function mailCalendar(turna, user, method, events, { zones, ...more } = {}) {
  await turna.deliver({ ...calendarMail(user.email, method, events, zones), ...more });
  const [{ id }] = await user.mailIn('inbox');
  const read = () => user.get(`/messages/${id}/invitation`);
  await expect.poll(async () => (await read()).outcome).not.toBe('pending');
  return read();
}

/** The calendar part, unfolded, of the `count`th mail that went out to an address. */
export async function calendarSentTo(turna, address, count) {
  await expect.poll(() => turna.catcher.mailsTo(address).length).toBe(count);
  const { attachments } = turna.catcher.mailsTo(address).at(-1);
  return Buffer.from(attachments[0].content)
    .toString()
    .replace(/\r?\n /g, '');
}
