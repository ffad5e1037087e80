export const calendarText = {
  title: 'Takvim',
  view: 'Görünüm',
  views: { day: 'Gün', week: 'Hafta' },
  previous: { day: 'Önceki gün', week: 'Önceki hafta' },
  next: { day: 'Sonraki gün', week: 'Sonraki hafta' },
  today: 'Bugün',
  goToDay: 'Tarihe git',
  allDay: 'Tüm gün',
  hasEvents: 'etkinlik var',
  startAt: (date, time) => `${date} ${time}, bu saate al`,
  newAt: (day, time) => `${day} ${time}, etkinlik ekle`,
};

export const holidayText = {
  tag: ({ halfDay }) => (halfDay ? 'Yarım' : 'Tatil'),
  kind: ({ halfDay }) => (halfDay ? 'Yarım gün' : 'Resmî tatil'),
};

export const eventText = {
  title: 'Etkinlik',
  edit: 'Düzenle',
  delete: 'Sil',
  join: 'Toplantıya bağlan',
  attendees: 'Katılımcılar',
  writeToAll: 'Herkese e-posta yaz',
  headcount: (count) => `${count} kişi`,
  showAll: (count) => `Tümünü göster (${count})`,
  organiser: 'Düzenleyen',
  outsider: 'Kurum dışı',
  me: (name) => `${name} (siz)`,
  reminder: 'Hatırlatma',
  noReminder: 'Hatırlatma yok',
  changeReminder: 'Hatırlatmayı değiştir',
  atStart: 'Başlarken',
  before: (time) => `${time} önce`,
  allDayReminder: 'Tüm gün süren etkinlikler 09:00’da başlamış sayılır.',
  editWhich: 'Hangisi düzenlensin?',
  deleteWhich: 'Hangisi silinsin?',
  thisOne: 'Yalnızca bu etkinlik',
  wholeSeries: 'Tüm seri',
  deleteQuestion: 'Etkinlik silinsin mi?',
  deleteSeriesQuestion: 'Tüm seri silinsin mi?',
  deleteWarning: (hasAttendees) =>
    hasAttendees ? 'Katılımcılara iptal bildirimi gönderilir.' : 'Bu işlem geri alınamaz.',
  deleted: 'Etkinlik silindi',
};

export const answerText = {
  question: 'Katılacak mısınız?',
  which: 'Yanıtınız hangisi için?',
  sent: 'Yanıtınız düzenleyene iletildi',
  choices: { accepted: 'Katıl', tentative: 'Belki', declined: 'Katılmayacak' },
  theirs: {
    accepted: 'Katılıyor',
    tentative: 'Belki',
    declined: 'Katılmayacak',
    needsAction: 'Yanıt bekleniyor',
  },
  mine: {
    accepted: 'Katılıyorsunuz',
    tentative: 'Belki',
    declined: 'Katılmıyorsunuz',
    needsAction: 'Yanıtınız bekleniyor',
  },
};

export const eventEditorText = {
  newTitle: 'Yeni etkinlik',
  editTitle: 'Etkinliği düzenle',
  name: 'Başlık',
  start: 'Başlangıç',
  end: 'Bitiş',
  dayOf: (field) => `${field} tarihi`,
  timeOf: (field) => `${field} saati`,
  hour: 'Saat',
  minute: 'Dakika',
  done: 'Tamam',
  repeat: 'Yineleme',
  noRepeat: 'Yinelenmez',
  until: 'Son gün',
  endless: 'Süresiz',
  busy: 'Meşgul göster',
  location: 'Yer',
  locationHint: 'Salon, adres ya da toplantı bağlantısı',
  attendeesHint: 'Ad ya da e-posta',
  addAttendee: 'Ekle',
  notes: 'Notlar',
  saveAndInvite: 'Kaydet ve davet gönder',
  saveAndTell: 'Kaydet ve bildir',
  saved: (days) => `Etkinlik kaydedildi: ${days}`,
  notYours: 'Bu etkinliği yalnızca düzenleyen değiştirebilir',
};

export const availabilityText = {
  title: 'Uygunluk',
  me: 'Siz',
  busy: 'Meşgul',
  free: 'Uygun',
  suggestions: 'Herkese uyan ilk saatler',
  noSuggestions: 'İki hafta içinde herkese uyan bir saat yok.',
  unknown: 'Uygunluk bilgisi şu anda alınamıyor.',
};

export const todaysEventsText = {
  title: 'Bugünün etkinlikleri',
  count: (count) => `${count} etkinlik`,
  now: 'Şimdi',
  online: 'Çevrimiçi toplantı',
  empty: 'Bugün etkinlik yok',
  emptyHint: 'Ekibinizle bir toplantı planlayın.',
  add: 'Ekle',
  addEvent: 'Etkinlik ekle',
  unanswered: (count) => `${count} davet yanıtınızı bekliyor`,
};

export const mailInvitationText = {
  title: 'Takvim daveti',
  gone: 'Bu etkinlik artık takviminizde değil.',
  outcomes: {
    cancelled: 'Bu etkinlik iptal edildi.',
    answered: 'Bu yanıt etkinliğe işlendi.',
    superseded: 'Bu ileti güncel değil; etkinlik sonradan değişti.',
    refused: 'Gönderenin bu etkinlik için yetkisi doğrulanamadı. Takviminiz değişmedi.',
    unreadable: 'Bu davet okunamadığı için takviminize eklenmedi.',
  },
  proposed: 'Önerilen zaman',
  acceptProposal: 'Kabul et',
  moved: 'Etkinlik önerilen zamana alındı',
  offered: 'Ekte bir etkinlik var',
  add: 'Takvime ekle',
  clash: (titles) => `Çakışıyor: ${titles.join(', ')}`,
};

export const calendarFileText = {
  import: 'Takvim dosyasından aktar',
  importHint: 'Outlook, Google ya da Apple’dan alınan .ics',
  export: 'Takvimi indir',
  exportHint: 'Tüm etkinlikleriniz tek bir .ics dosyasında',
  imported: (count) => (count > 0 ? `${count} etkinlik eklendi` : 'Yeni etkinlik eklenmedi'),
  alreadyThere: (count) => `${count} etkinlik zaten takviminizdeydi.`,
  nobodyTold: 'Kimseye davet gönderilmedi.',
  skipped: (count) => `Aktarılamayanlar (${count})`,
};
