import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readAccountList } from '../src/accountList.js';

const email = 'deniz@kuzey.example';

test('a pasted password is kept sign for sign, however its line is laid out', () => {
  const passwords = fc.stringMatching(/^[!-~ğŞ][ -~ğŞ]{0,20}$/);
  const leads = fc.constantFrom(
    `${email}\t`,
    `${email};`,
    `${email}, `,
    ' DENİZ@KUZEY.EXAMPLE \t',
    `1\tDeniz Aksoy\t${email}\t\t`,
  );
  fc.assert(
    fc.property(leads, passwords, (lead, password) => {
      expect(
        readAccountList(`Personel\r\nAdres\tŞifre\r\n\r\n${lead}${password}\r\n\t\r\n`),
      ).toMatchObject([{ email, username: email, password }]);
    }),
  );
});

test('a middle column is the user name, and a line that cannot be read says why', () => {
  const lines = [
    `${email}\tKUZEY\\deniz\tgizli`,
    `${email} iki söz`,
    email,
    'deniz gizli',
    `${email}\ta\tb\tc`,
  ];
  expect(readAccountList(lines.join('\n'))).toMatchObject([
    { username: 'KUZEY\\deniz', password: 'gizli' },
    { username: email, password: 'iki söz' },
    { problem: 'Şifre eksik' },
    { problem: 'Satır bir e-posta adresiyle başlamalı' },
    { problem: 'Adresten sonra en fazla iki sütun olabilir' },
  ]);
});
