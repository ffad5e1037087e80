import { dayFromNow, eventsOf, meetingOn } from '../support/calendar.js';
import { expect, test } from '../support/fixtures.js';
import { button, shown } from '../support/steps.js';

test('acceptance 10: an invitee taps Katıl, and the organiser sees it', async ({
  unopened: app,
  company,
  deniz,
  openAs,
}) => {
  const day = dayFromNow(1);
  const { id } = await company.admin.post('/events', meetingOn(day, 'Bütçe', deniz));
  const organiser = await openAs(company.admin, { at: `takvim/etkinlik/${id}` });
  const row = organiser.getByRole('group', { name: 'Deniz Aksoy' });
  await expect(row).toContainText('Yanıt bekleniyor');

  await app.goto(`/app/takvim?day=${day}`);
  await button(app, 'Bütçe, 10:00 – 11:00, Yanıtınız bekleniyor').click();
  await button(app, 'Katıl').click();
  await expect(shown(app, 'Yanıtınız düzenleyene iletildi')).toBeVisible();
  await expect(button(app, 'Düzenle')).toHaveCount(0);
  await expect(row).toContainText('Katılıyor');
  expect(await eventsOf(deniz)).toMatchObject([{ response: 'accepted' }]);
});
