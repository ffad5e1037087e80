import { signInLimits } from '@turna/common/limits';
import { Refusal } from '../../core/errors.js';
import { issueToken } from '../../core/tokens.js';
import {
  deleteActivation,
  lockActivation,
  replaceActivation,
} from '../../repositories/accounts/activations.js';
import { insertAuditEntry } from '../../repositories/accounts/audit.js';
import { lockAccount, setPasswordHash } from '../../repositories/accounts/credentials.js';
import { authenticatorUri, enrolAuthenticator, newAuthenticatorSecret } from './authenticator.js';
import { secondStepOf } from './codeDelivery.js';
import { hashPassword } from './passwords.js';
import { endEverySession } from './sessions.js';
import { inTokenSpace } from './tokenSpace.js';

const deadLink = () =>
  new Refusal(
    400,
    'linkExpired',
    'Bu bağlantı kullanılmış ya da süresi dolmuş. Yöneticinizden yenisini isteyin.',
  );

/** A one-time link for setting a password. It replaces any earlier link of the user's. */
export async function issueActivation({ settings, secrets }, space, userId) {
  const { token, tokenHash } = issueToken(space.organisation.id);
  const offeredSecret = secrets.seal(newAuthenticatorSecret());
  await replaceActivation(space, {
    userId,
    tokenHash,
    offeredSecret,
    days: signInLimits.activationDays,
  });
  return `${settings.PUBLIC_URL}/panel/hesap/etkinlestir?token=${token}`;
}

const withActivation = (context, token, work) =>
  inTokenSpace(context, token, deadLink, async (space, tokenHash) => {
    const activation = await lockActivation(space, tokenHash);
    const account = activation && (await lockAccount(space, activation.userId));
    if (!account || account.disabled) throw deadLink();
    return work(space, account, activation.offeredSecret);
  });

/** Whose link this is, and the authenticator that they may enrol with it. */
export const describeActivation = (context, { token }) =>
  withActivation(context, token, (space, account, offeredSecret) => {
    const secret = context.secrets.unseal(offeredSecret);
    return {
      email: account.email,
      displayName: account.displayName,
      organisationName: space.organisation.name,
      ...secondStepOf(context, account),
      authenticator: { secret, uri: authenticatorUri(secret, account.email) },
    };
  });

export const activate = (context, { token, password, authenticatorCode }) =>
  withActivation(context, token, async (space, account, offeredSecret) => {
    if (authenticatorCode)
      await enrolAuthenticator(context, space, account.id, {
        secret: context.secrets.unseal(offeredSecret),
        authenticatorCode,
      });
    await setPasswordHash(space, account.id, await hashPassword(password));
    await deleteActivation(space, account.id);
    await endEverySession(space, account.id, 'revoked');
    await insertAuditEntry(space, {
      action: 'activated',
      actorId: account.id,
      subjectId: account.id,
    });
    return { email: account.email };
  });
