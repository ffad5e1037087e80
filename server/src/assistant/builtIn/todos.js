import { assistantLimits } from '@turna/common/limits';
import { capitalise } from '@turna/common/turkish';
import { nameWordsOf, peopleIn, personName } from '../text/names.js';
import { wordLists } from '../text/phrases.js';
import { foldInPlace, withoutEndMark } from '../text/words.js';
import { continued, withCapital } from './casing.js';
import { bareSubject, objectWordsOf, stemOf, topicWordsOf } from './topics.js';

const { opener, handingOver } = wordLists('turkishAsks');

// Leaves room for a day that is written out later.
const LONGEST = assistantLimits.todoLength - 10;
const BARE_PASSIVE = /^\S+m[ae]s[ıi]$/;

const firstNameOf = (name) => nameWordsOf(name)[0]?.key;

/** Turkish ends with its object and verb, so a long to-do loses its beginning. */
function fitted(text, language) {
  if (text.length <= LONGEST || language !== 'tr') return text;
  return `…${text.slice(text.indexOf(' ', text.length - LONGEST) + 1)}`;
}

/** "Dönüş yap" or "Listeyi gönder" would mean little in a list of to-dos from many mails. */
function needsSubject(task, subject) {
  const { grammar, isItem } = task.clause.sentence;
  const own = topicWordsOf(task.action ?? task.before ?? task.words).map(stemOf);
  const topics = topicWordsOf(subject).map(stemOf);
  return (
    !topics.some((topic) => own.some((stem) => stem.startsWith(topic))) &&
    (objectWordsOf(task).length < 2 ||
      !(task.verb || isItem) ||
      (task.kind === 'command' && !grammar.namesItsObject(task)))
  );
}

/** The clause before a bare request, if that names the thing: "Taslak ekte. Bakar mısın?" */
function causeOf(task) {
  const [{ previous, sentence }] = task.clauses;
  const onlyTells = previous?.asks.every(
    ({ kind, strength }) => kind === 'quote' && strength === 'hint',
  );
  if (!onlyTells || task.kind === 'question' || objectWordsOf(task).length > 1) return null;
  const topics = topicWordsOf(previous.unaddressed).length;
  const namesThing = handingOver.isIn(previous.folded)
    ? topics > 1
    : previous.sentence === sentence && topics > 3;
  return namesThing ? opener.cutFromStart(previous.unaddressed) : null;
}

/** The writer's "I" must not read as the reader's in the reader's own list. */
const isVerbatim = ({ kind, action, label, clause }) =>
  kind === 'quote' && !action && !label && !clause.sentence.isItem && !clause.sentence.isField;

function textOf(task, mail) {
  const { grammar, language } = task.clause.sentence;
  const subject = bareSubject(mail.subject);
  if (task.kind === 'unspoken' && subject)
    return `“${subject}” ile ilgilen: ${continued(opener.cutFromStart(task.words), mail.text)}`;
  const terms = {
    receivedOn: mail.receivedOn,
    writer: personName(mail.from),
    isColleague: mail.sender.colleague,
  };
  const worded = grammar.asTodo(task, terms);
  const isQuoted = isVerbatim(task) || grammar.keepsOwnWords?.(task, terms);
  const line = withCapital(fitted(worded, language), language);
  const text = isQuoted ? `“${line}”` : line;
  const items = task.clause.items.map((item) => continued(item.text));
  if (items.length > 0) return `${text}: ${items.join(', ')}`;
  if (!needsSubject(task, subject)) return text;
  if (subject && BARE_PASSIVE.test(worded))
    return `${withCapital(subject, language)}: ${continued(worded)} gerekiyor`;
  const cause = causeOf(task);
  const withCause = cause && `${text} (“${withCapital(cause, language)}”)`;
  return (
    [withCause, topicWordsOf(subject).length > 0 && `${text} (${subject})`].find(
      (longer) => longer && longer.length <= LONGEST,
    ) ?? text
  );
}

function peopleOf(task, tasks, { from, to, cc, owner }) {
  const { sentence } = task.clause;
  const isShared = tasks.some((other) => other !== task && other.clause.sentence === sentence);
  const known = [from, ...to, ...cc].slice(0, 20).map(personName).map(firstNameOf);
  const words = isShared || !task.verb || sentence.language === 'en' ? task.words : sentence.text;
  // The reader is a related person only where a closing name says who is meant: "…gönder, Ayşe".
  const named = peopleIn(words, known).filter(
    (name) =>
      firstNameOf(name) !== firstNameOf(owner?.name) ||
      withoutEndMark(sentence.text).endsWith(`, ${name}`),
  );
  if (named.length > 0) return named.map((name) => name.split(' ').map(capitalise).join(' '));
  return from.name ? [from.name] : [];
}

export function todosOf(tasks, mail) {
  const todos = tasks.map((task) => ({
    text: textOf(task, mail),
    people: peopleOf(task, tasks, mail),
    when: task.when,
  }));
  return todos.filter(
    (todo, at) =>
      todos.findIndex((other) => foldInPlace(other.text) === foldInPlace(todo.text)) === at,
  );
}
