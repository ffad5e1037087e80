import { addDays } from '@turna/common/days';

const NATIONAL = {
  '01-01': 'Yılbaşı',
  '04-23': 'Ulusal Egemenlik ve Çocuk Bayramı',
  '05-01': 'Emek ve Dayanışma Günü',
  '05-19': 'Atatürk’ü Anma, Gençlik ve Spor Bayramı',
  '07-15': 'Demokrasi ve Millî Birlik Günü',
  '08-30': 'Zafer Bayramı',
  '10-28': 'Cumhuriyet Bayramı arifesi',
  '10-29': 'Cumhuriyet Bayramı',
};

// By their first day in the lunar calendar, as month/day.
const FEASTS = {
  '10/1': { name: 'Ramazan Bayramı', days: 3 },
  '12/10': { name: 'Kurban Bayramı', days: 4 },
};

const lunar = new Intl.DateTimeFormat('en-US', {
  calendar: 'islamic-umalqura',
  timeZone: 'UTC',
  month: 'numeric',
  day: 'numeric',
});

function feastOn(date) {
  for (const dayOfFeast of [0, 1, 2, 3, 4]) {
    const feast = FEASTS[lunar.format(new Date(addDays(date, 1 - dayOfFeast)))];
    if (dayOfFeast <= feast?.days)
      return `${feast.name} ${dayOfFeast === 0 ? 'arifesi' : `${dayOfFeast}. gün`}`;
  }
  return undefined;
}

/** A year's public holidays. An eve is a half day, unless a whole holiday falls on it too. */
export function turkishHolidays(year) {
  const holidays = [];
  for (let date = `${year}-01-01`; date.startsWith(year); date = addDays(date, 1)) {
    const names = [NATIONAL[date.slice(5)], feastOn(date)].filter(Boolean);
    const halfDay = names.every((name) => name.endsWith('arifesi'));
    if (names.length > 0) holidays.push({ date, name: names.join(' · '), halfDay });
  }
  return holidays;
}
