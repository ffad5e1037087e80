// Which of a mail's asks are work for its reader.
import { wordLists } from '../../text/phrases.js';
import { dueWordsOf, movesToDay, withoutDays } from '../dueDates.js';
import { topicWordsOf } from '../topics.js';
import { unspokenTask } from './unspoken.js';

const { answering, threat, vagueThing, proposing } = wordLists('turkishAsks');
const { noAction, resolved, approval } = wordLists('priority');
const { consequence } = wordLists('unspoken');

const MOST_ASKS = 20;

/** "Dönüş yapar mısınız?" and "bu iş sende" do not say what the work is. */
export const isVague = (ask) => topicWordsOf(ask.before ?? ask.words).length === 0;

const says = (clauses, list) => clauses.some((clause) => list.isIn(clause.folded));

const isApproval = (ask) => approval.isIn(ask.clause.folded);

const onlyWantsAnswer = (ask) =>
  isVague(ask) &&
  !vagueThing.isIn(ask.clause.folded) &&
  ask.clause.items.length === 0 &&
  (!ask.verb || answering.entries.includes(ask.verb));

/** In "fiyat topla, perşembe önümde olsun" the second clause only says by when. */
export const isOutcome = ({ kind, words, clause }) =>
  kind === 'quote' &&
  /s[iu]n$/.test(clause.folded) &&
  !clause.opensSentence &&
  clause.previous?.asks.some((ask) => ask.verb) &&
  topicWordsOf(words.replace(/\S+$/, '')).every(({ key }) => /[dt][ae]$/.test(key));

/** "Formu doldurun ve bize gönderin" is one piece of work, "formu gönderin ve faturayı ödeyin" two. */
function joinSteps(asks, receivedOn) {
  const isDated = (ask) => withoutDays(ask.words, receivedOn).length < ask.words.trim().length - 3;
  const joined = [];
  for (const ask of asks) {
    const last = joined.at(-1);
    const { sentence, index } = ask.clause;
    const isNextStep =
      last?.verb &&
      ask.verb &&
      last.kind === ask.kind &&
      !last.isImplied &&
      !ask.warns &&
      last.clause.sentence === sentence &&
      index - last.clauses.at(-1).index <= 1 &&
      !(isDated(last) && isDated(ask)) &&
      (!sentence.grammar.hasOwnObject(ask) || isVague(ask) || isVague(last));
    if (isNextStep) {
      const steps = sentence.grammar.joinAsks(joined.pop(), ask);
      joined.push({
        ...steps,
        words: `${last.words} ${ask.words}`,
        clause: ask.clause,
        clauses: [...new Set([...last.clauses, ask.clause])],
      });
    } else joined.push({ ...ask, clauses: [ask.clause] });
  }
  return joined;
}

/**
 * A `firm` ask always counts, and a `soft` or `dated` one or a proposal when it has a due date.
 * Failing those, the first `soft` ask or `hint` counts, unless a robot wrote it or the mail says
 * that nothing is needed.
 */
function strongest(asks, clauses, isAutomatic) {
  const sure = asks.filter(({ strength, when, audience, obliges, kind, clause }) => {
    if (strength === 'hint')
      return Boolean(when) && audience !== 'group' && proposing.isIn(clause.folded);
    if (audience === 'group') return Boolean(when);
    return (
      Boolean(when) || (strength === 'firm' && (!isAutomatic || obliges || kind !== 'passive'))
    );
  });
  if ((isAutomatic && !says(clauses, threat)) || says(clauses, noAction)) return sure;
  if (!sure.every(onlyWantsAnswer)) return sure;
  const personal = asks.filter(
    (ask) => ask.audience !== 'group' && !sure.includes(ask) && (ask.when || !ask.needsDay),
  );
  const ranked = ['soft', 'hint'].flatMap((strength) =>
    personal.filter((ask) => ask.strength === strength),
  );
  const best = ranked.find((ask) => !isVague(ask)) ?? ranked[0];
  return best ? [best, ...sure] : sure;
}

/** The asks that are the reader's work, each with `when`, the mail's words for its due date. */
export function tasksOf({ audience, clauses }, { receivedOn, isAutomatic }) {
  const addressed = clauses
    .flatMap((clause) => (clause.items.some((item) => item.asks.length > 0) ? [] : clause.asks))
    .filter((ask) => ask.audience !== 'other')
    .slice(0, MOST_ASKS);
  const asks = joinSteps(addressed, receivedOn);
  const isOnlyAsk =
    asks.filter((ask) => ask.strength === 'firm' && !onlyWantsAnswer(ask)).length <= 1;
  const dated = asks.map((ask) =>
    movesToDay(ask, receivedOn)
      ? { ...ask, strength: 'firm', when: null }
      : { ...ask, when: dueWordsOf(ask, clauses, { receivedOn, isOnlyAsk }) },
  );

  const tasks = strongest(dated, clauses, isAutomatic);
  const isPersonal = !isAutomatic && ['reader', null].includes(audience);
  if (tasks.length === 0 && isPersonal && !says(clauses, noAction) && !says(clauses, resolved))
    return [unspokenTask(clauses, receivedOn)].filter(Boolean);

  // "Yarına kadar dönüşünüzü bekliyorum" and "cumaya kadar gelmezse…" only lend their day to the real request.
  const isEcho = (ask) =>
    onlyWantsAnswer(ask) ||
    ask.warns ||
    isOutcome(ask) ||
    (isVague(ask) && isApproval(ask) && tasks.filter(isApproval).length > 1) ||
    (!ask.verb &&
      ask.strength === 'dated' &&
      (consequence.isIn(ask.clause.folded) ||
        threat.isIn(ask.clause.folded) ||
        topicWordsOf(ask.words).length < 3));
  const specific = tasks.filter((ask) => !isEcho(ask));
  const lent = tasks.find((ask) => isEcho(ask) && ask.when)?.when ?? null;
  const best = tasks.find((ask) => !isVague(ask)) ?? tasks[0];
  return (specific.length > 0 || !best ? specific : [best]).map((ask) => ({
    ...ask,
    when: ask.when ?? lent,
  }));
}
