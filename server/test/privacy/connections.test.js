import { hostname } from 'node:os';
import { lastCodeFor } from '@turna/dev/harness/company';
import { startTurna } from '@turna/dev/harness/startTurna';
import { startOldMailHost } from '@turna/dev/standIns/oldMailHost';
import { startScriptedModel } from '@turna/dev/standIns/scriptedModel';
import { startSenderSite } from '@turna/dev/standIns/senderSite';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createLog } from '../../src/core/log.js';
import { OUTSIDER, workForADay } from './dayOfWork.js';
import { recordConnections } from './recorder.js';

const SECRET = 'zencefilli';

const logged = [];
const log = createLog('debug', { write: (line) => logged.push(line) });
const standIns = await Promise.all([startSenderSite(), startScriptedModel(), startOldMailHost()]);
const [site, model, oldHost] = standIns;
afterAll(() => Promise.all(standIns.map((standIn) => standIn.stop())));

describe.each([
  ['the built-in assistant', {}],
  ['a language model', { AI_URL: model.url }],
])('with %s', { timeout: 180_000 }, (_, settings) => {
  let turna;
  let connections;
  afterAll(() => connections.stop());
  beforeAll(async () => {
    connections = recordConnections();
    turna = await startTurna({ log, settings: { ...settings, IMPORT_NETWORKS: '127.0.0.1/32' } });
    return turna.stop;
  });

  let day;
  const afterTheDay = () =>
    (day ??= workForADay(turna, { secret: SECRET, siteUrl: site.url, oldHost }));

  test("through a day's work the server connects only to its settings' addresses and an import's host", async () => {
    await afterTheDay();
    connections.expectOnlyThoseOf(turna, oldHost);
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
