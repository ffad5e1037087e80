import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createClient } from '@turna/dev/harness/client';
import { lastCodeFor, tokenIn } from '@turna/dev/harness/company';
import { sendToTurna } from '@turna/dev/standIns/mailSender';
import { expect, onTestFinished, test } from 'vitest';
import { serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const source = (path) => fileURLToPath(new URL(`../../src/${path}`, import.meta.url));
// Away from the repository, so that a developer's .env is not read.
const options = (env) => ({ env, cwd: tmpdir() });
const run = (path, args, env = turna.environment) =>
  promisify(execFile)(process.execPath, [source(path), ...args], options(env)).catch(
    (failure) => failure,
  );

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
  const { code, stderr } = await run('main.js', [], {
    ...turna.environment,
    SMTP_URL: '',
    SECRET_KEY: 'kısa',
    TRUSTED_PROXIES: 'true',
  });
  expect(code).toBe(1);
  expect(stderr).toContain('SMTP_URL is missing');
  expect(stderr).toContain('TRUSTED_PROXIES must be loopback, or addresses');
  expect(stderr).toContain('SECRET_KEY must be 32 characters or more');
});

test('a taken port ends the server with a plain message', async () => {
  const { code, stderr } = await run('main.js', [], {
    ...turna.environment,
    PORT: new URL(turna.url).port,
  });
  expect([code, stderr]).toEqual([
    1,
    expect.stringMatching(/^Cannot listen on .* set PORT to another port\.\n$/),
  ]);
});

test('org create ends with an activation link that works', async () => {
  const { stdout } = await run('cli/org.js', createArgs('lodos.example'));
  const token = tokenIn(stdout.trim().split('\n').at(-1));
  expect(
    await turna.stranger.post('/auth/activate', { token, password: 'uzun bir şifre' }),
  ).toEqual({ email: 'ada@lodos.example' });
});

test('a refused org create names the option and leaves nothing behind', async () => {
  const before = await spaceCount();
  const { code, stderr } = await run(
    'cli/org.js',
    createArgs('meltem.example', 'ada@baska.example'),
  );
  expect([code, stderr]).toEqual([1, '--admin: Adres @meltem.example ile bitmeli\n']);
  expect(await spaceCount()).toBe(before);
});

test('the log holds no content or secret, and SIGTERM ends the server cleanly', async () => {
  const { admin } = await turna.createCompany();
  const server = spawn(process.execPath, [source('main.js')], options(turna.environment));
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
  expect(await once(server, 'close')).toEqual([0, null]);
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
