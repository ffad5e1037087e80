import { Refusal } from '../../core/errors.js';
import { ImapFailure } from '../../gateways/imap.js';

// The field to mend, and what to tell the administrator.
const IMAP_FAILURES = {
  wrongPassword: [
    'password',
    'Eski sunucu kullanıcı adını ya da şifreyi kabul etmedi. Hesapta iki adımlı doğrulama varsa uygulama şifresi gerekir.',
  ],
  expiredCertificate: ['host', 'Eski sunucunun sertifikasının süresi dolmuş'],
  misnamedCertificate: [
    'host',
    'Eski sunucunun sertifikası başka bir ad için verilmiş. Sertifikada yazan sunucu adını girin.',
  ],
  untrustedCertificate: ['host', 'Eski sunucunun sertifikasını tanınan bir kuruluş imzalamamış'],
  noTls: [
    'security',
    'Eski sunucuyla şifreli bağlantı kurulamadı. Bağlantı noktasını ve güvenlik türünü denetleyin.',
  ],
  unencrypted: ['security', 'Şifresiz bağlantı yalnızca izin verilen iç ağlarda kullanılabilir'],
  privateAddress: [
    'host',
    'Bu bir iç ağ adresi. Sunucunuzu işleten kişi IMPORT_NETWORKS ayarıyla izin verebilir.',
  ],
  unknownHost: ['host', 'Bu adda bir sunucu bulunamadı'],
  unreachable: ['host', 'Eski sunucuya ulaşılamıyor ya da bağlantı kesildi'],
  refused: ['host', 'Eski sunucu isteği geri çevirdi'],
};

const PASSING = ['unknownHost', 'unreachable', 'refused', 'unavailable', 'internal'];

export const mayPass = (refusal) => PASSING.includes(refusal.code);

/** A failure of the old host as a Refusal that names its cause. Any other error stays as it is. */
export function inPlainWords(error) {
  if (!(error instanceof ImapFailure)) return error;
  const [field, message] = IMAP_FAILURES[error.code];
  return new Refusal(400, error.code, message, { fields: { [field]: message } });
}
