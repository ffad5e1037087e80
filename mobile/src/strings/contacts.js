const number = (count) => count.toLocaleString('tr');

export const contactsText = {
  title: 'Kişiler',
  pickOne: 'Bilgilerini görmek için bir kişi seçin',
  search: 'Ad, şirket veya e-posta ara',
  kind: 'Kişi türü',
  kinds: { internal: 'Kurum içi', external: 'Kurum dışı' },
  add: 'Yeni kişi',
  transfer: 'İçe veya dışa aktar',
  import: 'İçe aktar',
  importHint: 'vCard ya da CSV dosyasından',
  export: 'Dışa aktar',
  exportHint: 'Kurum dışı kişiler, tek vCard dosyasında',
  exportFile: 'Kişiler.vcf',
  everyone: 'Tüm kişiler',
  ungrouped: 'Diğer',
  count: (count) => `${number(count)} kişi`,
  empty: 'Henüz kurum dışı kişi yok',
  emptyHint: 'Yeni kişi ekleyin ya da Outlook, Google veya Excel listenizi getirin.',
  noResultsHint: 'Yazımı denetleyin ya da daha kısa bir sözcük deneyin.',
  foundIn: (kind, count) =>
    `${kind === 'internal' ? 'Kurum içinde' : 'Kurum dışında'} ${number(count)} sonuç`,
  actionOn: (name, action) => `${name}: ${action}`,
};

export const reachText = {
  call: 'Ara',
  write: 'E-posta gönder',
  copy: 'Kopyala',
  which: {
    call: 'Hangi numara aransın?',
    write: 'Hangi adrese yazılsın?',
    copy: 'Ne kopyalansın?',
  },
};

export const personText = {
  title: 'Kişi',
  email: 'E-posta',
  message: 'Mesaj',
  details: 'İletişim bilgileri',
  unreachable: 'Telefon ya da e-posta adresi eklenmemiş',
  notes: 'Notlar',
  edit: 'Düzenle',
  shareCard: 'Kartviziti dışa aktar',
  add: 'Kişilere ekle',
  added: 'Kişilere eklendi',
  unknown: 'Kişilerinizde kayıtlı değil',
  disabled: 'Hesap devre dışı',
  private: 'Yalnızca siz görürsünüz',
  shared: 'Kurumla paylaşılıyor',
  managed: 'Bu bilgileri kurum yöneticiniz düzenler.',
  sharedBy: (name) => `Paylaşan ve düzenleyebilen: ${name}`,
  remove: 'Kişiyi sil',
  removeQuestion: (name) => `${name} silinsin mi?`,
  removeWarning: 'Bu işlem geri alınamaz.',
  removeSharedWarning: 'Kurumdaki herkesin listesinden silinir. Bu işlem geri alınamaz.',
  confirmRemove: 'Sil',
  removed: 'Kişi silindi',
};

export const editorText = {
  title: 'Kişiyi düzenle',
  name: 'Ad soyad',
  company: 'Şirket',
  jobTitle: 'Unvan',
  phone: 'Telefon',
  phoneExample: '0532 000 00 00',
  addPhone: 'Telefon ekle',
  emailExample: 'ad@sirket.com.tr',
  addEmail: 'E-posta ekle',
  groups: 'Gruplar',
  share: 'Kurumla paylaş',
  shareHint: 'İş arkadaşlarınız bu kişiyi notlarıyla birlikte görür.',
  saved: 'Kişi kaydedildi',
  readOnly: 'Bu kişiyi siz düzenleyemezsiniz',
};

export const duplicateText = {
  title: 'Benzer kayıt var',
  common: { email: 'Aynı e-posta', name: 'Aynı ad', phone: 'Aynı telefon' },
};

export const importText = {
  title: 'Kişileri içe aktar',
  lead: 'Rehberinizi Turna’ya getirin',
  promise: 'Kayıtlı kişiler ikinci kez eklenmez; yalnızca eksik bilgileri tamamlanır.',
  cards: 'vCard (.vcf)',
  cardsHint: 'iPhone, Android, Outlook ve Google’dan dışa aktarılan kartlar',
  tables: 'CSV (.csv)',
  tablesHint: 'Outlook, Google ya da “Ad Soyad”, “E-posta”, “Telefon” sütunlu bir Excel listesi',
  shareHint: 'Açıksa, aktarılan kişileri iş arkadaşlarınız da görür.',
  pick: 'Dosya seç',
  needsConnection: 'İçe aktarmak için bağlantı gerekir.',
  finished: 'İçe aktarma tamamlandı',
  failed: 'İçe aktarılamadı',
  counts: {
    added: 'Eklendi',
    updated: 'Güncellendi',
    unchanged: 'Zaten kayıtlı',
    skipped: 'Alınamadı',
  },
  number,
  problems: 'Alınamayan bilgiler',
  firstOf: (shown, count) => `${number(count)} sorundan ilk ${number(shown)} tanesi`,
  another: 'Başka dosya',
  done: 'Bitti',
};
