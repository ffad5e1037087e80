/** What can be done to a user after a question: each is an `action` of the server's, or `changes`. */
export function commandsFor({ displayName: name, ...user }) {
  const inUse = !user.disabled;
  return [
    user.lockedUntil && {
      label: 'Kilidi aç',
      title: `${name} için kilit açılsın mı?`,
      content: 'Hatalı kodları kendisinin girdiğinden emin olun.',
      action: 'unlock',
      done: 'Kilit açıldı',
    },
    user.hasAuthenticator && {
      label: 'İkinci adımı sıfırla',
      title: `${name} için ikinci adım sıfırlansın mı?`,
      content:
        'Doğrulama uygulaması kaldırılır ve tüm oturumları kapanır. Kodları SMS ya da e-postayla gelir.',
      action: 'reset-second-step',
      done: 'İkinci adım sıfırlandı',
    },
    user.deviceCount > 0 && {
      label: 'Oturumları kapat',
      title: `${name} tüm cihazlardan çıkarılsın mı?`,
      content: `${user.deviceCount} açık oturumu kapanır. Cihazlarında gönderilmeyi bekleyen iletiler silinir.`,
      action: 'sign-out',
      done: 'Oturumlar kapatıldı',
    },
    inUse &&
      user.role === 'member' && {
        label: 'Yönetici yap',
        title: `${name} yönetici yapılsın mı?`,
        content: 'Bu panele girebilir ve tüm hesapları yönetebilir.',
        changes: { role: 'admin' },
        done: 'Yönetici yapıldı',
      },
    user.role === 'admin' && {
      label: 'Yöneticiliği kaldır',
      title: `${name} yöneticilikten çıkarılsın mı?`,
      content: 'Hesabı açık kalır, ancak bu panele giremez.',
      changes: { role: 'member' },
      done: 'Yöneticilik kaldırıldı',
    },
    inUse && {
      label: 'Devre dışı bırak',
      title: `${name} devre dışı bırakılsın mı?`,
      content:
        'Oturumları hemen kapanır; postası silinmez. Yeni iletilerinin nereye gideceğini Posta kutuları sayfasından seçebilirsiniz.',
      changes: { disabled: true },
      done: 'Hesap devre dışı bırakıldı',
      danger: true,
    },
    user.disabled && {
      label: 'Yeniden etkinleştir',
      title: `${name} yeniden etkinleştirilsin mi?`,
      content: 'Giriş yapabilir ve yeni iletileri yine kendi kutusuna gelir.',
      changes: { disabled: false },
      done: 'Hesap etkinleştirildi',
    },
  ].filter(Boolean);
}
