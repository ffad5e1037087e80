import { contactLimits } from '@turna/common/limits';
import { toE164 } from '@turna/common/phone';
import { email } from '@turna/common/schemas/fields';
import { oneLine, shorten, storable } from '@turna/common/text';
import { decodeText, UnreadableFile } from '../textFile.js';
import { readCsvCards } from './csv.js';
import { isVcard, readVcards } from './vcard.js';

const { nameLength, notesLength, perOwner, valuesOfAKind } = contactLimits;
const SHOWN_LENGTH = 80;
const SCIENTIFIC = /^\d([.,]\d+)?E\+\d+$/i;
const EXTENSION = /[ ;,(]*(dahili|dah|ext|x|#)[ .:=]*\d+\)?$/i;

const asName = (text) => shorten(oneLine(text), nameLength);

export function readPhone(written) {
  if (SCIENTIFIC.test(written))
    return { cause: 'Excel numarayı kısaltmış. Sütunu “Metin” biçimine çevirip yeniden kaydedin.' };
  const value = written.length < SHOWN_LENGTH && toE164(written.replace(EXTENSION, ''));
  if (!value)
    return {
      cause: 'Geçerli bir telefon numarası değil. Yurt dışı numaraları ülke koduyla yazılmalı.',
    };
  return { value, cause: EXTENSION.test(written) && 'Numara, dahilisi olmadan alındı' };
}

function readEmail(written) {
  const { data: value } = email.safeParse(written);
  return { value, cause: !value && 'Geçerli bir e-posta adresi değil' };
}

function usable(writtenValues, read, report) {
  const values = new Set();
  // A lone dash is how people write "none".
  for (const written of writtenValues.map(oneLine).filter((text) => /[\p{L}\p{N}]/u.test(text))) {
    if (values.size === valuesOfAKind) {
      report(`Bir kişinin ilk ${valuesOfAKind} numarası ve adresi alınır`, written);
      break;
    }
    const { value, cause } = read(written);
    if (value) values.add(value);
    if (cause) report(cause, written);
  }
  return [...values];
}

/** A card's details as they are stored, or nothing. Whatever is left out goes to `report(cause, value?)`. */
function detailsOf(card, report) {
  if (card.fault) return report(card.fault);
  const emails = usable(card.emails, readEmail, report);
  const phones = usable(card.phones, readPhone, report);
  if (emails.length + phones.length === 0)
    return report('Kullanılabilir bir telefonu ya da e-posta adresi yok');
  const notes = storable(card.notes).replace(/\r\n?/g, '\n').trim();
  if (notes.length > notesLength) report(`Notun ilk ${notesLength} karakteri alındı`, notes);
  return {
    name: asName(card.name) || asName(card.company) || asName(emails[0] ?? phones[0]),
    company: asName(card.company) || null,
    title: asName(card.title) || null,
    notes: shorten(notes, notesLength) || null,
    emails,
    phones,
    groups: card.groups.map(oneLine).filter(Boolean),
  };
}

function sortOut(cards) {
  const result = { contacts: [], skipped: 0, problems: [], problemCount: 0 };
  for (const card of cards) {
    const details = detailsOf(card, (cause, value = null) => {
      result.problemCount += 1;
      if (result.problemCount > contactLimits.listedProblems) return;
      const name = asName(card.name || card.company);
      result.problems.push({
        place: card.place,
        name,
        value: value && shorten(value, SHOWN_LENGTH),
        cause,
      });
    });
    if (details) result.contacts.push(details);
    else result.skipped += 1;
  }
  return result;
}

/**
 * The `contacts` in a vCard or CSV file, and the `problems` of what was left out.
 * It runs on a worker thread, where an error would lose its class, so a bad file gives `{ unreadable }`.
 */
export function readContactFile(bytes) {
  try {
    const text = decodeText(bytes).normalize();
    const cards = (isVcard(text) ? readVcards : readCsvCards)(text, perOwner);
    return cards.length > 0 ? sortOut(cards) : { unreadable: 'Dosyada kişi yok' };
  } catch (error) {
    if (error instanceof UnreadableFile) return { unreadable: error.message };
    throw error;
  }
}
