import { capitalise, fold } from '@turna/common/turkish';

const VERBS = new Map(
  `al ara ayarla bak belirt bildir doldur dön düzelt ekle getir gir gönder görüş güncelle hazırla ilet
   imzala incele katıl onayla öde paylaş planla sun tamamla ver yap yaz yolla yükle et`
    .split(/\s+/)
    .map((verb) => [fold(verb), verb]),
).set('ed', 'et');

// What follows a verb's stem when the writer asks for it to be done, in folded letters.
const ASKING_ENDINGS = [
  /^(y?[iu]n([iu]z)?)?$/, // gönder, gönderin, gönderiniz
  /^(y?[ae]bilir|[aeiu]?r) ?m[iu]s[iu]n([iu]z)?$/, // gönderir misin, gönderebilir misiniz
  /^m[ae]n([iu]z)?[iu] (rica|bekl|ist)\w*( \w+)?$/, // göndermenizi rica ederim
  /^m[ae]n([iu]z)? (gerek\w*|lazim)$/, // göndermeniz gerekiyor
  /^(y?[ae]bilir|[aeiu]?r)s[ae]n([iu]z)? (cok )?(sevin|memnun ol)\w+$/, // gönderirseniz sevinirim
];
const LONGEST_ENDING_WORDS = 4;

const ENGLISH_REQUEST =
  /^(?:please|(?:could|can|would) you(?: please)?) (?!find|note|see|do not|don't)(.+)/i;
const ADDRESSEE_LAST = /, (\p{Lu}\p{Ll}+(?: Bey| Hanım)?)$/u;
const TITLED_NAME = /\p{Lu}\p{Ll}+ (?:Bey|Hanım)/gu;

/** The clause with its closing verb as a bare command, if that verb is in an asking form. */
function asTurkishCommand(clause) {
  const words = clause.split(' ').filter((word) => !/^lutfen,?$/.test(fold(word)));
  for (let at = Math.max(1, words.length - LONGEST_ENDING_WORDS); at < words.length; at += 1) {
    const tail = fold(words.slice(at).join(' '));
    for (const [stem, verb] of VERBS) {
      if (
        tail.startsWith(stem) &&
        ASKING_ENDINGS.some((ending) => ending.test(tail.slice(stem.length)))
      ) {
        return capitalise([...words.slice(0, at), verb].join(' '));
      }
    }
  }
  return null;
}

function asEnglishCommand(clause) {
  const command = clause.match(ENGLISH_REQUEST)?.[1];
  return command && command[0].toUpperCase() + command.slice(1);
}

/** `{ sentence, text, people }` if the sentence asks the reader to do something, else null. */
export function readRequest(sentence) {
  const bare = sentence
    .replace(/[.!?]$/, '')
    .split('; ')
    .at(-1);
  const clause = bare.replace(ADDRESSEE_LAST, '');
  const text = asEnglishCommand(clause) ?? asTurkishCommand(clause);
  if (!text) return null;
  const people = [...(clause.match(TITLED_NAME) ?? []), bare.match(ADDRESSEE_LAST)?.[1]];
  return { sentence, text, people: [...new Set(people.filter(Boolean))] };
}
