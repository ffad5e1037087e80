import { withoutRepeats, withoutTag } from './addresses.js';

const ANSWERED = /^(ynt|re|aw) ?:/i;
const FORWARDED = /^([iİ]lt|fwd?|wg) ?:/i;

export function subjectFor(mode, subject) {
  const [mark, prefix] = mode === 'forward' ? [FORWARDED, 'İlt:'] : [ANSWERED, 'Ynt:'];
  return mark.test(subject) ? subject : `${prefix} ${subject}`.trim();
}

/** A subject without its "Ynt:" and "İlt:". */
export function topicOf(subject) {
  const shorter = subject.replace(ANSWERED, '').replace(FORWARDED, '').trim();
  return shorter === subject ? subject : topicOf(shorter);
}

/** The `to` and `cc` of an answer to `message`. An answer to one's own mail goes where that went. */
export function recipientsFor(mode, message, myEmail) {
  if (mode === 'forward') return { to: [], cc: [] };
  const isOther = ({ email }) => email && withoutTag(email.toLowerCase()) !== myEmail;
  const author = message.replyTo.length > 0 ? message.replyTo : [message.from];
  const first = message.state === 'received' ? author : message.to;
  // A note to oneself is answered to oneself.
  const to = withoutRepeats(first.filter(first.some(isOther) ? isOther : ({ email }) => email));
  const others = mode === 'replyAll' ? [...message.to, ...message.cc].filter(isOther) : [];
  return { to, cc: withoutRepeats([...to, ...others]).slice(to.length) };
}
