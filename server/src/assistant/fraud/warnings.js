import { domainToASCII } from 'node:url';
import { domainOf } from '@turna/common/addresses';
import { isBulk } from '../../formats/bulkMail.js';
import { partsOf } from '../text/newText.js';
import { wordLists } from '../text/phrases.js';
import { foldInPlace } from '../text/words.js';
import { likenessOf, siteOf } from './domains.js';
import { announcesNewAccount, ibansIn } from './ibans.js';

const { money } = wordLists('fraud');
const NOTIFIER = /no-?reply|notif|bildirim/;

/** What the sender wrote this time. Firms keep their IBANs in the signature, so those count too. */
function ownPartOf({ subject, text }) {
  const parts = partsOf(text);
  const words = `${subject}\n\n${parts.text}`;
  return { words, ibans: ibansIn(`${words}\n${parts.footer}`) };
}

export const namesAnIban = (mail) => ownPartOf(mail).ibans.length > 0;

const speaksOfMoney = ({ words }) => money.isIn(foldInPlace(words));

// Trackers, web forms, shared drives and mailing lists write on behalf of their users.
const isAutomatic = ({ headers, from }) => isBulk(headers) || NOTIFIER.test(from.email);

function forgery({ from, authentication }, { ownDomain, behindGateway }) {
  const host = domainToASCII(domainOf(from.email)).replace(/\.$/, '');
  if (behindGateway && `.${host}`.endsWith(`.${ownDomain}`) && authentication !== 'pass') {
    return [{ kind: 'ownDomain', known: ownDomain }];
  }
  return authentication === 'fail' ? [{ kind: 'failedAuthentication', known: null }] : [];
}

/** A sign that honest mail also shows counts only when money or a password is at stake. */
const posing = (mail, own, impersonation) =>
  impersonation
    .filter(
      ({ kind, sure }) =>
        sure || speaksOfMoney(own) || (kind === 'knownName' && !isAutomatic(mail)),
    )
    .map(({ kind, known }) => ({ kind, known }));

/** Whoever forges a From line needs the answer to go elsewhere. */
function diversion(mail, own) {
  const diverted = mail.replyTo.find(({ email }) => {
    const [site, home] = [email, mail.from.email].map(domainOf).map(siteOf);
    const likeness = likenessOf(site, home);
    const isOdd = likeness || (site.free && !home.free && !isAutomatic(mail));
    return likeness === 'disguised' || (isOdd && speaksOfMoney(own));
  });
  return diverted ? [{ kind: 'divertedReply', known: diverted.email }] : [];
}

function changesAccount({ words, ibans }, earlierIbans) {
  const familiar = ibans.filter((iban) => earlierIbans.includes(iban));
  if (ibans.length > 0 && familiar.length === ibans.length) return false;
  // An invoice may list a further account beside the usual one.
  const replaced = ibans.length > 0 && earlierIbans.length > 0 && familiar.length === 0;
  return replaced || announcesNewAccount(words);
}

/**
 * The IBANs in a sender's earlier mails, newest first like those. One that has not been `screened`
 * yet is judged here, or the first of two frauds sent together would vouch for the second.
 */
export const familiarIbans = (mails) =>
  mails.reduceRight((earlier, mail) => {
    const own = ownPartOf(mail);
    return mail.screened || !changesAccount(own, earlier) ? [...own.ibans, ...earlier] : earlier;
  }, []);

/**
 * The signs of fraud on a mail from outside: `[{ kind, known }]`. `impersonation` comes from
 * `findImpersonation`, and `earlierIbans` from `familiarIbans`.
 */
export function warningsFor(mail, { impersonation, earlierIbans, ...organisation }) {
  const own = ownPartOf(mail);
  return [
    ...forgery(mail, organisation),
    ...posing(mail, own, impersonation),
    ...diversion(mail, own),
    ...(changesAccount(own, earlierIbans)
      ? [{ kind: 'changedIban', known: earlierIbans[0] ?? null }]
      : []),
  ];
}
