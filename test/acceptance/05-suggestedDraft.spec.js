import { onlyMailTo } from '../support/compose.js';
import { expect, test } from '../support/fixtures.js';
import { openDelivered } from '../support/mail.js';
import { button, field } from '../support/steps.js';

test('acceptance 5: a suggested draft opens in Compose, and only Gönder sends it', async ({
  unopened: app,
  turna,
  company,
  deniz,
}) => {
  const buyer = `buyer@kunde.${company.domain}`;
  await openDelivered(app, turna, deniz, {
    replyTo: buyer,
    subject: 'Taşıma sözleşmesi',
    text: 'Merhaba Deniz Bey,\n\nİmzalı sözleşmeyi yarın iletir misiniz?',
  });
  await button(app, 'Taslak öner').click();
  await button(app, /^Kısa: /).click();

  await expect(field(app, 'Konu')).toHaveValue('Ynt: Taşıma sözleşmesi');
  await expect(field(app, 'İleti')).toHaveValue(/Merhaba|Sayın/);
  const suggested = await field(app, 'İleti').inputValue();
  await button(app, 'Bilgi alanını aç').click();
  await app.keyboard.type('ozt');
  await button(app, /^Burak Öztürk, burak/).click();
  expect(await deniz.mailIn('sent')).toEqual([]);

  await button(app, 'Gönder').click();
  const mail = await onlyMailTo(turna, buyer);
  expect(mail.text).toContain(suggested);
  expect(mail.text).toMatch(/\n-- \nDeniz Aksoy.*\n> İmzalı sözleşmeyi/s);
  expect(await company.admin.mailIn('inbox')).toHaveLength(1);
});
