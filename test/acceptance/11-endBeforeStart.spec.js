import { dayFromNow, eventsOf, meetingOn, setHour } from '../support/calendar.js';
import { expect, test } from '../support/fixtures.js';
import { button, field, shown } from '../support/steps.js';

test('acceptance 11: an end before the start is refused; mended, the event invites everyone', async ({
  unopened: app,
  company,
  deniz,
  turna,
}) => {
  const day = dayFromNow(2);
  await company.admin.post('/events', meetingOn(day, 'Gizli'));
  await app.goto(`/app/takvim?day=${day}`);
  await button(app, /10:00, etkinlik ekle/).click();
  await field(app, 'Başlık').fill('Sevkiyat');
  await setHour(app, 'Bitiş saati', '09');
  await button(app, 'Kaydet').click();
  await expect(shown(app, 'Bitiş, başlangıçtan sonra olmalı')).toBeVisible();
  expect(await eventsOf(deniz)).toEqual([]);

  await setHour(app, 'Bitiş saati', '11');
  await expect(shown(app, 'Bitiş, başlangıçtan sonra olmalı')).toHaveCount(0);
  await field(app, 'Katılımcılar').fill(`${company.admin.email}, selin@mavikil.example,`);
  const colleague = app.getByRole('group', { name: 'Burak Öztürk' });
  await expect(colleague).toContainText('Meşgul');
  await button(app.getByRole('region', { name: 'Uygunluk' }), /09:00/).click();
  await expect(colleague).toContainText('Uygun');
  await button(app, 'Kaydet ve davet gönder').click();
  await expect(app.getByRole('heading', { name: 'Takvim' })).toBeVisible();
  await expect
    .poll(() => turna.catcher.mailsTo('selin@mavikil.example').at(-1)?.subject)
    .toBe('Davet: Sevkiyat');
});
