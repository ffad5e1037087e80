import { fairInvitation, packingList } from '@turna/dev/demo/designedMail';
import { startSenderSite } from '@turna/dev/standIns/senderSite';
import { openNewest } from '../support/mail.js';
import { PHONES, test } from '../support/screenshots.js';
import { button, shown } from '../support/steps.js';

test('designed mail, its trackers and Gizlilik', async ({ page, turna, deniz, enterAs, shoot }) => {
  const site = await startSenderSite();
  const dialog = page.getByRole('dialog');
  async function shootDialog(name) {
    await shoot(name, dialog, PHONES);
    await button(dialog, 'Kapat').click();
  }
  await enterAs(deniz);

  await turna.deliver({ ...fairInvitation(site.url), to: deniz.email });
  const body = await openNewest(page, deniz);
  await shoot('body-blocked', body.getByText('Fuar salonu'));
  await button(page, 'Görselleri göster').click();
  await body.getByText('Fuar salonu').waitFor({ state: 'hidden' });
  await shoot('body-shown', body.getByAltText('Fuar salonu'));
  await site.stop();
  await button(page, /izleyici engellendi/).click();
  await shootDialog('body-trackers');
  await body.getByRole('link', { name: /^www/ }).click();
  await shootDialog('body-link-question');

  await turna.deliver({ ...packingList, to: deniz.email });
  await openNewest(page, deniz);
  await shoot('body-table', body.getByText('P-102'));
  await body.getByAltText('Mozaik deseni').click();
  await shootDialog('body-viewer');

  await page.goto('/app/');
  await button(page, 'Ayarlar').click();
  await button(page, 'Gizlilik').click();
  await shoot('privacy', shown(page, 'SendGrid'));
});
