import { wordLists } from '../../text/phrases.js';
import { foldInPlace, tidy, wordsOf } from '../../text/words.js';
import { inflectedAsks, plainCommand } from './commands.js';
import { awaitedThing, statedNeed, thingInHand } from './statements.js';
import { withFirstStep } from './steps.js';
import { isPast, isSurelyFinite, verbOf } from './verbs.js';

const { courtesy, inEarnest, offering, askingFrom, smallTalk, fromReader } =
  wordLists('turkishAsks');
const { embedding } = wordLists('verbs');

const STRESSED_YOU = /(^| )(bizzat )?s(iz|en)in( de| bizzat)?$/i;
const DECIDED = /\b([a-z]+?)m[ae]s[iu](?:n[aeiu])? (?:rica|karar|gerek|bekl|ist[ei]|uygun)/;
const FUTURE = /y?[ae]c[ae]k(t[iu]r)?$/;
const LONGEST_SMALL_TALK = 30;

const isOnlyPolite = (folded) =>
  (courtesy.isIn(folded.split(' aksi ')[0]) && !inEarnest.isIn(folded)) ||
  (offering.isIn(folded)
    ? !askingFrom.isIn(folded)
    : folded.length < LONGEST_SMALL_TALK && smallTalk.isIn(folded));

/** What belongs to the asking verb, without an earlier clause that ran into it for want of a comma. */
function ownWords(before) {
  const words = wordsOf(before);
  const earlier = words.findLast(
    ({ key, mark }, at) =>
      mark === ';' || (isSurelyFinite(key) && !embedding.is(words[at + 1]?.key ?? '')),
  );
  return withFirstStep(tidy(before.slice(earlier?.end)).replace(STRESSED_YOU, ''));
}

/**
 * What a clause asks of its reader. An ask with a `verb` also has the words `before` it, and can be
 * reworded; any other is only ever quoted.
 */
export function asksIn(text, { isQuestion, receivedOn }) {
  const folded = foldInPlace(text);
  if (isOnlyPolite(folded)) return [];
  // "Hangisini seçelim?" wants an answer, not the choosing done together.
  if (/[ae]l[iu]m$/.test(folded) && (isQuestion || / m[iu] /.test(folded)))
    return [{ kind: 'question', strength: 'hint', words: text }];

  const asks =
    thingInHand(text, folded, receivedOn) ??
    inflectedAsks(text, folded) ??
    plainCommand(text, folded) ??
    awaitedThing(text, folded, receivedOn) ??
    statedNeed(text, folded, { isQuestion, receivedOn });
  return asks.map((ask) => ({
    words: text,
    ...ask,
    before: ask.verb && ownWords(ask.before),
    strength: ask.strength === 'soft' && fromReader.isIn(folded) ? 'firm' : ask.strength,
  }));
}

/** Minutes give out work in the third person: "(Deniz) hazırlayacak", "(Deniz’in) hazırlamasına karar verildi". */
export function assignmentIn({ text, isSubject }, isItem) {
  const decided = DECIDED.exec(foldInPlace(text));
  const command = (verb, end) => [
    { kind: 'command', strength: 'firm', words: text, verb, before: tidy(text.slice(0, end)) },
  ];
  if (decided && verbOf(decided[1])) return command(verbOf(decided[1]), decided.index);
  if (!isSubject) return [];

  const last = wordsOf(text.replace(/ ?\([^()]*\)$/, '')).at(-1);
  if (!last || isPast(last.key)) return [];
  const verb = FUTURE.test(last.key) && verbOf(last.key.replace(FUTURE, ''));
  if (verb && verb !== 'ol') return command(verb, last.start);
  return isItem ? [{ kind: 'quote', strength: 'firm', words: text }] : [];
}
