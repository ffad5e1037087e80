import { prepared } from '../../core/queries.js';

/** By date. Both days are included, and either may be left out. */
export const listHolidays = (space, { from, to }) =>
  space.rows(
    prepared(`SELECT date, name, country, half_day FROM holidays
      WHERE date <@ daterange($1, $2, '[]') ORDER BY date`),
    [from, to],
  );

/** Leaves a day that is taken as it is, and resolves to the number added. */
export const insertHolidays = (space, holidays) =>
  space.run(
    `INSERT INTO holidays (date, name, half_day)
     SELECT * FROM jsonb_to_recordset($1) AS given (date date, name text, "halfDay" boolean)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(holidays)],
  );

export const deleteHoliday = (space, date) =>
  space.row('DELETE FROM holidays WHERE date = $1 RETURNING date, name', [date]);
