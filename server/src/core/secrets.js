import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';

/** What Turna does with SECRET_KEY, each job under a key of its own. */
export function createSecrets(secretKey) {
  const keyFor = (job) => Buffer.from(hkdfSync('sha256', secretKey, 'turna', job, 32));
  const sealingKey = keyFor('seal');
  const digestKey = keyFor('digest');

  return {
    /** A keyed hash, for values short enough to be guessed from a plain one. */
    digest: (text) => createHmac('sha256', digestKey).update(text).digest(),

    seal(text) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv(CIPHER, sealingKey, nonce);
      const sealed = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
      return [nonce, cipher.getAuthTag(), sealed]
        .map((part) => part.toString('base64url'))
        .join('.');
    },

    unseal(stored) {
      const [nonce, tag, sealed] = stored.split('.').map((part) => Buffer.from(part, 'base64url'));
      const decipher = createDecipheriv(CIPHER, sealingKey, nonce, { authTagLength: 16 });
      decipher.setAuthTag(tag);
      return Buffer.concat([decipher.update(sealed), decipher.final()]).toString('utf8');
    },
  };
}
