import { packingList } from '@turna/dev/demo/designedMail';
import { expect, test } from '../support/fixtures.js';
import { deliverAll, openDelivered } from '../support/mail.js';
import { DESKTOP } from '../support/panel.js';
import { button, choose, field, openTab, shown } from '../support/steps.js';

const UPRIGHT = { width: 820, height: 1180 };

test('turning a tablet keeps sheets open, and all that was typed', async ({
  app,
  turna,
  deniz,
}) => {
  async function typeAndTurn(input, text) {
    await input.fill(text);
    await app.setViewportSize(DESKTOP);
    await expect(button(app, 'Ayarlar')).toBeVisible();
    await app.setViewportSize(UPRIGHT);
    await expect(button(app, 'Ayarlar')).toBeHidden();
    await expect(input).toHaveValue(text);
    await expect(input).toBeFocused();
  }

  await deliverAll(turna, deniz, ['Teklif']);
  await openTab(app, 'Kişiler');
  await typeAndTurn(app.getByRole('searchbox'), 'burak');

  await openTab(app, 'Posta');
  await button(app, /klasör değiştir/).click();
  await choose(app, 'Yeni klasör');
  await typeAndTurn(field(app, 'Klasör adı'), 'Teklifler');
  await choose(app, 'Kapat');

  await button(app, /Selin Koç.*Teklif/).click();
  await button(app, 'Klasöre taşı').click();
  await choose(app, 'Yeni klasör');
  await typeAndTurn(field(app, 'Klasör adı'), 'Müşteriler');
});

test('a mail is opened, answered and ticked off by keyboard alone', async ({
  app,
  turna,
  deniz,
}) => {
  await app.setViewportSize(DESKTOP);
  await deliverAll(turna, deniz, ['Teklif']);
  await app.getByRole('link', { name: /Selin Koç.*Teklif/ }).press('Enter');
  await expect(shown(app, 'gönderir misiniz?')).toBeVisible();
  await expect(button(app, 'Yanıtla')).toBeVisible();
  await app.keyboard.press('r');
  await field(app, 'İleti').fill('Ekte.');
  await app.keyboard.press('Control+Enter');
  await expect(shown(app, 'İleti gönderildi')).toBeVisible();
  await expect
    .poll(() => deniz.mailIn('sent'))
    .toMatchObject([{ subject: 'Ynt: Teklif', state: 'sent' }]);

  await app.keyboard.press('Escape');
  await app.getByRole('checkbox').press('Space');
  await expect(app.getByRole('checkbox')).toBeChecked();
});

test('screens have addresses that back, forward, a reload and a second tab follow', async ({
  app,
  context,
  turna,
  deniz,
}) => {
  const heading = (page, name) => page.getByRole('heading', { name });
  await app.setViewportSize(DESKTOP);
  await deliverAll(turna, deniz, ['Teklif']);
  await openTab(app, 'Posta');
  await button(app, /Selin Koç.*Teklif/).click();
  await expect(app).toHaveURL(/\/app\/posta\/ileti\//);

  const second = await context.newPage();
  await second.goto(app.url());
  await expect(heading(second, 'Teklif')).toBeVisible();

  await app.goBack();
  await expect(shown(app, 'Okumak için bir ileti seçin')).toBeVisible();
  await expect(app).toHaveTitle('Posta · Turna');
  await app.goBack();
  await expect(heading(app, 'Yapılacaklar')).toBeVisible();
  await app.goForward();
  await expect(app).toHaveTitle('Posta · Turna');
  await app.goForward();
  await expect(heading(app, 'Teklif')).toBeVisible();
  await app.reload();
  await button(app, 'Yıldız ekle').click();
  await expect(button(second, 'Yıldızı kaldır')).toBeVisible();
});

test('Back leads from an open mail to the tab before it, and leaves no picture over that', async ({
  unopened: app,
  turna,
  deniz,
}) => {
  await app.setViewportSize(DESKTOP);
  const body = await openDelivered(app, turna, deniz, packingList);
  await openTab(app, 'Takvim');
  await expect(app).toHaveURL(/takvim/);
  await openTab(app, 'Posta');
  await body.getByAltText('Mozaik deseni').click();
  await expect(app.getByRole('dialog')).toBeVisible();
  await app.goBack();
  await expect(app.getByRole('dialog')).toHaveCount(0);
  await expect(app).toHaveTitle('Takvim · Turna');
  await app.goBack();
  await expect(app).toHaveTitle('İleti · Turna');
});

test('Takvim lists its keys, and follows them', async ({ unopened: app }) => {
  await app.goto('/app/takvim?day=2030-03-01');
  await button(app, 'Önceki gün').click();
  await expect(app).toHaveURL(/day=2030-02-28/);
  await app.keyboard.press('?');
  await expect(app.getByRole('dialog')).toContainText('Bugüne dön');
  await choose(app, 'Kapat');
  await expect(app.getByRole('dialog')).toHaveCount(0);
  await app.keyboard.press('j');
  await expect(app).toHaveURL(/day=2030-03-01/);
  await app.keyboard.press('c');
  await expect(field(app, 'Başlık')).toHaveValue('');
});
