import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { settingNames } from '@turna/server/core/settings';
import { globSync } from 'tinyglobby';
import { expect, test } from 'vitest';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

const find = (...patterns) => globSync(patterns, { cwd: ROOT });
const read = (path) => readFileSync(join(ROOT, path), 'utf8');
const exists = (path) => existsSync(join(ROOT, path));
const allIn = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

const pages = find('*.md', 'docs/*.md');

const anchorsOf = (page) =>
  allIn(read(page), /^#+ (.+)/gm).map((heading) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\p{N} _-]/gu, '')
      .replaceAll(' ', '-'),
  );

function leadsSomewhere(page, link) {
  const [path, anchor] = link.split('#');
  const target = path ? join(dirname(page), path) : page;
  return exists(target) && (!anchor || anchorsOf(target).includes(anchor));
}

test.each(pages)('the links and paths in %s lead somewhere', (page) => {
  const links = allIn(read(page), /\]\((?!https?:)([^)]+)\)/g);
  const paths = allIn(
    read(page),
    /`((?:common|deploy|dev|docs|mobile|panel|server|test)\/[\w./-]*)`/g,
  );
  expect(links.filter((link) => !leadsSomewhere(page, link))).toEqual([]);
  expect(paths.filter((path) => !exists(path) && !/\/(dist|android|ios)\b/.test(path))).toEqual([]);
});

test('the README lists every page', () => {
  const readme = read('README.md');
  expect(pages.filter((page) => !readme.includes(`](${page})`))).toEqual(['README.md']);
});

test('every setting has a row in a table', () => {
  const rowHeads = pages.flatMap((page) => allIn(read(page), /^\|([^|]+)/gm)).join();
  expect(settingNames.filter((name) => !rowHeads.includes(`\`${name}\``))).toEqual([]);
});

test("what the user guide sets in bold is in the screens' own words", () => {
  const words = find('mobile/src/strings/*.js', 'panel/src/**/*.{js,jsx}').map(read).join();
  const quoted = allIn(read('docs/kilavuz.md'), /\*\*(.+?)\*\*/g);
  expect(quoted.filter((label) => !words.includes(label))).toEqual([]);
});
