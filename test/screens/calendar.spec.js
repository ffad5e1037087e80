import { isoOf } from '@turna/common/calendar/times';
import { calendarMail, utcStamp } from '@turna/dev/harness/invitations';
import { createEvent } from '@turna/server/services/calendar/organising';
import { holdCalls } from '../support/heldCalls.js';
import { test } from '../support/screenshots.js';
import { button, openTab, shown } from '../support/steps.js';

test('day, week, event and editor', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.deniz);
  await button(page, /davet yanıtınızı bekliyor/).click();
  await button(page, 'Katıl').first().scrollIntoViewIfNeeded();
  await shoot('calendar-on-today', button(page, 'Katıl'));
  await openTab(page, 'Takvim');
  await page.getByRole('radio', { name: 'Gün' }).click();
  await shoot('calendar-day', button(page, /^Sevkiyat planlama/));
  await button(page, /^Mavi Kil sözleşme/).click();
  await button(page, 'Katıl').click();
  await shoot('calendar-event', shown(page, 'Yanıtınız düzenleyene iletildi'));
  await button(page, 'Geri').click();
  await button(page, /^Sevkiyat planlama/).click();
  await shoot('calendar-own-event', button(page, 'Düzenle'));
  await button(page, 'Geri').click();

  await button(page, /14:00, etkinlik ekle/).press('Enter');
  await page.getByRole('textbox', { name: 'Başlık' }).fill('İlk sevkiyat hazırlığı');
  await page
    .getByRole('textbox', { name: 'Katılımcılar' })
    .fill(`${demo.mert.email}, ${demo.irem.email}, selin.koc@mavikil.example,`);
  await shoot('calendar-editor', shown(page, 'Herkese uyan ilk saatler'));
  await page.getByRole('textbox', { name: 'Notlar' }).fill('Palet ölçülerini konuşacağız.');
  await shoot('calendar-availability', shown(page, 'Herkese uyan ilk saatler'));
  await button(page, /^Başlangıç tarihi/).click();
  await shoot('calendar-date', button(page, 'Sonraki ay'));
  await page.keyboard.press('Escape');
  await button(page, /^Başlangıç saati/).click();
  await shoot('calendar-time', button(page, 'Tamam'));

  await page.goto('/app/takvim?view=week');
  await button(page, 'Önceki hafta').click();
  await shoot('calendar-week', button(page, /^Haftalık plan/));
  await button(page, 'Bugün').click();
  await button(page, 'Sonraki hafta').click();
  await page.context().setOffline(true);
  await shoot('calendar-offline', shown(page, 'Çevrimdışısınız'));
});

test('an invitation in a mail', async ({ page, turna, demo, enterAs, shoot }) => {
  const event = {
    UID: 'bayi',
    SUMMARY: 'Bayi buluşması',
    LOCATION: 'Kütahya',
    DTSTART: utcStamp(Date.now() + 2e8),
    DURATION: 'PT2H',
  };
  const { orgId, userId, email } = demo.onur;
  async function openMailWith(method, lines) {
    await turna.deliver(calendarMail(email, method, [{ ...event, ...lines }]));
    const { messageId } = await turna.context.db.inSpace(orgId, (space) =>
      space.row(
        'SELECT message_id FROM calendar_mails WHERE user_id = $1 ORDER BY arrival_no DESC',
        [userId],
      ),
    );
    await page.goto(`/app/posta/ileti/${messageId}`);
  }

  await enterAs(demo.onur);
  await openMailWith('REQUEST');
  await shoot('calendar-in-mail', button(page, 'Katıl'));
  await openMailWith('PUBLISH', { UID: 'bilet' });
  await shoot('calendar-ticket', button(page, 'Takvime ekle'));

  const selin = { email: 'selin@mavikil.example' };
  const { id } = await createEvent(turna.context, demo.onur, {
    title: event.SUMMARY,
    start: isoOf(Date.now() + 1e8),
    end: isoOf(Date.now() + 1.1e8),
    attendees: [selin],
  });
  await openMailWith('COUNTER', {
    UID: `${id}@${email.split('@')[1]}`,
    ATTENDEE: `mailto:${selin.email}`,
  });
  await shoot('calendar-proposal', button(page, 'Kabul et'));
});

test('a calendar that is loading, and failed', async ({ page, demo, enterAs, shoot }) => {
  const fail = await holdCalls(page, /\/events\b/);
  await enterAs(demo.esra);
  await openTab(page, 'Takvim');
  await shoot('calendar-loading', page.getByRole('progressbar'));
  fail();
  await shoot('calendar-failed', shown(page, 'Yüklenemedi'));
});
