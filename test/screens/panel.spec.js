import { holdCalls } from '../support/heldCalls.js';
import { chooseUserFile, DESKTOP, enterPanel, openSection, rowOf } from '../support/panel.js';
import { test as base } from '../support/screenshots.js';
import { button, enterPassword, shown } from '../support/steps.js';

// The panel is light only.
const test = base.extend({
  shoot: ({ shoot }, use) =>
    use((name, sign) => shoot(`panel-${name}`, sign, ['360', '390', '1280'], ['light'])),
});

test.use({ viewport: DESKTOP });

test('the panel', async ({ page, turna, demo, shoot }) => {
  const close = () => button(page, 'Kapat').click();
  await enterPanel(page, turna, demo.burak);
  await shoot('users', rowOf(page, 'Finans'));
  await button(page, 'Düzenle: Ayşe Demir').click();
  await shoot('user', page.getByLabel('Kurtarma adresi'));
  await button(page, 'Kaydet').click();
  await shoot('saved', shown(page, 'Kaydedildi'));
  await chooseUserFile(page, [
    'Ad Soyad;E-posta;Kurtarma adresi;Unvan;Cep;Grup',
    'Işıl Çağlar;isil.caglar@poyraz.example;isil@eposta.example;İhracat Uzmanı;0532 000 03 01;Satış',
    'Oğuz Şen;oguz.sen@poyraz.com.example;oguz@eposta.example;Sürücü;9,05E+11;Operasyon',
    'Ayşe Demir;ayse.demir@poyraz.example;ayse@eposta.example;;;',
  ]);
  await shoot('user-import', button(page, '1 hesabı aç'));
  await close();

  await openSection(page, 'Posta kutuları');
  await shoot('mailboxes', shown(page, 'deniz@poyraz.example'));
  await button(page, 'Düzenle: Serkan Bulut').click();
  await button(page, 'Takma adres ekle').click();
  await shoot('mailbox', page.getByLabel('Kota'));
  await page.reload();
  await shown(page, 'Grup adresleri').click();
  await shoot('group-addresses', rowOf(page, 'info@'));

  await openSection(page, 'Rehber');
  await shoot('directory', rowOf(page, 'Selin Koç'));
  await openSection(page, 'Gruplar');
  await shoot('groups', rowOf(page, 'Operasyon'));
  await button(page, 'Sil: Finans').click();
  await shoot('question', shown(page, 'Finans silinsin mi?'));
  await button(page, 'Vazgeç').click();
  await openSection(page, 'Resmî tatiller');
  await shoot('holidays', rowOf(page, 'Yılbaşı'));
  await openSection(page, 'Kurum');
  await shoot('organisation', shown(page, 'Giden posta'));
  const fail = await holdCalls(page, '**/admin/**');
  await page.goto('/panel/');
  await shoot('loading', page.getByRole('searchbox'));
  fail();
  await shoot('offline', shown(page, 'Yüklenemedi'));
});

test('the account page', async ({ page, turna, demo, shoot }) => {
  await page.goto('/panel/');
  await shoot('sign-in', button(page, 'Giriş yap'));
  await enterPassword(page, { ...demo.deniz, password: 'yanlış' });
  await shoot('sign-in-refused', shown(page, 'Hatalı e-posta veya şifre'));
  await enterPassword(page, demo.deniz);
  await shoot('two-step', button(page, 'Yeni kod gönder'));
  await enterPanel(page, turna, demo.deniz, { at: 'hesap' });
  await shoot('account', shown(page, 'Bu oturum'));
});
