import { randomUUID } from 'node:crypto';
import { DAY_MS, isoOf } from '@turna/common/calendar/times';
import { formatTime } from '@turna/common/format';
import { stripedPng } from '@turna/dev/harness/png';
import { eventsOf } from '../support/calendar.js';
import { test as base, expect } from '../support/fixtures.js';
import { button, choose, loseServer, openTab, shown, untilKept } from '../support/steps.js';

const test = base.extend({
  receive: ({ turna, deniz }, use) =>
    use(async (mail) => {
      await turna.deliver({ from: `Selin Koç <${SELIN}>`, to: deniz.email, ...mail });
      const newest = async () => (await deniz.mailIn('inbox'))[0];
      await expect.poll(newest).toMatchObject({ aiStatus: 'done' });
      return newest();
    }),
});

const SELIN = 'selin@mavikil.example';

const link = (scope, name) => scope.getByRole('link', { name });
const region = (page, name) => page.getByRole('region', { name, exact: true });
const inDays = (days) => isoOf(Date.now() + days * DAY_MS);
const plan = (user, title, email) =>
  user.post('/events', {
    title,
    allDay: false,
    start: inDays(2),
    end: inDays(2.05),
    attendees: [{ email }],
  });

async function fromMailMenu(page, mail, action) {
  await page.goto(`/app/posta/ileti/${mail.id}`);
  await button(page, 'İleti işlemleri').click();
  await choose(page, action);
}

test('a colleague opens a shared mail with its files, and its sender learns nothing', async ({
  unopened: app,
  openAs,
  ayse,
  team,
  site,
  receive,
}) => {
  const mail = await receive({
    subject: 'Navlun teklifi',
    html: `<p>Teklif ekte.</p><img src="cid:logo" alt="Logo"><img src="${site.url}/afis.png" width="600" height="200">`,
    attachments: [
      { filename: 'teklif.txt', content: '42.000 TL' },
      { filename: 'logo.png', cid: 'logo', content: stripedPng(80, 40) },
    ],
  });
  await fromMailMenu(app, mail, 'Sohbette paylaş');
  await app.getByRole('radio', { name: 'operasyon' }).click();
  await app.getByRole('textbox', { name: /^Not/ }).fill('Ne dersiniz?');
  await button(app, 'Paylaş: #operasyon').click();
  await expect(app.getByRole('article')).toContainText('Ne dersiniz?');

  const other = await openAs(ayse, { at: `sohbet/konusma/${team.id}` });
  await link(other, 'Paylaşılan e-posta: Navlun teklifi').click();
  const body = other.frameLocator('iframe');
  await expect(body.getByText('Teklif ekte.')).toBeVisible();
  await expect(body.locator('[data-cid]')).toHaveCSS('content', /data:image\/png/);
  const download = other.waitForEvent('download');
  await button(other, /teklif\.txt/).click();
  expect((await download).suggestedFilename()).toBe('teklif.txt');

  expect(site.connections).toBe(0);
  await button(other, 'Görselleri göster').click();
  await expect(body.locator('[data-image]')).toHaveCSS('content', /data:image\/png/);
});

test('a mail shared offline starts the conversation with a colleague', async ({
  unopened: app,
  context,
  deniz,
  ayse,
  receive,
}) => {
  await fromMailMenu(
    app,
    await receive({ subject: 'Fatura', text: 'Ektedir.' }),
    'Sohbette paylaş',
  );
  await app.getByRole('radio', { name: 'Ayşe Demir' }).click();
  await untilKept(app, 'channels');
  await context.setOffline(true);
  await button(app, 'Paylaş: Ayşe Demir').click();
  await expect(app.getByRole('article')).toContainText(/Fatura.*Sırada/);
  await context.setOffline(false);
  await expect
    .poll(async () => (await ayse.get('/channels')).items)
    .toMatchObject([{ lastMessage: { authorId: deniz.id, mail: { subject: 'Fatura' } } }]);
});

test('a meeting starts from a mail with its people, subject and time, and from a channel', async ({
  unopened: app,
  ayse,
  team,
  receive,
}) => {
  const mail = await receive({
    cc: ayse.email,
    subject: 'Ynt: Depo planı',
    text: 'Yarın 14:00’te toplantı yapalım mı?',
  });
  await fromMailMenu(app, mail, 'Toplantı oluştur');
  await button(app, 'Kaydet ve davet gönder').click();
  await expect(button(app, 'Toplantı oluştur, Yarın 14:00')).toBeVisible();
  await expect
    .poll(() => eventsOf(ayse))
    .toMatchObject([{ title: 'Depo planı', attendees: [{ email: SELIN }, { email: ayse.email }] }]);
  expect(formatTime((await eventsOf(ayse))[0].start, 'Europe/Istanbul')).toBe('14:00');

  await app.goto(`/app/sohbet/konusma/${team.id}`);
  await button(app, 'Sohbet ayrıntıları').click();
  await button(app, 'Toplantı oluştur').click();
  await button(app, 'Kaydet ve davet gönder').click();
  await expect
    .poll(() => eventsOf(ayse))
    .toContainEqual(expect.objectContaining({ title: 'Operasyon toplantısı' }));
});

test('a mention on Bugün opens its message, which becomes a to-do that leads back', async ({
  app,
  ayse,
  team,
}) => {
  await ayse.say(team, '@Deniz Aksoy irsaliyeyi imzala');
  await link(region(app, 'Sizden söz edenler'), /Ayşe Demir · #operasyon/).click();
  await app.getByRole('article').getByText('irsaliyeyi imzala').hover();
  await button(app, 'Mesaj seçenekleri').click();
  await choose(app, 'Yapılacaklara ekle');
  await button(app, 'Geri').click();

  const todo = app.getByRole('group', { name: 'İrsaliyeyi imzala' });
  await expect(link(todo, 'Ayşe Demir')).toBeVisible();
  await expect(region(app, 'Sizden söz edenler')).toBeHidden();
  await app.reload();
  await button(todo, 'İlgili mesajı aç').click();
  await expect(app.getByRole('article')).toContainText('irsaliyeyi imzala');
});

test('names and faces open a person, with our mail, meetings and to-dos', async ({
  app,
  deniz,
  ayse,
  team,
  receive,
}) => {
  await receive({
    cc: `Ayşe Demir <${ayse.email}>`,
    subject: 'Navlun',
    text: 'Teklifi yarın gönderir misiniz?',
  });
  await plan(deniz, 'Fiyat görüşmesi', SELIN);
  await ayse.say(team, 'Günaydın');
  async function visit(name, heading = name) {
    await link(app, name).click();
    await expect(app).toHaveURL(/\/kisi\?/);
    await expect(app.getByRole('heading', { name: heading })).toBeVisible();
    await button(app, 'Geri').click();
  }

  await link(app.getByRole('group', { name: /Teklifi/ }), 'Selin Koç').click();
  await expect(region(app, 'Açık işler')).toContainText('Teklifi');
  await link(region(app, 'Yaklaşan toplantılar'), 'Fiyat görüşmesi').click();
  await visit(SELIN);
  await button(app, 'Geri').click();
  await link(region(app, 'Son e-postalar'), 'Navlun').click();
  await button(app, /Gönderen ve alıcılar/).click();
  await visit('Ayşe Demir');

  await app.goto(`/app/sohbet/konusma/${team.id}`);
  await visit('Ayşe Demir');
  await button(app, 'Sohbet ayrıntıları').click();
  await visit('Ayşe Demir');
});

test('one search covers mail, chat, events and people, also without a server', async ({
  app,
  context,
  deniz,
  ayse,
  team,
  receive,
}) => {
  const mail = await receive({ subject: 'Işıklı tabela', text: 'Montaj bitti.' });
  await ayse.say(team, 'Depoda ışıklar yanmıyor');
  await plan(deniz, 'Işık ölçümü', ayse.email);
  await deniz.post('/contacts', { name: 'Cem Işık', emails: ['cem@isik.example'], phones: [] });
  await openTab(app, 'Sohbet');
  await button(app, /operasyon/).click();
  await expect(app.getByRole('article')).toBeVisible();
  await untilKept(app, 'chatHistory', 'ışıklar');
  const expected = {
    Kişiler: 'Cem Işık',
    'E-postalar': 'Işıklı tabela',
    Mesajlar: 'ışıklar yanmıyor',
    Etkinlikler: 'Işık ölçümü',
  };
  async function expectAll() {
    for (const [name, text] of Object.entries(expected))
      await expect(region(app, name)).toContainText(text);
  }

  await app.goto('/app/bugun');
  await button(app, 'Her yerde ara').click();
  await app.getByRole('searchbox').fill('zeplin');
  await expect(shown(app, 'Sonuç bulunamadı')).toBeVisible();
  await deniz.put(`/drafts/${randomUUID()}`, { subject: 'Yarım kalan' });
  await app.getByRole('searchbox').fill('yarım');
  await link(app, 'Yarım kalan').click();
  await expect(app.getByRole('textbox', { name: 'Konu' })).toHaveValue('Yarım kalan');
  await app.goBack();
  await app.getByRole('searchbox').fill('ISIK');
  await expectAll();

  for (const word of [`mailBody-${mail.id}`, ...Object.values(expected)])
    await untilKept(app, word);
  await loseServer(context);
  await app.reload();
  await expect(shown(app, 'Yalnızca bu cihazdakiler arandı')).toBeVisible();
  await expectAll();
  await link(region(app, 'Mesajlar'), 'Ayşe Demir').click();
  await expect(app.getByRole('article')).toContainText('ışıklar yanmıyor');
});
