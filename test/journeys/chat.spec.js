import { chatter } from '@turna/dev/harness/chat';
import { expect, test as base } from '../support/fixtures.js';
import { button, loseServer, openTab, shown } from '../support/steps.js';

const test = base.extend({
  async ayse({ company }, use) {
    const ayse = await chatter(await company.addUser('Ayşe Demir'));
    await use(ayse);
    ayse.socket.close();
  },
  team: async ({ ayse, deniz }, use) => use(await ayse.openChannel('operasyon', deniz)),
});

const ONE_PIXEL_GIF = Buffer.from(
  '47494638396101000100800000000000ffffff2c00000000010001000002024401003b',
  'hex',
);

const field = (page) => page.getByRole('textbox', { name: /(Mesaj|Yanıt) yazın/ });
const message = (page, text) => page.getByRole('article').filter({ hasText: text });
const hold = (page, text) => message(page, text).getByText(text).click({ delay: 600 });
const choose = (page, name) => button(page.getByRole('dialog'), name).click();
const open = (page, { id }) => page.goto(`/app/sohbet/konusma/${id}`);
const numbered = (from, to) => Array.from({ length: to - from }, (_, at) => `Sefer ${from + at}.`);
const sayAll = (user, team, texts) => Promise.all(texts.map((text) => user.say(team, text)));

async function write(page, text) {
  await field(page).fill(text);
  await button(page, 'Gönder').click();
}

test('acceptance 8 and 9: B sees a post at once; a reply and two 👍 leave 1 reply and no 👍', async ({
  app,
  openAs,
  ayse,
  team,
}) => {
  const other = await openAs(ayse, { hasTouch: true, isMobile: true });
  await Promise.all([open(app, team), open(other, team)]);
  await expect(shown(other, 'İlk mesajı siz yazın.')).toBeVisible();
  await expect(async () => {
    await field(app).press('a');
    await expect(shown(other, 'Deniz yazıyor…')).toBeVisible({ timeout: 500 });
  }).toPass();
  await field(app).fill('Araçlar yolda');
  await field(app).press('Enter');
  await expect(message(other, 'Araçlar yolda')).toBeVisible({ timeout: 2000 });
  await expect(shown(other, 'yazıyor')).toHaveCount(0);

  await hold(other, 'Araçlar yolda');
  await choose(other, 'Yanıtla');
  await write(other, 'Sağ ol');
  await button(other, 'Geri').click();
  await hold(other, 'Araçlar yolda');
  await choose(other, /👍/);
  await expect(button(app, '👍 1 tepki')).toBeVisible();
  await button(other, '👍 1 tepki').click();
  for (const page of [app, other]) {
    await expect(button(message(page, 'Araçlar yolda'), '1 yanıt')).toBeVisible();
    await expect(button(page, /👍/)).toHaveCount(0);
  }
});

test('dropped acknowledgements give one message, and the reaction stays on', async ({
  app,
  ayse,
  deniz,
  team,
}) => {
  const sent = [];
  await app.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => {
      sent.push(...(frame.match(/message:send|react:toggle/) ?? []));
      server.send(frame);
    });
    server.onMessage((frame) => {
      const isFirstTry = sent.length % 2 === 1 && frame.includes('Tek sefer');
      return isFirstTry ? socket.close() : socket.send(frame);
    });
  });
  await open(app, team);
  await write(app, 'Tek sefer');
  await expect.poll(() => sent).toHaveLength(2);
  await hold(app, 'Tek sefer');
  await choose(app, /👍/);
  await expect.poll(() => sent).toHaveLength(4);
  await expect(button(message(app, 'Tek sefer'), '👍 1 tepki')).toBeVisible();
  expect(await ayse.historyOf(team)).toMatchObject([{ reactions: { '👍': [deniz.id] } }]);
});

test('after time offline, all that was missed is there once, in order and rightly counted', async ({
  app,
  context,
  ayse,
  team,
}) => {
  const [first, wrong] = await sayAll(ayse, team, ['Başlıyoruz', 'Yanlış oldu']);
  await open(app, team);
  await expect(message(app, 'Yanlış oldu')).toBeVisible();
  await button(app, 'Geri').click();
  await expect(button(app, /^operasyon, Ayşe/)).toBeVisible();
  const regain = await loseServer(context);
  await app.reload();
  await expect(shown(app, 'Çevrimdışısınız')).toBeVisible();

  await sayAll(ayse, team, numbered(0, 120));
  await ayse.say(team, 'Yanıt', { parentId: first.id });
  await ayse.react(first, '🎉');
  await ayse.patch(`/chat/messages/${first.id}`, { text: 'Başladık' });
  await ayse.delete(`/chat/messages/${wrong.id}`);
  regain();
  await ayse.say(team, 'Sefer 120.');

  await button(app, /^operasyon, 121 okunmamış/).click();
  await expect(shown(app, 'Yeni mesajlar')).toBeInViewport();
  await expect(message(app, 'Başladık')).toContainText(/🎉1.*1 yanıt/);
  await expect(button(app, 'En yeni mesaja git')).toBeVisible();
  await app.setViewportSize({ width: 390, height: 6400 });
  const topToBottom = (rows) =>
    rows
      .sort((upper, lower) => upper.getBoundingClientRect().y - lower.getBoundingClientRect().y)
      .map((row) => row.textContent.match(/Sefer \d+\.|Başladık/)?.[0]);
  await expect
    .poll(() => app.getByRole('article').evaluateAll(topToBottom))
    .toEqual(['Başladık', ...numbered(0, 121)]);
});

test('after a restart or a lost socket, the view starts at what is really unread', async ({
  app,
  ayse,
  deniz,
  team,
}) => {
  async function expectNewFrom(text) {
    await expect(message(app, text)).toBeInViewport();
    await expect(message(app, text).locator('..')).toContainText('Yeni mesajlar');
  }

  await sayAll(ayse, team, numbered(0, 30));
  await expect(app.getByRole('tab', { name: 'Sohbet, 30 okunmamış' })).toBeVisible();
  await app.goto('about:blank');
  await deniz.post(`/channels/${team.id}/read`, { position: 30 });
  await sayAll(ayse, team, numbered(30, 60));
  const line = { cut: false };
  await app.routeWebSocket(/socket\.io/, (socket) => {
    line.socket = socket;
    return line.cut ? socket.close() : socket.connectToServer();
  });
  const lists = [];
  await app.route('**/channels', (route) => lists.push(route), { times: 1 });
  await open(app, team);
  await expect(app.getByRole('article').first()).toBeVisible();
  await lists[0].continue();
  await expectNewFrom('Sefer 30.');

  await button(app, 'En yeni mesaja git').click();
  await expect.poll(() => deniz.get(`/channels/${team.id}`)).toMatchObject({ unreadCount: 0 });
  line.cut = true;
  await line.socket.close();
  await sayAll(ayse, team, numbered(60, 90));
  line.cut = false;
  await expectNewFrom('Sefer 60.');
});

test('offline, a new direct message and a half-typed one outlast a restart', async ({
  app,
  context,
  ayse,
  team,
}) => {
  await openTab(app, 'Sohbet');
  await expect(button(app, new RegExp(team.name))).toBeVisible();
  await app.getByRole('searchbox').fill('ayse');
  await expect(button(app, 'Ayşe Demir')).toBeVisible();
  const regain = await loseServer(context);
  await app.goto('/app/sohbet/yeni-mesaj');
  await button(app, 'Ayşe Demir').click();
  for (const text of ['Bir', 'İki']) await write(app, text);
  await field(app).fill('Yarım kal');
  await button(app, 'Geri').click();
  await button(app, /^Ayşe Demir, Taslak/).click();
  await app.reload();
  await expect(shown(app, 'Sırada')).toHaveCount(2);
  await expect(field(app)).toHaveValue('Yarım kal');

  regain();
  await expect(shown(app, 'Sırada')).toHaveCount(0);
  const [direct] = (await ayse.get('/channels')).items;
  expect(await ayse.historyOf(direct)).toMatchObject([{ text: 'Bir' }, { text: 'İki' }]);
});

test('history pages upward without moving, and search jumps into it', async ({
  app,
  ayse,
  deniz,
  team,
}) => {
  await sayAll(ayse, team, [...numbered(0, 40), 'Iğdır tırları geldi', ...numbered(40, 160)]);
  await expect(app.getByRole('tab', { name: 'Sohbet, 161 okunmamış' })).toBeVisible();
  await deniz.post(`/channels/${team.id}/read`, { position: 161 });
  await expect(app.getByRole('tab', { name: 'Sohbet', exact: true })).toBeVisible();
  await openTab(app, 'Sohbet');
  await button(app, /^operasyon/).click();
  await expect(message(app, 'Sefer 159.')).toBeInViewport();

  const held = [];
  await app.route(/before=/, (route) => held.push(route), { times: 1 });
  const topmost = message(app, 'Sefer 111.');
  await app.getByRole('log').hover();
  await expect(async () => {
    await app.mouse.wheel(0, -4000);
    await expect(app.getByRole('progressbar')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  const { y } = await topmost.boundingBox();
  await held[0].continue();
  await expect(message(app, 'Sefer 110.')).toBeVisible();
  await expect.poll(async () => Math.abs((await topmost.boundingBox()).y - y)).toBeLessThan(2);

  await button(app, 'Geri').click();
  await app.getByRole('searchbox').fill('IGDIR tir');
  await button(app, /Iğdır tırları/).click();
  await expect(message(app, 'Iğdır')).toBeInViewport();
  await button(app, 'En yeni mesaja git').click();
  await expect(message(app, 'Sefer 159.')).toBeInViewport();
  await sayAll(ayse, team, [...numbered(160, 200), 'Son durum']);
  await expect(message(app, 'Son durum')).toBeInViewport({ ratio: 0.9 });
});

test('a channel is made, written in with mentions and files, tidied and left', async ({
  app,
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
  await expect(field(app)).toHaveValue('ş'.repeat(4001));
  await field(app).clear();
  await field(app).pressSequentially('Sayım @ays\nile');
  await button(app, 'Fotoğraf veya dosya ekle').click();
  const [chooser] = await Promise.all([
    app.waitForEvent('filechooser'),
    button(app, 'Dosya').click(),
  ]);
  await chooser.setFiles([
    { name: 'raf.gif', mimeType: 'image/gif', buffer: ONE_PIXEL_GIF },
    { name: 'döküm.csv', mimeType: 'text/csv', buffer: Buffer.from('a;b') },
  ]);
  await expect(button(app, 'raf.gif, kaldır')).toBeVisible();
  await button(app, 'Gönder').click();
  await expect(button(app, 'raf.gif').locator('img')).toBeAttached();
  const [download] = await Promise.all([
    app.waitForEvent('download'),
    button(app, /döküm/).click(),
  ]);
  expect(download.suggestedFilename()).toBe('döküm.csv');
  const [team] = (await ayse.get('/channels')).items;
  expect(team).toMatchObject({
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

test('words queued for a channel that one was removed from are not lost', async ({
  app,
  context,
  ayse,
  deniz,
  team,
}) => {
  await open(app, team);
  await expect(field(app)).toBeVisible();
  const regain = await loseServer(context);
  await app.reload();
  await write(app, 'Uzun bir rapor');
  await ayse.delete(`/channels/${team.id}/members/${deniz.id}`);
  regain();
  await expect(field(app)).toHaveCount(0);
  await button(app, 'Geri').click();
  await expect(shown(app, 'Gönderilemeyen mesajlar')).toBeVisible();
  await expect(shown(app, 'Uzun bir rapor')).toBeVisible();
});
