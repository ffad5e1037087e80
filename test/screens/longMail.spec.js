import { openFolder } from '../support/mail.js';
import { test } from '../support/screenshots.js';
import { button, field, openTab, shown } from '../support/steps.js';

const SENDER =
  '"Prof. Dr. Şerafettin Abdülkadir Küçükçekmecelioğlu" <serafettin.kucukcekmecelioglu@afyonkarahisarmermercilik.example>';
const SUBJECT =
  'Ynt: İlt: Kahramanmaraş–Afyonkarahisar hattı dördüncü çeyrek taşımacılık sözleşmesinin gözden geçirilmesi hakkında';
const FOLDER = 'Uluslararası taşımacılık sözleşmeleri';
const FILES = [
  'Kahramanmaraş_Afyonkarahisar_taşımacılık_sözleşmesi_imzalı_son.pdf',
  'Ek 2.xlsx',
  'Not.txt',
];

test('long names everywhere', async ({ page, turna, company, enterAs, shoot }) => {
  const user = await company.addUser('Abdurrahman Büyükkaragözoğlu', {
    title: 'Uluslararası Taşımacılık ve Gümrükleme Operasyonları Müdür Yardımcısı',
  });
  await user.post('/folders', { name: FOLDER });
  await turna.deliver({
    from: SENDER,
    to: user.email,
    cc: ['Gülsüm Nurşen Çağlayangil <gulsum@mavikil.example>', company.admin.email],
    subject: SUBJECT,
    text: 'Abdurrahman Bey,\n\nGümrük müşavirliğinden gelen düzeltilmiş beyannameleri yarın 14:00’e kadar gönderir misiniz?',
    attachments: FILES.map((filename) => ({ filename, content: 'içerik' })),
  });
  await enterAs(user);
  await shoot('long-today', page.getByRole('checkbox'));
  await button(page, 'Ayarlar').click();
  await shoot('long-settings', shown(page, 'Bildirimler'));
  await button(page, 'Geri').click();

  await openTab(page, 'Posta');
  await shoot('long-list', button(page, /Şerafettin/));
  await button(page, /Şerafettin/).click();
  await shoot('long-message', shown(page, 'Ek 2.xlsx'));
  await button(page, /^Öncelik/).click();
  await button(page, 'Bekleyebilir').click();
  await button(page, /Gönderen ve alıcılar/).click();
  await shoot('long-recipients', shown(page, 'Kimden'));
  await button(page, 'Tümünü yanıtla').click();
  await field(page, 'İleti').fill('Yarın gönderiyorum.');
  await shoot('long-compose', field(page, 'Konu'));
  await button(page, 'Kapat').click();
  await button(page, 'Geri').click();
  await openFolder(page, FOLDER);
  await shoot('long-folder', shown(page, 'Bu klasör boş'));
});
