import { createHook } from 'node:async_hooks';
import net from 'node:net';
import { hostname } from 'node:os';
import { lastCodeFor } from '@turna/dev/harness/company';
import { startTurna } from '@turna/dev/harness/startTurna';
import { startOldMailHost } from '@turna/dev/standIns/oldMailHost';
import { startScriptedModel } from '@turna/dev/standIns/scriptedModel';
import { startSenderSite } from '@turna/dev/standIns/senderSite';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createLog } from '../../src/core/log.js';
import { OUTSIDER, workForADay } from './dayOfWork.js';

const SECRET = 'zencefilli';

// Every TCP client in Node ends up here: http, fetch, TLS, pg and nodemailer alike.
const connects = vi.spyOn(net.Socket.prototype, 'connect').mock.calls;
const lookUps = [];
// UDP, and DNS queries other than a plain look-up.
const datagrams = [];
createHook({
  init(_id, type, _cause, request) {
    if (type === 'GETADDRINFOREQWRAP') lookUps.push(request);
    if (/^(UDPSEND|QUERY|GETNAMEINFO)/.test(type)) datagrams.push(type);
  },
}).enable();

const logged = [];
const log = createLog('debug', { write: (line) => logged.push(line) });
const standIns = await Promise.all([startSenderSite(), startScriptedModel(), startOldMailHost()]);
const [site, model, oldHost] = standIns;
afterAll(() => Promise.all(standIns.map((standIn) => standIn.stop())));

function addressOf(call) {
  const [target, host] = call.flat();
  return typeof target === 'object' ? `${target.host}:${target.port}` : `${host}:${target}`;
}

describe.each([
  ['the built-in assistant', {}],
  ['a language model', { AI_URL: model.url }],
])('with %s', { timeout: 180_000 }, (_, settings) => {
  let turna;
  beforeAll(async () => {
    connects.length = 0;
    turna = await startTurna({ log, settings: { ...settings, IMPORT_NETWORKS: '127.0.0.1/32' } });
    return turna.stop;
  });

  let day;
  const afterTheDay = () =>
    (day ??= workForADay(turna, { secret: SECRET, siteUrl: site.url, oldHost }));

  test("through a day's work the server connects only to its settings' addresses and an import's host", async () => {
    await afterTheDay();
    const { DATABASE_URL, SMTP_URL, SMS_URL, AI_URL } = turna.environment;
    const named = [DATABASE_URL, SMTP_URL, SMS_URL, AI_URL]
      .filter(Boolean)
      .map((url) => new URL(url));
    const thisTestsOwn = [new URL(turna.url).host, `127.0.0.1:${turna.inboundPort}`];
    const importedFrom = addressOf([oldHost.address]);

    expect(new Set(connects.map(addressOf))).toEqual(
      new Set([
        ...named.map((url) => `${url.hostname}:${url.port || 5432}`),
        importedFrom,
        ...thisTestsOwn,
      ]),
    );
    const isNamed = (name) => named.some((url) => url.hostname === name);
    expect(lookUps.map((request) => request.hostname).filter((name) => !isNamed(name))).toEqual([]);
    expect(datagrams).toEqual([]);
  });

  test('the log holds no words, address, code or token of anyone', async () => {
    const deniz = await afterTheDay();
    const written = logged.map((line) => line.replace(/"(time|requestId)":[^,]+/g, '')).join('');
    expect(written).toContain('/messages/send');
    const { email, password, token, phone } = deniz;
    const secrets = [
      SECRET,
      OUTSIDER,
      site.url,
      email,
      password,
      token,
      phone,
      lastCodeFor(turna, deniz),
    ];
    expect(secrets.filter((secret) => written.includes(secret))).toEqual([]);
  });

  test('no read receipt goes out, and our mail names no client, program or machine', async () => {
    await afterTheDay();
    expect(turna.catcher.mailsTo('okundu@kunde.example')).toEqual([]);
    const sent = turna.catcher.mailsTo(OUTSIDER);
    expect(sent).toHaveLength(2);
    for (const { key, value } of sent.flatMap(({ headers }) => headers)) {
      expect(key).not.toMatch(/^(x-|received|user-agent|disposition-notification)/);
      expect(value).not.toMatch(new RegExp(`127\\.0\\.0\\.1|@${hostname()}\\b`));
    }
  });
});
