import { isFirstName } from '../../text/names.js';
import { wordLists } from '../../text/phrases.js';
import { foldInPlace } from '../../text/words.js';
import { readAddress, withoutReader } from './addressing.js';

const { listHeading } = wordLists('turkishAsks');

const NAME_AT_END = /,? (\p{Lu}\p{Ll}+)( Bey| Hanım)?$/u;

/** "Raporu gönder, Ayşe" closes with the name of whoever is asked. */
function withoutClosingName(text) {
  const match = NAME_AT_END.exec(text);
  const isName = match && (match[2] || (match[0][0] === ',' && isFirstName(foldInPlace(match[1]))));
  return isName ? text.slice(0, match.index) : text;
}

function asksOf(clause, text, { owner, receivedOn }) {
  const { previous } = clause;
  const { grammar } = clause.sentence;
  const isItem = clause.sentence.isItem || (clause.sentence.isField && text !== clause.text);
  const sentence = foldInPlace(clause.sentence.text);
  const condition = grammar.offerCondition.firstIn(sentence);
  if (
    condition &&
    condition.index < sentence.indexOf(clause.folded) + clause.folded.length &&
    !/kadar|icinde|\bby\b/.test(clause.folded)
  )
    return [];

  const asks = grammar.asksIn(withoutClosingName(text), {
    receivedOn,
    isQuestion: clause.mark === '?',
    followsStatement:
      !clause.opensSentence &&
      previous?.asks.length === 0 &&
      !/^(please|kindly)/.test(previous.folded),
  });
  if (asks.some((ask) => ask.verb)) return asks;
  const task = withoutReader(clause.text, owner);
  const assigned =
    task && (isItem || !clause.text.slice(0, -text.length).includes(','))
      ? grammar.assignmentIn(task, isItem)
      : [];
  return assigned.length > 0 ? assigned.map((ask) => ({ ...ask, audience: 'reader' })) : asks;
}

/** Under "Senden beklediklerim:" each item is a request, verb or no verb. */
function listedAsk(clause, heading) {
  const isListed =
    heading &&
    clause.opensSentence &&
    listHeading.isIn(heading.folded) &&
    !heading.asks.some((ask) => ask.verb);
  return isListed ? [{ kind: 'quote', strength: 'firm', words: clause.text }] : [];
}

/**
 * Gives each clause its `asks`, each with the `audience` that it addresses: the greeting's,
 * or that of a name which opens the clause or an earlier one on its line.
 */
export function withAsks({ audience, clauses }, mail) {
  let named = null;
  let heading = null;
  for (const clause of clauses) {
    const { line, isItem } = clause.sentence;
    const address = readAddress(clause.text, mail.owner);
    if (!isItem) heading = null;
    if (named && named.line !== line && !(heading && named.line === heading.sentence.line))
      named = null;

    const found = asksOf(clause, address.rest, mail);
    const isSpokenTo =
      address.audience === 'reader' ||
      found.length > 0 ||
      isItem ||
      !address.rest ||
      clause.mark === ':';
    if (address.audience && isSpokenTo) named = { line, audience: address.audience };
    clause.asks = (found.length > 0 ? found : listedAsk(clause, heading)).map((ask) => ({
      audience: named?.audience ?? audience,
      ...ask,
      clause,
      heading: heading?.text,
    }));
    if (address.audience === 'reader') clause.unaddressed = address.rest;
    if (heading && clause.opensSentence) heading.items.push(clause);
    if (!isItem && (clause.mark === ':' || /asagida|following|below/.test(clause.folded)))
      heading = clause;
  }
  return clauses;
}
