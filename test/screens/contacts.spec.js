import { chooseTransfer, importFiles, openExternalContacts } from '../support/contactSteps.js';
import { holdCalls } from '../support/heldCalls.js';
import { PHONES, test } from '../support/screenshots.js';
import { button, field, loseServer, openTab, shown } from '../support/steps.js';

const LIST = `Ad Soyad;Telefon;E-posta
Selin Koç;0532 000 02 01;
Orhan Tan;0532 000 03 01;orhan@
Nur Ay;9,05E+11;`;

test('contacts', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.deniz);
  await openTab(page, 'Kişiler');
  await shoot('contacts', shown(page, 'Finans Müdürü'));
  await button(page, 'Ayşe Demir: Kopyala').click();
  await shoot('contacts-which', page.getByRole('dialog'), PHONES);
  await button(page, 'Kapat').click();
  await button(page, /^Ayşe Demir, /).click();
  await shoot('contacts-colleague', shown(page, 'İletişim bilgileri'));
  await button(page, 'Geri').click();

  await openExternalContacts(page);
  await shoot('contacts-external', shown(page, 'Hakan Erdem'));
});

test('contacts: own and unknown', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.deniz);
  await openExternalContacts(page);
  await page.getByRole('searchbox').fill('pinar');
  await button(page, /^Pınar Ilgaz, /).click();
  await shoot('contacts-own', button(page, 'Kişiyi sil'));
  await button(page, 'Düzenle').click();
  await field(page, 'Telefon').fill('0532');
  await field(page, 'E-posta').fill('hakan@erdemgumruk.example');
  await button(page, 'Kaydet').click();
  await shoot('contacts-editor', shown(page, 'Benzer kayıt var'));
  await page.goto('/app/kisiler/kisi?email=hans@mue11er.example&name=Hans Müller');
  await shoot('contacts-unknown', button(page, 'Kişilere ekle'));
});

test('contacts: import', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.emre);
  await openExternalContacts(page);
  await chooseTransfer(page, 'İçe aktar');
  await shoot('contacts-import', button(page, 'Dosya seç'));
  await importFiles(page, { 'Müşteriler.csv': LIST });
  await shoot('contacts-imported', button(page, 'Bitti'));
});

test('contacts: empty and offline', async ({ page, context, demo, enterAs, shoot }) => {
  await enterAs(demo.kerem);
  await openExternalContacts(page);
  await shown(page, 'Henüz kurum dışı kişi yok').waitFor();
  await loseServer(context);
  await page.reload();
  await shoot('contacts-empty', shown(page, 'Çevrimdışısınız'));
});

test('contacts: loading, and failed', async ({ page, demo, enterAs, shoot }) => {
  const fail = await holdCalls(page, /\/(contacts|directory)\b/);
  await enterAs(demo.esra);
  await openTab(page, 'Kişiler');
  await shoot('contacts-loading', page.getByRole('progressbar'));
  await page.goto(`/app/kisiler/kisi?id=${demo.ayse.userId}`);
  await shoot('contacts-person-loading', page.getByRole('progressbar'));
  fail();
  await shoot('contacts-person-failed', shown(page, 'Yüklenemedi'));
  await button(page, 'Geri').click();
  await shoot('contacts-failed', shown(page, 'Yüklenemedi'));
});
