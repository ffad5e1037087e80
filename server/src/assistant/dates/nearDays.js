import { addDays } from '@turna/common/days';
import { formatDay } from '@turna/common/format';
import { suffixAfter } from '../text/suffixes.js';
import { englishDay } from './pinDays.js';

const NEAR_DAYS = [
  { ahead: -1, word: 'dün', describing: 'dünkü', english: 'yesterday' },
  { ahead: 0, word: 'bugün', describing: 'bugünkü', english: 'today', beforePart: 'bu' },
  { ahead: 1, word: 'yarın', describing: 'yarınki', english: 'tomorrow' },
];

const NOT_IN_RANGE = '(?<![\\d.,/–-]|\\d(?:,| ve| veya| ile| [–-]) )';
const NOUN = '(?: (?<noun>günü|tarihi|(?<part>sabah|akşam|gece)s?[ıi]))?';
const ENDING = "(?:['’]?[ny]?(?<ending>[ae]|[dt][ae](?:n|ki)?))?(?![\\p{L}'’])";
const TAKES_BARE_DAY = /^ (\d\d?[:.]\d\d|saat|öğle|mesai|gün |için\b|itibar)/;

function reworded({ word, describing, beforePart = word }, { part, ending = '' }) {
  const stem = part ? `${beforePart} ${part}` : word;
  if (ending.endsWith('ki')) return part ? `${stem}ki` : describing;
  if (ending.endsWith('n')) return stem + suffixAfter(stem, 'DAn');
  return ending.length === 1 ? stem + suffixAfter(stem, '(y)A') : stem;
}

function withNearDay(text, near, day) {
  const [date, year, weekday] = formatDay(day, 'd MMMM,yyyy,EEEE').split(',');
  const turkish = `${NOT_IN_RANGE}${date}(?: ${year})?(?: ${weekday})?${NOUN}${ENDING}`;
  const english = `(?<!after )\\b(today|tomorrow|yesterday) \\(${englishDay(day)}\\)`;
  return text
    .replace(new RegExp(english, 'gi'), near.english)
    .replace(new RegExp(turkish, 'giu'), (written, ...match) => {
      const [index, whole, parts] = match.slice(-3);
      // A bare date may be a name or a period's start: "8 Ocak raporu", "8 Ocak - 3 Şubat".
      const tellsWhen =
        parts.ending ||
        (parts.noun && parts.noun !== 'tarihi') ||
        TAKES_BARE_DAY.test(whole.slice(index + written.length));
      return tellsWhen ? reworded(near, parts) : written;
    });
}

/** For text that is read on the day `today` alone: "8 Ocak’a kadar" becomes "yarına kadar". */
export const withNearDays = (text, today) =>
  NEAR_DAYS.reduce((sofar, near) => withNearDay(sofar, near, addDays(today, near.ahead)), text);
