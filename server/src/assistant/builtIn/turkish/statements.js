// Asks without a verb for the reader: "tabloyu bekliyorum", "onayınız gerekiyor", a question.
import { tableOf, wordLists } from '../../text/phrases.js';
import { foldInPlace, wordsOf } from '../../text/words.js';
import { withoutDays } from '../dueDates.js';
import { topicWordsOf } from '../topics.js';
import { hasOwnObject } from './steps.js';

const lists = wordLists('turkishAsks');
const { meeting } = wordLists('priority');

const AWAITED = tableOf(lists.awaited);
const YOUR_ENDINGS = [/[iu]n[iu]z[iu]$/, /n[iu]z[iu]$/, /[iu]n[iu]$/, /$/];
const FROM_SOMEONE = /[a-z]'?[dt][ae]n /;

/** "Form cumaya kadar elimde olsun". */
export function thingInHand(text, folded, receivedOn) {
  const { 0: words, index } = lists.inHand.firstIn(folded) ?? {};
  if (!index) return null;
  const ask = { kind: 'quote', strength: words.endsWith('olsun') ? 'soft' : 'dated' };
  const thing = text.slice(0, index);
  const label = thing + (words.endsWith('olmasi') ? 'iletilmesi' : 'bekleniyor');
  return [withoutDays(thing, receivedOn) ? { ...ask, label } : ask];
}

/** The verb that an awaited thing implies, with the words before it. */
function impliedAction(thing, before, bare, awaiting) {
  const action = YOUR_ENDINGS.map((ending) => AWAITED.get(thing.key.replace(ending, ''))).find(
    Boolean,
  );
  if (action) {
    const [verb, noun = ''] = action.split(' ').reverse();
    return { verb, before: `${before.replace(thing.text, '')} ${noun}`, strength: 'soft' };
  }
  if (/[ae]$/.test(thing.key) && meeting.is(thing.key))
    return { verb: 'katıl', before: lists.guests.cutFrom(before) };
  if (lists.guests.isIn(foldInPlace(before))) return null;
  if (lists.remedy.is(thing.key)) return { verb: 'sağla', before, strength: 'firm' };
  if (/([ae]|[dt][ae]n)$/.test(thing.key) && !hasOwnObject({ before: bare }))
    return { kind: 'quote' };
  return { verb: awaiting.startsWith('ogren') ? 'bildir' : 'ilet', before };
}

/** "Tabloyu bekliyorum" and "onayınızı rica ederim" name the thing, and leave the verb to be understood. */
export function awaitedThing(text, folded, receivedOn) {
  const { 0: awaiting, index } = lists.awaiting.firstIn(folded) ?? {};
  if (!awaiting) return null;
  const before = text.slice(0, index);
  const bare = [lists.politeness, lists.haste, lists.toWriter].reduce(
    (rest, list) => list.cutFrom(rest),
    withoutDays(before, receivedOn),
  );
  const thing = wordsOf(bare).at(-1);
  if (!thing || lists.notThings.is(thing.key)) return null;

  const isReaders = /n[iu]z[iu]$/.test(thing.key) || lists.fromReader.isIn(folded);
  if (!isReaders && awaiting.startsWith('bekl') && FROM_SOMEONE.test(foldInPlace(bare)))
    return null;
  const action = impliedAction(thing, before, bare, awaiting);
  const isFirm = isReaders || !/^(bekl|ist)/.test(awaiting);
  return (
    action && [
      {
        kind: 'command',
        isImplied: true,
        ...action,
        strength: isFirm ? 'firm' : (action.strength ?? 'dated'),
      },
    ]
  );
}

function strengthOf(folded) {
  if (lists.pending.isIn(folded)) return 'firm';
  if (lists.assigned.isIn(folded)) return 'soft';
  if (lists.needing.isIn(folded) && !lists.othersNeed.isIn(folded))
    return lists.fromReader.isIn(folded) || lists.pressingNeed.isIn(folded) ? 'soft' : 'dated';
  if (lists.inTime.isIn(folded) && !lists.harmless.isIn(folded)) return 'dated';
  return lists.hint.isIn(folded) ? 'hint' : null;
}

export function statedNeed(text, folded, { isQuestion, receivedOn }) {
  if (isQuestion || lists.question.isIn(folded))
    return lists.smallTalk.isIn(folded) ? [] : [{ kind: 'question', strength: 'hint' }];
  const strength = strengthOf(folded);
  if (!strength) {
    const isHearsay = /[dt][iu]g[iu]n[iu]/.test(folded);
    return lists.expiring.isIn(folded) && !isHearsay
      ? [{ kind: 'quote', strength: 'hint', needsDay: true }]
      : [];
  }
  // "Çarşamba sabahı sizde" tells of a delivery.
  if (folded.endsWith(' sizde') && withoutDays(text, receivedOn) === 'sizde') return [];
  const awaited =
    topicWordsOf(text).length < 3 && /\b(onay|imza|teyid|karar)[iu]?n/.exec(folded)?.[1];
  return [{ kind: 'quote', strength, action: AWAITED.get(awaited) }];
}
