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
  emptyPriority: 'Bu öncelikte ileti yok',
  emptyHints: {
    important: 'Sizden bir şey bekleyen iletiler burada görünür.',
    other: 'Bilgi amaçlı iletiler burada görünür.',
    canWait: 'Bültenler ve tanıtımlar burada toplanır.',
    sent: 'Gönderdiğiniz iletiler burada saklanır.',
    drafts: 'Yazmaya başlayıp göndermediğiniz iletiler burada bekler.',
    archive: 'İşi biten bir iletiyi sağa kaydırarak arşivleyebilirsiniz.',
    junk: 'İstenmeyen postalar ve engellediğiniz adreslerden gelenler buraya düşer.',
    trash: 'Sildiğiniz iletiler, siz boşaltana kadar burada kalır.',
    custom: 'İletileri “Klasöre taşı” ile buraya alabilirsiniz.',
  },
  compose: 'Yeni ileti',
  starred: 'Yıldızlı',
  recipients: (names) => (names.length > 0 ? `Kime: ${names.join(', ')}` : '(Alıcı yok)'),
  select: (subject) => `Seç: ${subject}`,
  selectAll: 'Tümünü seç',
  selected: (count) => `${count} seçili`,
  selection: 'Seçilen iletiler',
  clearSelection: 'Seçimi bırak',
  pickOne: 'Okumak için bir ileti seçin',
};

export const messageText = {
  title: 'İleti',
  from: 'Kimden',
  to: 'Kime',
  cc: 'Bilgi',
  bcc: 'Gizli',
  date: 'Tarih',
  me: 'ben',
  openSender: 'Gönderenin kişi sayfası',
  hiddenRecipients: 'gizli alıcılar',
  details: 'Gönderen ve alıcılar',
  summary: 'Yapay zekâ özeti',
  summaryFailed: 'Özet hazırlanamadı',
  changePriority: (name) => `Öncelik: ${name}`,
  move: 'Klasöre taşı',
  archive: 'Arşivle',
  remove: 'Sil',
  moveBack: 'Geri taşı',
  markRead: 'Okundu işaretle',
  markUnread: 'Okunmadı işaretle',
  star: 'Yıldız ekle',
  unstar: 'Yıldızı kaldır',
  more: 'İleti işlemleri',
  moved({ kind, name }, count) {
    const toFolder = `${name} klasörüne taşındı`;
    if (count === 1) return { archive: 'Arşivlendi', trash: 'Silindi' }[kind] ?? toFolder;
    return `${count} ileti ${{ archive: 'arşivlendi', trash: 'silindi' }[kind] ?? toFolder}`;
  },
  removeForGood: 'Kalıcı olarak sil',
  forGoodQuestion: (count) =>
    `${count === 1 ? 'İleti' : `${count} ileti`} kalıcı olarak silinsin mi?`,
  cannotUndo: 'Ekler de silinir. Bu işlem geri alınamaz.',
};

export const conversationText = {
  title: 'Bu yazışma',
  you: 'Siz',
  current: 'Okuduğunuz ileti',
  open: 'Bu iletiye git',
  newer: (count) => `Yazışmada daha yeni ${count} ileti var`,
  unsent: {
    draft: 'Taslağınıza devam edin',
    queued: 'İletiniz gönderilmeyi bekliyor',
    failed: 'İletiniz gönderilemedi',
  },
};

export const folderText = {
  actions: 'Klasör işlemleri',
  starred: 'Yıldızlılar',
  create: 'Yeni klasör',
  name: 'Klasör adı',
  rename: 'Yeniden adlandır',
  remove: 'Klasörü sil',
  removeQuestion: (name) => `“${name}” silinsin mi?`,
  removeWarning: (count) =>
    count > 0 ? `İçindeki ${count} ileti Çöp Kutusu’na taşınır.` : 'Klasörde ileti yok.',
  markAllRead: 'Tümünü okundu işaretle',
  empty: 'Klasörü boşalt',
  count: (count) => `${count} ileti`,
};

export const junkText = {
  mark: 'Gereksiz olarak işaretle',
  block: 'Göndereni engelle',
  blocked: (email) => `${email} engellendi`,
  suspect: 'Bu ileti gereksiz sayıldı. Bağlantılarına ve eklerine güvenmeyin.',
  fromBlocked: 'Bu göndereni engellediniz.',
  notJunk: 'Gereksiz değil',
  unblock: 'Engeli kaldır',
};

export const senderRuleText = {
  title: 'Gönderen kuralları',
  summary: 'Engellenenler ve sabit öncelikler',
  add: 'Kural ekle',
  edit: 'Gönderen kuralı',
  address: 'Gönderenin adresi',
  remove: 'Kuralı kaldır',
  none: 'Henüz kural yok',
  hint: 'Bir göndereni engelleyebilir ya da iletilerine her zaman aynı önceliği verebilirsiniz.',
  rules: {
    blocked: 'Engelli: Gereksiz klasörüne gider',
    important: 'Her zaman Önemli',
    other: 'Her zaman Diğer',
    canWait: 'Her zaman Bekleyebilir',
  },
};

export const searchText = {
  field: 'Postada ara',
  invitation: 'Ne arıyorsunuz?',
  hint: 'Bir kişi, konu, fatura numarası, dosya adı ya da iletide geçen bir sözcük yazın.',
  folder: 'Klasör',
  anyFolder: 'Tüm klasörler',
  date: 'Tarih',
  anyTime: 'Tüm tarihler',
  periods: { 1: 'Bugün', 7: 'Son 7 gün', 30: 'Son 30 gün', 365: 'Son 1 yıl' },
  range: 'Tarih aralığı seç',
  firstDay: 'Başlangıç tarihi',
  lastDay: 'Bitiş tarihi',
  hasAttachment: 'Eki olanlar',
  flagged: 'Yıldızlılar',
  clearFilters: 'Filtreleri temizle',
  count: (count, { more, onDevice }) =>
    `${count}${more ? '+' : ''} sonuç${onDevice ? ' · yalnızca bu cihazdakiler' : ''}`,
  tryOtherWords: 'Yazımı kontrol edin ya da daha az sözcükle arayın.',
  tryFewerFilters: 'Filtreleri temizleyip yeniden deneyin.',
};
