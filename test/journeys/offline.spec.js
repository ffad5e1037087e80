import { randomUUID } from 'node:crypto';
import { lastCodeFor } from '@turna/dev/harness/company';
import { composer, write } from '../support/chat.js';
import { expect, test } from '../support/fixtures.js';
import {
  button,
  choose,
  enterCode,
  enterPassword,
  openTab,
  shown,
  untilKept,
} from '../support/steps.js';

test.use({ serviceWorkers: 'allow' });

async function openChannel(page) {
  await openTab(page, 'Sohbet');
  await button(page, /genel/).click();
}

test('with no network at all the page opens, and shows tabs that were never opened', async ({
  turna,
  company,
  deniz,
  openAs,
}) => {
  await turna.deliver({ to: deniz.email, subject: 'Rapor', text: 'Yarın raporu gönder, Ayşe' });
  await deniz.put(`/drafts/${randomUUID()}`, { subject: 'Yarım kalan' });
  await deniz.post('/contacts', { name: 'Hans Müller' });
  const [start, end] = [20, 20.01].map((days) => new Date(Date.now() + days * 86_400_000));
  const event = await deniz.post('/events', { title: 'Fuar', start, end, allDay: false });
  await company.admin.post('/channels', { name: 'genel', memberIds: [deniz.id] });
  await expect.poll(async () => (await deniz.get('/today')).todos).toHaveLength(1);
  const [mail] = await deniz.mailIn('inbox');

  const app = await openAs(deniz);
  for (const word of [
    `mailBody-${mail.id}`,
    '"draft"',
    'Hans Müller',
    'Fuar',
    'genel',
    'Burak Öztürk',
  ])
    await untilKept(app, word);
  await app.evaluate(() => navigator.serviceWorker.ready);
  await app.context().setOffline(true);

  await app.reload();
  await expect(shown(app, 'Çevrimdışısınız')).toBeVisible();
  await expect(app.getByRole('checkbox', { name: /raporu gönder/i })).toBeVisible();
  await openTab(app, 'Sohbet');
  await expect(button(app, /genel/)).toBeVisible();
  await openTab(app, 'Kişiler');
  await expect(shown(app, 'Burak Öztürk')).toBeVisible();
  await shown(app, 'Kurum dışı').click();
  await expect(shown(app, 'Hans Müller')).toBeVisible();
  await app.goto(`/app/posta/ileti/${mail.id}`);
  await expect(shown(app, 'Yarın raporu gönder, Ayşe').last()).toBeVisible();
  await app.goto(`/app/takvim/etkinlik/${event.id}`);
  await expect(app.getByRole('heading', { name: 'Fuar' })).toBeVisible();
});

test('the strip leads to what waits; what then fails is retried or given up there', async ({
  app,
  company,
  deniz,
}) => {
  const { admin } = company;
  const { id } = await admin.post('/channels', { name: 'genel', memberIds: [deniz.id] });
  await openChannel(app);
  await app.context().setOffline(true);
  await write(app, 'Evrak hazır');
  await write(app, 'Yanlış kanal');
  await button(app, /^Çevrimdışısınız, 2 işlem bekliyor/).click();
  const row = (text) => app.getByRole('group', { name: 'Mesaj gönder' }).filter({ hasText: text });
  await expect(row('Evrak hazır')).toBeVisible();

  await admin.delete(`/channels/${id}/members/${deniz.id}`);
  await app.context().setOffline(false);
  await button(row('Yanlış kanal'), 'Sil').click();
  await choose(app, 'Sil');
  await admin.post(`/channels/${id}/members`, { memberIds: [deniz.id] });
  await button(row('Evrak hazır'), 'Tekrar dene').click();

  await expect(shown(app, 'Bekleyen işlem yok')).toBeVisible();
  expect((await admin.get(`/channels/${id}/messages`)).items).toMatchObject([
    { text: 'Evrak hazır' },
  ]);
});

test('the next user finds neither the screens nor the half-typed words of the last', async ({
  app,
  context,
  turna,
  company,
  deniz,
}) => {
  const burak = company.admin;
  await burak.post('/channels', { name: 'genel', memberIds: [deniz.id] });
  await openChannel(app);
  await composer(app).fill('gizli');
  await app.goBack();
  await untilKept(app, 'chatDraft');
  const second = await context.newPage();
  for (const page of [app, second]) {
    await page.goto('/app/posta/postada-ara?q=gizli');
    await expect(page.getByRole('searchbox')).toHaveValue('gizli');
  }

  // The second tab then hears of it from the first alone.
  await app.route('**/auth/logout', (route) => route.abort());
  await app.setViewportSize({ width: 1280, height: 800 });
  await openTab(app, 'Bugün');
  await button(app, 'Ayarlar').first().click();
  await button(app, 'Çıkış yap').click();
  await choose(app, 'Çıkış yap');
  await expect(button(second, 'Giriş yap')).toBeVisible();
  await enterPassword(app, burak);
  await enterCode(app, () => lastCodeFor(turna, burak));
  for (const page of [app, second]) await expect(page).toHaveURL(/\/app\/bugun$/);
  await openTab(app, 'Posta');
  await expect(app).toHaveURL(/\/app\/posta$/);
  await openChannel(app);
  await expect(composer(app)).toHaveValue('');
});

test('no cache may keep the files that name a release', async ({ request }) => {
  const caching = async (path) => (await request.get(path)).headers()['cache-control'];
  for (const path of ['/app/', '/app/index.html', '/app/serviceWorker.js'])
    expect(await caching(path)).toBe('no-cache');
  const [, script] = (await (await request.get('/app/')).text()).match(/<script src="(.+?)"/);
  expect(await caching(script)).toContain('immutable');
});
