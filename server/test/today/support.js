import { today } from '@turna/common/schemas/today';
import { expect } from 'vitest';

export const REQUEST = { subject: 'Rapor', text: "Yarın 14:00'te raporu gönder, Ayşe" };

/** A user's Today, once its summary has that status. */
export async function settledToday(user, status = 'ready') {
  await expect.poll(async () => (await user.get('/today')).summary.status).toBe(status);
  return today.parse(await user.get('/today'));
}
