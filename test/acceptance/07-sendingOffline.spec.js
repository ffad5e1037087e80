import { onlyMailTo, writeMail } from '../support/compose.js';
import { expect, test } from '../support/fixtures.js';
import { button, shown, untilKept } from '../support/steps.js';

test('acceptance 7: mail sent offline waits, through a flickering connection, and then goes once', async ({
  app,
  context,
  turna,
  company,
}) => {
  const hans = `hans@kunde.${company.domain}`;
  await writeMail(app, { Kime: hans, Konu: 'Tünelden', İleti: 'Yoldayım.' });
  await untilKept(app, 'Gönderilenler');
  await context.setOffline(true);
  await button(app, 'Gönder').click();
  await button(app, '1 ileti gönderilmeyi bekliyor').click();
  await expect(button(app, /Tünelden.*Sırada/)).toBeVisible();

  await context.route('**/messages/send', (route) => route.abort());
  for (let flicker = 0; flicker < 5; flicker += 1) {
    await Promise.all([app.waitForRequest('**/messages/send'), context.setOffline(false)]);
    await context.setOffline(true);
  }
  await expect(button(app, /Tünelden.*Sırada/)).toBeVisible();

  await context.unroute('**/messages/send');
  await context.setOffline(false);
  await onlyMailTo(turna, hans);
  await expect(shown(app, 'Sırada')).toHaveCount(0);
  await expect(button(app, /^Gönderilenler/)).toBeVisible();
  await expect(button(app, /Tünelden/)).toHaveCount(1);
});
