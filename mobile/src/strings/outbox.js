import { gistOf } from '@turna/common/chat/rules';

export const outboxText = {
  title: 'Bekleyen işlemler',
  waiting: (count) => `${count} işlem bekliyor`,
  failed: (count) => `${count} işlem tamamlanamadı`,
  failedGroup: 'Tamamlanamayanlar',
  waitingGroup: 'Sıradakiler',
  none: 'Bekleyen işlem yok',
  noneHint: 'Bağlantı yokken yaptıklarınız burada bekler, bağlantı gelince sunucuya iletilir.',
  kept: 'Uygulamayı kapatsanız da bu cihazda saklanır.',
  sending: 'İletiliyor',
  untilOnline: 'Bağlantı bekleniyor',
  held: 'Önceki bir işlemi bekliyor',
  retryAll: 'Tümünü tekrar dene',
  discard: 'Sil',
  discardQuestion: 'Bu işlem silinsin mi?',
  discardWarning: 'Yazdıklarınız bu cihazdan silinir ve geri alınamaz.',
  more: (count) => `ve ${count} işlem daha`,
};

const subjectOf = ({ subject }) => subject || '(Konu yok)';
const subjectsOf = (rows) => (rows.length === 1 ? subjectOf(rows[0]) : `${rows.length} e-posta`);

function mailChange({ folderId, priority, flagged, read }) {
  if (folderId) return 'E-postayı taşı';
  if (priority) return 'Önceliği değiştir';
  if (flagged !== undefined) return flagged ? 'Yıldız ekle' : 'Yıldızı kaldır';
  return read ? 'Okundu say' : 'Okunmadı say';
}

function todoMark({ done, dismissed }) {
  if (dismissed) return 'Yapılacak işi kaldır';
  return done ? 'Yapılacak işi tamamla' : 'Yapılacak işi yeniden aç';
}

const ANSWERS = { accepted: 'Katıl', tentative: 'Belki', declined: 'Katılmayacak' };

/** For each kind of write: from its payload, what it does and, if it says, to what. */
export const writeText = {
  changeProfile: ({ timeZone }) => [
    timeZone ? 'Saat dilimini değiştir' : 'Bildirim ayarını değiştir',
  ],
  setSignature: ({ signature }) => ['İmzayı kaydet', signature],
  saveContact: ({ name }) => ['Kişiyi kaydet', name],
  removeContact: () => ['Kişiyi sil'],

  changeMessages: ({ messages, changes }) => [mailChange(changes), subjectsOf(messages)],
  deleteMessages: ({ messages }) => ['E-postayı kalıcı olarak sil', subjectsOf(messages)],
  createFolder: ({ name }) => ['Klasör oluştur', name],
  renameFolder: ({ name }) => ['Klasörün adını değiştir', name],
  deleteFolder: () => ['Klasörü sil'],
  emptyFolder: () => ['Klasörü boşalt'],
  markFolderRead: () => ['Klasörü okundu say'],
  setSenderRule: ({ email }) => ['Gönderen kuralını değiştir', email],
  setOutOfOffice: ({ enabled, text }) =>
    enabled ? ['Otomatik yanıtı aç', text] : ['Otomatik yanıtı kapat'],
  saveDraft: ({ draft }) => ['Taslağı kaydet', subjectOf(draft)],
  sendMail: ({ draft }) => ['E-posta gönder', subjectOf(draft)],
  discardDraft: ({ draft }) => ['Taslağı sil', subjectOf(draft)],

  addTodo: ({ todo }) => ['Yapılacak iş ekle', todo.text],
  editTodo: ({ todo, changes }) => ['Yapılacak işi düzenle', changes.text ?? todo.text],
  markTodo: ({ todo, changes }) => [todoMark(changes), todo.text],
  dismissFromToday: ({ mail, dismissed }) => [
    dismissed ? 'Bugün’den kaldır' : 'Bugün’e geri al',
    subjectOf(mail),
  ],
  verifyMessage: () => ['E-postayı güvenilir say'],

  createChannel: ({ type, name }) => [type === 'direct' ? 'Sohbet başlat' : 'Kanal oluştur', name],
  changeChannel: ({ changes }) => ['Sohbet ayarını değiştir', changes.name],
  addChatMembers: ({ memberIds }) => ['Kanala üye ekle', `${memberIds.length} kişi`],
  removeChatMember: () => ['Kanaldan üye çıkar'],
  leaveChannel: () => ['Kanaldan ayrıl'],
  markChatRead: () => ['Sohbeti okundu say'],
  sendChatMessage: (message) => ['Mesaj gönder', gistOf(message)],
  editChatMessage: ({ text }) => ['Mesajı düzenle', text],
  deleteChatMessage: () => ['Mesajı sil'],
  reactToChatMessage: ({ emoji, on }) => [on ? 'Tepki ver' : 'Tepkiyi geri al', emoji],

  saveEvent: ({ isNew, event }) => [isNew ? 'Etkinlik oluştur' : 'Etkinliği düzenle', event.title],
  deleteEvent: () => ['Etkinliği sil'],
  answerEvent: ({ response }) => ['Daveti yanıtla', ANSWERS[response]],
  setEventReminder: () => ['Hatırlatmayı değiştir'],
};
