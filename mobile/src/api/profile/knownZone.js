import { DEFAULT_TIME_ZONE } from '@turna/common/days';
import { timeZone } from '@turna/common/schemas/fields';

export const isKnownZone = (zone) => timeZone.safeParse(zone).success;

/**
 * The user, in the device's zone if it does not know theirs: no date could be shown in that.
 * iOS lacks Asia/Kolkata, and an old phone the newer names.
 */
export function inKnownZone(user, { deviceTimeZone }) {
  if (isKnownZone(user.timeZone)) return user;
  return { ...user, timeZone: [deviceTimeZone(), DEFAULT_TIME_ZONE].find(isKnownZone) };
}
