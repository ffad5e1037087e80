import { expect, test } from '../support/fixtures.js';
import { button } from '../support/steps.js';

test("acceptance 3: a request becomes a to-do with its person and tomorrow's date", async ({
  app,
  turna,
  deniz,
}) => {
  await turna.deliver({
    to: deniz.email,
    subject: 'Rapor',
    text: "Yarın 14:00'te raporu gönder, Ayşe",
  });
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
