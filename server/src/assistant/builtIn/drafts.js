import { daysBetween } from '@turna/common/days';
import { findDueDate } from '../dates/findDays.js';
import { nameWordsOf, personName, titleFor } from '../text/names.js';
import { wordLists } from '../text/phrases.js';
import { asDrafts, filled, inRegister, REPLIES } from '../text/replies.js';
import { foldInPlace, lowerTurkish } from '../text/words.js';
import { analyse } from './analysis.js';
import { continued, isShouted, lacksTurkishLetters, withCapital } from './casing.js';
import { isVague } from './reading/tasks.js';
import { bareSubject } from './topics.js';
import { conjugate, verbOf } from './turkish/verbs.js';

const { complaint, goodNews } = wordLists('summary');
const { light, polite, informal, proposing, consent } = wordLists('turkishAsks');

const MOST_PROMISES = 4;
const LONGEST_QUOTE = 160;
const SITUATIONS = {
  bulk: 'selling',
  selling: 'selling',
  trouble: 'trouble',
  rescheduling: 'rescheduling',
  thanks: 'thanks',
  goodNews: 'goodNews',
};

/** Bey or Hanım, if the reader called the sender so in the quoted mail. */
function earlierTitleOf({ from, quoted }) {
  const first = nameWordsOf(personName(from))[0]?.text;
  return first && ['Bey', 'Hanım'].find((title) => quoted.includes(`${first} ${title}`));
}

/** A boss says "sen" too, and expects "siz". So only one who asks as an equal is answered with "sen". */
const isOnFamiliarTerms = (mail, folded) =>
  informal.isIn(folded) && !polite.isIn(folded) && !earlierTitleOf(mail);

/** Bey or Hanım where the name leaves no doubt, or where the reader has called them so before. */
function greetingOf(mail, isFamiliar) {
  const { from, language } = mail;
  const { hello, dear } = REPLIES[language];
  const names = nameWordsOf(personName(from));
  if (names.length === 0) return hello;
  const [{ text: first, key }] = names;
  if (isFamiliar || language === 'en') return `${hello} ${first}`;
  const title = earlierTitleOf(mail) ?? titleFor(key);
  return title
    ? `${hello} ${first} ${title}`
    : `${names.length > 1 ? dear : hello} ${personName(from)}`;
}

/** The sender's words go into the reader's mouth only if they are properly spelt. */
const isWellWritten = ({ text, language }) =>
  !isShouted(text) && (language === 'en' || !lacksTurkishLetters(text));

function promisesOf(tasks, mail, terms) {
  const { receivedOn, today, language } = mail;
  const promises = tasks.slice(0, MOST_PROMISES).map((task) => {
    const isLate = (findDueDate(task.when, receivedOn) ?? today) < today;
    return task.clause.sentence.grammar.asPromise(task, { ...terms, isLate, receivedOn });
  });
  const sentences = promises
    .filter(Boolean)
    .map((promise) => `${withCapital(promise.trim(), language)}.`);
  return sentences.length > 2
    ? `\n${sentences.map((sentence) => `- ${sentence}`).join('\n')}`
    : sentences.join(' ');
}

/** "Cuma gününe kadar", if the mail sets a day within the week that has not passed. */
function deadlineOf(task, { receivedOn, today, language }) {
  const due = findDueDate(task?.when, receivedOn);
  const { soon, sameDay, byWeekday } = REPLIES[language];
  if (!due || due < today || daysBetween(receivedOn, due) > 6) return soon;
  const weekday = new Date(due).toLocaleDateString(language, { weekday: 'long', timeZone: 'UTC' });
  return due === receivedOn
    ? sameDay
    : filled(byWeekday, { weekday: language === 'tr' ? lowerTurkish(weekday) : weekday });
}

/** Of a request that cannot be repeated, the verb alone may still be: "bildireceğim". */
const actionOf = (task) =>
  task?.kind === 'command' && verbOf(foldInPlace(task.verb)) && !light.entries.includes(task.verb)
    ? conjugate(task.verb, '(y)AcAğIm')
    : REPLIES.tr.anyAction;

/** "Benim için uygun" is no answer to "yükleyelim mi, bekleyelim mi?" */
const isYesOrNo = ({ folded }) => proposing.isIn(folded) && !/\bm[iu]\b.* m[iu]$/.test(folded);

function situationOf({ kind, tasks: [task] }, isComplaint, canPromise) {
  if (canPromise) return 'request';
  if (task?.kind === 'question') return isYesOrNo(task.clause) ? 'proposal' : 'question';
  if (task) return consent.isIn(task.clause.folded) ? 'approval' : 'quotedRequest';
  return kind === 'trouble' && isComplaint ? 'complaint' : (SITUATIONS[kind] ?? 'information');
}

/** A short, a detailed and a declining answer. They promise only what the mail asks for, in its words. */
export function drafts(mail) {
  const analysis = analyse(mail);
  const wording = REPLIES[mail.language];
  const folded = foldInPlace(`${mail.text}\n${mail.subject}`);
  const isFamiliar = analysis.priority !== 'canWait' && isOnFamiliarTerms(mail, folded);
  const terms = { isFamiliar, isColleague: mail.sender.colleague };
  const isComplaint = !terms.isColleague && complaint.isIn(folded);
  const say = (words, blanks) => filled(inRegister(words, isFamiliar), blanks);

  const quotable = isWellWritten(mail)
    ? analysis.tasks.filter(
        ({ clause: { sentence } }) =>
          sentence.language === mail.language && isWellWritten(sentence),
      )
    : [];
  // After another promise, "onu onaylayacağım" would seem to speak of the same thing.
  const turnable = quotable.filter(
    (task, at) =>
      task.clause.sentence.grammar.asRefusal(task, terms) &&
      (at === 0 || !isVague(task) || task.clause.sentence.grammar.namesItsObject(task)),
  );
  const refusal = turnable[0]?.clause.sentence.grammar.asRefusal(turnable[0], terms).trim();
  const quoted = quotable.find((task) => !isVague(task) && task.words.length <= LONGEST_QUOTE);
  const subject = bareSubject(mail.subject);
  const apology = isComplaint ? wording.apology : '';
  const opensWithGoodNews = analysis.clauses
    .slice(0, 2)
    .some((clause) => goodNews.isIn(clause.folded));

  const blanks = {
    about: say(subject ? wording.aboutSubject : wording.aboutMail, { subject }),
    thanks: say(wording.thanksForMail),
    apology,
    feeling: apology || (opensWithGoodNews ? wording.cheer : ''),
    promises: promisesOf(turnable, mail, terms),
    refusal: refusal && continued(refusal, mail.text),
    when: deadlineOf(analysis.tasks[0], mail),
    action: actionOf(analysis.tasks[0]),
    quote:
      quoted &&
      say(wording.quote, {
        words: withCapital(quoted.words, mail.language) + (quoted.kind === 'question' ? '?' : '.'),
      }),
  };
  const byTone = wording[situationOf(analysis, isComplaint, turnable.length > 0)];
  return asDrafts(byTone, greetingOf(mail, isFamiliar), (words) => say(words, blanks).trim());
}
