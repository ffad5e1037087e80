import { expect, test } from '../support/fixtures.js';
import { button, shown } from '../support/steps.js';

const REQUEST = { subject: 'Rapor', text: "Yarın 14:00'te raporu gönder, Ayşe" };

test('acceptance 2: an empty inbox gives the empty summary and no to-dos', async ({ app }) => {
  await expect(shown(app, 'Bugün özetlenecek e-posta yok')).toBeVisible();
  await expect(shown(app, 'Bekleyen iş yok')).toBeVisible();
  await expect(app.getByRole('checkbox')).toHaveCount(0);
});

test("acceptance 3: a request becomes a to-do with its person and tomorrow's date", async ({
  app,
  turna,
  deniz,
}) => {
  await turna.deliver({ to: deniz.email, ...REQUEST });
  const todo = app.getByRole('group', { name: /raporu.* gönder/i });
  await expect(todo.getByText('Ayşe', { exact: true })).toBeVisible();
  await expect(todo.getByText('Yarın', { exact: true })).toBeVisible();
  await expect(todo).toContainText('14:00');
  await expect(app.getByRole('region', { name: 'Günün özeti' })).toContainText('Selin Koç');

  await todo.getByRole('checkbox').click();
  await expect.poll(async () => (await deniz.get('/today')).todos[0].done).toBe(true);
  await button(todo, 'İlgili e-postayı aç').click();
  await expect(button(app, 'Öncelik: Önemli')).toBeVisible();
});

test('Yenile takes in new mail, three times a day', async ({ app, turna, deniz }) => {
  await turna.deliver({ to: deniz.email, ...REQUEST });
  await expect(shown(app, '· 1 e-posta')).toBeVisible();
  await turna.deliver({ to: deniz.email, subject: 'Bilgi', text: 'Araçlar yola çıktı.' });
  for (const left of [3, 2, 1]) await button(app, `Yenile, ${left} hak`).click();
  await expect(button(app, 'Yenile, 0 hak')).toBeDisabled();
  await expect(shown(app, '· 2 e-posta')).toBeVisible();
});
