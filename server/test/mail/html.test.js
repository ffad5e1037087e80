import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeFile } from '../../src/formats/fileNames.js';
import { visibleText } from '../../src/formats/html/plainText.js';
import { sanitiseMailHtml } from '../../src/formats/html/sanitise.js';

const REMOTE = 'https://izleyici.example/p';
const LOADERS = [
  `<img src="${REMOTE}">`,
  `<image src="${REMOTE}">`,
  `<img srcset="${REMOTE} 2x">`,
  `<div style="background:url(${REMOTE})">`,
  `<div style="background:\\75 \\72 \\6C (${REMOTE})">`,
  `<div style="background:image-set('${REMOTE}' 1x)">`,
  `<style>@import "${REMOTE}";</style>`,
  `<link rel="prefetch" href="${REMOTE}">`,
  `<table background="${REMOTE}">`,
  `<svg><use href="${REMOTE}"/></svg>`,
  `<video poster="${REMOTE}"></video>`,
  `<meta http-equiv="refresh" content="0;url=${REMOTE}">`,
  `<p onclick="fetch('${REMOTE}')">`,
  `<a href="javascript:fetch('${REMOTE}')">`,
  `<script src="${REMOTE}"></script>`,
];

const textOf = (html) => visibleText(sanitiseMailHtml(html).html);

test('no mix of loading tags and broken nesting leaves a remote address in the page', () => {
  const pieces = fc.constantFrom(
    ...LOADERS,
    '<table>',
    '</div>',
    '<b>',
    '<svg>',
    '</p>',
    '<td>',
    'metin',
  );
  fc.assert(
    fc.property(
      fc.array(pieces, { maxLength: 12 }),
      (parts) => void expect(sanitiseMailHtml(parts.join('')).html).not.toContain('izleyici'),
    ),
  );
});

test('layout, colours and links survive, and remote images are counted', () => {
  const kept = '<p style="margin:0"><a href="https://mavikil.example/">Teklif</a></p>';
  expect(sanitiseMailHtml(`${kept}<img src="${REMOTE}" alt="Logo">`)).toMatchObject({
    html: `<div data-body>${kept}<img alt="Logo" data-image="0" /></div>`,
    remoteImages: [REMOTE],
  });
});

test.each([
  'display:none',
  'font-size:0',
  'color:#FFF',
  'opacity:0',
  'max-height:0;overflow:hidden',
])('text under %s is not visible text', (style) => {
  expect(
    textOf(`<p>Görünen<br><span style="${style}">gizli <b>emir</b></span> yazı</p>`).replace(
      /\s+/g,
      ' ',
    ),
  ).toBe('Görünen yazı');
});

test('headings keep their letters, cells stay apart, and a size set inside font-size:0 shows', () => {
  expect(
    textOf(
      '<h1>istanbul</h1><table><tr><td style="font-size:0"><b style="font-size:14px">12</b></td><td>palet</td></tr></table>',
    ),
  ).toBe('istanbul\n\n12 palet');
});

test('any file name becomes one that is safe to save under', () => {
  const name = fc
    .array(fc.constantFrom('.', '..', '/', '\\', '\u202e', '\0', '\n', 'ş', '😀', 'x'.repeat(90)))
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(name, (given) => {
      const { fileName } = describeFile(given, 'application/pdf');
      expect(fileName).toMatch(/^(?!\.+$)[^/\\\p{C}]{1,200}$/u);
    }),
  );
});
