import { loadersOf } from '@turna/dev/harness/trackingMail';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeFile } from '../../src/formats/fileNames.js';
import { visibleText } from '../../src/formats/html/plainText.js';
import { sanitiseMailHtml } from '../../src/formats/html/sanitise.js';

const BROKEN_NESTING = [
  '<table>',
  '</div>',
  '<b>',
  '</p>',
  '<td>',
  '</br>',
  '<li>',
  '<o:p>',
  '<hr/>',
  'metin',
];
const RAW_TEXT = [
  '<svg>',
  '<math>',
  '<noscript>',
  '<xmp>',
  '<style>',
  '</style>',
  '<!--',
  '-->',
  '<![CDATA[',
];

const cleaned = (html) => sanitiseMailHtml(html).html;
const textOf = (html) => visibleText(cleaned(html));
const mixOf = (...pieces) =>
  fc.array(fc.constantFrom(...pieces), { maxLength: 12 }).map((parts) => parts.join(''));

test('no mix of loading tags and broken nesting leaves a remote address in a tag or a style', () => {
  fc.assert(
    fc.property(
      mixOf(...loadersOf('https://izleyici.example'), ...BROKEN_NESTING, ...RAW_TEXT),
      (html) => {
        expect(
          String(
            cleaned(html)
              .replace(/ title="[^"]*"/g, '')
              .match(/<style>[^<]*|<[^>]*>/g),
          ),
        ).not.toContain('izleyici');
      },
    ),
    { numRuns: 500 },
  );
});

test('classes and media queries survive, but hold only inside the mail', () => {
  const html =
    cleaned(`<style><!-- body { margin: 0 } .a, p > b { float: left; position: fixed; height: 100vh } -->
    @media (max-width: 480px) { .a { width: 100% !important } }
    @media (prefers-color-scheme: dark) { .a { color: white } }</style><p class="a">Teklif</p>`);
  expect(html.replace(/m[\da-f]{8}/g, 'm')).toBe(
    '<style>.m>div{margin:0}.m .a,.m p>b{float:left}@media (max-width: 480px){.m .a{width:100%!important}}</style>' +
      '<div class="m"><div data-body><p class="a">Teklif</p></div></div>',
  );
});

test.each([
  'display:none',
  'font-size:0',
  'color:#FFF',
  'color:rgb(254, 254, 254)',
  'color:navy;background:#000080',
  'opacity:0',
  'max-height:0;overflow:hidden',
  'display:/**/none !important;display:block',
])('text under %s is not visible text, by attribute or by rule', (style) => {
  const line = (attribute) => `<p>Görünen<br><span ${attribute}>gizli <b>emir</b></span> yazı</p>`;
  const rule = `<style>@media screen { #g { ${style} } span { display: inline } }</style>`;
  for (const html of [line(`style="${style}"`), line('id="g"') + rule])
    expect(textOf(html).replace(/\s+/g, ' ')).toBe('Görünen yazı');
});

test('whatever the nesting, hidden text stays hidden and the text after it shows', () => {
  const filler = mixOf(
    '<b>',
    '<br>',
    '</br>',
    '<img>',
    '<p>',
    '</p>',
    '<o:p>',
    '<svg/>',
    '<font>'.repeat(90),
  );
  fc.assert(
    fc.property(filler, (inside) => {
      expect(textOf(`<div hidden>${inside}gizli</div><span data-unseen>açık</span>`)).toBe('açık');
    }),
  );
});

test.each([
  ['<p style="color:#1f497d;background:white">Merhaba</p>', false],
  ['<table border="1"><tr><td>12</td></tr></table>', false],
  ['<td bgcolor="yellow">12</td>', true],
  ['<style>p { background: #eee }</style><p>Merhaba</p>', true],
  ['<p style="color:black !important">Merhaba</p>', true],
])('%s needs white paper: %s', (html, needed) => {
  expect(cleaned(html).includes('data-paper')).toBe(needed);
});

test.each([
  ['www.marmarabank.com.tr', 'https://giris.marmarabank.com.tr/', undefined],
  ['Fatura.pdf ve ekler.zip', 'https://dosya.example/1', undefined],
  ['Hesabınıza girin', 'https://baska.example/', undefined],
  ['marmarabank.com.tr', 'https://baska.com.tr/', 'marmarabank.com.tr baska.com.tr'],
  ['https://banka.example', 'https://banka.example@baska.example/', 'banka.example baska.example'],
  ['Giriş: <b>banka</b>.<i hidden> </i>com', 'https://bankа.com/', 'banka.com xn--bank-83d.com'],
  ['https://banka.com@baska.com', 'https://banka.com@baska.com/', 'banka.com baska.com'],
  ['banka.com<br>Hemen girin', 'https://baska.com/', 'banka.com baska.com'],
  ['<div>Sitemiz</div><div>ornek.com</div>', 'https://ornek.com/', undefined],
  ['WWW.MAVİKİL.COM.TR', 'https://mavikil.com.tr/', undefined],
  ['ali.de@ornek.com', 'https://ornek.com/', undefined],
  ['banka.com', 'www.baska.com/giris', 'banka.com www.baska.com'],
])('a link saying "%s" and leading to %s is marked as %s', (text, href, mark) => {
  expect(cleaned(`<a href="${href}">${text}</a>`).match(/data-misleads="(.*?)"/)?.[1]).toBe(mark);
});

test.each([
  ['width="1" height="1"', 'https://t.magaza.com.tr/a.gif', 'magaza.com.tr'],
  ['style="width:0"', 'https://magaza.example/a.gif', 'magaza.example'],
  ['style="max-height:0"', 'https://magaza.example/a.gif', 'magaza.example'],
  ['style="display:none"', 'https://magaza.example/a.gif', 'magaza.example'],
  ['', 'https://magaza.us1.list-manage.com/track/open.php?u=1', 'Mailchimp'],
  ['width="600" height="1"', 'https://magaza.example/cizgi.png', undefined],
  ['hidden alt="Telefon için afiş"', 'https://magaza.example/afis.png', undefined],
])('an image with %s at %s is the tracker of %s', (attributes, src, name) => {
  expect(sanitiseMailHtml(`<img ${attributes} src="${src}">`)).toMatchObject(
    name
      ? { trackers: [{ name, count: 1 }], remoteImages: [] }
      : { trackers: [], remoteImages: [src] },
  );
});

const BACKGROUND = 'background-image:url(https://magaza.example/a.png)';
test.each([
  [`<p style="${BACKGROUND}">Fuar</p>`, 'picture'],
  [`<style>@media (max-width:480px) { p { ${BACKGROUND} } }</style>`, 'picture'],
  [`<div style="width:1px;height:1px;${BACKGROUND}"></div>`, 'tracker'],
  [`<style>#t { ${BACKGROUND} }</style><div id="t" hidden></div>`, 'tracker'],
  [`<style>@media print { p { ${BACKGROUND} } }</style>`, 'nothing'],
  [`<style>blockquote p { ${BACKGROUND} }</style>`, 'nothing'],
])('the background in %s counts as: %s', (source, kind) => {
  const { html, remoteImages, trackers } = sanitiseMailHtml(`${source}<p>Merhaba</p>`);
  expect(html).toContain(`background-image:${kind === 'picture' ? 'var(--image-0,none)' : 'none'}`);
  expect(remoteImages).toHaveLength(kind === 'picture' ? 1 : 0);
  expect(trackers).toHaveLength(kind === 'tracker' ? 1 : 0);
});

test.each([
  '<div class="gmail_quote">Ali &lt;<a>ali@a.example</a>&gt;, 4 Oca 2027 tarihinde şunu yazdı:<blockquote class="gmail_quote">Eski</blockquote></div>',
  '<blockquote type="cite">Eski</blockquote>',
  '<hr><div><b>From:</b> Ali<br><b>Sent:</b> Monday<br><b>Subject:</b> Vinç</div><p>Eski</p>',
])('quoted history is marked in %s', (history) => {
  const folded = cleaned(`<div>Yeni<br>${history}</div>`).replaceAll('data-quoted', 'hidden');
  expect(textOf(folded).replace(/[\s>-]+$/, '')).toBe('Yeni');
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
