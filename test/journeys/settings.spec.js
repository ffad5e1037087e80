import { chatter } from '@turna/dev/harness/chat';
import { expect, test } from '../support/fixtures.js';
import { button, shown } from '../support/steps.js';

test.use({ timezoneId: 'Asia/Tokyo' });

const inTokyo = (instant) =>
  new Date(instant).toLocaleTimeString('tr', { timeZone: 'Asia/Tokyo', timeStyle: 'short' });

test("the device's time zone is offered, and mail, chat and events then show it", async ({
  app,
  turna,
  company,
  deniz,
}) => {
  await button(app, 'Ayarlar').click();
  await button(app, 'Saat dilimi').click();
  await app.getByRole('searchbox', { name: 'Şehir ara' }).fill('TOKYO');
  await expect(button(app, /^Tokyo, Seul/)).toContainText('Bu cihazın saat dilimi');
  await button(app, /^Tokyo, Seul/).click();
  await expect.poll(async () => (await deniz.get('/me')).timeZone).toBe('Asia/Tokyo');

  await turna.deliver({ to: deniz.email, subject: 'Selam', text: 'Selam' });
  const [mail] = await deniz.mailIn('inbox');
  const burak = await chatter(company.admin);
  const said = await burak.say(await burak.openDirect(deniz), 'Selam');
  burak.socket.close();
  const times = { start: '2030-03-01T11:00:00Z', end: '2030-03-01T12:00:00Z', allDay: false };
  const event = await deniz.post('/events', { title: 'Fuar', ...times });

  for (const [path, instant] of [
    [`posta/ileti/${mail.id}`, mail.receivedAt],
    [`sohbet/konusma/${said.channelId}`, said.createdAt],
    [`takvim/etkinlik/${event.id}`, times.start],
  ]) {
    await app.goto(`/app/${path}`);
    await expect(shown(app, inTokyo(instant))).toBeVisible();
  }
});

test('Hesap sayfası opens the web account page', async ({ app, context }) => {
  await button(app, 'Ayarlar').click();
  const opened = context.waitForEvent('request', (request) => request.isNavigationRequest());
  await app.getByRole('link', { name: 'Hesap sayfası' }).click();
  expect(new URL((await opened).url()).pathname).toBe('/panel/hesap');
});
