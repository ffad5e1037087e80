/** By date. Both days are included, and either may be left out. */
export const listHolidays = (space, { from, to }) =>
  space.rows(
    `SELECT date, name, country, half_day FROM holidays
      WHERE date <@ daterange($1, $2, '[]') ORDER BY date`,
    [from, to],
  );
