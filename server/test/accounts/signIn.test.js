import { challenge, session } from '@turna/common/schemas/auth';
import { lastCodeFor, signIn } from '@turna/dev/harness/company';
import { describe, expect, test } from 'vitest';
import { serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();
const post = (path, body) => turna.stranger.call('POST', path, body);

const login = ({ email, password }) => post('/auth/login', { email, password });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function startSignIn(user) {
  const { pendingToken } = (await login(user)).body;
  const code = lastCodeFor(turna, user);
  return {
    pendingToken,
    code,
    verify: (typed) => post('/auth/verify', { pendingToken, code: typed }),
  };
}

describe('the password', () => {
  test('a wrong password, an unknown user and an unknown domain get the same answer', async () => {
    for (const email of [company.admin.email, `yok@${company.domain}`, 'biri@baska.example']) {
      const { status, body } = await login({ email, password: 'yanlış şifre' });
      expect([status, body.error.message]).toEqual([401, 'Hatalı e-posta veya şifre']);
    }
  });

  test('the address may be typed in capitals, and the password in either Unicode form', async () => {
    const { email, password } = company.admin;
    const answer = await login({
      email: ` ${email.toUpperCase()} `,
      password: password.normalize('NFD'),
    });
    expect(challenge.parse(answer.body).method).toBe('email');
  });

  test('"Hesap devre dışı" shows only after the right password', async () => {
    const user = await company.addUser('Emre Polat');
    await company.admin.patch(`/admin/users/${user.id}`, { disabled: true });
    expect((await login({ ...user, password: 'yanlış' })).status).toBe(401);
    expect(await login(user)).toMatchObject({
      status: 403,
      body: { error: { message: 'Hesap devre dışı' } },
    });
  });

  test('ten guesses are allowed, however many come at once', async () => {
    const user = await company.addUser('Esra Uçar');
    const answers = await Promise.all(
      Array.from({ length: 25 }, () => login({ ...user, password: 'tahmin' })),
    );
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
    const refused = await login(user);
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(800);
    expect((await login(company.admin)).status).toBe(200);
  });
});

describe('the code', () => {
  test('goes to the recovery address, works once and gives a 30-day session', async () => {
    const user = await company.addUser('Deniz Aksoy');
    const { code, verify } = await startSignIn(user);
    const started = session.parse((await verify(code)).body);
    expect(started.user).toMatchObject({ email: user.email, orgId: company.organisation.id });
    expect((Date.parse(started.expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(30, 1);
    expect((await verify(code)).status).toBe(401);
    expect(await user.mailIn('inbox')).toEqual([]);
  });

  test('goes by SMS, in ASCII, when the user has a phone', async () => {
    const user = await company.addUser('Mert Kaya', { phone: '0532 000 00 07' });
    expect((await login(user)).body).toMatchObject({ method: 'sms', sentTo: '••• 0007' });
    expect(turna.sms.messages.at(-1)).toMatchObject({
      to: '+905320000007',
      text: expect.stringMatching(/^[ -~]+$/),
    });
    expect(turna.catcher.mailsTo(user.recoveryEmail)).toEqual([]);
  });

  test('runs out after five minutes, and a new one can be asked for every 30 seconds', async () => {
    const user = await company.addUser('Can Yıldız');
    const { pendingToken, code, verify } = await startSignIn(user);
    expect((await post('/auth/resend', { pendingToken })).status).toBe(429);

    await company.sql(`UPDATE challenges SET code_sent_at = now() - interval '301 seconds'`);
    expect((await verify(code)).body.error.code).toBe('codeExpired');
    expect((await post('/auth/resend', { pendingToken })).status).toBe(200);
    expect((await verify(lastCodeFor(turna, user))).status).toBe(200);
  });

  test('a pending token is no session', async () => {
    const { pendingToken } = await startSignIn(company.admin);
    const answer = await fetch(`${turna.url}/me`, {
      headers: { Authorization: `Bearer ${pendingToken}` },
    });
    expect(answer.status).toBe(401);
  });
});

describe('the lock', () => {
  test('falls on the fifth wrong code, counted across sign-ins, and lifts after 15 minutes', async () => {
    const user = await company.addUser('Gökçe Tunç');
    for (const attemptsLeft of [4, 3, 2, 1]) {
      const { code, verify } = await startSignIn(user);
      expect(await verify(otherThan(code))).toMatchObject({
        status: 400,
        body: { error: { attemptsLeft } },
      });
    }
    const { code, verify } = await startSignIn(user);
    const fifth = await verify(otherThan(code));
    expect(fifth.status).toBe(423);
    expect((Date.parse(fifth.body.error.lockedUntil) - Date.now()) / 60_000).toBeCloseTo(15, 0);
    expect((await verify(code)).status).toBe(423);
    expect((await login(user)).status).toBe(423);

    await company.sql(`UPDATE credentials SET locked_until = locked_until - interval '15 minutes'`);
    expect((await signIn(turna, user)).token).toBeTruthy();
  });

  test('parallel guesses get five tries in all', async () => {
    const { code, verify } = await startSignIn(await company.addUser('İrem Çelik'));
    const answers = await Promise.all(Array.from({ length: 30 }, () => verify(otherThan(code))));
    expect(answers.filter(({ status }) => status === 400)).toHaveLength(4);
    expect(answers.filter(({ status }) => status === 423)).toHaveLength(26);
  });
});
