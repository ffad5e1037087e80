// A message is [minutes ago, author, text, { reactions, replies }]. `unread` is Deniz's count.
const HOUR = 60;
const DAY = 24 * HOUR;

const everyone = 'deniz burak ayse onur can irem mert elif gokce zeynep emre esra';

export const demoConversations = [
  {
    name: 'operasyon',
    description: 'Günlük sevkiyatlar, gümrük ve depo.',
    members: everyone,
    unread: 2,
    messages: [
      [DAY + 40, 'irem', 'Yarının planı hazır: Bursa’ya üç, İzmir’e iki araç çıkıyor.'],
      [DAY + 32, 'deniz', 'Teşekkürler. @Mert Kaya yükleme 07:30’da başlayabilir mi?'],
      [DAY + 30, 'mert', 'Başlar, ekibe haber verdim.', { reactions: { '👍': 'deniz irem' } }],
      [
        49,
        'mert',
        'Günaydın! Bursa araçları yüklendi, üçü de yola çıktı.',
        { reactions: { '👍': 'deniz irem elif can', '🚚': 'irem emre' } },
      ],
      [
        36,
        'can',
        'Ambarlı’daki iki konteyner hâlâ bekliyor. Menşe belgesinin aslı kimde?',
        {
          reactions: { '👀': 'elif irem' },
          replies: [
            [30, 'irem', 'Aslı dün akşam Tuzla’ya geldi, evrak dolabında duruyor.'],
            [27, 'deniz', 'Mert, belgeyi kuryeyle bu sabah Ambarlı’ya gönderebilir miyiz?'],
            [25, 'mert', 'Tabii, şimdi çağırıyorum. Bir kopyasını da Can’a e-postayla iletirim.'],
            [
              10,
              'mert',
              'Kurye çıktı, 11:00’de teslim edecek.',
              { reactions: { '👍': 'deniz can irem', '🎉': 'elif' } },
            ],
          ],
        },
      ],
      [
        7,
        'deniz',
        'Belge kuryede, 11:00’de gümrükte olur. Araçları öğleden sonraya planlayalım.',
        { reactions: { '🙏': 'can elif irem' } },
      ],
      [3, 'can', 'Belge gelince beyannameyi açıyorum.', { reactions: { '✅': 'deniz irem' } }],
      [1, 'elif', 'Müşteriye bilgi veriyorum.'],
    ],
  },
  {
    name: 'satış',
    description: 'Teklifler ve müşteri haberleri.',
    members: 'elif deniz emre ayse gokce',
    unread: 4,
    messages: [
      [70, 'emre', 'İzmir hattı için iki yeni müşteri fiyat istedi.'],
      [64, 'elif', '@Deniz Aksoy haftada iki ek sefere yerimiz var mı?'],
      [40, 'ayse', 'Vade 45 günü geçmesin lütfen.', { reactions: { '👌': 'elif emre' } }],
      [22, 'elif', 'Sözleşmenin son hâli geldi.', { mail: 'Selin taşıma sözleşmesi onaylandı' }],
      [21, 'elif', 'Mavi Kil teklifi onayladı 🎉', { reactions: { '👏': 'emre ayse gokce' } }],
    ],
  },
  {
    name: 'genel',
    description: 'Herkesi ilgilendiren duyurular.',
    members: `zeynep ${everyone}`,
    messages: [
      [
        3 * DAY,
        'zeynep',
        'Esra Uçar bugün müşteri temsilcisi olarak aramıza katıldı. Hoş geldin!',
        {
          reactions: { '🎉': 'deniz ayse elif mert can onur' },
          replies: [[3 * DAY - 12, 'esra', 'Hoş buldum, herkese teşekkürler!']],
        },
      ],
      [71, 'zeynep', 'Yeni servis saatleri belli oldu.'],
    ],
  },
  {
    name: `bütçe-${new Date().getFullYear()}`,
    members: 'ayse deniz onur',
    messages: [
      [DAY + 2 * HOUR, 'ayse', 'Bölüm bütçelerini hafta sonuna kadar toplayalım.'],
      [DAY + HOUR, 'onur', 'Akaryakıt geçen yılın yüzde 18 üzerinde görünüyor.'],
      [DAY, 'deniz', 'Yakıt kalemini güncelledim.'],
    ],
  },
  {
    members: 'ayse deniz',
    unread: 2,
    messages: [
      [8, 'ayse', 'Günaydın Deniz, rakamlarda küçük bir fark gördüm.'],
      [6, 'ayse', 'Toplantıdan önce beş dakikan var mı?'],
    ],
  },
  {
    members: 'deniz gokce',
    unread: 1,
    messages: [
      [55, 'deniz', 'Mavi Kil sözleşmesine bakabildin mi?'],
      [39, 'gokce', '7. maddeye notumu ekledim.'],
    ],
  },
  {
    members: 'mert deniz',
    messages: [
      [DAY + 15, 'mert', 'Depo sayımı bitti, eksik çıkmadı.'],
      [DAY + 10, 'deniz', 'Teşekkürler, eline sağlık.'],
    ],
  },
  { members: 'burak deniz', messages: [[2 * DAY, 'burak', 'El terminalleri pazartesi geliyor.']] },
  { members: 'irem deniz', messages: [[3 * DAY, 'irem', 'Haftalık planı akşama gönderirim.']] },
];
