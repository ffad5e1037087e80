import { lastCodeFor, tokenIn } from '@turna/dev/harness/company';
import { test } from '../support/screenshots.js';
import { button, codeBoxes, enterCode, enterPassword, shown } from '../support/steps.js';

test('signing in', async ({ page, turna, deniz, shoot }) => {
  await page.goto('/app/');
  await shoot('sign-in', button(page, 'Giriş yap'));
  await enterPassword(page, { ...deniz, password: 'yanlış' });
  await shoot('sign-in-refused', shown(page, 'Hatalı e-posta veya şifre'));
  await enterPassword(page, deniz);
  await enterCode(page, () => '4829');
  await shoot('two-step', codeBoxes(page));

  const wrong = lastCodeFor(turna, deniz) === '482900' ? '482901' : '482900';
  await page.keyboard.type(wrong.slice(4));
  await shoot('two-step-wrong', shown(page, '4 deneme'));
  for (let tries = 0; tries < 4; tries += 1) await enterCode(page, () => wrong);
  await shoot('two-step-locked', shown(page, 'Kalan süre'));
});

test('activation', async ({ page, company, shoot }) => {
  const { activationUrl } = await company.admin.post(
    '/admin/users',
    company.detailsOf('Ayşe Demir'),
  );
  await page.goto(`/panel/hesap/etkinlestir?token=${tokenIn(activationUrl)}`);
  await shoot('activation', button(page, 'Hesabı etkinleştir'));
  await page.getByLabel('Doğrulama uygulaması kurarak').check();
  await shoot('activation-authenticator', page.getByLabel('Uygulamadaki kod'));
});
