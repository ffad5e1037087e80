import { assistantLimits } from '@turna/common/limits';
import { kindOf, PRIORITIES } from './priority/kinds.js';
import { isAutomatic } from './priority/senders.js';
import { readText } from './reading/reading.js';
import { withAsks } from './reading/requests.js';
import { tasksOf } from './reading/tasks.js';

const { classifierLength } = assistantLimits;

export function read(text, mail) {
  const reading = readText(text, mail);
  const clauses = withAsks(reading, mail);
  const tasks = tasksOf(
    { ...reading, clauses },
    { receivedOn: mail.receivedOn, isAutomatic: isAutomatic(mail) },
  );
  return { ...reading, clauses, tasks };
}

function isOnlyCopied({ owner, to, cc }) {
  const isOwner = ({ email }) => email.toLowerCase() === owner?.email.toLowerCase();
  return cc.some(isOwner) && !to.some(isOwner);
}

/**
 * A mail's kind, clauses and tasks. The kind, and so the priority, is read from the sender, the
 * subject and the first 2,000 characters alone; tasks also from the rest and from the recipients.
 */
export function analyse(mail) {
  const text = mail.text || mail.subject;
  const whole = read(text, mail);
  const kind = kindOf(
    mail,
    text.length > classifierLength ? read(text.slice(0, classifierLength), mail) : whole,
  );
  const [priority, reason] = PRIORITIES[kind];
  const isReaders = (task) =>
    priority !== 'canWait' && (task.audience === 'reader' || !isOnlyCopied(mail));
  return { ...whole, kind, priority, reason, tasks: whole.tasks.filter(isReaders) };
}

/** Whether a mail puts a request or a question to anyone at all. */
export const asksAnything = (mail) =>
  withAsks(readText(mail.text, mail), mail)
    .flatMap((clause) => clause.asks)
    .some((ask) => ask.strength === 'firm' || ask.kind === 'question' || ask.clause.mark === '?');
