// Everyone here is fictional.
import { fold } from '@turna/common/turkish';

export const DEMO_PASSWORD = 'turna-deneme';

function company(name, domain, staff) {
  const people = staff.map(([displayName, title, more]) => {
    const login = fold(displayName).replace(' ', '.');
    return {
      displayName,
      title,
      email: `${login}@${domain}`,
      recoveryEmail: `${login}@eposta.example`,
      ...more,
    };
  });
  return { name, domain, people };
}

export const demoCompanies = [
  company('Poyraz Lojistik', 'poyraz.example', [
    [
      'Deniz Aksoy',
      'Operasyon Müdürü',
      { phone: '+905320000101', note: 'Dolu bir iş günü; kod SMS ile gelir' },
    ],
    [
      'Burak Öztürk',
      'Sistem Yöneticisi',
      { role: 'admin', note: 'Kurum yöneticisi; kod e-postayla gelir' },
    ],
    ['Ayşe Demir', 'Finans Müdürü', { phone: '+905320000102', note: 'Deniz’in iş arkadaşı' }],
    ['Onur Güneş', 'Muhasebe Uzmanı', { phone: '+905320000103' }],
    ['Can Yıldız', 'Gümrük Uzmanı', { phone: '+905320000104' }],
    ['İrem Çelik', 'Sevkiyat Planlama', { phone: '+905320000105' }],
    ['Mert Kaya', 'Depo Sorumlusu', { phone: '+905320000106' }],
    ['Elif Şahin', 'Satış Müdürü', { phone: '+905320000107' }],
    ['Gökçe Tunç', 'Hukuk Müşaviri', { phone: '+905320000108' }],
    ['Zeynep Arslan', 'İnsan Kaynakları Müdürü', { phone: '+905320000109' }],
    ['Emre Polat', 'Satış Temsilcisi', { phone: '+905320000110' }],
    ['Esra Uçar', 'Müşteri Temsilcisi', { note: 'İşe yeni başladı; gelen kutusu boş' }],
  ]),
  company('Lodos Otelleri', 'lodos.example', [
    ['Nermin Soylu', 'Satın Alma Müdürü', { role: 'admin', note: 'Aynı sunucudaki ikinci kurum' }],
    ['Kerem Uysal', 'Ön Büro Şefi', { phone: '+905330000201' }],
  ]),
];

export const demoPeople = demoCompanies.flatMap(({ people }) => people);

export const featuredLogins = demoPeople.filter(({ note }) => note);
