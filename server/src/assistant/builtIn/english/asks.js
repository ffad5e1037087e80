import { wordLists } from '../../text/phrases.js';
import { foldInPlace, tidy, wordsOf } from '../../text/words.js';

const lists = wordLists('englishAsks');
const LINKS = /^(so|but|as|because|since|otherwise|and|then)$/;
const SUBJECTS = /^(i|we|you|they|he|she|it|please|could|can|that)('|$)/;

/** A clause ends at a semicolon or a dash, or before a link that brings a new subject or command. */
export const clauseEnds = (words) =>
  [...words.keys()].filter((at) => {
    const [{ key, mark }, next, second, third] = words.slice(at, at + 4);
    if (!third) return false;
    if (/^[;–—-]$/.test(mark)) return !/^\d/.test(next.key);
    if (!LINKS.test(next.key) || (!mark && /^(only|just)$/.test(key))) return false;
    if (next.key === 'and' && lists.verbs.is(second.key))
      return at > 2 && (lists.objectStart.is(third.key) || /^(confirm|advise)$/.test(second.key));
    return next.key === 'so'
      ? mark === ',' || SUBJECTS.test(second.key)
      : mark === ',' && SUBJECTS.test(second.key);
  });

/** "sending" as "send", after "would you mind". */
function plainForm(word) {
  const stem = word.replace(/ing$/, '');
  return [word, stem, `${stem}e`, stem.slice(0, -1)].find(lists.verbs.is) ?? word;
}

function command(text, strength, needsKnownVerb) {
  const phrase = lists.filler.cutFromStart(tidy(text)).replace(/^(mind|be able to) /, '');
  const inner = lists.firm.opens(foldInPlace(phrase));
  if (inner) return command(phrase.slice(inner.length), strength);
  const [first] = wordsOf(phrase);
  if (!first) return null;
  if (lists.courtesy.opens(foldInPlace(phrase))) return [];
  const verb = plainForm(first.key);
  if (
    !lists.verbs.is(verb) &&
    (needsKnownVerb || lists.objectStart.is(verb) || /^(by|told|sent|gave|made)$|ed$/.test(verb))
  )
    return null;
  return [{ kind: 'command', strength, verb, before: tidy(phrase.slice(first.end)) }];
}

function after(list, text) {
  const match = list.firstIn(foldInPlace(text));
  return match && text.slice(match.index + match[0].length);
}

function framedCommand(text) {
  const [firm, soft] = [after(lists.firm, text), after(lists.soft, text)];
  return (firm && command(firm, 'firm')) || (soft && command(soft, 'soft', true)) || null;
}

function opensWithCommand(phrase) {
  const [verb, next] = wordsOf(phrase.slice(0, 60));
  if (!next || verb.mark || verb.key === 'have' || !lists.verbs.is(verb.key)) return false;
  return lists.objectStart.is(next.key) || lists.neverNouns.is(verb.key);
}

/** A bare command opens the clause or follows a pause in it: "No rush, tell me the cost". */
function plainCommand(text) {
  const pauses = [...text.matchAll(/[,:] /g)].filter(
    ({ 0: mark, index }) => mark === ': ' || !/\b(will|to|can|'ll) \w/.test(text.slice(3, index)),
  );
  const phrase = [0, ...pauses.map(({ index }) => index + 2)]
    .map((start) => lists.filler.cutFromStart(text.slice(start)))
    .find(opensWithCommand);
  return phrase ? command(phrase, 'firm') : null;
}

function neededThing(text) {
  const thing = tidy(after(lists.needing, text) ?? '');
  if (
    !thing ||
    /\b(things?|following)\b/.test(thing) ||
    /^(to|no|nothing|more time|it|if|that|you|your (patience|understanding|support|help))\b/.test(
      thing,
    )
  )
    return null;
  const strength =
    /\byour?\b/.test(thing) || /^(can|could|may)/i.test(text) || /wait|missing|still/.test(text)
      ? 'firm'
      : 'dated';
  return [
    {
      kind: 'command',
      strength,
      verb: 'send',
      before: thing.replace(/ from (you|your side)\b/, ''),
      isImplied: true,
    },
  ];
}

function unspokenAsk(folded, isQuestion) {
  if (lists.pending.isIn(folded)) return [{ kind: 'quote', strength: 'firm' }];
  if (lists.obligation.isIn(folded)) return [{ kind: 'quote', strength: 'dated' }];
  return isQuestion && !lists.smallTalk.isIn(folded)
    ? [{ kind: 'question', strength: 'hint' }]
    : [];
}

/** As in Turkish, but `before` holds the words that follow the verb. */
export function asksIn(text, { isQuestion, followsStatement }) {
  const isSameSubject = followsStatement && /^and /i.test(text);
  const asks =
    neededThing(
      /\b(need|require) you to\b/.test(text) || /^(please|could you|can you)/i.test(text)
        ? ''
        : text,
    ) ??
    framedCommand(text) ??
    (isSameSubject ? null : plainCommand(text)) ??
    unspokenAsk(foldInPlace(text), isQuestion);
  return asks.map((ask) => ({ ...ask, words: text }));
}

/** Minutes give out work as "(Deniz) to send the figures". */
export function assignmentIn({ text, isSubject }, isItem) {
  const asks =
    isSubject && (isItem || /^to /.test(text))
      ? command(text.replace(/^(to|will) /, ''), 'firm', !text.startsWith('to '))
      : null;
  return (asks ?? []).map((ask) => ({ ...ask, words: text }));
}

export const joinAsks = (first, second) => ({
  ...first,
  before: tidy(`${first.before} and ${second.verb} ${second.before}`),
});

export const hasOwnObject = ({ before }) => !/^(it|them|me know|us know|back)\b/.test(before);

export const namesItsObject = ({ before }) => !/^(it|them)\b/.test(before);
