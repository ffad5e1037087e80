import { findDays, findTimes } from '../dates/findDays.js';
import { wordLists } from '../text/phrases.js';
import { foldInPlace } from '../text/words.js';
import { endsInPast } from './turkish/verbs.js';

const { meeting, cancelled, moved } = wordLists('priority');

/** The day and time of a coming meeting, as words. Of "15:00 yerine 09:30", the last one holds. */
export function meetingIn(clauses, receivedOn) {
  for (const { text, folded, sentence } of clauses.filter((clause) =>
    meeting.isIn(clause.folded),
  )) {
    const isOver = endsInPast(folded) || cancelled.isIn(folded) || /tesekkur|thank/.test(folded);
    if (isOver && !moved.isIn(foldInPlace(sentence.text))) continue;
    const day = findDays(text, receivedOn).findLast(
      (found) => found.day >= receivedOn && !found.isDeadline,
    );
    const time = /kadar|\bby\b/.test(folded) ? '' : (findTimes(text).at(-1) ?? '');
    if (day && (time || day.day > receivedOn))
      return `${text.slice(day.start, day.phraseEnd)} ${time}`;
  }
  return null;
}
