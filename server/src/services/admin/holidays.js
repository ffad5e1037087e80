import { formatDay } from '@turna/common/format';
import { conflict, notFound } from '../../core/errors.js';
import { deleteHoliday, insertHolidays } from '../../repositories/calendar/holidays.js';
import { hint } from '../hints.js';
import { audit } from './audit.js';
import { turkishHolidays } from './turkishHolidays.js';

const described = ({ date, name }) => `${formatDay(date, 'd MMMM yyyy')}, ${name}`;

async function record(space, actor, action, detail) {
  await audit(space, actor, action, { detail });
  hint(space, 'holidays');
}

async function takeOut(space, date) {
  const holiday = await deleteHoliday(space, date);
  if (!holiday) throw notFound('Tatil bulunamadı');
  return holiday;
}

/** Adds a holiday, in place of the one on `formerDate` if that is given. */
export const saveHoliday = ({ db }, actor, holiday, formerDate) =>
  db.inSpace(actor.orgId, async (space) => {
    if (formerDate) await takeOut(space, formerDate);
    if (!(await insertHolidays(space, [holiday]))) throw conflict('Bu günde zaten bir tatil var');
    await record(space, actor, 'holidaySaved', described(holiday));
    return holiday;
  });

export const removeHoliday = ({ db }, actor, date) =>
  db.inSpace(actor.orgId, async (space) =>
    record(space, actor, 'holidayDeleted', described(await takeOut(space, date))),
  );

export const fillHolidays = ({ db }, actor, { year }) =>
  db.inSpace(actor.orgId, async (space) => {
    const added = await insertHolidays(space, turkishHolidays(year));
    if (added > 0) await record(space, actor, 'holidaysFilled', String(year));
    return { added };
  });
