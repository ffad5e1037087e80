import { createInterface } from 'node:readline';
import { createClient } from '@turna/dev/harness/client';
import { lastCodeFor, tokenIn } from '@turna/dev/harness/company';
import { runProgramOf } from '@turna/dev/harness/serverProcess';
import { sendToTurna } from '@turna/dev/standIns/mailSender';
import { expect, onTestFinished, test } from 'vitest';
import { serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const serve = (settings) => runProgramOf(turna, 'main', { settings });
const org = (args) => runProgramOf(turna, 'cli/org', { args });

const createArgs = (domain, admin = `ada@${domain}`) => [
  'create',
  '--name',
  'Lodos Otelleri',
  '--domain',
  domain,
  '--admin',
  admin,
  '--admin-name',
  'Ada Işık',
  '--recovery-email',
  'ada@ev.example',
];
const spaceCount = async () =>
  (await turna.context.db.registry.rows(`SELECT FROM pg_namespace WHERE nspname LIKE 'space_%'`))
    .length;

test('the server names every missing or wrong setting', async () => {
  const { exitCode, stderr } = await serve({
    SMTP_URL: '',
    SECRET_KEY: 'kısa',
    TRUSTED_PROXIES: 'true',
  });
  expect(exitCode).toBe(1);
  expect(stderr).toContain('SMTP_URL is missing');
  expect(stderr).toContain('TRUSTED_PROXIES must be loopback, or addresses');
  expect(stderr).toContain('SECRET_KEY must be 32 characters or more');
});

test('a taken port ends the server with a plain message', async () => {
  const { exitCode, stderr } = await serve({ PORT: new URL(turna.url).port });
  expect([exitCode, stderr]).toEqual([
    1,
    expect.stringMatching(/^Cannot listen on .* set PORT to another port\.$/),
  ]);
});

test('org create ends with an activation link that works', async () => {
  const { stdout } = await org(createArgs('lodos.example'));
  const token = tokenIn(stdout.trim().split('\n').at(-1));
  expect(
    await turna.stranger.post('/auth/activate', { token, password: 'uzun bir şifre' }),
  ).toEqual({ email: 'ada@lodos.example' });
});

test('a refused org create names the option and leaves nothing behind', async () => {
  const before = await spaceCount();
  const { exitCode, stderr } = await org(createArgs('meltem.example', 'ada@baska.example'));
  expect([exitCode, stderr]).toEqual([1, '--admin: Adres @meltem.example ile bitmeli']);
  expect(await spaceCount()).toBe(before);
});

test('the log holds no content or secret, and SIGTERM ends the server cleanly', async () => {
  const { admin } = await turna.createCompany();
  const server = serve({ LOG_LEVEL: undefined });
  onTestFinished(() => void server.kill('SIGKILL'));
  const log = [];
  createInterface(server.stdout).on('line', (line) => log.push(line));
  await expect.poll(() => log[0], { timeout: 50_000 }).toContain('ready');
  const { port, inboundPort } = JSON.parse(log[0]);
  const url = `http://127.0.0.1:${port}`;

  const { pendingToken } = await createClient(url).post('/auth/login', {
    email: admin.email,
    password: admin.password,
  });
  const { token } = await createClient(url).post('/auth/verify', {
    pendingToken,
    code: lastCodeFor(turna, admin),
  });
  await sendToTurna(inboundPort, {
    from: 'casus@rakip.example',
    to: admin.email,
    subject: 'Birleşme',
    text: 'Sır',
  });
  await createClient(url, token).call('GET', '/messages/aranan?q=aranan');
  await createClient(url, token).connect();

  server.kill('SIGTERM');
  expect((await server).exitCode).toBe(0);
  expect(log.join('\n')).toContain('/auth/verify');
  for (const secret of [
    admin.email,
    admin.password,
    pendingToken,
    token,
    'casus',
    'Birleşme',
    'Sır',
    'aranan',
  ]) {
    expect(log.join('\n')).not.toContain(secret);
  }
});
