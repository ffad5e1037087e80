import { addDays } from '@turna/common/days';
import { calendarMail, calendarText, utcStamp } from '@turna/dev/harness/invitations';
import { at, dayFromNow, eventsOf, meetingOn, setHour } from '../support/calendar.js';
import { expect, test } from '../support/fixtures.js';
import {
  button,
  choose,
  field,
  file,
  loseServer,
  openTab,
  pickFiles,
  shown,
  untilKept,
} from '../support/steps.js';

test('outside invitations are answered in the mail and on Bugün', async ({ app, deniz, turna }) => {
  for (const SUMMARY of ['Sözleşme', 'Fuar']) {
    const event = {
      SUMMARY,
      UID: SUMMARY,
      DTSTART: utcStamp(at(dayFromNow(3), '10:00')),
      DURATION: 'PT1H',
    };
    await turna.deliver(calendarMail(deniz.email, 'REQUEST', [event]));
  }
  await button(app, '2 davet yanıtınızı bekliyor').click();
  await button(app.getByRole('group', { name: 'Sözleşme', exact: true }), 'Katıl').click();
  await expect(button(app, '1 davet yanıtınızı bekliyor')).toBeVisible();

  await app.goto(`/app/posta/ileti/${(await deniz.mailIn('inbox'))[0].id}`);
  const card = app.getByRole('region', { name: 'Takvim daveti' });
  await expect(card).toContainText('Çakışıyor: Sözleşme');
  await button(card, 'Belki').click();
  await expect
    .poll(() =>
      turna.catcher.mails
        .filter(({ from }) => from.address === deniz.email)
        .map(({ subject }) => subject)
        .sort(),
    )
    .toEqual(['Belki: Fuar', 'Kabul edildi: Sözleşme']);
});

test('a series is edited and deleted one at a time or whole, between swipes', async ({
  unopened: app,
  deniz,
}) => {
  const day = dayFromNow(1);
  await deniz.post('/events', {
    ...meetingOn(day, 'Sayım'),
    repeat: { rule: 'FREQ=DAILY', until: addDays(day, 2) },
  });
  const titles = async () => (await eventsOf(deniz)).map(({ title }) => title);
  await app.goto(`/app/takvim?day=${day}`);
  await button(app, /^Sayım/).click();
  await button(app, 'Düzenle').click();
  await button(app, 'Yalnızca bu etkinlik').click();
  await field(app, 'Başlık').fill('İlk sayım');
  await button(app, 'Kaydet').click();
  await expect.poll(titles).toEqual(['İlk sayım', 'Sayım', 'Sayım']);
  await button(app, 'Geri').click();

  await button(app, /^İlk sayım/).hover();
  const { y } = await button(app, /^İlk sayım/).boundingBox();
  await app.mouse.down();
  await app.mouse.move(80, y + 30, { steps: 4 });
  await app.mouse.up();
  await button(app, /^Sayım/).click();
  await button(app, 'Sil').click();
  await button(app, 'Yalnızca bu etkinlik').click();
  await expect.poll(titles).toEqual(['İlk sayım', 'Sayım']);

  await button(app, 'Sonraki gün').click();
  await button(app, /^Sayım/).click();
  await button(app, 'Düzenle').click();
  await button(app, 'Tüm seri').click();
  await setHour(app, 'Başlangıç saati', '14');
  await button(app, 'Kaydet').click();
  await expect(button(app, 'Sayım, 14:00 – 15:00')).toBeVisible();
});

test('thirty days either way read offline unopened, and writes wait through a restart', async ({
  app,
  company,
  deniz,
}) => {
  await deniz.post('/events', meetingOn(dayFromNow(-30), 'Geçmiş'));
  await company.admin.post('/events', meetingOn(dayFromNow(30), 'Gelecek', deniz));
  await expect(button(app, '1 davet yanıtınızı bekliyor')).toBeVisible();
  await untilKept(app, 'near', 'Geçmiş', 'Gelecek');
  const regainServer = await loseServer(app.context());

  await app.goto(`/app/takvim?day=${dayFromNow(-30)}`);
  await button(app, /^Geçmiş/).click();
  await button(app, 'Sil').click();
  await choose(app, 'Sil');
  await expect(shown(app, 'Etkinlik silindi')).toBeVisible();
  await untilKept(app, 'outbox');
  await app.goto(`/app/takvim?day=${dayFromNow(30)}`);
  await button(app, /^Gelecek/).click();
  await button(app, 'Belki').click();
  await button(app, 'Geri').click();
  await button(app, /13:00, etkinlik ekle/).click();
  await field(app, 'Başlık').fill('Yolda');
  await button(app, 'Kaydet').click();
  await expect(button(app, /^Yolda/)).toBeVisible();
  await untilKept(app, 'outbox', 'Yolda');
  await app.reload();
  await expect(button(app, 'Yolda, 13:00 – 14:00, Sırada')).toBeVisible();

  regainServer();
  await app.reload();
  await expect
    .poll(() => eventsOf(deniz))
    .toMatchObject([{ title: 'Gelecek', response: 'tentative' }, { title: 'Yolda' }]);
});

test('a calendar file comes in through Ayarlar, beside the holidays', async ({
  unopened: app,
  company,
}) => {
  const today = dayFromNow(0);
  await company.sql(`INSERT INTO holidays (date, name, half_day) VALUES ($1, 'Arife', true)`, [
    today,
  ]);
  await app.goto('/app/');
  const text = calendarText('PUBLISH', [
    { UID: '1', SUMMARY: 'Fuar', 'DTSTART;VALUE=DATE': today.replaceAll('-', ''), DURATION: 'P2D' },
    { UID: '2', SUMMARY: 'Zamansız' },
  ]);
  await button(app, 'Ayarlar').click();
  await pickFiles(app, 'Takvim dosyasından aktar', file('takvim.ics', 'text/calendar', text));
  await expect(app.getByRole('dialog', { name: '1 etkinlik eklendi' })).toContainText(
    'Başlangıç zamanı yok',
  );
  await button(app, 'Kapat').click();
  await button(app, 'Geri').click();
  await expect(button(app, 'Tüm gün Fuar')).toBeVisible();
  await openTab(app, 'Takvim');
  await expect(app.getByRole('note')).toHaveText('ArifeYarım gün');
  await expect(button(app, 'Fuar, Tüm gün')).toBeVisible();
});

test('a proposed time is accepted, and a ticket is added, each from its mail', async ({
  unopened: app,
  deniz,
  turna,
}) => {
  const day = dayFromNow(3);
  const selin = { email: 'selin@mavikil.example' };
  const { id } = await deniz.post('/events', meetingOn(day, 'Sözleşme', selin));
  async function openMailWith(method, event) {
    const afternoon = { DTSTART: utcStamp(at(day, '15:00')), DURATION: 'PT1H', ...event };
    await turna.deliver(calendarMail(deniz.email, method, [afternoon]));
    const [mail] = await deniz.mailIn('inbox');
    await app.goto(`/app/posta/ileti/${mail.id}`);
  }

  await openMailWith('COUNTER', {
    UID: `${id}@${deniz.email.split('@')[1]}`,
    'ATTENDEE;PARTSTAT=TENTATIVE': `mailto:${selin.email}`,
  });
  await button(app, 'Kabul et').click();
  await expect(app.getByRole('group', { name: 'Sözleşme' })).toContainText('15:00 – 16:00');
  await expect.poll(() => eventsOf(deniz)).toMatchObject([{ start: at(day, '15:00') }]);

  await openMailWith('PUBLISH', { UID: 'ucus', SUMMARY: 'İzmir uçuşu' });
  await button(app, 'Takvime ekle').click();
  await expect(shown(app, '1 etkinlik eklendi')).toBeVisible();
});

test('an event of several days is named on each, and leaves the hours free to tap', async ({
  unopened: app,
  deniz,
}) => {
  await deniz.post('/events', {
    title: 'Fuar',
    start: at('2037-01-13', '09:00'),
    end: at('2037-01-15', '18:00'),
  });
  await app.goto('/app/takvim?day=2037-01-14');
  await expect(shown(app, 'Sal 09:00 – Per 18:00')).toBeInViewport();
  await button(app, /10:00, etkinlik ekle/).click();
  await field(app, 'Başlık').fill('Stant turu');
  await app.getByRole('switch', { name: 'Meşgul göster' }).click();
  await button(app, 'Kaydet').click();
  await expect
    .poll(async () => (await deniz.get('/events?from=2037-01-14&to=2037-01-15')).items)
    .toMatchObject([{ busy: null }, { title: 'Stant turu', busy: false }]);
});
