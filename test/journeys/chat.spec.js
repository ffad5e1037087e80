import { composer, hold, message, open, write } from '../support/chat.js';
import { expect, test } from '../support/fixtures.js';
import { button, choose, dragOf, file, pickFiles, shown, untilKept } from '../support/steps.js';

const ONE_PIXEL_GIF = Buffer.from(
  '47494638396101000100800000000000ffffff2c00000000010001000002024401003b',
  'hex',
);

test('a channel is made, written in with mentions and files, tidied and left', async ({
  unopened: app,
  ayse,
}) => {
  await app.goto('/app/sohbet/yeni-kanal');
  await app.getByLabel('Kanal adı').fill('d');
  await button(app, 'Oluştur').click();
  await expect(shown(app, 'En az 2 karakter olmalı')).toBeVisible();
  await app.getByLabel('Kanal adı').fill('depo');
  await app.getByRole('checkbox', { name: 'Ayşe Demir' }).click();
  await button(app, 'Oluştur').click();

  await write(app, 'ş'.repeat(4001));
  await expect(shown(app, 'en fazla 4.000 karakter')).toBeVisible();
  await expect(composer(app)).toHaveValue('ş'.repeat(4001));
  await composer(app).clear();
  await composer(app).pressSequentially('Sayım @ays\nile');
  await button(app, 'Fotoğraf veya dosya ekle').click();
  await pickFiles(
    app,
    'Dosya',
    file('raf.gif', 'image/gif', ONE_PIXEL_GIF),
    file('döküm.csv', 'text/csv', 'a;b'),
  );
  await expect(button(app, 'raf.gif, kaldır')).toBeVisible();
  await button(app, 'Gönder').click();
  await expect(button(app, 'raf.gif').locator('img')).toBeAttached();
  const [download] = await Promise.all([
    app.waitForEvent('download'),
    button(app, /döküm/).click(),
  ]);
  expect(download.suggestedFilename()).toBe('döküm.csv');
  const [team] = (await ayse.get('/channels')).items;
  await expect
    .poll(() => ayse.get(`/channels/${team.id}`))
    .toMatchObject({
      lastMessage: { text: 'Sayım @Ayşe Demir ile' },
      unreadMentions: [{}],
    });

  await message(app, 'Sayım').hover();
  await button(app, 'Mesaj seçenekleri').click();
  await choose(app, 'Tüm emojiler');
  await app.getByRole('searchbox', { name: 'Emoji ara' }).fill('NAKLİYE');
  await choose(app, /🚚/);
  await button(app, 'Mesaj seçenekleri').click();
  await choose(app, 'Düzenle');
  await app.getByRole('textbox').fill('Sayım bitti');
  await app.keyboard.press('Enter');
  await expect(message(app, 'Sayım bitti (düzenlendi)')).toContainText('🚚1');
  await hold(app, 'Sayım bitti');
  await choose(app, 'Sil');
  await button(app.getByRole('dialog', { name: 'Mesaj silinsin mi?' }), 'Sil').click();
  await expect.poll(() => ayse.historyOf(team)).toEqual([]);

  await button(app, 'Sohbet ayrıntıları').click();
  await button(app, 'Kanalı düzenle').click();
  await app.getByLabel('Kanal adı').fill('tuzla-depo');
  await choose(app, 'Kaydet');
  await button(app, 'Üye ekle').click();
  await app.getByRole('checkbox', { name: 'Burak Öztürk' }).click();
  await button(app, 'Ekle').click();
  await button(app, 'Burak Öztürk, kanaldan çıkar').click();
  await choose(app, 'Kanaldan çıkar');
  await button(app, 'Kanaldan ayrıl').click();
  await choose(app, 'Ayrıl');
  await expect(shown(app, 'Henüz sohbet yok')).toBeVisible();
  await expect
    .poll(() => ayse.get(`/channels/${team.id}`))
    .toMatchObject({ name: 'tuzla-depo', memberIds: [ayse.id] });
});

test('a dropped file, and the mention of one of two namesakes, outlast leaving and a reload', async ({
  unopened: app,
  company,
  ayse,
  team,
}) => {
  const path = `/channels/${team.id}`;
  const namesake = await company.addUser('Ayşe Demir', { email: `ayse.d@${company.domain}` });
  await ayse.post(`${path}/members`, { memberIds: [namesake.id] });
  await open(app, team);
  await composer(app).pressSequentially('@ays');
  await button(app, `Ayşe Demir, ${namesake.email}`).click();
  const dataTransfer = await dragOf(app, 'döküm.csv', 'a;b');
  await app.dispatchEvent('body', 'dragover', { dataTransfer });
  await expect(shown(app, 'Eklemek için bırakın')).toBeVisible();
  await app.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(button(app, 'döküm.csv, kaldır')).toBeVisible();
  await button(app, 'Geri').click();
  await button(app, /^operasyon/).click();
  await untilKept(app, 'döküm.csv');
  await app.reload();
  await expect(button(app, 'döküm.csv, kaldır')).toBeVisible();
  await button(app, 'Gönder').click();
  await expect
    .poll(() => ayse.historyOf(team))
    .toMatchObject([{ attachments: [{ fileName: 'döküm.csv', sizeBytes: 3 }] }]);
  await expect(button(app, 'döküm.csv, kaldır')).toHaveCount(0);
  await expect(app.getByRole('link', { name: '@Ayşe Demir (ayse.d)' })).toBeVisible();
  expect(await namesake.get(path)).toMatchObject({ unreadMentions: [{}] });
  expect(await ayse.get(path)).toMatchObject({ unreadMentions: [] });
});

test('a reply to my message shows in the list and leads to its thread, and a reactor to their page', async ({
  unopened: app,
  ayse,
  team,
}) => {
  await open(app, team);
  await write(app, 'Belge kimde?');
  await button(app, 'Geri').click();
  await expect.poll(() => ayse.historyOf(team)).toHaveLength(1);
  const [question] = await ayse.historyOf(team);
  await ayse.say(team, 'Bende', { parentId: question.id });
  await ayse.react(question, '👀');
  await button(app, /^operasyon, .*1 yeni yanıt, 1 okunmamış/).click();
  await button(app, '1 yeni yanıt').click();
  await expect(message(app, 'Bende')).toBeVisible();
  await button(app, 'Geri').click();
  await expect(button(app, /^1 yanıt/)).toBeVisible();
  await expect(button(app, '1 yeni yanıt')).toHaveCount(0);

  await hold(app, 'Belge kimde?');
  await choose(app, 'Tepki verenler');
  await app.getByRole('dialog').getByRole('link', { name: 'Ayşe Demir' }).click();
  await expect(shown(app, ayse.email)).toBeVisible();
});
