import { dayOf, inZone } from '@turna/common/days';
import { assistantLimits } from '@turna/common/limits';

/** A user's present day: its `date`, and `morning`, the instant at which its summary is due. */
export function presentDay({ orgId, userId, timeZone }) {
  const now = Date.now();
  const morning = new Date(inZone(now, timeZone).setHours(assistantLimits.summaryHour, 0, 0, 0));
  return { orgId, userId, timeZone, date: dayOf(now, timeZone), morning };
}

/** Whether the day's 07:00 has struck since that instant. */
export const morningCameSince = (instant, { morning }) =>
  instant < morning && morning <= Date.now();
