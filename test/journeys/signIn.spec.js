import { lastCodeFor, tokenIn } from '@turna/dev/harness/company';
import { TOTP } from 'otpauth';
import { expect, test } from '../support/fixtures.js';
import { button, codeBoxes, enterCode, enterPassword, shown } from '../support/steps.js';

test('a wrong password, a disabled account and a lost connection each say so', async ({
  page,
  company,
  deniz,
}) => {
  await page.goto('/app/');
  await enterPassword(page, { ...deniz, password: 'yanlış' });
  await expect(shown(page, 'Hatalı e-posta veya şifre')).toBeVisible();

  await company.admin.patch(`/admin/users/${deniz.id}`, { disabled: true });
  await enterPassword(page, deniz);
  await expect(shown(page, 'Hesap devre dışı')).toBeVisible();

  await page.context().setOffline(true);
  await expect(shown(page, 'Çevrimdışısınız')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, 'Çevrimdışısınız')).toBeHidden();
});

test('a pasted code leads to the address that was asked for', async ({ page, turna, deniz }) => {
  await page.goto('/app/posta');
  await enterPassword(page, deniz);
  await enterCode(page, () => '1a2');
  await page.keyboard.press('Backspace');
  await expect(codeBoxes(page).nth(0)).toHaveValue('1');
  await expect(codeBoxes(page).nth(1)).toHaveValue('');
  await page.keyboard.insertText(lastCodeFor(turna, deniz).replace(/.../, '$& '));
  await expect(page.getByRole('tab', { name: 'Posta', selected: true })).toBeVisible();
});

test('a new colleague sets a password, enrols an authenticator and signs in with it', async ({
  page,
  company,
}) => {
  const { email, activationUrl } = await company.admin.post(
    '/admin/users',
    company.detailsOf('Ayşe Demir'),
  );
  const link = `${new URL(activationUrl).pathname}?token=${tokenIn(activationUrl)}`;
  const password = 'çok gizli şifrem';
  await page.goto(link);
  await page.getByLabel('Yeni şifre').fill(password);
  await page.getByLabel('Şifre tekrarı').fill(password);
  await page.getByLabel('Doğrulama uygulaması kurarak').check();
  const authenticator = new TOTP({
    secret: (await page.getByText(/^(\w{4} ){7}\w{4}$/).innerText()).trim(),
  });
  await page.getByLabel('Uygulamadaki kod').fill(authenticator.generate());
  await button(page, 'Hesabı etkinleştir').click();
  await page.getByRole('link', { name: 'Turna’yı aç' }).click();

  await enterPassword(page, { email, password });
  await enterCode(page, () => authenticator.generate({ timestamp: Date.now() + 30_000 }));
  await expect(page.getByRole('heading', { name: /, Ayşe$/ })).toBeVisible();

  await page.goto(link);
  await expect(shown(page, 'Bağlantı geçersiz')).toBeVisible();
});
