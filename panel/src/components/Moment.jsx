import { dayOf } from '@turna/common/days';
import { formatMoment } from '@turna/common/format';
import { useMe } from '../api/session.js';

const inWords = (instant, timeZone) =>
  formatMoment(instant, { today: dayOf(Date.now(), timeZone), timeZone });

export function Moment({ at }) {
  return (
    <time dateTime={at} className="whitespace-nowrap">
      {inWords(at, useMe().data?.timeZone)}
    </time>
  );
}
