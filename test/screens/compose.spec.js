import { attach, writeMail } from '../support/compose.js';
import { openFolder } from '../support/mail.js';
import { PHONES, test } from '../support/screenshots.js';
import { button, field, openTab, shown } from '../support/steps.js';

const megabytes = (count) => Buffer.alloc(count * 1024 * 1024);

test('answering', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.deniz);
  await openTab(page, 'Posta');
  await button(page, /2027 taşıma sözleşmesi|Selin Koç/)
    .first()
    .click();
  await shoot('reply-bar', button(page, 'Taslak öner'));
  await button(page, 'Taslak öner').click();
  await shoot('reply-drafts', button(page, /^Kısa: /));
  await button(page, /^Kısa: /).click();
  await attach(page, { 'Sevkiyat.pdf': megabytes(3.125), 'Rampa.jpg': megabytes(2.25) });
  await button(page, 'Bilgi alanını aç').click();
  await page.keyboard.type('elif\ng', { delay: 50 });
  await shoot('compose-reply', button(page, /^Gökçe Tunç/));
});

test('mail that cannot go', async ({ page, context, turna, demo, enterAs, shoot }) => {
  await enterAs(demo.ayse);
  await writeMail(page);
  await shoot('compose-new', field(page, 'Kime'));
  await field(page, 'Kime').fill('hans@kunde, muhasebe@mavikil.example,');
  await field(page, 'Konu').fill('Aralık mutabakatı');
  await button(page, 'Gönder').click();
  await attach(page, {
    'Taranmış faturalar ve irsaliyeler (Aralık, düzeltilmiş).pdf': megabytes(26),
  });
  await shoot('compose-errors', shown(page, 'Sınırı aşıyor'));

  turna.catcher.refusals.set('muhasebe@mavikil.example', 550);
  await button(page, /^hans@kunde, kaldır/).click();
  await button(page, /\.pdf, kaldır/).click();
  await context.setOffline(true);
  await button(page, 'Gönder').click();
  await openFolder(page, 'Gönderilenler');
  await shoot('unsent-queued', shown(page, 'Sırada'), PHONES);
  await context.setOffline(false);
  await shoot('unsent-strip', button(page, '1 ileti gönderilemedi'), PHONES);
  await button(page, '1 ileti gönderilemedi').click();
  await shoot('unsent-failed', button(page, 'Tekrar dene'), PHONES);
  await button(page, /Aralık mutabakatı/).click();
  await shoot('compose-failed', page.getByRole('alert'));
});

test('out of office', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.elif);
  await button(page, 'Ayarlar').click();
  await button(page, 'Ofis dışındayım').click();
  await page.getByRole('switch', { name: 'Otomatik yanıt gönder' }).click();
  await field(page, 'Yanıt metni').fill('Fuardayım; pazartesi dönüyorum.');
  await shoot('out-of-office', field(page, 'Yanıt metni'));
  await button(page, /^Son gün/).click();
  await shoot('out-of-office-day', button(page, 'Ben kapatana kadar'), PHONES);
  await button(page, 'Ben kapatana kadar').click();
  await button(page, 'Kaydet').click();
  await shoot('out-of-office-on', button(page, 'Ofis dışındayım').getByText('Açık'), PHONES);
});
