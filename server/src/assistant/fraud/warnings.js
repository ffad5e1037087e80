import { fold } from '@turna/common/turkish';
import { domainOf } from '../../formats/addresses.js';
import { isBulk } from '../../formats/bulkMail.js';
import { partsOf } from '../text/newText.js';
import { announcesNewAccount, ibansIn } from './ibans.js';
import { MONEY } from './words.js';

const NOTIFIER = /no-?reply|notif|bildirim/;

const ownWords = ({ subject, text }) => `${subject}\n\n${partsOf(text).text}`;

export const namesAnIban = (mail) => ibansIn(ownWords(mail)).length > 0;

function forgery({ from, authentication }, { ownDomain, behindGateway }) {
  if (behindGateway && domainOf(from.email) === ownDomain && authentication !== 'pass') {
    return [{ kind: 'ownDomain', known: ownDomain }];
  }
  return authentication === 'fail' ? [{ kind: 'failedAuthentication', known: null }] : [];
}

/** A sign that honest mail also shows counts only when money or a password is at stake. */
function posing(mail, words, impersonation) {
  const atStake = MONEY.test(fold(words));
  // Trackers, shared drives and mailing lists write under their users' names.
  const automatic = isBulk(mail.headers) || NOTIFIER.test(mail.from.email);
  return impersonation
    .filter(({ kind, sure }) => sure || atStake || (kind === 'knownName' && !automatic))
    .map(({ kind, known }) => ({ kind, known }));
}

function changedAccount(words, earlierIbans) {
  const given = ibansIn(words);
  const familiar = given.filter((iban) => earlierIbans.includes(iban));
  if (given.length > 0 && familiar.length === given.length) return [];
  // An invoice may list a further account beside the usual one.
  const replaced = given.length > 0 && earlierIbans.length > 0 && familiar.length === 0;
  if (!replaced && !announcesNewAccount(words)) return [];
  return [{ kind: 'changedIban', known: earlierIbans[0] ?? null }];
}

/**
 * The signs of fraud on a mail from outside: `[{ kind, known }]`. `impersonation` comes from
 * `findImpersonation`, and `earlierIbans` are those that its sender gave before, newest first.
 */
export function warningsFor(mail, { impersonation, earlierIbans, ...organisation }) {
  const words = ownWords(mail);
  return [
    ...forgery(mail, organisation),
    ...posing(mail, words, impersonation),
    ...changedAccount(words, earlierIbans),
  ];
}
