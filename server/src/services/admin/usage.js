import { addDays, dayOf } from '@turna/common/days';
import { wholeList } from '../../core/paging.js';
import { countMailByDay, measureSpace } from '../../repositories/admin/usage.js';

const VOLUME_DAYS = 30;

export const readStorageUse = ({ db }, actor) => db.readSpace(actor.orgId, measureSpace);

export async function readMailVolume({ db }, { orgId, timeZone }) {
  const firstDay = addDays(dayOf(Date.now(), timeZone), 1 - VOLUME_DAYS);
  const counts = await db.readSpace(orgId, (space) => countMailByDay(space, firstDay, timeZone));
  const days = Array.from({ length: VOLUME_DAYS }, (_, index) => addDays(firstDay, index));
  return wholeList(
    days.map((day) => counts.find((count) => count.day === day) ?? { day, received: 0, sent: 0 }),
  );
}
