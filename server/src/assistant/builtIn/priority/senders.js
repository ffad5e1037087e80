// Who is behind a mail: a robot, a mailing list, a seller, or someone with business to do.
import { wordLists } from '../../text/phrases.js';
import { foldInPlace } from '../../text/words.js';

const lists = wordLists('priority');
const { aimedAtMachine, thanking } = wordLists('summary');

const SELLING_THRESHOLD = 2;
// The classifier is believed less on a short text: by one point for each so many letters.
const LETTERS_PER_POINT = 150;

const mailboxOf = ({ email }) => email.toLowerCase().split('@')[0];

export const isBulk = ({ headers }) =>
  'list-unsubscribe' in headers || /bulk|junk/i.test(headers.precedence);

export const isAutomatic = ({ headers, from }) =>
  /^auto/i.test(headers['auto-submitted']) || lists.robotMailbox.isIn(mailboxOf(from));

export const isAutoReply = ({ headers }, subject, words) =>
  /auto-replied/i.test(headers['auto-submitted']) ||
  'x-autoreply' in headers ||
  Boolean(lists.autoReply.opens(subject)) ||
  lists.autoReplyText.isIn(words);

const total = (signs) => signs.reduce((sum, [weight, count]) => sum + weight * count, 0);

/** Weighs the signs of selling against the signs that the two sides already do business. */
export function isSelling(mail, words, { audience, sound, tasks }) {
  const subject = foldInPlace(mail.subject);
  const mailbox = mailboxOf(mail.from);
  const selling = total([
    [1.3, Math.min(sound.selling, words.length / LETTERS_PER_POINT)],
    [2.5, lists.bulkMailbox.isIn(mailbox)],
    [1, lists.salesMailbox.isIn(mailbox)],
    [1, audience === 'anyone' && !isAutomatic(mail)],
    [3, aimedAtMachine.isIn(words)],
    [2.5, lists.surelySelling.allIn(words).length],
    [1.2, lists.selling.allIn(words).length],
    [0.9, Math.min(2, lists.sellersTopic.allIn(words).length)],
    [2, lists.wellWishing.allIn(words).length],
    [-1, lists.dealing.allIn(words).length],
  ]);
  const personal = total([
    [3, Boolean(mail.sender.contact || mail.sender.writtenTo)],
    [2, audience === 'other'],
    // A seller invites or urges, but sets no deadline in the words of a business letter.
    [
      3,
      audience === 'reader' &&
        tasks.some(({ when, clause }) => when && / rica /.test(clause.folded)),
    ],
    [2, thanking.isIn(subject)],
    [1.5, isAutomatic(mail)],
    [1, lists.trouble.isIn(subject)],
  ]);
  return selling + (isBulk(mail) ? 5 : -personal) >= SELLING_THRESHOLD;
}
