import { withoutRepeats, withoutTag } from './addresses.js';

const ANSWERED = /^(ynt|re|aw) ?:/i;
const FORWARDED = /^([iİ]lt|fwd?|wg) ?:/i;

const mailboxOf = ({ email }) => withoutTag(email.toLowerCase());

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
export function recipientsFor(mode, message, myEmail, otherAddresses = []) {
  if (mode === 'forward') return { to: [], cc: [] };
  // A group address stays among the recipients, so that its other members see the answer.
  const aliases = otherAddresses.filter(({ kind }) => kind === 'alias');
  const mine = [myEmail, ...aliases.map(mailboxOf)];
  const isOther = (address) => address.email && !mine.includes(mailboxOf(address));
  const author = message.replyTo.length > 0 ? message.replyTo : [message.from];
  const first = message.state === 'received' ? author : message.to;
  // A note to oneself is answered to oneself.
  const to = withoutRepeats(first.filter(first.some(isOther) ? isOther : ({ email }) => email));
  const others = mode === 'replyAll' ? [...message.to, ...message.cc].filter(isOther) : [];
  return { to, cc: withoutRepeats([...to, ...others]).slice(to.length) };
}

/** An answer goes out from whichever of one's addresses the message used. */
export function senderFor(message, { email, otherAddresses }) {
  const used = message.state === 'received' ? [...message.to, ...message.cc] : [message.from];
  const mine = [email, ...otherAddresses.map(mailboxOf)];
  return mine.find((own) => used.map(mailboxOf).includes(own)) ?? email;
}
