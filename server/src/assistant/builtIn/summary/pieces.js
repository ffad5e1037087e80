// The clauses of a mail, each as a summary would say it.
import { assistantLimits } from '@turna/common/limits';
import { shorten } from '@turna/common/text';
import { wordLists } from '../../text/phrases.js';
import { foldInPlace, tidy } from '../../text/words.js';
import { isOutcome } from '../reading/tasks.js';
import { isBareWish, objectWordsOf, stemOf, topicWordsOf } from '../topics.js';
import { endsInPast } from '../turkish/verbs.js';
import { factsIn, rowWorthOf } from './facts.js';

const { pleasantry, preamble, lately, runUpEnd, descriptionEnd, postposition, leaning } =
  wordLists('summary');
const { opener } = wordLists('turkishAsks');

// Leaves room for days that are written out later.
export const LONGEST = assistantLimits.summaryLength - 30;
const SHORTEST_REST = 30;
const LONG_CLAUSE = 78;
const LONGEST_CAPTION = 42;
const REQUEST_IN_ROW = 120;
const POINTS_BACK = /^(?:bu|o|soz konusu|anilan) ([a-z]{5})/;

/** The text after the first of some words, if what precedes them holds no fact and no subject. */
function after(list, text, context, telling) {
  const match = list.firstIn(foldInPlace(text));
  if (!match || /^\S+( \S+)?,/.test(text.slice(0, match.index))) return text;
  const end = match.index + match[0].length;
  const rest = tidy(text.slice(end));
  const isNeeded =
    postposition.opens(foldInPlace(rest)) ||
    factsIn(text.slice(0, end), context).some(([type]) => telling.includes(type));
  return isNeeded || rest.length < SHORTEST_REST ? text : rest;
}

/** Turkish keeps its point for the end, so what only leads up to it is dropped. */
function withoutRunUp(words, context, isTask) {
  const trimmed = opener.cutFromStart(preamble.cutFromStart(words));
  const timeless = endsInPast(foldInPlace(trimmed)) ? lately.cutFromStart(trimmed) : trimmed;
  const text = after(runUpEnd, timeless, context, ['topic', 'money', 'number', 'day']);
  return isTask || text.length < LONG_CLAUSE
    ? text
    : after(descriptionEnd, text, context, ['topic', 'money', 'day', 'trouble']);
}

/** A short line that is no sentence: a heading, or what is left of a signature. */
const isCaption = ({ text, isField, isItem }) =>
  !isField &&
  !isItem &&
  text.length < LONGEST_CAPTION &&
  (/^\P{Ll}\D*[^.!?\d]$/u.test(text) || !/(^| )[\p{Ll}\d]/u.test(text));

function isFiller({ clause, text, facts }, { isPromotion, tasks }) {
  const isEmpty =
    topicWordsOf(text).length < 2 &&
    facts.every(([type]) => ['word', 'theme', 'name'].includes(type));
  const asksInVain =
    (isPromotion || tasks.length > 0) &&
    clause.asks.some((ask) => ask.verb && ask.strength === 'firm');
  return isEmpty || asksInVain || isCaption(clause.sentence) || pleasantry.isIn(foldInPlace(text));
}

/** A table's row says nothing without its header. */
function isRowOfFigures(text) {
  const cells = text.split(' ');
  const figures = cells.filter((cell) => /^\d/.test(cell)).length;
  return figures >= Math.max(4, cells.length / 2) && !/:|[.!?]$/.test(text);
}

function pieceOf(clause, context, mayReport) {
  const tasks = context.tasks.filter((each) => each.clauses.includes(clause));
  const [task] = tasks;
  const report = mayReport && tasks.length === 1 && clause.sentence.grammar.asReport(task);
  // A request of several steps is reported once, at its last.
  if (report && task.clause !== clause) return [];
  const text = shorten(withoutRunUp(report || clause.unaddressed, context, Boolean(task)), LONGEST);
  const isLinkOrCode = /https?:|www\./.test(text) || !/\p{Ll}/u.test(text);
  if (!text || (!task && (isLinkOrCode || isRowOfFigures(clause.text)))) return [];

  const facts = factsIn(text, context);
  const standsAlone =
    task && objectWordsOf(task).length > 1 && (task.verb || !isBareWish(text, context.receivedOn));
  const fills = !task && isFiller({ clause, text, facts }, context);
  return {
    clause,
    text,
    task,
    facts: [...facts, ...tasks.map((each) => ['task', each])],
    row: rowWorthOf(facts) / (fills ? 2 : 1) + (standsAlone ? REQUEST_IN_ROW : 0),
    isReported: Boolean(report),
    isFiller: fills,
    pointsBack: false,
    leans:
      clause.index > 0 &&
      Boolean(
        leaning.opens(foldInPlace(text)) || (task ? !standsAlone : clause.folded.startsWith('ve ')),
      ),
  };
}

/** "Bu makineyi kaldırın" cannot be told without the clause that says which machine. */
function linkReferent(piece, pieces) {
  const stem = POINTS_BACK.exec(foldInPlace(piece.text))?.[1];
  if (!stem) return;
  const referent = pieces
    .slice(0, pieces.indexOf(piece))
    .findLast(({ text }) => topicWordsOf(text).some((word) => stemOf(word) === stem));
  referent?.facts.push(['referent', stem]);
  piece.pointsBack = Boolean(referent);
}

/** `row` is a piece's worth as the summary's first, and one that `leans` needs the clause before it. */
export function piecesOf(clauses, context) {
  // One request quoted with "sen" would jar beside another reported with "siz".
  const mayReport =
    !context.tasks.some((task) => task.clause.sentence.grammar.isUnturnable?.(task)) &&
    !clauses.some(({ asks }) => asks.some(isOutcome));
  const pieces = clauses.flatMap((clause) => pieceOf(clause, context, mayReport));
  const opening = pieces.find((piece) => !piece.isFiller)?.clause.sentence;
  for (const piece of pieces) {
    if (piece.clause.sentence === opening) piece.facts.push(['opening', piece]);
    if (piece.task) linkReferent(piece, pieces);
  }
  return pieces;
}
