import { domainToASCII } from 'node:url';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAddresses, parseAddresses, readMailto } from '../src/addresses.js';
import { recipientsFor, subjectFor, topicOf } from '../src/replies.js';

const ME = 'deniz@kuzey.example';
const list = (...emails) => emails.map((email) => ({ name: null, email }));
const mail = ({ from, ...fields }) => ({
  state: 'received',
  from: { name: null, email: from },
  replyTo: [],
  to: list(ME),
  cc: [],
  ...fields,
});

test.each([
  ['ali@şirket.example', `ali@${domainToASCII('şirket.example')}`],
  ['Ali <ALI@ŞİRKET.example>', `ali@${domainToASCII('şirket.example')}`],
  ['hans@mu\u0308ller.example', `hans@${domainToASCII('müller.example')}`],
  ['ali@MAVİKİL.example', 'ali@mavikil.example'],
  ['ali@şirket', 'ali@şirket'],
  ['ayşe@şirket.example', 'ayşe@şirket.example'],
])('%s is read as %s', (typed, email) => {
  expect(parseAddresses(typed)).toMatchObject([{ email }]);
});

test('pasted lists give the same addresses, however they are written', () => {
  const forms = [
    (email) => email,
    (email) => ` ${email.toUpperCase()} `,
    (email) => `"Koç, Selin" <${email}>`,
    (email) => `Işıl Öz <${email}>`,
    (email) => `'${email}'`,
    (email) => `mailto:${email}`,
  ];
  const entry = fc.tuple(
    fc.stringMatching(/^[a-z]{1,6}@[a-z]{1,6}\.example$/),
    fc.constantFrom(...forms),
  );
  const entries = fc.uniqueArray(entry, { selector: ([email]) => email });
  fc.assert(
    fc.property(
      entries,
      fc.constantFrom(',', '; ', '\r\n', '\t', ',,', ' '),
      (given, separator) => {
        const text = given.map(([email, write]) => write(email)).join(separator);
        expect(parseAddresses(text).map(({ email }) => email)).toEqual(
          given.map(([email]) => email),
        );
      },
    ),
  );
});

test('what is no address is kept whole, to be shown as wrong', () => {
  expect(parseAddresses('Selin Koç, hans@')).toEqual(list('Selin Koç', 'hans@'));
});

test('a mailto: link gives its fields, but no blind copy', () => {
  expect(
    readMailto('MAILTO:a+b@x.example?Subject=%C4%B0ade%20%&to=c@x.example&bcc=d@x.example'),
  ).toEqual({
    to: 'a+b@x.example,c@x.example',
    subject: 'İade %',
  });
});

test('Reply-To is obeyed, and reply all keeps the Cc', () => {
  const [to, cc] = [list('buyer@kunde.example'), list('ayse@kuzey.example')];
  const form = mail({ from: 'noreply@form.example', replyTo: to, cc });
  expect(recipientsFor('reply', form, ME)).toEqual({ to, cc: [] });
  expect(recipientsFor('replyAll', form, ME)).toEqual({ to, cc });
});

test('reply all to my own mail goes where that went, but not to me or its Bcc', () => {
  const [to, cc] = [list('hans@kunde.example'), list('ayse@kuzey.example')];
  const sent = mail({ state: 'sent', from: ME, to, cc, bcc: list('murat@kuzey.example') });
  expect(recipientsFor('replyAll', sent, ME)).toEqual({ to, cc });
});

test('reply all reaches everyone else exactly once, in whatever case they were written', () => {
  const people = ['hans@kunde.example', 'ayse@kuzey.example', ME, 'deniz+fatura@kuzey.example'];
  const some = fc.array(fc.mixedCase(fc.constantFrom(...people))).map((emails) => list(...emails));
  fc.assert(
    fc.property(some, some, (to, cc) => {
      const reply = recipientsFor('replyAll', mail({ from: people[0], to, cc }), ME);
      const lower = (addresses) => addresses.map(({ email }) => email.toLowerCase());
      const others = lower([...to, ...cc]).includes(people[1]) ? [people[1]] : [];
      expect([lower(reply.to), lower(reply.cc)]).toEqual([[people[0]], others]);
    }),
  );
});

test('a subject gets its prefix once', () => {
  expect(subjectFor('reply', 'Teklif')).toBe('Ynt: Teklif');
  expect(subjectFor('replyAll', 'RE: Teklif')).toBe('RE: Teklif');
  expect(subjectFor('forward', subjectFor('forward', 'Ynt: Teklif'))).toBe('İlt: Ynt: Teklif');
});

test('no name can add, drop or change an address in a formatted list', () => {
  const name = fc.string({ unit: fc.constantFrom(...'ş ,;"<>\\\n', 'x@y.example') });
  fc.assert(
    fc.property(fc.array(name), (names) => {
      const given = names.map((written, at) => ({ name: written, email: `k${at}@a.example` }));
      expect(parseAddresses(formatAddresses(given))).toMatchObject(
        given.map(({ email }) => ({ email })),
      );
    }),
  );
});

test('a topic is a subject without its marks of answering and forwarding', () => {
  expect(topicOf('Ynt: İlt: RE: Rezervasyon: salon')).toBe('Rezervasyon: salon');
});
