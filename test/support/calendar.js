import { isoOf, msAt } from '@turna/common/calendar/times';
import { addDays, dayOf, DEFAULT_TIME_ZONE } from '@turna/common/days';
import { button } from './steps.js';

export const dayFromNow = (days) => addDays(dayOf(Date.now(), DEFAULT_TIME_ZONE), days);

export const at = (day, time) => isoOf(msAt(day, time, DEFAULT_TIME_ZONE));

export const meetingOn = (day, title, ...attendees) => ({
  title,
  start: at(day, '10:00'),
  end: at(day, '11:00'),
  attendees: attendees.map(({ email }) => ({ email })),
});

export const eventsOf = async (user) =>
  (await user.get(`/events?from=${dayFromNow(-60)}&to=${dayFromNow(60)}`)).items;

export async function setHour(page, label, hour) {
  await button(page, new RegExp(`^${label}`)).click();
  await page.getByRole('radiogroup', { name: 'Saat' }).getByRole('radio', { name: hour }).click();
  await button(page, 'Tamam').click();
}
