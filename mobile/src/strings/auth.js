import { signInLimits } from '@turna/common/limits';

const { codeDigits, codeAttempts, lockMinutes } = signInLimits;

export const signInText = {
  title: 'Giriş',
  tagline: 'Posta, sohbet ve takvim bir arada.',
  email: 'İş e-postası',
  emailExample: 'ad.soyad@kurumunuz.com',
  password: 'Şifre',
  showPassword: 'Şifreyi göster',
  hidePassword: 'Şifreyi gizle',
  submit: 'Giriş yap',
  accountsNote:
    'Hesabınız kurumunuz tarafından oluşturulur.\nGiriş yapamıyorsanız yöneticinize başvurun.',
  promise: 'Reklam yok, takip yok.',
  endings: {
    expired: 'Oturumunuzun süresi doldu. Yeniden giriş yapın.',
    revoked: 'Oturumunuz kapatıldı. Yeniden giriş yapın.',
    disabled: 'Hesap devre dışı',
  },
};

export const serverText = {
  title: 'Sunucu adresi',
  hint: 'Adresi yöneticinizden öğrenebilirsiniz.',
  field: 'Adres',
  example: 'turna.kurumunuz.com',
  invalid: 'Geçerli bir adres girin',
  needsHttps: 'Adres https:// ile başlamalı',
  notTurna: 'Bu adreste bir Turna sunucusuna ulaşılamadı',
};

export const twoStepText = {
  title: 'İki adımlı doğrulama',
  source: {
    authenticator: () => 'Doğrulama uygulamanızdaki',
    sms: (number) => `${number} numaralı telefonunuza gönderilen`,
    email: (address) => `${address} adresine gönderilen`,
  },
  code: `${codeDigits} haneli kodu`,
  enter: 'girin.',
  boxes: 'Doğrulama kodu',
  submit: 'Doğrula',
  resend: 'Kodu yeniden gönder',
  resendIn: (countdown) => `Kodu yeniden gönder (${countdown})`,
  resent: 'Yeni kod gönderildi',
  lockRule: `${codeAttempts} hatalı denemede giriş ${lockMinutes} dakika kilitlenir.`,
  locked: 'Çok fazla hatalı deneme',
  lockedFor: (countdown) => `Kalan süre ${countdown}`,
};
