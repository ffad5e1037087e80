const GREETINGS_FROM_HOUR = [
  [22, 'İyi geceler'],
  [18, 'İyi akşamlar'],
  [12, 'İyi günler'],
  [5, 'Günaydın'],
  [0, 'İyi geceler'],
];

export const todayText = {
  title: 'Bugün',
  greeting: (hour, name) => `${GREETINGS_FROM_HOUR.find(([from]) => hour >= from)[1]}, ${name}`,
  showMore: (count) => `${count} tane daha`,
  dismissed: 'Listeden kaldırıldı',
};

export const summaryText = {
  title: 'Günün özeti',
  covers: (count) => `Son 24 saat · ${count} e-posta`,
  ofDay: (day) => `${day} özeti`,
  leftOut: (arrived, covered) =>
    `Gelen ${arrived} e-postanın en öncelikli ${covered} tanesi özetlendi.`,
  since: (count) => `Özetten sonra ${count} yeni e-posta geldi.`,
  moreLines: (count) => `${count} madde daha`,
  sources: 'İlgili e-postalar',
  pending: 'Hazırlanıyor…',
  regenerate: 'Yenile',
  triesLeft: (count) => `${count} hak`,
  failed: 'Özet hazırlanamadı',
  failedAgain: 'Özet hazırlanamadı; önceki özet gösteriliyor',
  empty: 'Bugün özetlenecek e-posta yok',
  emptyHint: 'Özetiniz her sabah 07:00’de, son 24 saatte gelen e-postalardan hazırlanır.',
};

export const todoText = {
  title: 'Yapılacaklar',
  openCount: (count) => `${count} açık`,
  overdue: (day) => `Gecikti · ${day}`,
  openSource: 'İlgili e-postayı aç',
  groups: {
    overdue: 'Geciken',
    today: 'Bugün bitmesi gereken',
    later: 'Yaklaşan',
    undated: 'Tarihsiz',
    done: 'Tamamlanan',
  },
  add: 'İş ekle',
  edit: 'İşi düzenle',
  text: 'Yapılacak iş',
  people: 'İlgili kişiler',
  peopleNote: 'Virgülle ayırın',
  dueDate: 'Son tarih',
  noDate: 'Yok',
  pickDate: 'Tarih seç',
  dismiss: 'Listeden kaldır',
  unsaved: 'Kaydedilemedi',
  empty: 'Bekleyen iş yok',
  emptyHint: 'E-postalarda geçen işler burada listelenir.',
};

export const alertText = {
  title: 'Şüpheli e-postalar',
  one: 'Şüpheli: ',
};

export const followUpText = {
  title: 'Yanıt bekleyenler',
  toAnswer: 'Sizden yanıt bekleniyor',
  awaited: 'Sorunuza yanıt gelmedi',
  waited: (days) => (days < 1 ? 'Yeni' : `${days} gündür`),
  hiddenRecipients: 'Gizli alıcılar',
};
