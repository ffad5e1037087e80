import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in whether "ş" is one code point or two.
const normalised = (password) => password.normalize('NFKC');

export const hashPassword = (password) => hash(normalised(password));

/** Takes as long without a hash as with one, so that timing does not tell which accounts exist. */
export async function passwordMatches(password, passwordHash) {
  if (passwordHash) return verify(passwordHash, normalised(password));
  await hashPassword(password);
  return false;
}
