export const shareText = {
  title: 'Sohbette paylaş',
  search: 'Kanal ya da kişi ara',
  note: 'Not (isteğe bağlı)',
  send: 'Paylaş',
  sendTo: (name) => `Paylaş: ${name}`,
  explained:
    'Sohbettekiler bu e-postayı, içindeki alıntıları ve eklerini görür. Gizli alıcılar paylaşılmaz.',
  shared: 'Paylaşılan e-posta',
  sharedBy: (name) => `${name} paylaştı`,
  files: (count) => `${count} ek`,
  suspicious: 'Bu ileti sahte olabilir',
  suspiciousHint: 'Ödeme yapmadan ya da bilgi vermeden önce göndereni başka bir yoldan doğrulayın.',
};

export const joinText = {
  planMeeting: 'Toplantı oluştur',
  meetingOf: (channel) => `${channel} toplantısı`,
  makeTodo: 'Yapılacaklara ekle',
  todoMade: 'Yapılacaklara eklendi',
  openChatSource: 'İlgili mesajı aç',
  openPerson: (name) => `${name}, kişi sayfası`,
  mentions: 'Sizden söz edenler',
  recentMail: 'Son e-postalar',
  comingMeetings: 'Yaklaşan toplantılar',
  openTodos: 'Açık işler',
};

export const everywhereText = {
  field: 'Her yerde ara',
  invitation: 'Ne arıyorsunuz?',
  hint: 'E-postalar, sohbetler, etkinlikler ve kişiler birlikte aranır.',
  noResultsHint: 'Başka bir sözcük ya da ad deneyin.',
  incomplete: 'Sonuçlar eksik olabilir',
  onDevice: 'Yalnızca bu cihazdakiler arandı',
  people: 'Kişiler',
  channels: 'Kanallar',
  mail: 'E-postalar',
  chat: 'Mesajlar',
  events: 'Etkinlikler',
  allMail: 'Tümünü postada ara',
};
