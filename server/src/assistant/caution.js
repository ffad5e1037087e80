// The assistant does not vouch for a mail that shows signs of fraud, whichever engine read it.
import { wordLists } from './text/phrases.js';
import { asDrafts, REPLIES } from './text/replies.js';
import { foldInPlace } from './text/words.js';

const { money } = wordLists('priority');

const VERIFY_FIRST = 'İşlem yapmadan önce göndereni bildiğin numarasından telefonla arayıp doğrula';

const isAboutMoney = (text) => money.isIn(foldInPlace(text));

/** Haste earns no priority, and where money or a password is at stake the one thing to do is to verify. */
export function cautiousAssessment(assessment, { subject, text, from }) {
  const asksForMoney = assessment.todos.some((todo) => isAboutMoney(todo.text));
  if (assessment.priority === 'canWait' && !asksForMoney) return assessment;
  const isAtStake = asksForMoney || isAboutMoney(`${subject}\n${text}`);
  return {
    ...assessment,
    priority: 'other',
    reason: 'Gönderen doğrulanamadı',
    todos: isAtStake
      ? [{ text: VERIFY_FIRST, people: from.name ? [from.name] : [], dueDate: null }]
      : assessment.todos,
    expectsReply: false,
    meeting: null,
  };
}

export const cautiousDrafts = ({ language }) =>
  asDrafts(REPLIES[language].suspicious, REPLIES[language].hello);
