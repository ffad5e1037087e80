import { holidayDetails, holidayYear } from '@turna/common/schemas/calendar';
import { z } from 'zod';
import { fillHolidays, removeHoliday, saveHoliday } from '../../../services/admin/holidays.js';

const byDate = holidayDetails.pick({ date: true });

export const adminHolidayRoutes = [
  {
    method: 'post',
    path: '/admin/holidays',
    summary: 'Add a holiday',
    body: holidayDetails,
    gives: holidayDetails,
    status: 201,
    refuses: { 409: 'The day has a holiday already' },
    handle: (context, { actor, body }) => saveHoliday(context, actor, body),
  },
  {
    method: 'post',
    path: '/admin/holidays/fill',
    summary: "Add a year's Turkish public holidays, on the days that have none",
    body: holidayYear,
    gives: z.object({ added: z.int() }),
    handle: (context, { actor, body }) => fillHolidays(context, actor, body),
  },
  {
    method: 'put',
    path: '/admin/holidays/:date',
    summary: 'Change or move a holiday',
    params: byDate,
    body: holidayDetails,
    gives: holidayDetails,
    refuses: { 409: 'The new day has a holiday already' },
    handle: (context, { actor, params, body }) => saveHoliday(context, actor, body, params.date),
  },
  {
    method: 'delete',
    path: '/admin/holidays/:date',
    summary: 'Delete a holiday',
    params: byDate,
    handle: (context, { actor, params }) => removeHoliday(context, actor, params.date),
  },
];
