import { pdfSaying, priceList } from './files.js';

const DAY_MINUTES = 24 * 60;

export const KEREM = { name: 'Kerem Işık', email: 'kerem@isiktekstil.example' };

/** Deniz's question, which the first two mails below answer. */
export const ownQuestion = {
  minutesAgo: 5.1 * DAY_MINUTES,
  internetId: '<hamburg-yuklemesi@poyraz.example>',
  subject: 'Hamburg yüklemesi',
  bodyText:
    'Kerem Bey merhaba,\n\nHamburg yüklemesi için iki tır ayırdık. Palet sayısını ve brüt ağırlığı paylaşabilir misiniz?\n\nSaygılarımla,\nDeniz Aksoy',
};

const inThread = { from: `${KEREM.name} <${KEREM.email}>`, references: ownQuestion.internetId };

export const filedMail = [
  {
    ...inThread,
    minutesAgo: 4.9 * DAY_MINUTES,
    subject: 'Ynt: Hamburg yüklemesi',
    text: 'Deniz Bey merhaba,\n\nYük 58 palet, brüt 31.400 kg. Çeki listesi ektedir.\n\nİyi çalışmalar,\nKerem Işık\nIşık Tekstil',
    attachments: [{ filename: 'Çeki listesi.pdf', content: pdfSaying('58 palet, 31.400 kg') }],
  },
  {
    ...inThread,
    minutesAgo: 1.6 * DAY_MINUTES,
    subject: 'Ynt: Hamburg yüklemesi (güncel)',
    text: 'Deniz Bey merhaba,\n\nAlıcı siparişi artırdı, yük 64 palete çıktı. İki tırın yeterli olacağını teyit eder misiniz?\n\nİyi çalışmalar,\nKerem Işık\nIşık Tekstil',
  },
  {
    minutesAgo: 4 * DAY_MINUTES,
    from: 'elif',
    subject: 'Mavi Kil için güncel teklif',
    text: 'Deniz selam,\n\nMavi Kil’e sefer başına 18.500 TL teklif ettik. Taslak sözleşmeyi de ekte bulabilirsin.\n\nSevgiler,\nElif',
    attachments: [{ filename: 'Teklif.csv', content: priceList }],
  },
  {
    minutesAgo: 12 * DAY_MINUTES,
    from: 'Körfez Akaryakıt <fatura@korfezakaryakit.example>',
    subject: 'Yakıt faturanız: KAF-004218',
    text: 'Sayın müşterimiz,\n\nKAF-004218 numaralı 412.860 TL tutarındaki faturanız hesabınızdan tahsil edilmiştir.\n\nKörfez Akaryakıt',
    attachments: [{ filename: 'KAF-004218.pdf', content: pdfSaying('Fatura KAF-004218') }],
  },
  {
    minutesAgo: 21 * DAY_MINUTES,
    from: 'burak',
    subject: 'Bakım sözleşmesi teklifleri',
    text: 'Merhaba,\n\nÜç firmanın teklifini tabloda karşılaştırdım. En uygun fiyatı Anadolu Servis verdi.\n\nBurak',
    attachments: [{ filename: 'Karşılaştırma.csv', content: priceList }],
  },
  {
    minutesAgo: 0.6 * DAY_MINUTES,
    from: 'Kargo Bildirim <teslimat@kargo-takip.example>',
    subject: 'Paketiniz gümrükte bekliyor!',
    headers: { 'X-Spam-Flag': 'YES' },
    text: 'Değerli müşteri,\n\nPaketinizin iade edilmemesi için 24 saat içinde 49,90 TL ödeyin:\nhttps://kargo-takip.example/odeme',
  },
];

/** Where Deniz has filed mail, by subject. */
export const filing = {
  Müşteriler: ['Mavi Kil için güncel teklif', 'Ynt: Hamburg yüklemesi'],
  Tedarik: ['Bakım sözleşmesi teklifleri', 'Yakıt faturanız: KAF-004218'],
  Arşiv: ['Gümrük müşavirliği sözleşmesi', 'Tuzla deposu kira artışı'],
};

export const starred = ['Sözleşmenin 7. maddesi', 'Ynt: Hamburg yüklemesi (güncel)'];
