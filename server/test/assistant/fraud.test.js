import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ibansIn } from '../../src/assistant/fraud/ibans.js';
import { findImpersonation } from '../../src/assistant/fraud/impersonation.js';
import { familiarIbans, warningsFor } from '../../src/assistant/fraud/warnings.js';

const OLD = 'TR330006100519786457841326';
const NEW = 'TR56 0009 9000 0000 4471 2093 18';
const PAY = 'Faturayı bugün ödeyin.';
const KNOWN = [
  {
    name: 'Ayşe Demir',
    email: 'ayse@kuzeyyapi.com.tr',
    colleague: true,
    chosen: true,
    trusted: true,
  },
  { name: 'Hans Müller', email: 'hans@mueller.example' },
  { name: 'Mehmet Yılmaz', email: 'mehmet@egetekstil.com' },
  { name: 'Müşteri Hizmetleri', email: 'destek@arasbank.com' },
  { name: 'Can Öz', email: 'canoz@gmail.com' },
  { name: '', email: 'satis@trakyalastik.com', chosen: true },
];

function kindsFor(
  name,
  email,
  { text = 'Merhaba.', earlierIbans = [], behindGateway, ...more } = {},
) {
  const mail = {
    from: { name, email },
    subject: '',
    text,
    headers: {},
    replyTo: [],
    authentication: 'unknown',
    ...more,
  };
  const impersonation = findImpersonation(mail.from, KNOWN);
  return warningsFor(mail, {
    impersonation,
    earlierIbans,
    ownDomain: 'kuzeyyapi.com.tr',
    behindGateway,
  }).map(({ kind }) => kind);
}

describe('warns of', () => {
  test.each([
    ['digits for letters', 'Muhasebe', 'a@mue11er.example', {}, ['lookAlikeDomain']],
    ['rn for m', null, 'a@rnueller.example', {}, ['lookAlikeDomain']],
    [
      'a Cyrillic letter',
      null,
      `a@${new URL('http://muеller.example').host}`,
      {},
      ['lookAlikeDomain'],
    ],
    ['our own name under another suffix', null, 'a@kuzeyyapi.co', {}, ['lookAlikeDomain']],
    [
      'swapped letters, with money at stake',
      null,
      'a@egetesktil.com',
      { text: PAY },
      ['lookAlikeDomain'],
    ],
    [
      'an added word under a known name',
      'Hans Müller',
      'hans@mueller-gmbh.example',
      {},
      ['lookAlikeDomain', 'knownName'],
    ],
    ["a colleague's name at a free address", 'DEMİR, Ayse', 'mudur77@gmail.com', {}, ['knownName']],
    ['another address at the same free service', 'Can Öz', 'can.oz1@gmail.com', {}, ['knownName']],
    [
      'a known address used as a name',
      'hans@mueller.example',
      'x@baska.example',
      {},
      ['knownName'],
    ],
    [
      'a known name on a no-reply demand',
      'Ayşe Demir',
      'noreply@baska.example',
      { text: PAY },
      ['knownName'],
    ],
    [
      'failed authentication',
      'Hans Müller',
      'hans@mueller.example',
      { authentication: 'fail' },
      ['failedAuthentication'],
    ],
    [
      'our domain from outside',
      'Ayşe Demir',
      'ayse@kuzeyyapi.com.tr',
      { behindGateway: true },
      ['ownDomain'],
    ],
    [
      'a quietly replaced IBAN',
      null,
      'hans@mueller.example',
      { text: `Hesap: ${NEW}`, earlierIbans: [OLD] },
      ['changedIban'],
    ],
    [
      'a new IBAN beside the old',
      null,
      'hans@mueller.example',
      { text: `${OLD} kapandı, yeni IBAN ${NEW}`, earlierIbans: [OLD] },
      ['changedIban'],
    ],
    [
      'a change told without a number',
      null,
      'a@baska.example',
      { text: 'Our bank details have changed, see attached.' },
      ['changedIban'],
    ],
    [
      'a disguised name with an added word',
      null,
      'a@mue11er-gmbh.example',
      { text: PAY },
      ['lookAlikeDomain'],
    ],
    ['our name with a word run on', null, 'a@kuzeyyapiltd.com', {}, ['lookAlikeDomain']],
    [
      "our domain in front of another's",
      null,
      'a@kuzeyyapi.com.tr.odeme.example',
      {},
      ['lookAlikeDomain'],
    ],
    [
      'a known name with a title',
      'Dr. Ayşe Demir | Genel Müdür',
      'mudur77@gmail.com',
      {},
      ['knownName'],
    ],
    [
      'a known name with a Cyrillic letter',
      '\u0410yşe De\u200bmir',
      'mudur77@gmail.com',
      {},
      ['knownName'],
    ],
    [
      'a known address inside the name',
      'Hans <hans@mueller.example>',
      'x@baska.example',
      {},
      ['knownName'],
    ],
    [
      'our subdomain from outside',
      'Ayşe Demir',
      'ayse@posta.kuzeyyapi.com.tr',
      { behindGateway: true },
      ['ownDomain'],
    ],
    [
      'our domain with a closing dot',
      'Ayşe Demir',
      'ayse@kuzeyyapi.com.tr.',
      { behindGateway: true },
      ['ownDomain'],
    ],
    [
      'a reply that goes to a look-alike',
      null,
      'hans@mueller.example',
      { replyTo: [{ email: 'hans@mue11er.example' }] },
      ['divertedReply'],
    ],
    [
      'a reply on money that goes to a free address',
      null,
      'hans@mueller.example',
      { text: PAY, replyTo: [{ email: 'hans77@gmail.com' }] },
      ['divertedReply'],
    ],
    [
      'a replaced IBAN in the signature',
      null,
      'hans@mueller.example',
      { text: `Fatura ektedir.\n\nSaygılarımla\nHans\nIBAN: ${NEW}`, earlierIbans: [OLD] },
      ['changedIban'],
    ],
    ...[
      'IBAN’ımız değişti, eski hesaba asla ödeme yapmayın.',
      'Banka hesabımız değişmiştir, eski IBAN’ı dikkate almayınız.',
      'Hesap bilgilerimiz\ndeğişmiştir.',
      'Our bank details have changed, never use the old ones.',
      'Our bank details have changed, do not hesitate to contact us.',
    ].map((text) => [text, null, 'a@baska.example', { text }, ['changedIban']]),
  ])('%s', (_, name, email, more, kinds) => expect(kindsFor(name, email, more)).toEqual(kinds));
});

describe('does not warn of', () => {
  test.each([
    ['a known sender who asks for money', 'Hans Müller', 'hans@mueller.example', { text: PAY }],
    [
      'a second address at the same firm',
      'Hans Müller',
      'h.mueller@mail.mueller.example',
      { text: PAY },
    ],
    ['a namesake at a firm that the user wrote to', 'Mehmet Yılmaz', 'mehmet@trakyalastik.com'],
    ["another firm's customer service", 'Müşteri Hizmetleri', 'bilgi@kargo.example', { text: PAY }],
    ["a tracker that writes under a colleague's name", 'Ayşe Demir', 'notifications@pano.example'],
    ["a firm's other suffix, with nothing at stake", null, 'bulten@egetekstil.com.tr'],
    ['two free services with like names', 'Ali Er', 'ali@ymail.com', { text: PAY }],
    [
      'our domain when the gateway vouches',
      'Ayşe Demir',
      'ayse@kuzeyyapi.com.tr',
      { behindGateway: true, authentication: 'pass' },
    ],
    ['our domain when no gateway is named', 'Ayşe Demir', 'ayse@kuzeyyapi.com.tr'],
    ['a first IBAN', null, 'a@baska.example', { text: `IBAN: ${NEW}` }],
    [
      'a further account beside the usual',
      null,
      'a@baska.example',
      { text: `TL ${OLD}, EUR ${NEW}`, earlierIbans: [OLD] },
    ],
    ['a denial', null, 'a@baska.example', { text: 'IBAN bilgilerimizde değişiklik yoktur.' }],
    [
      'a footer against fraud',
      null,
      'a@baska.example',
      { text: 'IBAN değişikliği bildiren e-postalara itibar etmeyiniz.' },
    ],
    [
      'a promise against fraud',
      null,
      'a@baska.example',
      { text: 'We will never notify you of changed bank details by email.' },
    ],
    [
      'a web form that is answered to its writer',
      null,
      'noreply@form.example',
      { text: PAY, replyTo: [{ email: 'alici@gmail.com' }] },
    ],
  ])('%s', (_, name, email, more = {}) => expect(kindsFor(name, email, more)).toEqual([]));
});

test('an IBAN does not become familiar in a quote, or in a mail that has yet to get its warning', () => {
  const mail = (text, screened) => ({ subject: '', text, screened });
  const invoice = mail(`Hesap: ${OLD}`, false);
  expect(familiarIbans([mail(`Aldım.\n\n> Hesap: ${NEW}`, true), invoice])).toEqual([OLD]);
  expect(familiarIbans([mail(`Hesap: ${NEW}`, false), invoice])).toEqual([OLD]);
  expect(familiarIbans([mail(`Hesap: ${NEW}`, true), invoice])).toEqual([...ibansIn(NEW), OLD]);
});

test('an IBAN is found however it is spaced, cased or surrounded', () => {
  const digits = fc.stringMatching(/^[0-9]{24}$/);
  const gap = fc.constantFrom('', ' ', '-', '\u00a0');
  const around = fc.constantFrom('', 'IBAN:', 'nolu hesaba', '2500 TL', '\n');
  fc.assert(
    fc.property(
      digits,
      gap,
      around,
      around,
      fc.boolean(),
      (number, between, before, after, lower) => {
        const written = `${lower ? 'tr' : 'TR'}${number}`.match(/.{1,4}/g).join(between);
        expect(ibansIn(`${before} ${written} ${after}`)).toEqual([`TR${number}`]);
      },
    ),
  );
});

test('any one letter replaced by its twin is caught, and the real domain never is', () => {
  const twins = { l: '1', o: '0', m: 'rn', w: 'vv', i: 'l', d: 'cl' };
  const part = fc.stringMatching(/^[abefghkpstuz]{2,6}$/);
  fc.assert(
    fc.property(part, fc.constantFrom(...Object.keys(twins)), part, (start, letter, end) => {
      const real = { name: null, email: `a@${start}${letter}${end}.com.tr` };
      const fake = { name: null, email: `a@${start}${twins[letter]}${end}.com.tr` };
      expect(findImpersonation(fake, [real])).toMatchObject([
        { kind: 'lookAlikeDomain', sure: true },
      ]);
      expect(findImpersonation({ ...real, email: `b${real.email}` }, [real, fake])).toEqual([]);
    }),
  );
});
