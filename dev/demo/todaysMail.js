import { addDays, DEFAULT_TIME_ZONE, inZone } from '@turna/common/days';
import { formatDay } from '@turna/common/format';
import { pdfSaying, priceList } from './files.js';

const SPAN_MINUTES = 8 * 60;

function mailOf(today) {
  const inDays = (count) => formatDay(addDays(today, count), 'd MMMM');
  const year = today.slice(0, 4);

  return [
    {
      minutesAgo: 29,
      from: 'Selin Koç <selin.koc@mavikil.example>',
      cc: ['elif'],
      subject: `${year} taşıma sözleşmesi`,
      html: `<p>Merhaba Deniz Bey,</p>
        <p>Teklifiniz yönetim kurulumuzca onaylandı. Sözleşmenin son hâli ve fiyat listesi ektedir.</p>
        <p>İmzalı sözleşmeyi yarın 17:00’ye kadar gönderebilir misiniz? İlk sevkiyatı ${inDays(11)} tarihinde başlatmak istiyoruz.</p>
        <p>Saygılarımla,<br>Selin Koç · Mavi Kil Seramik</p>
        <img src="https://mavikil.example/logo.png" alt="Mavi Kil Seramik logosu" width="200" height="60">`,
      attachments: [
        {
          filename: 'Sözleşme.pdf',
          content: pdfSaying(`Mavi Kil Seramik - Poyraz Lojistik ${year}`),
        },
        { filename: 'Fiyatlar.csv', content: priceList },
      ],
    },
    {
      minutesAgo: 54,
      from: 'Hakan Erdem <hakan@erdemgumruk.example>',
      cc: ['can'],
      subject: 'Ambarlı: eksik menşe belgesi',
      text: 'Deniz Bey merhaba,\n\nAmbarlı’daki iki konteyner eksik belge yüzünden bekliyor. Menşe belgesini bugün gümrüğe iletmenizi rica ederim. Aksi hâlde konteyner başına günlük 4.200 TL ardiye işleyecek.\n\nİyi çalışmalar,\nHakan Erdem\nErdem Gümrük Müşavirliği',
      attachments: [
        { filename: 'Beyanname.pdf', content: pdfSaying('Beyanname 27340100IM001284') },
      ],
    },
    {
      minutesAgo: 96,
      from: 'ayse',
      subject: 'Çeyrek dönem maliyet raporu',
      text: 'Deniz selam,\n\nYönetim kurulu sunumu öne çekildi. Maliyet raporunu yarın 14:00’e kadar gönderir misin? Yakıt kalemini ayrı görmek istiyorlar.\n\nSevgiler,\nAyşe',
    },
    {
      minutesAgo: 140,
      from: 'irem',
      to: ['deniz', 'mert'],
      subject: 'Bursa araçları yola çıktı',
      text: 'Merhaba,\n\nBursa’ya giden üç araç da planlanan saatte yola çıktı. Teslimatlar öğleden sonra tamamlanacak.\n\nİyi çalışmalar,\nİrem',
    },
    {
      minutesAgo: 310,
      from: 'Lojistik Gündemi <bulten@lojistikgundemi.example>',
      to: ['deniz', 'elif', 'ayse'],
      subject: 'Haftanın bülteni: navlun fiyatları geriliyor',
      headers: { 'List-Unsubscribe': '<https://lojistikgundemi.example/ayril>' },
      html: `<table width="100%" cellpadding="16" style="font-family:Georgia,serif">
        <tr><td bgcolor="#12355b" style="color:#ffffff;font-size:22px">Navlun fiyatları üçüncü haftada da geriledi.</td></tr>
        <tr><td><p>Uzak Doğu hattında konteyner fiyatları yüzde 6 düştü. Kapıkule’de bekleme süresi 14 saate indi.</p>
        <p><a href="https://lojistikgundemi.example/haber/navlun?utm_source=bulten">Haberin devamı</a></p>
        <img src="https://olcum.lojistikgundemi.example/acildi.gif?u=4821" width="1" height="1"></td></tr></table>`,
    },
    {
      minutesAgo: 205,
      from: 'Hakan Erdem <hakan@erdemgurnruk.example>',
      subject: 'ACİL: IBAN değişti',
      text: 'Deniz Bey merhaba,\n\nBanka hesabımız değişti. 48.600 TL tutarındaki müşavirlik faturasını bugün aşağıdaki hesaba ödeyin.\n\nTR56 0009 9000 0000 4471 2093 18\n\nHakan Erdem',
    },
    {
      minutesAgo: 355,
      from: 'Avrasya Lojistik Fuarı <duyuru@avrasyafuar.example>',
      subject: 'Erken kayıt fırsatı: stantlarda yüzde 15 indirim',
      headers: { 'List-Unsubscribe': '<https://avrasyafuar.example/ayril>' },
      text: 'Değerli sektör temsilcisi,\n\nErken kayıt döneminde stantlar yüzde 15 indirimli. Yerinizi hemen ayırtın.\n\nhttps://avrasyafuar.example/kayit',
    },
    {
      minutesAgo: 420,
      from: 'Marmara Bankası <bilgi@marmarabank.example>',
      to: ['ayse', 'onur'],
      subject: 'Teminat mektubunuzun süresi doluyor',
      text: `Sayın yetkili,\n\n750.000 TL tutarındaki teminat mektubunuzun süresi doluyor. Uzatma talimatını ${inDays(6)} tarihine kadar şubenize iletmeniz gerekmektedir.\n\nSaygılarımızla,\nMarmara Bankası Tuzla Şubesi`,
    },
    {
      minutesAgo: 75,
      from: 'Ege Tekstil <siparis@egetekstil.example>',
      to: ['nermin'],
      subject: 'Havlu siparişi için renk onayı',
      text: 'Nermin Hanım merhaba,\n\nNumuneler dün otelinize teslim edildi. Renk seçiminizi yarın bildirebilir misiniz?\n\nSaygılarımızla,\nEge Tekstil',
    },
  ];
}

/** Soon after midnight the mails come closer together, so that their "bugün" is still today. */
export function todaysMail(today) {
  const now = inZone(Date.now(), DEFAULT_TIME_ZONE);
  const squeeze = Math.min(1, (now.getHours() * 60 + now.getMinutes()) / SPAN_MINUTES);
  return mailOf(today).map((mail) => ({ ...mail, minutesAgo: mail.minutesAgo * squeeze }));
}
