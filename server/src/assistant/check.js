import { assistantLimits } from '@turna/common/limits';
import { priority } from '@turna/common/schemas/mail';
import { oneLine, shorten } from '@turna/common/text';
import { fold } from '@turna/common/turkish';
import { sentencesOf } from './sentences.js';

const { summaryLength, summarySentences, todoLength } = assistantLimits;
const MOST_TODOS = 10;

/**
 * Holds an engine's answer to the length limits, and to names and numbers that are in the mail.
 * A to-do that fails is dropped; a summary that fails makes the whole answer fail.
 */
export function checkedAssessment(answer, mail) {
  const source = fold([mail.from.name, mail.subject, mail.text].join('\n'));
  const numbers = new Set(source.match(/\d+/g));
  const isGrounded = (text) =>
    (fold(text).match(/\d+/g) ?? []).every((number) => numbers.has(number));

  const summary = sentencesOf(answer.summary).slice(0, summarySentences).join(' ');
  if (!isGrounded(summary)) throw new Error('The summary holds a number that is not in the mail');

  return {
    priority: priority.parse(answer.priority),
    summary: shorten(summary, summaryLength) || null,
    todos: answer.todos
      .filter((todo) => isGrounded(todo.text))
      .slice(0, MOST_TODOS)
      .map((todo) => ({
        ...todo,
        text: shorten(oneLine(todo.text), todoLength),
        people: todo.people.filter((name) => source.includes(fold(name))),
      })),
  };
}
