import { Refusal } from '../../core/errors.js';
import { findAccountByEmail } from '../../repositories/accounts/credentials.js';
import { organisationOf } from './organisations.js';
import { passwordMatches } from './passwords.js';
import { openChallenge } from './secondStep.js';

// Wrong passwords only. The narrowest limit comes first, so one client cannot lock a colleague out.
const GUESSES_AT_ACCOUNT_BY_CLIENT = { name: 'guess-pair', points: 10, seconds: 15 * 60 };
const GUESSES_BY_CLIENT = { name: 'guess-client', points: 300, seconds: 15 * 60 };
const GUESSES_AT_ACCOUNT = { name: 'guess-account', points: 100, seconds: 60 * 60 };

/** The first step: checks the password and starts the second. */
export async function signIn(context, { email, password }, clientAddress) {
  const { db, rateLimits } = context;
  const counters = [
    [GUESSES_AT_ACCOUNT_BY_CLIENT, `${email} ${clientAddress}`],
    [GUESSES_BY_CLIENT, clientAddress],
    [GUESSES_AT_ACCOUNT, email],
  ];
  // Spent before the check and refunded after it, so that parallel guesses count too.
  for (const counter of counters) await rateLimits.spend(...counter);

  const organisation = await organisationOf(context, email);
  const account =
    organisation &&
    (await db.readSpace(organisation.id, (space) => findAccountByEmail(space, email)));
  if (!(await passwordMatches(password, account?.passwordHash))) {
    throw new Refusal(401, 'wrongCredentials', 'Hatalı e-posta veya şifre');
  }
  await Promise.all(counters.map((counter) => rateLimits.refund(...counter)));

  if (account.disabled) throw new Refusal(403, 'disabled', 'Hesap devre dışı');
  return openChallenge(context, organisation.id, account);
}
