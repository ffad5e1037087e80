import { expect, test } from '../support/fixtures.js';
import { button, choose, loseServer, shown, signIn, storedKeys } from '../support/steps.js';

const DEVICE_KEYS = ['persist:account', 'persist:preferences'];
const usersKeys = async (page) =>
  (await storedKeys(page)).filter((key) => !DEVICE_KEYS.includes(key));
const waitingCount = async (page) =>
  (await storedKeys(page)).filter((key) => key.startsWith('outbox')).length;

async function switchOff(page, name) {
  await button(page, 'Ayarlar').click();
  await page.getByRole('switch', { name }).click();
  await expect(page.getByRole('switch', { name })).not.toBeChecked();
}

test('disabling a user returns their app to Sign-in at once, and empties the device', async ({
  app,
  company,
  deniz,
}) => {
  await expect.poll(() => usersKeys(app)).toContainEqual(expect.stringMatching(/^cache/));
  await company.admin.patch(`/admin/users/${deniz.id}`, { disabled: true });
  await expect(shown(app, 'Hesap devre dışı')).toBeVisible();
  await expect.poll(() => usersKeys(app)).toEqual([]);
});

test('signing out warns of unsent work, and then wipes it', async ({ app }) => {
  await app.context().setOffline(true);
  await switchOff(app, 'Takvim');
  await button(app, 'Çıkış yap').click();
  await expect(shown(app, 'gönderilmemiş 1 işleminiz var')).toBeVisible();
  await choose(app, 'Çıkış yap');
  await expect(button(app, 'Giriş yap')).toBeVisible();
  await expect.poll(() => usersKeys(app)).toEqual([]);
});

test("after mere expiry, unsent work waits for the same user's next sign-in", async ({
  app,
  turna,
  company,
  deniz,
}) => {
  await app.context().setOffline(true);
  await switchOff(app, 'Takvim');
  await company.sql(
    'UPDATE sessions SET expires_at = now() WHERE created_at = (SELECT max(created_at) FROM sessions)',
  );
  await app.context().setOffline(false);
  await expect(shown(app, 'Oturumunuzun süresi doldu')).toBeVisible();
  await expect.poll(() => usersKeys(app)).toEqual([expect.stringMatching(/^outbox/)]);

  await signIn(app, turna, deniz);
  await expect.poll(async () => (await deniz.get('/me')).notifications.calendar).toBe(false);
});

test('writes made in two tabs without a server survive a restart, and both arrive', async ({
  app,
  context,
  deniz,
}) => {
  const comeBack = await loseServer(context);
  const second = await context.newPage();
  await second.goto('/app/');
  await switchOff(app, 'Takvim');
  await switchOff(second, 'Sohbet');
  await expect.poll(() => waitingCount(app)).toBe(2);

  await second.close();
  await app.reload();
  await expect(app.getByRole('switch', { name: 'Sohbet' })).not.toBeChecked();
  comeBack();
  await expect
    .poll(async () => (await deniz.get('/me')).notifications)
    .toMatchObject({ calendar: false, chat: false, mail: true });
  await expect.poll(() => waitingCount(app)).toBe(0);
});
