import { accountSecurity } from '@turna/common/schemas/auth';
import { managedUser } from '@turna/common/schemas/users';
import { signIn, tokenIn } from '@turna/dev/harness/company';
import { TOTP } from 'otpauth';
import { describe, expect, test } from 'vitest';
import { routes } from '../../src/api/routes/index.js';
import { serverForThisFile, statusOf } from '../support.js';

const turna = await serverForThisFile();
const company = await turna.createCompany();
const { admin } = company;

const login = ({ email, password }) =>
  turna.stranger.call('POST', '/auth/login', { email, password });
const historyOf = async (user) => (await user.get('/me/history')).items.map(({ action }) => action);

describe('administrators', () => {
  test("no member gets into /admin, and no administrator at another organisation's user", async () => {
    const member = await company.addUser('Can Yıldız');
    for (const { method, path } of routes.filter((route) => route.path.startsWith('/admin')))
      expect(await statusOf(member, method.toUpperCase(), path), path).toBe(403);
    const { admin: outsider } = await turna.createCompany();
    for (const action of ['reset-password', 'reset-second-step', 'unlock', 'sign-out'])
      expect(await statusOf(outsider, 'POST', `/admin/users/${member.id}/${action}`)).toBe(404);
    expect(await statusOf(outsider, 'PATCH', `/admin/mailboxes/${member.id}`, {})).toBe(404);
  });

  test('a password reset ends the password and every session, and the user is shown it', async () => {
    const user = await company.addUser('Ayşe Demir');
    const link = await admin.post(`/admin/users/${user.id}/reset-password`, { mailLink: true });
    expect(turna.catcher.mailsTo(user.recoveryEmail).at(-1).text).toContain(link.activationUrl);
    expect([await statusOf(user, 'GET', '/me'), (await login(user)).status]).toEqual([401, 401]);

    const password = 'yepyeni bir şifre';
    await turna.stranger.post('/auth/activate', { token: tokenIn(link.activationUrl), password });
    const back = await signIn(turna, { ...user, password });
    expect(await historyOf(back)).toEqual(['passwordReset', 'userCreated']);
    expect((await back.mailIn('inbox'))[0].subject).toContain('Şifre sıfırlandı');
  });

  test('a new recovery address or phone is shown to the user, and an unchanged one is not', async () => {
    const user = await company.addUser('Mert Kaya');
    const changes = { recoveryEmail: 'mert@baska.example', phone: '0532 000 00 01' };
    await admin.patch(`/admin/users/${user.id}`, changes);
    const saved = managedUser.parse(await admin.patch(`/admin/users/${user.id}`, changes));
    expect(saved).toMatchObject({
      phone: '+905320000001',
      displayName: 'Mert Kaya',
      deviceCount: 1,
    });
    expect(await historyOf(user)).toEqual(['phoneChanged', 'recoveryEmailChanged', 'userCreated']);
    expect(await user.mailIn('inbox')).toHaveLength(2);
  });

  test('correcting a recovery address voids the link that went to the wrong one', async () => {
    const { id, activationUrl } = await admin.post('/admin/users', company.detailsOf('Ali Er'));
    await admin.patch(`/admin/users/${id}`, { recoveryEmail: 'ali@dogru.example' });
    expect(
      await statusOf(turna.stranger, 'POST', '/auth/activation', { token: tokenIn(activationUrl) }),
    ).toBe(400);
  });

  test('a lock is lifted', async () => {
    const user = await company.addUser('Esra Uçar');
    await company.sql(`UPDATE credentials SET locked_until = now() + '15 min' WHERE user_id = $1`, [
      user.id,
    ]);
    expect((await login(user)).status).toBe(423);
    await admin.post(`/admin/users/${user.id}/unlock`);
    expect((await login(user)).status).toBe(200);
  });

  test('one administrator who can sign in always remains', async () => {
    const other = await turna.createCompany();
    const demote = (by, { id }) => statusOf(by, 'PATCH', `/admin/users/${id}`, { role: 'member' });
    const invited = await other.admin.post('/admin/users', other.detailsOf('Ali Er'));
    await other.admin.patch(`/admin/users/${invited.id}`, { role: 'admin' });
    expect(await demote(other.admin, other.admin)).toBe(409);

    const second = await other.addUser('Elif Şahin');
    await other.admin.patch(`/admin/users/${second.id}`, { role: 'admin' });
    const atOnce = await Promise.all([demote(other.admin, second), demote(second, other.admin)]);
    expect(atOnce.filter((status) => status === 200)).toHaveLength(1);
  });
});

describe('the account page', () => {
  test('a password change needs the old password, and signs out the other devices', async () => {
    const phone = await company.addUser('Onur Güneş');
    const laptop = await signIn(turna, phone);
    const password = 'bambaşka bir şifre';
    expect(
      await statusOf(laptop, 'POST', '/me/password', { currentPassword: 'yanlış', password }),
    ).toBe(400);
    await laptop.post('/me/password', { currentPassword: phone.password, password });
    expect(await statusOf(phone, 'GET', '/me')).toBe(401);
    expect((await login({ ...phone, password })).status).toBe(200);

    const { devices } = accountSecurity.parse(await laptop.get('/me/security'));
    expect(devices).toMatchObject([{ current: true }]);
    expect(await statusOf(admin, 'DELETE', `/me/devices/${devices[0].id}`)).toBe(404);
    await laptop.delete(`/me/devices/${devices[0].id}`);
    expect(await statusOf(laptop, 'GET', '/me')).toBe(401);
  });

  test("an authenticator holds until an administrator's reset", async () => {
    const user = await company.addUser('İrem Çelik');
    const { secret } = await user.get('/me/authenticator/offer');
    const authenticatorCode = new TOTP({ secret }).generate();
    await user.put('/me/authenticator', {
      currentPassword: user.password,
      secret,
      authenticatorCode,
    });
    expect((await login(user)).body.method).toBe('authenticator');
    await admin.post(`/admin/users/${user.id}/reset-second-step`);
    expect((await login(user)).body.method).toBe('email');
    expect(await statusOf(user, 'GET', '/me')).toBe(401);
  });
});

test('new links go to all who wait for a password, and to nobody else', async () => {
  const firm = await turna.createCompany();
  const [waiting, gone] = ['Ali Er', 'Oya Tan'].map((name) => firm.detailsOf(name));
  await firm.admin.post('/admin/users', waiting);
  const { id } = await firm.admin.post('/admin/users', gone);
  await firm.admin.patch(`/admin/users/${id}`, { disabled: true });

  await firm.admin.post('/admin/users/mail-links');
  await expect
    .poll(() => turna.catcher.mailsTo(waiting.recoveryEmail))
    .toMatchObject([{ text: expect.stringContaining('token=') }]);
  const { items } = await firm.admin.get('/admin/audit');
  expect(items.filter(({ action }) => action === 'linkRenewed')).toHaveLength(1);
});
