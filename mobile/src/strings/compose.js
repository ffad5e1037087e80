export const replyText = {
  reply: 'Yanıtla',
  replyAll: 'Tümünü yanıtla',
  forward: 'İlet',
  suggest: 'Taslak öner',
  suggestHint: 'Birini seçin, dilediğiniz gibi düzenleyin.',
  suggested: 'Önerilen taslaklar',
  noSuggestions: 'Bu ileti için önerilecek bir yanıt yok.',
  nothingIsSent: 'Siz Gönder’e basmadan hiçbir şey gönderilmez.',
};

export const toneNames = { short: 'Kısa', detailed: 'Ayrıntılı', decline: 'Ret' };

const TONE_DRAFTS = { short: 'Kısa taslak', detailed: 'Ayrıntılı taslak', decline: 'Ret taslağı' };

export const composeText = {
  title: 'Yeni ileti',
  send: 'Gönder',
  from: 'Kimden',
  chooseSender: 'Hangi adresten gönderilsin?',
  to: 'Kime',
  cc: 'Bilgi',
  bcc: 'Gizli',
  addField: (name) => `${name} alanını aç`,
  subject: 'Konu',
  body: 'İleti',
  bodyHint: 'İletinizi yazın',
  reviewDraft: (tone) => `${TONE_DRAFTS[tone]} · göndermeden önce gözden geçirin`,
  removeSignature: 'İmzayı kaldır',
  removeQuote: 'Alıntıyı kaldır',
  quoted: 'Alıntılanan ileti',
  wrongAddress: (address) => `“${address}” geçerli bir e-posta adresi değil`,
  file: 'Dosya',
  photo: 'Fotoğraf',
  totalSize: 'Eklerin toplam boyutu',
  overLimit: 'Sınırı aşıyor',
  tooManyFiles: (most) => `En fazla ${most} dosya eklenebilir`,
  saved: 'Taslak kaydedildi',
  notSaved: 'Taslak yalnızca bu cihazda',
  savedWithoutSome: 'Taslak, sınırı aşan ekler olmadan kaydedildi',
  discard: 'Taslağı sil',
  discardQuestion: 'Taslak silinsin mi?',
  discardWarning: 'Yazdıklarınız ve ekleriniz kalıcı olarak silinir.',
  discarded: 'Taslak silindi',
  sending: 'Gönderiliyor…',
  sent: 'İleti gönderildi',
  sentOtherwise: 'Bu iletinin önceki hâli gönderilmişti. Son hâli Taslaklar’da duruyor.',
  queued: 'İleti sıraya alındı. Bağlantı gelince gönderilecek.',
  queuedHint: 'Bağlantı gelince gönderilecek. Değiştirirseniz yeniden Gönder’e basın.',
  alreadySent: 'Bu ileti gönderildi',
  alreadySentHint: 'Burada yapacağınız değişiklikler kaydedilmez.',
};

export const unsentText = {
  failedAlert: 'Bir ileti gönderilemedi. Taslaklar’dan tekrar deneyebilirsiniz.',
  failed: (count) => `${count} ileti gönderilemedi`,
  queued: (count) => `${count} ileti gönderilmeyi bekliyor`,
  show: 'Göster',
};

export const outOfOfficeText = {
  running: 'Otomatik yanıtınız açık',
  away: 'Ofis dışındayım',
  hint: 'Her kişiye haftada en çok bir kez gider.',
  enabled: 'Otomatik yanıt gönder',
  text: 'Yanıt metni',
  example: 'Ofis dışındayım. Döndüğümde size yanıt vereceğim.',
  firstDay: 'İlk gün',
  lastDay: 'Son gün',
  unset: { firstDay: 'Hemen', lastDay: 'Ben kapatana kadar' },
  off: 'Kapalı',
  ended: 'Süresi doldu',
  on: 'Açık',
  from: (day) => `İlk gün ${day}`,
  until: (day) => `Açık · son gün ${day}`,
};
