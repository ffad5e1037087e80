// A Turkish ask, reworded as a to-do, as a line of a summary, and as an answer.
import { capitalise } from '@turna/common/turkish';
import { tableOf, wordLists } from '../../text/phrases.js';
import { inflectName } from '../../text/suffixes.js';
import { foldInPlace, mapWords, tidy } from '../../text/words.js';
import { withoutDeadline } from '../dueDates.js';
import { topicWordsOf } from '../topics.js';
import { isUnturnable, mayBeMisread } from './doubt.js';
import {
  fromOtherSide,
  inOwnNotes,
  mayHidePerson,
  speaksOfReader,
  speaksOfWriter,
} from './persons.js';
import { hasLooseStep } from './steps.js';
import { conjugate } from './verbs.js';

const lists = wordLists('turkishAsks');
const PLACES = tableOf(lists.writersPlaces);
const THINGS = tableOf(lists.writersThings);

const PARTICLE = /(?<!\bya|\d|\bhem) d[ae](?= |$)/g;
const OUR_BEFORE_NAME = /\b[Bb]izim (?=\p{Lu}\p{Ll})/u;

/** Drops "… olduğu için" where what is left still says what to do. */
function withoutReason(text, fewestTopics = 2) {
  const reason = lists.reasonEnd.firstIn(foldInPlace(text));
  const rest = reason && tidy(text.slice(reason.index + reason[0].length));
  // A passive's subject may stand in its reason: "hakedişin ödenebilmesi için onaylanması".
  const holdsSubject =
    fewestTopics === 0 && reason?.[0].includes('bilmesi') && topicWordsOf(rest).length === 0;
  const isLeft = rest || reason?.[0].endsWith('icin');
  return isLeft && !holdsSubject && !/^emin/.test(rest) && topicWordsOf(rest).length >= fewestTopics
    ? withoutReason(rest, fewestTopics)
    : text;
}

const inflected = ({ orVerb, verb }, suffix) =>
  [orVerb, verb]
    .filter(Boolean)
    .map((each) => conjugate(each, suffix))
    .join(' veya ');

const plain = (text) => lists.opener.cutFromStart(lists.politeness.cutFrom(text));

const core = (ask) => plain(ask.before).replace(PARTICLE, '');

const neededWords = (ask, receivedOn) =>
  withoutReason(lists.haste.cutFrom(withoutDeadline(core(ask), receivedOn, { verb: ask.verb })));

/** The words before a to-do's verb, with the writer as a third person. */
function objectOf(ask, { receivedOn, writer, isColleague }) {
  const isWithWriter = ask.verb !== 'paylaş' && writer;
  const named = mapWords(neededWords(ask, receivedOn).replace(OUR_BEFORE_NAME, ''), (word, key) => {
    if (/^(beni|bizi)$/.test(key)) return writer ? inflectName(writer, '(y)I') : 'göndereni';
    if (/^(benimle|bizimle)$/.test(key) && isWithWriter) return `${writer} ile`;
    return (
      (!isColleague && PLACES.get(key)) || THINGS.get(key) || inOwnNotes(word, key, isColleague)
    );
  });
  return lists.toWriter.cutFrom(named).replace(/(^|(?<![dt][ae]) )(acil|bir)$/i, '');
}

/** A to-do is quoted if its grammar is in doubt, or if it would keep the writer's "I" or "you". */
export function keepsOwnWords(ask, terms) {
  if (!ask.verb) return false;
  if (mayBeMisread(ask)) return true;
  // "Yazının imzanızla gönderilmesi" has no command for a "sen" to agree with.
  if (ask.kind === 'passive' && speaksOfReader(withoutReason(core(ask)))) return true;
  const object = objectOf(ask, terms);
  return (
    speaksOfWriter(lists.shared.cutFrom(object), { onlyOwn: terms.isColleague }) ||
    mayHidePerson(object)
  );
}

function asQuote({ label, words, verb }, receivedOn) {
  const said = label ? lists.haste.cutFrom(label) : words.replace(/mekte olup,? .*/, 'mektedir');
  return lists.opener.cutFromStart(
    withoutDeadline(verb ? withoutReason(said, 4) : said, receivedOn),
  );
}

export function asTodo(ask, terms) {
  if (ask.kind === 'question')
    return `Yanıtla: ${capitalise(lists.opener.cutFromStart(ask.words))}?`;
  if (ask.action) return ask.action;
  const isQuoted = keepsOwnWords(ask, terms);
  const isPassive = ask.kind === 'passive' && !mayBeMisread(ask);
  if (!ask.verb || (isQuoted && !isPassive)) return asQuote(ask, terms.receivedOn);
  const object = isQuoted ? neededWords(ask, terms.receivedOn) : objectOf(ask, terms);
  return tidy(`${object} ${inflected(ask, isPassive ? 'mAsI' : '')}`);
}

/** Null where the mail's own words say it as well. */
export function asReport(ask) {
  if (!ask.verb || ask.isImplied || ask.kind === 'joint' || ask.strength === 'dated') return null;
  if (isUnturnable(ask) || hasLooseStep(ask.before)) return null;
  const action = inflected(ask, ask.kind === 'passive' ? 'mAsI' : 'mAnIz');
  const brief = withoutReason(core(ask));
  // In "cuma gezi olduğundan sayıyı düşürün" the reason holds the day.
  const losesDay = ask.when && ask.before.includes(ask.when) && !brief.includes(ask.when);
  const object = (losesDay ? core(ask) : brief).replace(
    /(^| )(bana|bize|tarafımıza|tarafıma)(?= |$)/i,
    '',
  );
  if (speaksOfWriter(object, { onlyOwn: true }) || mayHidePerson(object)) return null;
  return tidy(
    `${object} ${action} ${ask.obliges || ask.verb === 'iste' ? 'gerekiyor' : 'isteniyor'}`,
  );
}

/** "Raporu cumaya kadar size göndereceğim". */
export function asPromise(ask, { isLate, receivedOn, ...terms }) {
  const timely = isLate ? withoutDeadline(core(ask), receivedOn, { keepsClock: false }) : core(ask);
  const object = fromOtherSide(withoutReason(timely, 0), terms).replace(
    /masan(ız)?da$/,
    terms.isFamiliar ? 'sana' : 'size',
  );
  if (ask.kind === 'passive') return `${object} ${inflected(ask, 'mAsInI')} sağlayacağım`;
  return `${object} ${inflected(ask, ask.kind === 'joint' ? '(y)AlIm' : '(y)AcAğIm')}`;
}

/** Null if the ask cannot safely be turned round. */
export function asRefusal(ask, terms) {
  if (!ask.verb || isUnturnable(ask) || mayHidePerson(withoutReason(ask.before, 0))) return null;
  if (hasLooseStep(ask.before) || lists.writersMood.isIn(foldInPlace(core(ask)))) return null;
  const object = fromOtherSide(withoutReason(lists.haste.cutFrom(core(ask)), 0), terms).replace(
    /^önce | masan(ız)?da$|(?<![dt][ae]) bir$/gi,
    '',
  );
  if (ask.kind === 'command') return `${object} ${inflected(ask, '(y)AmAyAcAğIm')}`;
  return `${object} ${inflected(ask, ask.kind === 'joint' ? 'mAmIz' : 'mAsI')} mümkün görünmüyor`;
}
