// What users do to their own account, on the web account page.
import { invalid, notFound } from '../../core/errors.js';
import { deleteChallengesOf } from '../../repositories/accounts/challenges.js';
import {
  findAccountByEmail,
  lockAccount,
  setAuthenticator,
  setPasswordHash,
} from '../../repositories/accounts/credentials.js';
import { listOpenSessions } from '../../repositories/accounts/sessions.js';
import { audit } from '../admin/audit.js';
import { authenticatorUri, enrolAuthenticator, newAuthenticatorSecret } from './authenticator.js';
import { secondStepOf } from './codeDelivery.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { endSession } from './sessions.js';

const GUESSES = { name: 'guess-signed-in', points: 10, seconds: 15 * 60 };

/** An open session is not enough to take an account over: these changes ask for the password again. */
async function withPassword({ db, rateLimits }, actor, { currentPassword, action }, change) {
  await rateLimits.spend(GUESSES, actor.email);
  await db.inSpace(actor.orgId, async (space) => {
    const { passwordHash } = await lockAccount(space, actor.userId);
    if (!(await passwordMatches(currentPassword, passwordHash)))
      throw invalid('currentPassword', 'Şifre hatalı');
    await change(space);
    await deleteChallengesOf(space, actor.userId);
    await audit(space, actor, action, { subjectId: actor.userId });
  });
  await rateLimits.forget(GUESSES, actor.email);
}

export const readSecurity = (context, actor) =>
  context.db.readSpace(actor.orgId, async (space) => {
    const account = await findAccountByEmail(space, actor.email);
    const sessions = await listOpenSessions(space, actor.userId);
    return {
      ...secondStepOf(context, account),
      recoveryEmail: account.recoveryEmail,
      devices: sessions.map((session) => ({ ...session, current: session.id === actor.sessionId })),
    };
  });

export const changePassword = (context, actor, { currentPassword, password }) =>
  withPassword(context, actor, { currentPassword, action: 'passwordChanged' }, async (space) => {
    await setPasswordHash(space, actor.userId, await hashPassword(password));
    for (const { id } of await listOpenSessions(space, actor.userId)) {
      if (id !== actor.sessionId) await endSession(space, actor.userId, id);
    }
  });

export function offerAuthenticator({ email }) {
  const secret = newAuthenticatorSecret();
  return { secret, uri: authenticatorUri(secret, email) };
}

export const setUpAuthenticator = (context, actor, { currentPassword, ...proof }) =>
  withPassword(context, actor, { currentPassword, action: 'authenticatorSet' }, (space) =>
    enrolAuthenticator(context, space, actor.userId, proof),
  );

export const removeAuthenticator = (context, actor, { currentPassword }) =>
  withPassword(context, actor, { currentPassword, action: 'authenticatorRemoved' }, (space) =>
    setAuthenticator(space, actor.userId, { secret: null, step: 0 }),
  );

export const signOutDevice = ({ db }, actor, sessionId) =>
  db.inSpace(actor.orgId, async (space) => {
    if (!(await endSession(space, actor.userId, sessionId))) throw notFound('Cihaz bulunamadı');
  });
