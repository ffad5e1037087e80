import { once } from 'node:events';
import { connect } from 'node:net';
import * as limits from '@turna/common/limits';
import { chatter } from '@turna/dev/harness/chat';
import { formWith } from '@turna/dev/harness/doors/calls/shapes';
import { doors } from '@turna/dev/harness/doors/doors';
import { oldMail } from '@turna/dev/harness/imports';
import { startServerProcess } from '@turna/dev/harness/serverProcess';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { socketEvents } from '../../src/realtime/events.js';
import { nextEvent, receive, serverForThisFile } from '../support.js';
import { fieldsAt } from './hostile.js';
import { amountLimits, expectRefusal } from './limits/amounts.js';
import { exemptLimits } from './limits/exempt.js';
import { fieldLimits, several } from './limits/fields.js';
import { sized } from './size.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();
// The cap holds for each parser thread too, which otherwise has four times as much.
const server = await startServerProcess(turna, { NODE_OPTIONS: '--max-old-space-size=256' });
afterAll(() => server.stop('SIGKILL'));
const admin = await chatter(company.admin);

/** A piece repeated just past a parser's limit or, at full size, to nearly 50 MB. */
const runOf = (piece, times) => piece.repeat(sized(times, 50_000_000 / piece.length));

describe('limits.js', () => {
  const probes = { ...fieldLimits, ...amountLimits };
  const stated = new Map(
    Object.entries(limits)
      .filter(([group]) => group.endsWith('Limits'))
      .flatMap(([group, entries]) =>
        Object.entries(entries).map(([key, limit]) => [`${group}.${key}`, limit]),
      ),
  );

  test('each entry is tried here, or exempt for a reason', () => {
    expect([...Object.keys(probes), ...exemptLimits].sort()).toEqual([...stated.keys()].sort());
  });

  const costly = sized(
    ['adminLimits.unpackedSheetBytes', 'contactLimits.importBytes', 'calendarLimits.importBytes'],
    [],
  );
  test.each(Object.keys(probes).filter((name) => !costly.includes(name)))('%s', (name) =>
    probes[name](stated.get(name), { ...company, admin, turna }),
  );
});

describe('the doors', () => {
  test('take no list of any length', () => {
    const endless = doors.flatMap((door) =>
      fieldsAt(door)
        .filter(({ schema }) => schema.items && !schema.maxItems)
        .map(({ key }) => `${door.name} ${key}`),
    );
    expect(endless).toEqual([]);
  });

  test.each([
    ['over 16 KB before sign-in', '/auth/login', () => `"${'a'.repeat(16 * 1024)}"`, 413],
    ['over 4 MB', '/messages/send', () => `"${runOf('a', 4 * 1024 * 1024)}"`, 413],
    [
      'nested 100,000 deep',
      '/messages/send',
      () => `{"to":${'['.repeat(1e5)}${']'.repeat(1e5)}}`,
      400,
    ],
  ])('refuse JSON %s', async (_, path, json, status) => {
    const body = new Blob([json()], { type: 'application/json' });
    expect((await admin.call('POST', path, body)).status).toBe(status);
  });

  test('close a socket that sends over 256 KB', async () => {
    const socket = await admin.connect();
    socket.emit('typing', runOf('a', 256 * 1024));
    expect(await nextEvent(socket, 'disconnect')).toMatch(/^transport/);
  });

  test('take 100 SMTP connections at once', async () => {
    const sockets = several(101, () => connect(turna.inboundPort, '127.0.0.1'));
    onTestFinished(() =>
      Promise.all(sockets.map((socket) => socket.closed || once(socket.end(), 'close'))),
    );
    const greetings = await Promise.all(sockets.map((socket) => once(socket, 'data')));
    expect(greetings.map(String)).toContainEqual(expect.stringMatching(/^421 /));
  });
});

describe('rates', () => {
  test.each(socketEvents)('$name: $perMinute a minute', async ({ name, perMinute }) => {
    const answers = await Promise.all(
      several(2 * perMinute + 1, () => admin.socket.emitWithAck(name)),
    );
    expect(answers).toContainEqual({
      error: expect.objectContaining({ status: 429, retryAfter: expect.any(Number) }),
    });
  });

  const login = (password) => () =>
    admin.call('POST', '/auth/login', { email: admin.email, password });
  async function showImage() {
    const { id } = await receive(turna, admin, {
      html: `<img src="${turna.url}/logo.png" alt="Logo">`,
    });
    return admin.call('GET', `/messages/${id}/images/0`);
  }

  test.each([
    ['guess-pair', 10, login('tahmin')],
    ['guess-client', 300, login('tahmin')],
    ['guess-account', 100, login('tahmin')],
    [
      'guess-signed-in',
      10,
      () => admin.call('POST', '/me/authenticator/remove', { currentPassword: 'tahmin' }),
    ],
    ['codes', 20, login(admin.password)],
    ['remoteImages', 2000, showImage],
  ])('the shared counter %s stops at %i', async (name, limit, call) => {
    onTestFinished(() => company.sql('DELETE FROM registry.rate_counters'));
    await call();
    await company.sql('UPDATE registry.rate_counters SET points = $2 WHERE starts_with(key, $1)', [
      name,
      limit - 1,
    ]);
    expect((await call()).status).not.toBe(429);
    await expectRefusal(call(), 429, /Çok fazla/);
  });

  test.runIf(sized(false, true))('3,000 writes a minute', async () => {
    const user = await company.addUser('Emre Polat');
    const statuses = [];
    const write = async () => statuses.push((await user.call('POST', '/todos', {})).status);
    while (statuses.length < 20_000 && !statuses.includes(429))
      await Promise.all(several(200, write));
    expect(statuses).toContain(429);
    expect(statuses.filter((status) => status !== 429).length).toBeGreaterThanOrEqual(3000);
  });

  test.runIf(sized(false, true))('1,000 recipients of one mail', async () => {
    const to = several(1001, (n) => admin.email.replace('@', `+${n}@`));
    const { rejectedErrors } = await turna.deliver({
      envelope: { from: 'gate@way.example', to },
      text: 'Duyuru',
    });
    expect(rejectedErrors).toMatchObject([{ responseCode: 452 }]);
  });
});

describe('within its size, but made to fill the memory', () => {
  const HTML = 'text/html';
  const MIXED = 'multipart/mixed; boundary=0';
  const nested = (n) => `--${n}\r\nContent-Type: multipart/mixed; boundary=${n + 1}\r\n\r\n`;
  const htmlThenText = `--0\r\nContent-Type: ${HTML}\r\n\r\n<b>Ekte\r\n--0\r\n\r\n`;

  test.each([
    ['levels', MIXED, () => several(sized(51, 100_000), nested).join('')],
    ['parts', MIXED, () => '--0\r\n\r\na\r\n'.repeat(sized(1001, 300_000))],
    ['lines', 'text/plain', () => runOf('a\r\n', 1_000_001)],
    ['marks to escape', MIXED, () => htmlThenText + runOf('"', 4_000_001)],
    ['open tags', HTML, () => runOf('<b>'.padEnd(60, 'a'), 5001)],
    ['attributes', HTML, () => `Ekte<b ${several(sized(10_001, 4e6), (n) => `a${n}`).join(' ')}>`],
  ])('a mail of too many %s is kept as a download', async (kind, type, body) => {
    const raw = oldMail(kind, { 'Content-Type': type, body: body() });
    const { subject, attachments } = await receive(turna, admin, { raw });
    expect([subject, attachments]).toMatchObject([kind, [{ fileName: 'ileti.eml' }]]);
  });

  test('a mail lists 1,000 of its addressees', async () => {
    const raw = oldMail('Herkese', { To: 'a@b.example,\r\n '.repeat(sized(1001, 100_000)) });
    expect((await receive(turna, admin, { raw })).to).toHaveLength(1000);
  });

  test.each([
    [
      'a row of too many cells',
      '/contacts',
      () => `Ad,E-posta\n${runOf('a,', 1_000_000)}`,
      /çok uzun/,
    ],
    [
      'a card of too many lines',
      '/contacts',
      () => `BEGIN:VCARD\n${runOf('TEL:1\n', 200_000)}`,
      /uzun/,
    ],
    [
      'a card of too many values',
      '/contacts',
      () => `BEGIN:VCARD\nCATEGORIES:${runOf('a,', 200_000)}`,
      /uzun/,
    ],
    [
      'a calendar of too many values',
      '/events',
      () => `BEGIN:VCALENDAR\nCATEGORIES:${runOf(',', 5_300_000)}\nEND:VCALENDAR`,
      /okunamadı/,
    ],
  ])('%s is refused', (_, path, file, words) =>
    expectRefusal(admin.call('POST', `${path}/import`, formWith(file())), 400, words),
  );

  test.runIf(sized(false, true))('a file that exhausts its thread is refused', () => {
    const file = `${'Ad,'.repeat(6000)}E-posta\n${'a\n'.repeat(50_000)}`;
    return expectRefusal(admin.call('POST', '/contacts/import', formWith(file)), 400, /büyük/);
  });
});
