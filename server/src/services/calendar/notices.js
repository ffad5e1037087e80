import { formatEventTime } from '@turna/common/calendar/wording';
import { listZonesOf } from '../../repositories/calendar/people.js';
import { notify } from '../notifications.js';

export const HEADINGS = { invited: 'Davet', updated: 'Güncellendi', cancelled: 'İptal edildi' };

/** Puts an event into users' notification feeds, with its time on each one's own clock. */
export async function notifyOfEvent(space, readerIds, heading, event) {
  const { id, occurrence, title, location } = event;
  const target =
    heading === HEADINGS.cancelled
      ? { type: 'cancelledEvent', id }
      : { type: 'event', id, ...(occurrence && { occurrence }) };
  for (const { timeZone, userIds } of await listZonesOf(space, readerIds)) {
    await notify(space, userIds, {
      module: 'calendar',
      title: `${heading}: ${title}`,
      body: [formatEventTime(event, timeZone), location].filter(Boolean).join(' · '),
      target,
    });
  }
}
