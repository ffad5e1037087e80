import { Secret, TOTP } from 'otpauth';
import { invalid } from '../../core/errors.js';
import { setAuthenticator } from '../../repositories/accounts/credentials.js';

export const newAuthenticatorSecret = () => new Secret().base32;

export const authenticatorUri = (secret, email) =>
  new TOTP({ issuer: 'Turna', label: email, secret }).toString();

/** The 30-second step that the code belongs to (a neighbouring one counts), or 0 for a wrong code. */
export function stepOfCode(secret, code) {
  const totp = new TOTP({ secret });
  const timestamp = Date.now();
  const drift = totp.validate({ token: code, timestamp, window: 1 });
  return drift === null ? 0 : totp.counter({ timestamp }) + drift;
}

/** Takes the secret only with a code that proves that the user's app holds it. */
export async function enrolAuthenticator(
  { secrets },
  space,
  userId,
  { secret, authenticatorCode },
) {
  const step = stepOfCode(secret, authenticatorCode);
  if (!step) throw invalid('authenticatorCode', 'Kod hatalı. Uygulamadaki güncel kodu girin.');
  await setAuthenticator(space, userId, { secret: secrets.seal(secret), step });
}
