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
  signOut: 'Çıkış yap',
  signOutQuestion: 'Çıkış yapılsın mı?',
  signOutWarning: (unsent) =>
    unsent > 0
      ? `Henüz gönderilmemiş ${unsent} işleminiz var. Çıkış yaparsanız gönderilmeden silinir.`
      : 'Bu cihazda saklanan kopyalar silinir. Verileriniz kurumunuzun sunucusunda kalır.',
  version: (number) => `Turna ${number}`,
  storageNote: 'Verileriniz kurumunuza ayrılmış alanda saklanır.',
};
