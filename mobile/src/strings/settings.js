export const settingsText = {
  title: 'Ayarlar',
  signature: 'İmza',
  editSignature: 'İmzayı düzenle',
  signatureHint: 'Gönderdiğiniz e-postaların sonuna eklenir.',
  noSignature: 'İmzanız yok',
  notifications: 'Bildirimler',
  modules: { today: 'Günün özeti', mail: 'Posta', chat: 'Sohbet', calendar: 'Takvim' },
  appearance: 'Görünüm',
  themes: { dark: 'Koyu', light: 'Açık', system: 'Sistem' },
  timeAndCalendar: 'Saat ve takvim',
  timeZone: 'Saat dilimi',
  timeZoneHint: 'Tüm saatler ve sabah özeti buna göre ayarlanır.',
  deviceZone: 'Bu cihazın saat dilimi',
  findCity: 'Şehir ara',
  noCity: 'Bu şehir listede yok. Saati aynı olan büyük bir şehri arayın.',
  account: 'Hesap',
  accountPage: 'Hesap sayfası',
  accountPageHint: 'Şifre, doğrulama ve cihazlar',
  signOut: 'Çıkış yap',
  signOutQuestion: 'Çıkış yapılsın mı?',
  signOutWarning: (unsent) =>
    unsent > 0
      ? `Henüz gönderilmemiş ${unsent} işleminiz var. Çıkış yaparsanız gönderilmeden silinir.`
      : 'Bu cihazda saklanan kopyalar silinir. Verileriniz kurumunuzun sunucusunda kalır.',
  version: (number) => `Turna ${number}`,
  storageNote: 'Verileriniz kurumunuza ayrılmış alanda saklanır.',
};
