import { today } from '@turna/common/schemas/today';
import { expect } from 'vitest';

export const REQUEST = { subject: 'Rapor', text: "Yarın 14:00'te raporu gönder, Ayşe" };

/** A user's Today, once its summary has that status. */
export async function settledToday(user, status = 'ready') {
  await expect.poll(async () => (await user.get('/today')).summary.status).toBe(status);
  return today.parse(await user.get('/today'));
}

/** A zone whose clocks now show that hour. Etc/GMT+3 is three hours behind. */
export function zoneAt(hour) {
  const behind = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}
