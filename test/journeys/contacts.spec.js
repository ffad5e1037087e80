import { readFile } from 'node:fs/promises';
import {
  chooseTransfer,
  externalOf,
  importFiles,
  openExternalContacts,
} from '../support/contactSteps.js';
import { expect, test } from '../support/fixtures.js';
import { openDelivered } from '../support/mail.js';
import { button, choose, field, loseServer, openTab, shown, untilKept } from '../support/steps.js';

test("a colleague's shared contact comes live, is found and called, but not edited", async ({
  app,
  company,
  deniz,
}) => {
  await openTab(app, 'Kişiler');
  await company.admin.post('/contacts', {
    name: 'Özge Işık',
    emails: ['ozge@ege.example'],
    phones: ['0532 000 00 01', '0232 000 00 02'],
    shared: true,
  });
  await app.getByRole('searchbox').fill('ISIK');
  await button(app, 'Kurum dışında 1 sonuç').click();

  await app.evaluate(() => void (window.open = (url) => (window.dialled = url)));
  await button(app, 'Özge Işık: Ara').click();
  await choose(app, '+90 232 000 00 02');
  await expect.poll(() => app.evaluate(() => window.dialled)).toBe('tel:+902320000002');

  await button(app, /^Özge Işık, /).click();
  await expect(shown(app, 'Paylaşan ve düzenleyebilen: Burak Öztürk')).toBeVisible();
  await expect(button(app, 'Düzenle')).toHaveCount(0);

  await app.goto(`/app/kisiler/kisi?email=${company.admin.email}`);
  await button(app, 'Mesaj').click();
  await expect
    .poll(async () => (await deniz.get('/channels')).items)
    .toMatchObject([{ type: 'direct' }]);
});

test('offline, contacts are read, changed and deleted, and a restart loses none of it', async ({
  app,
  context,
  deniz,
}) => {
  for (const name of ['Cemal Usta', 'Eski Kayıt']) await deniz.post('/contacts', { name });
  await openExternalContacts(app);
  await expect(button(app, 'Eski Kayıt')).toBeVisible();
  await untilKept(app, 'book', 'Cemal Usta', 'Eski Kayıt');
  await untilKept(app, 'cache', 'Burak Öztürk');
  const comeBack = await loseServer(context);
  await app.reload();

  await button(app, 'Eski Kayıt').click();
  await button(app, 'Kişiyi sil').click();
  await choose(app, 'Sil');
  await button(app, 'Cemal Usta').click();
  await button(app, 'Düzenle').click();
  await field(app, 'E-posta').fill(deniz.email);
  await expect(button(app, /^Deniz Aksoy, Aynı e-posta/)).toBeVisible();
  await field(app, 'E-posta').fill('cemal@usta.example');
  await button(app, 'Kaydet').click();
  await expect(shown(app, 'Sırada')).toBeVisible();

  await untilKept(app, 'outbox', 'cemal@usta.example');
  await app.reload();
  await expect(shown(app, 'cemal@usta.example')).toBeVisible();
  comeBack();
  await expect.poll(() => externalOf(deniz)).toMatchObject([{ emails: ['cemal@usta.example'] }]);
  await expect(shown(app, 'Sırada')).toHaveCount(0);
});

test('files are imported with their problems listed, and exported again', async ({ app }) => {
  await openExternalContacts(app);
  await button(app, 'İçe aktar').click();
  await importFiles(app, {
    'liste.csv': 'Ad Soyad;Telefon\nŞule Ak;0532 000 00 01\nNur Ay;123',
    'kart.vcf': 'BEGIN:VCARD\nVERSION:3.0\nFN:Suat Er\nTEL:05320000002\nEND:VCARD',
    'not.txt': 'Merhaba',
  });
  await expect(app.getByRole('group', { name: 'Eklendi: 2' })).toBeVisible();
  await expect(shown(app, 'Geçerli bir telefon numarası değil')).toBeVisible();
  await expect(shown(app, 'Sütun başlıkları bulunamadı')).toBeVisible();
  await button(app, 'Bitti').click();
  await expect(button(app, 'Şule Ak')).toBeVisible();

  const download = app.waitForEvent('download');
  await chooseTransfer(app, 'Dışa aktar');
  const cards = await readFile(await (await download).path(), 'utf8');
  expect(cards.match(/FN:.*/g)).toEqual(['FN:Suat Er', 'FN:Şule Ak']);
});

test('a sender is added in one tap, and is then written to and suggested', async ({
  unopened: app,
  turna,
  deniz,
}) => {
  await openDelivered(app, turna, deniz, { subject: 'Tanışma', text: 'Merhaba.' });
  await button(app, 'Gönderenin kişi sayfası').click();
  await button(app, 'Kişilere ekle').dblclick();
  await expect(button(app, 'Kartviziti dışa aktar')).toBeVisible();

  await button(app, 'E-posta').click();
  await button(app, 'Selin Koç, kaldır').click();
  await field(app, 'Kime').fill('koc');
  await expect(button(app, 'Selin Koç, selin@mavikil.example')).toBeVisible();
  await expect.poll(() => externalOf(deniz)).toMatchObject([{ name: 'Selin Koç', shared: false }]);
});
