import { composer, hold, message, open, write } from '../support/chat.js';
import { expect, test } from '../support/fixtures.js';
import { DESKTOP } from '../support/panel.js';
import { button, choose, loseServer, openTab, shown, untilKept } from '../support/steps.js';

const numbered = (from, to) => Array.from({ length: to - from }, (_, at) => `Sefer ${from + at}.`);
const sayAll = (user, team, texts) => Promise.all(texts.map((text) => user.say(team, text)));

test('dropped acknowledgements give one message, and the reaction stays on', async ({
  unopened: app,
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
  unopened: app,
  context,
  ayse,
  deniz,
  team,
}) => {
  const [first, wrong] = await sayAll(ayse, team, ['Başlıyoruz', 'Yanlış oldu']);
  await open(app, team);
  await expect(message(app, 'Yanlış oldu')).toBeVisible();
  await expect.poll(() => deniz.get(`/channels/${team.id}`)).toMatchObject({ unreadCount: 0 });
  await button(app, 'Geri').click();
  await expect(button(app, /^operasyon, .*Yanlış oldu$/)).toBeVisible();
  await untilKept(app, 'chatHistory', 'Yanlış oldu');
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

  await button(app, /^operasyon, .*, 121 okunmamış/).click();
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
  await untilKept(app, 'channels', 'Sefer 29.');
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
  await expect.poll(() => lists.length).toBe(1);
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

test('what came while another screen was in view is shown from its start', async ({
  unopened: app,
  ayse,
  deniz,
  team,
}) => {
  await app.setViewportSize(DESKTOP);
  await ayse.say(team, 'Başlıyoruz');
  await open(app, team);
  await expect.poll(() => deniz.get(`/channels/${team.id}`)).toMatchObject({ unreadCount: 0 });
  await openTab(app, 'Takvim');
  await sayAll(ayse, team, numbered(0, 30));
  await openTab(app, 'Sohbet, 30 okunmamış');
  await expect(button(app, 'En yeni mesaja git')).toBeVisible();
  await expect(message(app, 'Sefer 0.')).toBeInViewport();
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
  await expect(button(app, /^Ayşe Demir\./)).toBeVisible();
  for (const word of [team.name, ayse.email]) await untilKept(app, word);
  const regain = await loseServer(context);
  await app.goto('/app/sohbet/yeni-mesaj');
  await button(app, /^Ayşe Demir\./).click();
  for (const text of ['Bir', 'İki']) await write(app, text);
  await composer(app).fill('Yarım kal');
  await button(app, 'Geri').click();
  await button(app, /^Ayşe Demir, .*Taslak/).click();
  await untilKept(app, 'chatDraft', 'Yarım kal');
  await app.reload();
  await expect(shown(app, 'Sırada')).toHaveCount(2);
  await expect(composer(app)).toHaveValue('Yarım kal');

  regain();
  await expect(shown(app, 'Sırada')).toHaveCount(0);
  const [direct] = (await ayse.get('/channels')).items;
  await expect.poll(() => ayse.historyOf(direct)).toMatchObject([{ text: 'Bir' }, { text: 'İki' }]);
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
  await expect.poll(() => held.length).toBe(1);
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

test('words queued for a channel that one was removed from are not lost', async ({
  unopened: app,
  context,
  ayse,
  deniz,
  team,
}) => {
  await open(app, team);
  await expect(composer(app)).toBeVisible();
  await untilKept(app, team.name);
  const regain = await loseServer(context);
  await app.reload();
  await write(app, 'Uzun bir rapor');
  await ayse.delete(`/channels/${team.id}/members/${deniz.id}`);
  regain();
  await expect(composer(app)).toHaveCount(0);
  await button(app, 'Geri').click();
  await expect(shown(app, 'Gönderilemeyen mesajlar')).toBeVisible();
  await expect(shown(app, 'Uzun bir rapor')).toBeVisible();
});

test('hundreds of unread messages open at the first, page downward, and can be skipped', async ({
  unopened: app,
  ayse,
  deniz,
  team,
}) => {
  await sayAll(ayse, team, numbered(0, 420));
  await deniz.post(`/channels/${team.id}/read`, { position: 20 });
  await app.goto('/app/sohbet');
  await button(app, /^operasyon, .*, 400 okunmamış/).click();
  await expect(message(app, 'Sefer 20.')).toBeInViewport();
  await expect(message(app, 'Sefer 20.').locator('..')).toContainText('Yeni mesajlar');

  await app.getByRole('log').hover();
  const nextPage = app.waitForResponse(/after=121/);
  await app.mouse.wheel(0, 20_000);
  await nextPage;
  await button(app, 'En yeni mesaja git').click();
  await expect(message(app, 'Sefer 419.')).toBeInViewport();
  await expect.poll(() => deniz.get(`/channels/${team.id}`)).toMatchObject({ unreadCount: 0 });
});
