import { fold } from '@turna/common/turkish';
import { countrySpecs } from 'ibantools';
import { ACCOUNT, CHANGED, DENIED } from './words.js';

const IBAN_START = /(?<![A-Z0-9])(?=([A-Z]{2} ?\d{2}(?:[ \u00a0.-]{0,2}[A-Z0-9]){11,30}))/g;

/** The IBANs in a text, without their spaces. A mistyped one counts too: only its shape is checked. */
export function ibansIn(text) {
  const found = [...text.toUpperCase().matchAll(IBAN_START)].flatMap(([, written]) => {
    const { chars, bban_regexp: account } = countrySpecs[written.slice(0, 2)] ?? {};
    // The match runs on into the next words, so it is cut to its country's length.
    const iban = written.replace(/[^A-Z0-9]/g, '').slice(0, chars);
    return iban.length === chars && new RegExp(account).test(iban.slice(4)) ? iban : [];
  });
  return [...new Set(found)];
}

/** Whether a sentence says that bank details have changed. Footers that warn of this very trick do not. */
export const announcesNewAccount = (text) =>
  fold(text)
    .split(/[.!?]\s|\n\s*\n/)
    .some((sentence) => ACCOUNT.test(sentence) && CHANGED.test(sentence) && !DENIED.test(sentence));
