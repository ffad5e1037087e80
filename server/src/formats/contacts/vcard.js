import ICAL from 'ical.js';
import iconv from 'iconv-lite';
import libqp from 'libqp';
import { UnreadableFile } from '../textFile.js';

const CARD_START = /^[ \t\uFEFF]*BEGIN:VCARD[ \t]*$/im;
const WANTED_LINE =
  /^(?:[\w-]+\.)?(FN|N|ORG|TITLE|NOTE|EMAIL|TEL|CATEGORIES)(;(?:"[^"]*"|[^:"]){0,1000})?:(.*)$/is;
// Room for a photograph of 10 MB, and for far more text than a contact keeps.
const MOST_LINES = 200_000;
const MOST_TEXT = 200_000;
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;

const { vcard3, icalendar } = ICAL.design;
const DESIGN = {
  ...vcard3,
  // Cards escape a semicolon in any text, as iCalendar does; ical.js's vCard text would keep the backslash.
  value: { ...vcard3.value, text: icalendar.value.text },
  // ical.js would cut a note at each comma, which version 2.1 does not escape.
  property: { ...vcard3.property, note: vcard3.property.title },
};

const tooLarge = () => new UnreadableFile('Dosyadaki kartlardan biri okunamayacak kadar uzun');

export const isVcard = (text) => CARD_START.test(text);

/** A card's lines, unfolded. Version 2.1 also continues a quoted-printable line after an "=". */
function linesOf(card) {
  const lines = [];
  let quoted = false;
  const written = card.split(/\r{0,3}\n|\r/, MOST_LINES);
  if (written.length === MOST_LINES) throw tooLarge();
  for (const piece of written) {
    const pieces = lines.at(-1);
    if (quoted && pieces.at(-1).endsWith('=')) pieces.push(pieces.pop().slice(0, -1), piece);
    else if (pieces && /^[ \t]/.test(piece)) pieces.push(piece.slice(1));
    else {
      lines.push([piece]);
      quoted = QUOTED_PRINTABLE.test(piece);
    }
  }
  return lines.map((pieces) => pieces.join(''));
}

function decoded(value, parameters) {
  if (!QUOTED_PRINTABLE.test(parameters)) return value;
  const charset = parameters.match(/CHARSET=([\w-]+)/i)?.[1];
  return iconv.decode(libqp.decode(value), iconv.encodingExists(charset) ? charset : 'utf-8');
}

/** Each property's values, by name. ical.js gets them without parameters, since it refuses those of 2.1. */
function propertiesOf(card) {
  const properties = {
    fn: [],
    n: [],
    org: [],
    title: [],
    note: [],
    email: [],
    tel: [],
    categories: [],
  };
  let room = MOST_TEXT;
  for (const line of linesOf(card)) {
    const [, name, parameters = '', value] = line.match(WANTED_LINE) ?? [];
    if (!value) continue;
    room -= value.length;
    if (room < 0) throw tooLarge();
    const property = ICAL.parse.property(`${name}:${decoded(value, parameters)}`, DESIGN);
    property.slice(3).forEach((parsed) => properties[property[0]].push(parsed));
  }
  return properties;
}

function nameFrom(parts = []) {
  const [family, given, middle] = Array.isArray(parts) ? parts : [parts];
  return [given, middle, family].flat().filter(Boolean).join(' ');
}

function readCard(card, index) {
  const { fn, n, org, title, note, email, tel, categories } = propertiesOf(card);
  return {
    place: `${index + 1}. kart`,
    fault: !/END:VCARD/i.test(card) && 'Kart yarıda kesilmiş',
    name: fn[0]?.trim() || nameFrom(n[0]),
    company: org.flat()[0] ?? '',
    title: title[0] ?? '',
    notes: note.join('\n'),
    emails: email.map((address) => address.replace(/^mailto:/i, '')),
    phones: tel.map((number) => number.replace(/^tel:/i, '')),
    groups: categories,
  };
}

/** The cards of a vCard 2.1, 3.0 or 4.0 file, with their values as written. */
export function readVcards(text, mostCards) {
  // Files that were joined into one may lack the line break between them.
  const parted = text.replace(/^(END:VCARD)(?=\uFEFF?BEGIN)/gim, '$1\n');
  const cards = parted.split(CARD_START, mostCards + 2).slice(1);
  if (cards.length > mostCards)
    throw new UnreadableFile(`Dosyada en fazla ${mostCards.toLocaleString('tr')} kart olabilir`);
  return cards.map(readCard);
}

/** A contact as vCard 3.0, which phones, Outlook and Google all read. `groups` are names. */
export function writeVcard({ id, name, company, title, notes, emails, phones, groups }) {
  const words = name.split(' ');
  const family = words.length > 1 ? words.pop() : '';
  const lines = [
    ['version', '3.0'],
    ['uid', id],
    ['fn', name],
    ['n', [family, words.join(' '), '', '', '']],
    ['org', company && [company]],
    ['title', title],
    ...emails.map((email) => ['email', email]),
    ...phones.map((phone) => ['tel', phone]),
    ['categories', ...groups],
    ['note', notes?.replace(/\r\n?|[\u2028\u2029]/g, '\n')],
  ]
    .filter(([, value]) => value)
    .map(([property, ...values]) =>
      ICAL.stringify.property(
        [property, {}, DESIGN.property[property].defaultType, ...values],
        DESIGN,
      ),
    );
  return ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');
}
