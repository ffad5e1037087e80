import { mailWithFile, mboxOf, oldMail } from '@turna/dev/harness/imports';
import { calendarText, utcStamp } from '@turna/dev/harness/invitations';
import { expect, test } from '../support/fixtures.js';
import { chooseFile, openImports, pasteAccounts } from '../support/imports.js';
import { DESKTOP } from '../support/panel.js';
import { button, openTab, shown } from '../support/steps.js';

test.use({ viewport: DESKTOP });

test('an administrator brings mail and a calendar over, and the user reads the mail', async ({
  page,
  turna,
  company,
  deniz,
  openAs,
}) => {
  const drawer = await openImports(page, turna, company.admin, 'Deniz Aksoy');
  await drawer.getByLabel('IMAP sunucusu').fill('127.0.0.1');
  await drawer.getByLabel('Bağlantı noktası').fill(String(turna.inboundPort));
  await drawer.getByLabel('Eski hesabın şifresi').fill('eski');
  await button(drawer, 'Aktarımı başlat').click();
  await expect(drawer.getByText('Bu bir iç ağ adresi')).toBeVisible();

  await chooseFile(drawer, 'mbox', 'yedek.pst', '!BDN');
  await expect(drawer.getByLabel('yedek.pst')).toContainText('mbox dosyası değil');

  const scan = mailWithFile('Tarama', Buffer.from('%PDF'));
  const offer = oldMail('Eski teklif', { body: 'Fiyatlarımız değişmedi.' });
  await chooseFile(drawer, 'mbox', 'Inbox.mbox', mboxOf(scan, offer));
  await expect(drawer.getByLabel('Inbox.mbox')).toContainText(/Tamamlandı.*2 ileti aktarıldı/);

  const meeting = { UID: '1', SUMMARY: 'Bütçe', DTSTART: utcStamp(Date.now()), DURATION: 'PT1H' };
  await chooseFile(drawer, 'Takvim', 'takvim.ics', calendarText('PUBLISH', [meeting]));
  await expect(drawer.getByText('1 etkinlik aktarıldı')).toBeVisible();
  await button(drawer, 'Kapat').click();
  await expect(page.getByRole('row', { name: /Deniz Aksoy/ })).toContainText('Tamamlandı');

  const lines = [`yok@${company.domain};eski`, `${deniz.email};eski`];
  const many = await pasteAccounts(page, turna, lines);
  await expect(many).toContainText(/Bu bir iç ağ adresi.*bu adresin posta kutusu yok/s);
  await expect(many.getByLabel('Adresler ve eski şifreler')).toHaveValue(lines.join('\n'));

  const app = await openAs(deniz);
  await openTab(app, 'Posta');
  await shown(app, 'Diğer').click();
  await button(app, /Eski teklif/).click();
  await expect(app.getByRole('heading', { name: 'Eski teklif' })).toBeVisible();
  await expect(shown(app, 'Fiyatlarımız değişmedi.').last()).toBeVisible();
});
