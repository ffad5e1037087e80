import { fairInvitation, packingList } from './designedMail.js';
import { pdfSaying, priceList } from './files.js';

const days = (count) => Math.round(count * 24 * 60);

export const earlierMail = [
  {
    minutesAgo: days(0.8),
    from: 'mert',
    subject: 'Tuzla deposunda yıllık sayım',
    text: 'Deniz Bey merhaba,\n\nYıllık sayım cumartesi 08:00’de başlıyor. Fazla mesai listesini bu hafta onaylar mısınız?\n\nSaygılarımla,\nMert',
  },
  {
    minutesAgo: days(1.1),
    from: 'gokce',
    cc: ['elif'],
    subject: 'Sözleşmenin 7. maddesi',
    text: 'Merhaba,\n\nGecikme bedeline sözleşme tutarının yüzde 10’u kadar üst sınır koymayı öneriyorum. Mevcut metin bize sınırsız ceza yüklüyor. Notlarım ekte.\n\nİyi çalışmalar,\nGökçe',
    attachments: [
      { filename: 'Madde 7 notları.pdf', content: pdfSaying('Madde 7 - Gecikme bedeli') },
    ],
  },
  {
    minutesAgo: days(1.2),
    from: 'elif',
    to: ['deniz', 'ayse', 'emre'],
    subject: 'İzmir hattı fiyat listesi',
    text: 'Herkese merhaba,\n\nİzmir hattının yeni fiyatları gelecek ay yürürlüğe giriyor. Ortalama artış yüzde 8 oldu.\n\nSevgiler,\nElif',
    attachments: [{ filename: 'İzmir hattı.csv', content: priceList }],
  },
  {
    minutesAgo: days(2),
    from: 'zeynep',
    subject: 'Sürücü alımı: son görüşmeler',
    text: 'Deniz Bey merhaba,\n\nUzun yol sürücülüğü için üç aday son aşamaya kaldı. Adaylarla ilgili görüşünüzü paylaşır mısınız?\n\nİyi çalışmalar,\nZeynep',
    attachments: [{ filename: 'Özgeçmişler.pdf', content: pdfSaying('Adaylar') }],
  },
  {
    minutesAgo: days(2.2),
    from: 'burak',
    to: ['deniz', 'ayse', 'elif', 'can', 'irem', 'mert', 'gokce', 'zeynep', 'onur'],
    subject: 'Planlı sistem bakımı',
    text: 'Herkese merhaba,\n\nDepo yazılımı pazar günü 02:00 ile 04:00 arasında kapalı olacak. Posta ve sohbet bu bakımdan etkilenmeyecek.\n\nİyi çalışmalar,\nBurak',
  },
  {
    minutesAgo: days(3),
    from: 'FiloGöz <kampanya@filogoz.example>',
    subject: 'Araç takip sisteminde yüzde 30 indirim',
    text: 'Merhaba,\n\nAraç takip sistemimiz bu ay yüzde 30 indirimli. Ücretsiz deneme için hemen bizi arayın.\n\nhttps://filogoz.example/kampanya',
  },
  {
    minutesAgo: days(9),
    from: 'Hakan Erdem <hakan@erdemgumruk.example>',
    subject: 'Gümrük müşavirliği sözleşmesi',
    text: 'Deniz Bey merhaba,\n\nYeni dönem için vekâletname örneği ektedir. Ücretlerimiz aynı kalıyor.\n\nİyi çalışmalar,\nHakan Erdem',
    attachments: [{ filename: 'Vekâletname.pdf', content: pdfSaying('Vekaletname') }],
  },
  {
    minutesAgo: days(16),
    from: 'ayse',
    subject: 'Tuzla deposu kira artışı',
    text: 'Deniz selam,\n\nMal sahibiyle yüzde 22 artışta anlaştık. Kira sözleşmesi gelecek ay yenilenecek.\n\nSevgiler,\nAyşe',
  },
  { minutesAgo: days(2.4), from: 'Selin Koç <selin.koc@mavikil.example>', ...packingList },
  {
    minutesAgo: days(2.9),
    from: 'Lojistik Fuarı <duyuru@lojistikfuari.example>',
    ...fairInvitation('https://img.lojistikfuari.example'),
  },
];
