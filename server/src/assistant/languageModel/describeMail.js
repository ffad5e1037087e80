import { labelOf } from '@turna/common/people';
import { shorten } from '@turna/common/text';
import { isBulk } from '../../formats/bulkMail.js';

const MOST_RECIPIENTS = 5;
const NAME_LENGTH = 60;
const SUBJECT_LENGTH = 200;

const SENDER_FACTS = {
  colleague: 'iş arkadaşı',
  contact: 'kayıtlı kişi',
  writtenTo: 'daha önce yazışılmış',
  bulk: 'toplu ya da otomatik gönderim',
  suspicious: 'şüpheli',
};

export const nameOf = (address) => shorten(labelOf(address), NAME_LENGTH);

const namesOf = (addresses = []) => addresses.slice(0, MOST_RECIPIENTS).map(nameOf);

function senderFacts({ sender, headers }) {
  const known = { ...sender, bulk: isBulk(headers) };
  return Object.keys(SENDER_FACTS).flatMap((fact) => (known[fact] ? SENDER_FACTS[fact] : []));
}

/** A mail under the field names that the prompts use, with at most `characters` of its text. */
export const describeMail = (mail, characters) => ({
  okuyan: nameOf(mail.owner),
  gönderen: { ad: nameOf(mail.from), adres: mail.from.email, bilinenler: senderFacts(mail) },
  kime: namesOf(mail.to),
  bilgi: namesOf(mail.cc),
  konu: shorten(mail.subject, SUBJECT_LENGTH),
  metin: shorten(mail.text, characters),
});
