import { setOf, wordLists } from './phrases.js';
import { foldInPlace } from './words.js';

const { english, turkish, turkishEnding } = wordLists('language');
const ENGLISH = setOf(english);
const TURKISH = setOf(turkish);
const SAMPLE_LENGTH = 1000;

/** 'en' or 'tr', by each language's commonest words and by Turkish endings; `likely` when they do not tell. */
export function languageOf(text, likely = 'tr') {
  const words = foldInPlace(text.slice(0, SAMPLE_LENGTH)).split(/[^a-z']+/);
  const englishWords = words.filter((word) => ENGLISH.has(word));
  if (englishWords.length === 0 && likely === 'tr') return likely;
  const turkishWords = words.filter((word) => TURKISH.has(word) || turkishEnding.is(word));
  const lead = englishWords.length - turkishWords.length;
  if (lead < 0) return 'tr';
  // One word proves nothing beside Turkish letters: "Can" is a name too.
  return lead > (/[çğış]/.test(text) ? 1 : 0) ? 'en' : likely;
}
