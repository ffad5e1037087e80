import { holdCalls } from '../support/heldCalls.js';
import { PHONES, test } from '../support/screenshots.js';
import { button, openTab, shown } from '../support/steps.js';

const hold = (target) => target.click({ delay: 600 });

test('a channel, its thread and its sheets', async ({ page, context, demo, enterAs, shoot }) => {
  await enterAs(demo.deniz);
  await openTab(page, 'Sohbet');
  await shoot('chat-list', button(page, /^operasyon/));
  await button(page, /^operasyon/).click();
  await shoot('chat-conversation', button(page, /^4 yanıt/));
  await hold(shown(page, 'Belge kuryede'));
  await shoot('chat-actions', button(page, 'Düzenle'));
  await button(page, 'Tüm emojiler').click();
  await shoot('chat-emoji', button(page, 'İfadeler'));
  await button(page, 'Kapat').click();
  await hold(button(page, '🙏 3 tepki'));
  await shoot('chat-reactors', shown(page, 'Tepki verenler'));
  await button(page, 'Kapat').click();
  await button(page, /^4 yanıt/).click();
  await page.getByRole('textbox', { name: 'Yanıt yazın' }).fill('Harika, eline sağlık');
  await shoot('chat-thread', shown(page, 'Kurye çıktı'));
  await button(page, 'Geri').click();
  await button(page, 'Sohbet ayrıntıları').click();
  await shoot('chat-details', shown(page, 'Kurucu'));
  await button(page, 'Geri').click();

  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Mesaj yazın' }).fill('Ben de yoldayım.');
  await page.keyboard.press('Enter');
  await page.keyboard.type('Sağ ol @e');
  await shoot('chat-offline-mention', shown(page, 'Sırada'));
});

test('searching, and starting a channel', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.deniz);
  await openTab(page, 'Sohbet');
  await page.getByRole('searchbox').fill('belge');
  await shoot('chat-search', shown(page, 'Menşe'), PHONES);
  await button(page, /Menşe/).click();
  await shoot('chat-found', button(page, /^4 yanıt/), PHONES);
  await button(page, 'Geri').click();
  await button(page, 'Yeni sohbet').click();
  await button(page, 'Yeni kanal').click();
  await page.getByLabel('Kanal adı').fill('mavi-kil-projesi');
  await page
    .getByLabel('Açıklama')
    .fill('Mavi Kil Seramik sevkiyatlarının planlanması ve günlük takibi.');
  for (const name of ['Can Yıldız', 'Elif Şahin'])
    await page.getByRole('checkbox', { name }).click();
  await shoot('chat-new-channel', shown(page, '2 kişi seçildi'));
});

test('no conversations, and one with no messages', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.nermin);
  await openTab(page, 'Sohbet');
  await shoot('chat-list-empty', shown(page, 'Henüz sohbet yok'));
  await button(page, 'Sohbet başlat').click();
  await button(page, 'Yeni doğrudan mesaj').click();
  await shoot('chat-new-direct', button(page, /^Kerem Uysal/));
  await button(page, /^Kerem Uysal/).click();
  await shoot('chat-empty', shown(page, 'İlk mesajı siz yazın.'));
});

test('a conversation that is loading, and failed', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.esra);
  const fail = await holdCalls(page, /channels\/.+\/messages/);
  await openTab(page, 'Sohbet');
  await button(page, /^genel/).click();
  await shoot('chat-loading', page.getByRole('progressbar'));
  fail();
  await shoot('chat-failed', shown(page, 'Yüklenemedi'));
});
