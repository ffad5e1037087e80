import { timingSafeEqual } from 'node:crypto';
import { signInLimits } from '@turna/common/limits';
import { invalid, Refusal, tooOften } from '../../core/errors.js';
import { issueToken } from '../../core/tokens.js';
import { deviceNameOf } from '../../formats/deviceName.js';
import { insertAuditEntry } from '../../repositories/accounts/audit.js';
import {
  deleteChallenge,
  insertChallenge,
  lockChallenge,
  replaceChallengeCode,
} from '../../repositories/accounts/challenges.js';
import {
  lockAccount,
  setAuthenticator,
  setCodeTries,
} from '../../repositories/accounts/credentials.js';
import { stepOfCode } from './authenticator.js';
import { deliverCode, newCode, secondStepOf } from './codeDelivery.js';
import { startSession } from './sessions.js';
import { inTokenSpace } from './tokenSpace.js';

const { codeAttempts, codeMinutes, lockMinutes, resendSeconds } = signInLimits;
const MINUTE_MS = 60_000;
const CHALLENGE_MINUTES = 30;
const UNUSED_CODES = { name: 'codes', points: 20, seconds: 60 * 60 };

const challengeGone = () =>
  new Refusal(401, 'challengeExpired', 'Doğrulama süresi doldu. Yeniden giriş yapın.');

const locked = (lockedUntil) =>
  new Refusal(423, 'locked', 'Çok fazla hatalı deneme', {
    lockedUntil,
    retryAfter: Math.ceil((lockedUntil - Date.now()) / 1000),
  });

function refuseIfLocked({ lockedUntil }) {
  if (lockedUntil > Date.now()) throw locked(lockedUntil);
}

const hashCode = ({ secrets }, tokenHash, code) =>
  secrets.digest(`${tokenHash.toString('hex')} ${code}`);

const withChallenge = (context, pendingToken, work) =>
  inTokenSpace(context, pendingToken, challengeGone, async (space, tokenHash) => {
    const challenge = await lockChallenge(space, tokenHash);
    const account = challenge && (await lockAccount(space, challenge.userId));
    if (!account || account.disabled) throw challengeGone();
    refuseIfLocked(account);
    return work(space, account, challenge);
  });

export async function openChallenge(context, orgId, account) {
  refuseIfLocked(account);
  const { method, sentTo } = secondStepOf(context, account);
  const { token, tokenHash } = issueToken(orgId);
  const code = sentTo && newCode();
  if (code) await context.rateLimits.spend(UNUSED_CODES, account.email);
  await context.db.inSpace(orgId, (space) =>
    insertChallenge(space, {
      tokenHash,
      userId: account.id,
      method,
      codeHash: code && hashCode(context, tokenHash, code),
      minutes: CHALLENGE_MINUTES,
    }),
  );
  if (code) await deliverCode(context, { orgId, account, method, code });
  return { pendingToken: token, method, sentTo };
}

/** Sends a new code in place of the last one. Wrong tries stay counted. */
export async function resendCode(context, { pendingToken }) {
  const code = newCode();
  const { orgId, account } = await withChallenge(
    context,
    pendingToken,
    async (space, owner, challenge) => {
      if (!challenge.codeHash) throw invalid('pendingToken', 'Kodu doğrulama uygulamanızdan alın');
      const waitMs = resendSeconds * 1000 - (Date.now() - challenge.codeSentAt);
      if (waitMs > 0) throw tooOften(waitMs, 'Yeni kod istemeden önce biraz bekleyin');
      await replaceChallengeCode(
        space,
        challenge.tokenHash,
        hashCode(context, challenge.tokenHash, code),
      );
      return { orgId: space.organisation.id, account: owner };
    },
  );
  await context.rateLimits.spend(UNUSED_CODES, account.email);
  const { method, sentTo } = secondStepOf(context, account);
  await deliverCode(context, { orgId, account, method, code });
  return { pendingToken, method, sentTo };
}

async function spendCode(context, space, { account, challenge, code }) {
  if (challenge.codeHash) {
    if (Date.now() - challenge.codeSentAt > codeMinutes * MINUTE_MS) {
      throw new Refusal(400, 'codeExpired', 'Kodun süresi doldu. Yeni kod isteyin.');
    }
    return timingSafeEqual(challenge.codeHash, hashCode(context, challenge.tokenHash, code));
  }
  const step = stepOfCode(context.secrets.unseal(account.authenticatorSecret), code);
  if (step <= account.authenticatorStep) return false;
  await setAuthenticator(space, account.id, { secret: account.authenticatorSecret, step });
  return true;
}

async function countWrongCode(space, account) {
  const wrongCodes = account.wrongCodes + 1;
  const attemptsLeft = codeAttempts - wrongCodes;
  if (attemptsLeft > 0) {
    await setCodeTries(space, account.id, { wrongCodes });
    return new Refusal(400, 'wrongCode', `Kod hatalı. ${attemptsLeft} deneme hakkınız kaldı.`, {
      attemptsLeft,
    });
  }
  const lockedUntil = new Date(Date.now() + lockMinutes * MINUTE_MS);
  await setCodeTries(space, account.id, { wrongCodes: 0, lockedUntil });
  await insertAuditEntry(space, { action: 'locked', actorId: account.id, subjectId: account.id });
  return locked(lockedUntil);
}

export async function verifyCode(context, { pendingToken, code }, userAgent) {
  // A wrong code's refusal is returned, not thrown, so that its count is committed.
  const outcome = await withChallenge(context, pendingToken, async (space, account, challenge) => {
    if (!(await spendCode(context, space, { account, challenge, code })))
      return countWrongCode(space, account);
    await deleteChallenge(space, challenge.tokenHash);
    await setCodeTries(space, account.id, { wrongCodes: 0 });
    return startSession(space, account.id, deviceNameOf(userAgent));
  });
  if (outcome instanceof Refusal) throw outcome;
  await context.rateLimits.forget(UNUSED_CODES, outcome.user.email);
  return outcome;
}
