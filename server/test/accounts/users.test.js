import { randomUUID } from 'node:crypto';
import { activationOffer } from '@turna/common/schemas/auth';
import { signIn, tokenIn } from '@turna/dev/harness/company';
import { TOTP } from 'otpauth';
import { describe, expect, test } from 'vitest';
import { nextEvent, serverForThisFile } from '../support.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();
const { admin } = company;
const post = (path, body) => turna.stranger.call('POST', path, body);
const password = 'uzun bir şifre';

async function invite(name) {
  const { email, activationUrl } = await admin.post('/admin/users', company.detailsOf(name));
  return { email, token: tokenIn(activationUrl) };
}

describe('activation', () => {
  test('a link works once, and a weak password does not use it up', async () => {
    const { token } = await invite('Onur Güneş');
    expect((await post('/auth/activate', { token, password: 'kısa' })).body.error.fields).toEqual({
      password: 'Şifre en az 10 karakter olmalı',
    });
    expect((await post('/auth/activate', { token, password })).status).toBe(200);
    expect((await post('/auth/activate', { token, password })).body.error.code).toBe('linkExpired');
  });

  test('an enrolled authenticator replaces sent codes, and each of its codes works once', async () => {
    const { email, token } = await invite('Ayşe Demir');
    const { authenticator } = activationOffer.parse(
      (await post('/auth/activation', { token })).body,
    );
    const codeAt = (offset) =>
      new TOTP({ secret: authenticator.secret }).generate({ timestamp: Date.now() + offset });
    expect(
      (await post('/auth/activate', { token, password, authenticatorCode: codeAt(-600_000) }))
        .status,
    ).toBe(400);
    await turna.stranger.post('/auth/activate', { token, password, authenticatorCode: codeAt(0) });

    const code = codeAt(30_000);
    const tryCode = async () => {
      const { pendingToken, method } = await turna.stranger.post('/auth/login', {
        email,
        password,
      });
      return [method, (await post('/auth/verify', { pendingToken, code })).status];
    };
    expect(await tryCode()).toEqual(['authenticator', 200]);
    expect(await tryCode()).toEqual(['authenticator', 400]);
    expect(JSON.stringify(await company.sql('SELECT * FROM credentials'))).not.toContain(
      authenticator.secret,
    );
  });
});

describe('adding users', () => {
  test('the address must be in the domain, and the recovery address outside it', async () => {
    const details = company.detailsOf('Zeynep Arslan');
    const fieldsFor = async (wrong) =>
      Object.keys(
        (await admin.call('POST', '/admin/users', { ...details, ...wrong })).body.error.fields,
      );
    expect(await fieldsFor({ email: 'zeynep@baska.example' })).toEqual(['email']);
    expect(await fieldsFor({ recoveryEmail: details.email })).toEqual(['recoveryEmail']);
  });

  test('a repeated id gives the user back; a taken address is a conflict', async () => {
    const details = { id: randomUUID(), ...company.detailsOf('Elif Şahin') };
    await admin.post('/admin/users', details);
    expect((await admin.post('/admin/users', details)).id).toBe(details.id);
    expect(
      (await admin.call('POST', '/admin/users', { ...details, id: randomUUID() })).status,
    ).toBe(409);
  });

  test('needs an administrator who signed in under 12 hours ago', async () => {
    const other = await turna.createCompany();
    const member = await other.addUser('Can Yıldız');
    expect((await member.call('POST', '/admin/users', other.detailsOf('Ali Er'))).status).toBe(403);
    await other.sql(`UPDATE sessions SET created_at = now() - interval '13 hours'`);
    expect((await other.admin.call('POST', '/admin/users', other.detailsOf('Ali Er'))).status).toBe(
      401,
    );
    expect((await other.admin.call('GET', '/me')).status).toBe(200);
  });

  test('the directory tells a device only who changed, unless its counter is unknown', async () => {
    const { id } = await admin.post('/admin/users', company.detailsOf('Oya Er'));
    const { changeNo } = await admin.get('/directory');
    await admin.patch('/me', { signature: 'Burak' });
    await admin.patch(`/admin/users/${id}`, { title: 'Mimar' });
    expect(await admin.get(`/directory?since=${changeNo}`)).toMatchObject({
      items: [{ id, title: 'Mimar' }],
      whole: false,
    });
    expect((await admin.get('/contacts?q=mimar')).items).toMatchObject([{ id }]);
    expect(await admin.get(`/directory?since=${changeNo + 99}`)).toEqual(
      await admin.get('/directory'),
    );
  });

  test('the directory lists only this organisation, in Turkish order', async () => {
    const other = await turna.createCompany();
    for (const name of ['Şule Ak', 'Çetin Ak', 'Sema Ak', 'Cem Ak'])
      await other.admin.post('/admin/users', other.detailsOf(name));
    const { items } = await other.admin.get('/directory');
    expect(items.map((user) => user.displayName)).toEqual([
      'Burak Öztürk',
      'Cem Ak',
      'Çetin Ak',
      'Sema Ak',
      'Şule Ak',
    ]);
  });
});

describe('ending sessions', () => {
  const reasonFor = async (user) => (await user.call('GET', '/me')).body.error?.code;

  test('disabling ends tokens and sockets at once, on every server process, for good', async () => {
    const user = await company.addUser('Emre Polat');
    const sockets = [await user.connect(), await user.connect((await turna.addServer()).url)];
    const endings = Promise.all(sockets.map((socket) => nextEvent(socket, 'session:ended')));

    await admin.patch(`/admin/users/${user.id}`, { disabled: true });
    expect((await endings).map(({ code }) => code)).toEqual(['disabled', 'disabled']);
    expect(await reasonFor(user)).toBe('disabled');
    await expect(user.connect()).rejects.toMatchObject({ data: { code: 'disabled' } });

    await admin.patch(`/admin/users/${user.id}`, { disabled: false });
    expect(await reasonFor(user)).toBe('revoked');
  });

  test('signing out ends only that device', async () => {
    const phone = await company.addUser('Mert Kaya');
    const laptop = await signIn(turna, phone);
    await phone.post('/auth/logout');
    expect([await reasonFor(phone), await reasonFor(laptop)]).toEqual(['revoked', undefined]);
  });

  test('a session expires', async () => {
    const user = await company.addUser('Gökçe Tunç');
    await company.sql('UPDATE sessions SET expires_at = now() WHERE user_id = $1', [user.id]);
    expect(await reasonFor(user)).toBe('expired');
  });

  test("neither the last administrator nor another organisation's user can be disabled", async () => {
    const other = await turna.createCompany();
    expect((await admin.call('PATCH', `/admin/users/${admin.id}`, { disabled: true })).status).toBe(
      409,
    );
    expect(
      (await admin.call('PATCH', `/admin/users/${other.admin.id}`, { disabled: true })).status,
    ).toBe(404);
  });
});
