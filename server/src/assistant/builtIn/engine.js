import { analyse, read } from './analysis.js';
import { digest } from './digest.js';
import { drafts } from './drafts.js';
import { isAutomatic } from './priority/senders.js';
import { meetingIn } from './meeting.js';
import { summarise } from './summary/summary.js';
import { todosOf } from './todos.js';
import { topicWordsOf } from './topics.js';

/** A forward that says only "bilginize" is about what it forwards. */
function summaryOf(mail, analysis) {
  const { clauses, tasks } = analysis;
  const isBareForward =
    /^(fwd?|[iİ]lt):/i.test(mail.subject) &&
    mail.quoted &&
    tasks.length === 0 &&
    (!mail.text || clauses.flatMap((clause) => topicWordsOf(clause.text)).length < 3);
  return summarise(isBareForward ? { ...read(mail.quoted, mail), tasks: [] } : analysis, mail);
}

/** Turkish and English analysis in process: it needs no model and no network. */
export const builtInEngine = {
  assess(mail) {
    const analysis = analyse(mail);
    const { priority, reason, clauses, tasks } = analysis;
    return {
      priority,
      reason,
      summary: summaryOf(mail, analysis),
      todos: todosOf(tasks, mail),
      expectsReply: !isAutomatic(mail) && tasks.some((task) => task.audience !== 'group'),
      meeting: priority === 'canWait' ? null : meetingIn(clauses, mail.receivedOn),
    };
  },

  drafts,
  digest,
};
