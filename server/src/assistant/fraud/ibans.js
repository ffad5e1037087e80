import { countrySpecs } from 'ibantools';
import { wordLists } from '../text/phrases.js';
import { foldInPlace } from '../text/words.js';

const { account, changed, unchanged, cautioning } = wordLists('fraud');

const IBAN_START = /(?<![A-Z0-9])(?=([A-Z]{2} ?\d{2}(?:[ \u00a0.-]{0,2}[A-Z0-9]){11,30}))/g;

/** The IBANs in a text, without their spaces. A mistyped one counts too: only its shape is checked. */
export function ibansIn(text) {
  const found = [...text.toUpperCase().matchAll(IBAN_START)].flatMap(([, written]) => {
    const { chars, bban_regexp: pattern } = countrySpecs[written.slice(0, 2)] ?? {};
    // The match runs on into the next words, so it is cut to its country's length.
    const iban = written.replace(/[^A-Z0-9]/g, '').slice(0, chars);
    return iban.length === chars && new RegExp(pattern).test(iban.slice(4)) ? iban : [];
  });
  return [...new Set(found)];
}

const tellsOfChange = (sentence) =>
  account.isIn(sentence) &&
  changed.isIn(sentence) &&
  !unchanged.isIn(sentence) &&
  !cautioning.isIn(sentence);

/** Whether a sentence says that bank details have changed. Footers that warn of this very trick do not. */
export const announcesNewAccount = (text) =>
  foldInPlace(text)
    .split(/[.!?]\s|\n\s*\n/)
    .some((sentence) => tellsOfChange(sentence.replaceAll('\n', ' ')));
