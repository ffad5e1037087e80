export const priorityNames = { important: 'Önemli', other: 'Diğer', canWait: 'Bekleyebilir' };

export const mailText = {
  title: 'Posta',
  folders: 'Klasörler',
  switchFolder: (name) => `${name}, klasör değiştir`,
  priority: 'Öncelik',
  refresh: 'Postayı yenile',
  noSubject: '(Konu yok)',
  noSender: '(Gönderen yok)',
  unread: 'Okunmadı',
  hasAttachment: 'Eki var',
  empty: 'Bu klasör boş',
  emptyHint: 'Bu klasördeki iletiler burada listelenir.',
  emptyPriority: {
    important: 'Sizden bir şey bekleyen iletiler burada görünür.',
    other: 'Bilgi amaçlı iletiler burada görünür.',
    canWait: 'Bültenler ve tanıtımlar burada toplanır.',
  },
  pickOne: 'Okumak için bir ileti seçin',
};

export const messageText = {
  title: 'İleti',
  from: 'Kimden',
  to: 'Kime',
  cc: 'Bilgi',
  date: 'Tarih',
  me: 'ben',
  hiddenRecipients: 'gizli alıcılar',
  details: 'Gönderen ve alıcılar',
  summary: 'Yapay zekâ özeti',
  summaryFailed: 'Özet hazırlanamadı',
  changePriority: (name) => `Öncelik: ${name}`,
  move: 'Klasöre taşı',
  archive: 'Arşivle',
  remove: 'Sil',
  moved: (folder) =>
    ({ archive: 'Arşivlendi', trash: 'Silindi' })[folder.kind] ??
    `${folder.name} klasörüne taşındı`,
};
