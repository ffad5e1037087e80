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
};

export const summaryText = {
  title: 'Günün özeti',
  covers: (count) => `Son 24 saat · ${count} e-posta`,
  pending: 'Hazırlanıyor…',
  regenerate: 'Yenile',
  triesLeft: (count) => `${count} hak`,
  failed: 'Özet hazırlanamadı',
  empty: 'Bugün özetlenecek e-posta yok',
  emptyHint: 'Özetiniz her sabah 07:00’de, son 24 saatte gelen e-postalardan hazırlanır.',
};

export const todoText = {
  title: 'Yapılacaklar',
  openCount: (count) => `${count} açık`,
  overdue: (day) => `Gecikti · ${day}`,
  openSource: 'İlgili e-postayı aç',
  empty: 'Bekleyen iş yok',
  emptyHint: 'E-postalarda geçen işler burada listelenir.',
};
