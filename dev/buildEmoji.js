// Writes the app's emoji table. `node dev/buildEmoji.js FOLDER`, where FOLDER has had
// `npm install unicode-emoji-json cldr-annotations-full`: at 60 MB they are no dependency of ours.
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { nameKey } from '@turna/common/turkish';

// Newer ones are empty boxes on many phones still in use.
const NEWEST_VERSION = 14;

const read = createRequire(resolve(process.argv[2], 'package.json'));
const { annotations } = read('cldr-annotations-full/annotations/tr/annotations.json').annotations;
const countries = new Intl.DisplayNames('tr', { type: 'region' });

function wordsOf(emoji) {
  if (/^\p{Regional_Indicator}/u.test(emoji)) {
    const offset = '🇦'.codePointAt(0) - 'A'.codePointAt(0);
    const code = String.fromCodePoint(...[...emoji].map((half) => half.codePointAt(0) - offset));
    return `${countries.of(code)}|bayrak`;
  }
  const { tts: [name] = [], default: keywords = [] } =
    annotations[emoji.replaceAll('\uFE0F', '')] ?? {};
  const others = keywords.filter(
    (word) => !word.includes(' ') && !nameKey(name).includes(nameKey(word)),
  );
  return [name, others.join(' ')].filter(Boolean).join('|');
}

const groups = read('unicode-emoji-json/data-by-group.json').map(({ slug, emojis }) => {
  const named = emojis
    .filter(({ emoji_version: version }) => Number(version) <= NEWEST_VERSION)
    .map(({ emoji }) => [emoji, wordsOf(emoji)])
    .filter(([, words]) => words);
  return [slug, Object.fromEntries(named)];
});

await writeFile(
  new URL('../mobile/src/strings/emoji.json', import.meta.url),
  `${JSON.stringify(Object.fromEntries(groups), null, 2)}\n`,
);
