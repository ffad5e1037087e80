import { inflectName } from '../../text/suffixes.js';
import { continued, withCapital } from '../casing.js';
import { bareSubject, stemOf, topicWordsOf } from '../topics.js';
import { choosePassages, follows, MOST_PASSAGES } from './choice.js';
import { piecesOf } from './pieces.js';

const OWN_ORDER_WORTH = 20;
const UNMARKED_QUESTION = /(r ?m[iu]s[iu]?n([iu]z)?| m[iu] \S+l[iu]m)$/;

/** English asks at a sentence's start, so the rest of it is no question alone. */
function endMarkOf(passage) {
  const [{ clause: first }, last] = [passage[0], passage.at(-1)];
  const asks = first.opensSentence || first.sentence.language === 'tr' || last.task;
  const isQuestion = last.clause.mark === '?' || UNMARKED_QUESTION.test(last.clause.folded);
  return isQuestion && !last.isReported && asks ? '?' : '.';
}

function written(passage, context) {
  const hasCommas = passage.some((piece) => piece.text.includes(', '));
  const text = passage.reduce((sofar, piece, at) => {
    const { mark, items } = passage[at - 1]?.clause ?? {};
    if (at === 0) return piece.text;
    if (!piece.clause.opensSentence)
      return `${sofar}${/^[,;:]?$/.test(mark) ? mark : ','} ${piece.clause.text}`;
    // "… göndermeniz isteniyor" twice over is said once, at the end.
    const shared = piece.isReported ? sofar.replace(/ (isteniyor|gerekiyor)$/, '') : sofar;
    const isList = piece.clause.sentence.isField || passage[0].clause.items.length > 0;
    const separator = shared !== sofar || (isList && !hasCommas) ? ',' : ';';
    return `${shared}${items.length > 0 ? ':' : separator} ${continued(piece.text, context)}`;
  }, '');
  return withCapital(text, passage[0].clause.sentence.language);
}

/** Three passages become two sentences by a semicolon between the two that belong together most. */
function inSentences(passages) {
  if (passages.length < MOST_PASSAGES) return passages.map((passage) => [passage]);
  const [first, second, third] = passages;
  const bond = (left, right) =>
    2 * Number(Boolean(left[0].task) === Boolean(right[0].task)) +
    Number(follows(right[0], left.at(-1))) -
    4 * Number(endMarkOf(left) === '?');
  return bond(first, second) >= bond(second, third)
    ? [[first, second], [third]]
    : [[first], [second, third]];
}

function writtenSentence([first, second], context) {
  const opening = written(first, context);
  const text = second ? `${opening}; ${continued(written(second, context), context)}` : opening;
  return text.endsWith('…') ? text : text + endMarkOf(second ?? first);
}

/** A mail list shows only a summary's first words, so the passage that tells most in them leads. */
function pointFirst(passages) {
  const lead = ([{ row, task, leans, pointsBack, clause }], at) => {
    if (at === 0) return row + OWN_ORDER_WORTH;
    if (pointsBack) return -1;
    return leans || passages[at + 1]?.[0].leans || (!task && !clause.opensSentence) ? -1 : row;
  };
  const worths = passages.map(lead);
  const first = passages[worths.indexOf(Math.max(...worths))];
  const followsRequest = ([{ task, leans }]) => first[0].task && task && !leans;
  return [...new Set([first, ...passages.filter(followsRequest), ...passages])];
}

function themesOf(clauses) {
  const stems = clauses
    .flatMap((clause) => [...new Set(topicWordsOf(clause.text).map(stemOf))])
    .sort();
  return new Set(stems.filter((stem, at) => stem === stems[at + 1]));
}

/** Beside the reader's own request, one to someone else would read as the reader's too. */
function withoutOthersRequests(clauses, tasks) {
  if (tasks.length === 0) return clauses;
  const others = clauses
    .filter(({ asks }) => asks.some((ask) => ask.audience === 'other'))
    .map(({ sentence }) => sentence)
    .filter((sentence) => tasks.every((task) => task.clause.sentence !== sentence));
  return clauses.filter(({ sentence }) => !others.includes(sentence));
}

/** At most two sentences, made of the clauses that tell the most in the fewest letters. */
export function summarise(
  { clauses, tasks, addressee, priority },
  { subject, text, language, receivedOn },
) {
  const topics = [...new Set(topicWordsOf(bareSubject(subject)).map(stemOf))];
  const context = {
    tasks,
    topics,
    themes: themesOf(clauses),
    receivedOn,
    isPromotion: priority === 'canWait',
  };
  const pieces = piecesOf(withoutOthersRequests(clauses, tasks), context);
  if (pieces.length === 0) return '';

  const summary = inSentences(pointFirst(choosePassages(pieces)))
    .map((sentence) => writtenSentence(sentence, `${subject}\n${text}`))
    .join(' ');
  // Otherwise a request to someone else would read as one to the reader.
  if (!addressee || tasks.length > 0) return summary;
  return `${language === 'tr' ? inflectName(withCapital(addressee, 'tr'), '(y)A') : `To ${addressee}`}: ${summary}`;
}
