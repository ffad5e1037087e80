import { expect, test } from '../support/fixtures.js';
import { button, loseServer, shown, untilKept } from '../support/steps.js';

const REQUEST = { subject: 'Rapor', text: "Yarın 14:00'te raporu gönder, Ayşe" };

async function dragSheetAway(page) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('heading').first().hover();
  await page.mouse.down();
  await page.mouse.move(150, page.viewportSize().height - 1, { steps: 40 });
  await page.mouse.up();
  await expect(sheet).toBeHidden();
}

test('Yenile takes in new mail, three times a day', async ({ app, turna, deniz }) => {
  await turna.deliver({ to: deniz.email, ...REQUEST });
  await expect(shown(app, '· 1 e-posta')).toBeVisible();
  await turna.deliver({ to: deniz.email, subject: 'Bilgi', text: 'Araçlar yola çıktı.' });
  await expect(shown(app, 'Özetten sonra 1 yeni e-posta geldi')).toBeVisible();
  for (const left of [3, 2, 1]) await button(app, `Yenile, ${left} hak`).click();
  await expect(button(app, 'Yenile, 0 hak')).toBeDisabled();
  await expect(shown(app, '· 2 e-posta')).toBeVisible();
});

test('a priority set by hand outlives a second analysis, and can hold for the sender', async ({
  app,
  turna,
  company,
  deniz,
}) => {
  const bulletin = (subject) =>
    turna.deliver({
      from: 'Liman Bülteni <bulten@liman.example>',
      to: deniz.email,
      subject,
      text: 'Bu haftanın haberleri ve indirimleri bültenimizde.',
      headers: { 'List-Unsubscribe': '<https://liman.example/ayril>' },
    });
  const newest = async () => (await deniz.mailIn('inbox'))[0];
  await bulletin('Ocak bülteni');
  await expect(shown(app, '· 1 e-posta')).toBeVisible();
  await bulletin('Şubat bülteni');
  await button(app, /^Yenile/).click();
  await expect(shown(app, '· 2 e-posta')).toBeVisible();
  await app.getByRole('link', { name: /Liman Bülteni/ }).click();
  await button(app, 'Şubat bülteni').click();

  await button(app, 'Öncelik: Bekleyebilir').click();
  await button(app, 'Önemli').click();
  await button(app, 'Bu gönderen için her zaman').click();
  await expect.poll(newest).toMatchObject({ priorityManual: true });
  await company.sql(`UPDATE messages SET ai_status = 'failed'`);
  await deniz.get(`/messages/${(await newest()).id}`);
  await expect.poll(newest).toMatchObject({ aiStatus: 'done', priority: 'important' });
  await button(app, 'Öncelik: Önemli').click();
  await expect(app.getByRole('switch', { name: 'Bu gönderen için her zaman' })).toBeChecked();

  await expect.poll(async () => (await deniz.get('/sender-rules')).items).toHaveLength(1);
  await bulletin('Mart bülteni');
  await expect.poll(newest).toMatchObject({ aiStatus: 'done', priority: 'important' });
});

test('to-dos are added, edited and dismissed offline, across a restart', async ({
  app,
  context,
  deniz,
}) => {
  await expect(shown(app, 'Bekleyen iş yok')).toBeVisible();
  const comeBack = await loseServer(context);
  const words = app.getByRole('textbox', { name: 'Yapılacak iş' });
  await button(app, 'İş ekle').click();
  await button(app, 'Kaydet').click();
  await expect(shown(app, 'Yapılacak işi yazın')).toBeVisible();
  await words.fill('Kaskoyu yenile');
  await button(app, 'Kapat').click();
  await button(app, 'İş ekle').click();
  await dragSheetAway(app);
  await button(app, 'İş ekle').click();
  await expect(words).toHaveValue('Kaskoyu yenile');
  await app.getByRole('radio', { name: 'Yarın' }).click();
  await app.getByRole('textbox', { name: 'İlgili kişiler' }).fill('Onur, Ayşe,');
  await button(app, 'Kaydet').click();

  await button(app, /Kaskoyu yenile/).click();
  await words.fill('Poliçeyi yenile');
  await words.press('Enter');
  await expect(words).toBeHidden();
  await untilKept(app, 'outbox', 'Poliçeyi yenile');
  await app.reload();
  await button(app, /Poliçeyi yenile/).click();
  await button(app, 'Listeden kaldır').click();
  await expect(shown(app, 'Bekleyen iş yok')).toBeVisible();
  await button(app, 'Geri al').click();
  await app.getByRole('checkbox', { name: 'Poliçeyi yenile' }).click();

  comeBack();
  await expect
    .poll(async () => (await deniz.get('/today')).todos)
    .toMatchObject([{ text: 'Poliçeyi yenile', people: ['Onur', 'Ayşe'], done: true }]);
  await expect(app.getByRole('group', { name: 'Poliçeyi yenile' })).toContainText('Yarın');
});

test('a look-alike sender is flagged on Bugün and on the mail; a real question awaits an answer', async ({
  app,
  turna,
  deniz,
}) => {
  const to = deniz.email;
  await turna.deliver({ to, subject: 'Teklif', text: 'Teklifi yarın onaylayabilir misiniz?' });
  await turna.deliver({ to, from: 'Selin Koç <selin@maviki1.example>', text: 'IBAN değişti.' });

  const waiting = app.getByRole('region', { name: 'Yanıt bekleyenler' });
  await button(waiting, 'Teklif, kaldır').click();
  await expect(waiting).toBeHidden();

  const alerts = app.getByRole('region', { name: 'Şüpheli e-postalar' });
  await alerts.getByRole('link', { name: /selin@maviki1.example/ }).click();
  const warning = app.getByRole('alert').filter({ hasText: 'Bu ileti sahte olabilir' });
  await expect(warning).toContainText('selin@maviki1.example');
  await expect(warning).toContainText('selin@mavikil.example');
  await button(app, 'Göndereni doğruladım').click();
  await button(app, 'Uyarıyı kaldır').click();
  await expect(warning).toBeHidden();
  await button(app, 'Geri').click();
  await expect(alerts).toBeHidden();
  await expect.poll(async () => (await deniz.mailIn('inbox'))[0].warnings).toEqual([]);
});
