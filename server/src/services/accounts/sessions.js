import { signInLimits } from '@turna/common/limits';
import { forbidden, Refusal } from '../../core/errors.js';
import { issueToken } from '../../core/tokens.js';
import { insertAuditEntry } from '../../repositories/accounts/audit.js';
import { deleteChallengesOf } from '../../repositories/accounts/challenges.js';
import {
  findSession,
  insertSession,
  listSessionsById,
  revokeSessions,
} from '../../repositories/accounts/sessions.js';
import { profileOf } from './profile.js';
import { readTokenSpace } from './tokenSpace.js';

const HOUR_MS = 60 * 60 * 1000;

const ENDINGS = {
  expired: 'Oturumunuzun süresi doldu. Yeniden giriş yapın.',
  revoked: 'Oturumunuz kapatıldı. Yeniden giriş yapın.',
  disabled: 'Hesap devre dışı',
};

export const sessionEnded = (reason = 'revoked') => new Refusal(401, reason, ENDINGS[reason]);

export async function startSession(space, userId, device) {
  const { token, tokenHash } = issueToken(space.organisation.id);
  const { expiresAt } = await insertSession(space, {
    tokenHash,
    userId,
    device,
    days: signInLimits.sessionDays,
  });
  await insertAuditEntry(space, {
    action: 'signedIn',
    actorId: userId,
    subjectId: userId,
    detail: device,
  });
  return { token, expiresAt, user: await profileOf(space, userId) };
}

/** The actor behind a session token: who is asking, and in which organisation. */
export const authenticate = (context, token) =>
  readTokenSpace(context, token, sessionEnded, async (space, tokenHash) => {
    const session = await findSession(space, tokenHash);
    if (!session || session.ended) throw sessionEnded(session?.ended);
    const { id, userId, createdAt, email, displayName, role, timeZone } = session;
    return {
      orgId: space.organisation.id,
      userId,
      sessionId: id,
      signedInAt: createdAt,
      email,
      displayName,
      role,
      timeZone,
    };
  });

export function requireAdministrator(actor) {
  if (actor.role !== 'admin') throw forbidden('Bu işlem için yönetici olmalısınız');
  if (Date.now() - actor.signedInAt > signInLimits.adminSessionHours * HOUR_MS)
    throw sessionEnded('expired');
}

/** Of these sessions, those that no longer hold, each with its reason in `ended`. */
export const findEndedSessions = async ({ db }, orgId, sessionIds) =>
  (await db.readSpace(orgId, (space) => listSessionsById(space, sessionIds))).filter(
    (session) => session.ended,
  );

/** Resolves to whether it was an open session of this user's. */
export async function endSession(space, userId, sessionId) {
  if (!(await revokeSessions(space, userId, sessionId))) return false;
  space.announce('sessionsEnded', { userId, sessionId, reason: 'revoked' });
  return true;
}

export const signOut = ({ db }, { orgId, userId, sessionId }) =>
  db.inSpace(orgId, (space) => endSession(space, userId, sessionId));

/** Signs out every device, half-finished sign-ins included, and closes their sockets. */
export async function endEverySession(space, userId, reason) {
  await deleteChallengesOf(space, userId);
  await revokeSessions(space, userId);
  space.announce('sessionsEnded', { userId, reason });
}
