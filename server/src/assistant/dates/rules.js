import { addDays, weekdayOf } from '@turna/common/days';
import { patternOf, tableOf, wordLists } from '../text/phrases.js';
import { foldInPlace } from '../text/words.js';
import {
  addBusinessDays,
  FRIDAY,
  inMonth,
  inWeek,
  nearestDay,
  nextWeekday,
  partsOfDay,
  realDay,
} from './calendar.js';

const { weekdays, months, counts } = wordLists('dates');

const numbered = (list, first) =>
  new Map(
    list.entries.flatMap((names, at) =>
      names.split('/').map((name) => [foldInPlace(name), first + at]),
    ),
  );

export const COUNTS = tableOf(counts);
const NUMBERS = new Map([...numbered(weekdays, 0), ...numbered(months, 1), ...COUNTS]);
const COUNT_WORDS = [...COUNTS.keys()].join('|');
const LAST = 31;

// Each slot that captures hands its rule a number.
const SLOTS = {
  n: '(\\d{1,2})',
  nn: '(\\d\\d)',
  nth: '(\\d{1,2})(?:st|nd|rd|th)?(?![:.,]\\d)',
  ordinal: '(\\d{1,2})(?:st|nd|rd|th)(?! (?!at |of |so |or |and |to |if )[a-z])',
  year: '(20\\d\\d)',
  count: `(\\d{1,3}|${COUNT_WORDS})(?: ?\\([a-z\\d ]{1,12}\\))?`,
  weekday: `(${weekdays.pattern})`,
  month: `(${months.pattern})`,
  dot: '[./-]',
  slash: '/',
  within: '(?= (?:ic(?:eris)?inde|zarfinda|sonra|sure))',
  notCounted: `(?<!(?:\\d|bu|${COUNT_WORDS}) )`,
  until: '(?= (?:kadar|dek))',
};
const CASE_ENDING =
  "(?:'[a-z]+|(?<=[aeiu])[yn][ae]|(?<![aeiu])[ae]|n?[dt][ae](?:n|ki)?|k[iu]|[dt][iu]r|[yn]?[iu](?= gec(?:ir)?me))?";

const sameDay = (from) => from;
const monthOf = (day) => partsOfDay(day)[1];
const comingDayOfMonth = (from, day) => inMonth(from, day < partsOfDay(from)[2] ? 1 : 0, day);

// Phrases, and the day that they name when written on the day `from`. The most exact come first.
const DATES = [
  [['{year}-{nn}-{nn}'], (_from, year, month, day) => realDay(year, month, day)],
  [
    ['{n}{dot}{n}{dot}{year}'],
    (_from, day, month, year) => realDay(year, month, day) ?? realDay(year, day, month),
  ],
  [['{nn}{dot}{nn}{dot}{nn}'], (_from, day, month, year) => realDay(2000 + year, month, day)],
  [['{nth} (of) {month}(,) {year}'], (_from, day, month, year) => realDay(year, month, day)],
  [['{month} {nth}(,) {year}'], (_from, month, day, year) => realDay(year, month, day)],
  [
    ['(the) {nth} (of) {month}', '{nn}{slash}{nn}', '{n}.{nn} tarihi*'],
    (from, day, month) => nearestDay(from, month, day),
  ],
  [["{month}(')In {n}", '{month} ayının {n}', '{month} (the) {nth}'], nearestDay],
  [['gelecek/önümüzdeki ayın {n}(s)(I)'], (from, day) => inMonth(from, 1, day)],
  [['(bu) ayın {n}(s)(I)', "{n}(')(s)InA{until}", 'the {ordinal}'], comingDayOfMonth],
];

const SPANS = [
  [
    ['{count} iş_günü', '(within/in) (the) (next) {count} business/working day(s)'],
    addBusinessDays,
  ],
  [
    ['{count} (takvim) gün(ü)(lük){within}', 'within/in (the) (next) {count} (calendar) day(s)'],
    addDays,
  ],
  [
    ['{count} hafta(lık){within}', 'within/in (the) (next) {count} week(s)'],
    (from, count) => addDays(from, count * 7),
  ],
  [
    ['{count} ay{within}', 'within {count} month(s)'],
    (from, count) => inMonth(from, count, partsOfDay(from)[2]),
  ],
  [
    ['{count} saat{within}', 'within/in (the) (next) {count} hour(s)'],
    (from, count) => addDays(from, Math.floor(count / 24)),
  ],
];

const NEAR_DAYS = [
  [
    [
      'haftaya {weekday}',
      'gelecek/önümüzdeki hafta(nın) {weekday}',
      'next (week) {weekday}',
      '{weekday} (of) next week',
    ],
    (from, weekday) => inWeek(from, 1, weekday),
  ],
  [['öbür gün', 'yarından sonra', '(the) day after tomorrow'], (from) => addDays(from, 2)],
  [['yarın', 'yrn', 'tomorrow', 'tmrw'], (from) => addDays(from, 1)],
  [
    [
      'bu_gün',
      'bgn',
      'bu sabah/akşam/gece/öğlen',
      'bu öğleden sonra',
      'today',
      'tonight',
      'this morning/afternoon/evening',
    ],
    sameDay,
  ],
  [['dün', 'yesterday'], (from) => addDays(from, -1)],
  [
    ['geçen/geçtiğimiz/last (hafta) {weekday}'],
    (from, weekday) => nextWeekday(addDays(from, -8), weekday),
  ],
  [['bu/this (hafta) {weekday}'], (from, weekday) => nextWeekday(addDays(from, -1), weekday)],
  [['(önümüzdeki/gelecek/coming) {weekday}'], nextWeekday],
];

const WEEKS = [
  [['(gelecek/önümüzdeki) hafta(nın)_başı', 'early next week'], (from) => inWeek(from, 1, 0)],
  [
    [
      'gelecek/önümüzdeki hafta(nın) sonu',
      'gelecek/önümüzdeki hafta',
      '(the) (end) (of) next week',
      '{notCounted}haftaya',
    ],
    (from) => inWeek(from, 1, FRIDAY),
  ],
  [
    [
      '(bu) hafta(nın)_sonuna',
      'bu hafta',
      'hafta içinde/bitmeden',
      '(the) end of (the/this) week',
      'this week',
      'eow',
      'the week is out',
    ],
    (from) => inWeek(from, 0, Math.max(FRIDAY, weekdayOf(from))),
  ],
];

const PERIOD_ENDS = [
  [
    ['{month} (ayı/ayının) sonu', '(the) end of {month}'],
    (from, month) => inMonth(from, (month - monthOf(from) + 12) % 12, LAST),
  ],
  [['gelecek/önümüzdeki ay(ın) sonu', '(the) end of next month'], (from) => inMonth(from, 1, LAST)],
  [
    [
      '(bu) ay(ın)_sonu',
      'bu ay{within}',
      'ay bitmeden',
      'ayın son günü',
      '(the) end of (the/this) month',
      'month-end',
      'month end',
    ],
    (from) => inMonth(from, 0, LAST),
  ],
  [['ay_başına{until}'], (from) => inMonth(from, 1, 1)],
  [
    ['çeyrek sonu', '(the) end of (the/this) quarter'],
    (from) => inMonth(from, (12 - monthOf(from)) % 3, LAST),
  ],
  [
    [
      '(bu) yıl(ın)_sonu',
      'sene sonu',
      'yıl bitmeden',
      '(the) end of (the/this) year',
      'year-end',
      'year end',
    ],
    (from) => inMonth(from, 12 - monthOf(from), LAST),
  ],
];

// A time of day means the day of writing, but only where no day is named.
const TIMES_OF_DAY = [
  'gün içinde/içerisinde/bitmeden/sonuna',
  'mesai (saati) bitimine/sonuna/bitmeden/bitiminden',
  'akşama/öğlene/öğleye',
  'öğleden sonra/önce',
  "(saat) N:N(')(y)A{until}",
  "saat N(')(y)A{until}",
  "N.00(')(y)A/N.30(')A",
  'eod/cob',
  '(the) end of (the) day',
  'close of business',
];

const compile = (phrases, resolve) => ({
  pattern: new RegExp(
    `(?<![a-z0-9]|\\d[.,:/])${patternOf(phrases, SLOTS)}(?<ending>${CASE_ENDING})(?![a-z0-9]|[./]\\d)`,
    'g',
  ),
  resolve(from, match) {
    const slots = match.slice(1, -1).filter(Boolean);
    return resolve(from, ...slots.map((slot) => Number(NUMBERS.get(slot) ?? slot)));
  },
});

// Every phrase of a group holds its cue, which spares most text the trying of each.
const GROUPS = [
  [/\d/, DATES],
  [/gun|hafta| ay |saat|day|week|month|hour/, SPANS],
  [
    new RegExp(`gun|yarin|yrn|bgn|bu |dun|day|tomorrow|tmrw|tonight|this |${weekdays.pattern}`),
    NEAR_DAYS,
  ],
  [/hafta|week|eow/, WEEKS],
  [/son|bu ay|bitmeden|basina|end/, PERIOD_ENDS],
].map(([cue, rules]) => ({ cue, rules: rules.map((rule) => compile(...rule)) }));

/** The rules that may find a day in the folded text, the most exact first. */
export const dayRulesFor = (folded) =>
  [].concat(...GROUPS.filter(({ cue }) => cue.test(folded)).map(({ rules }) => rules));

export const timeOfDayRule = compile(TIMES_OF_DAY, sameDay);
