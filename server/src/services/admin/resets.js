import { conflict } from '../../core/errors.js';
import {
  setAuthenticator,
  setCodeTries,
  setPasswordHash,
} from '../../repositories/accounts/credentials.js';
import { listManagedUsers } from '../../repositories/admin/users.js';
import { addJob } from '../../repositories/jobs.js';
import { issueActivation } from '../accounts/activation.js';
import { handOverLink } from '../accounts/activationMail.js';
import { endEverySession } from '../accounts/sessions.js';
import { audit, auditAndTell } from './audit.js';
import { requireAnAdministrator, withUser } from './users.js';

/** For a user who has no password yet, this only renews the link. */
export async function resetPassword(context, actor, userId, { mailLink }) {
  if (userId === actor.userId) throw conflict('Kendi şifrenizi Hesabım sayfasından değiştirin');
  const activationUrl = await withUser(context, actor, userId, async (space, user) => {
    if (user.disabled) throw conflict('Hesap devre dışı. Önce hesabı etkinleştirin.');
    await setPasswordHash(space, userId, null);
    await requireAnAdministrator(space);
    await endEverySession(space, userId, 'revoked');
    if (user.activated)
      await auditAndTell(context, space, actor, { action: 'passwordReset', user });
    else await audit(space, actor, 'linkRenewed', { subjectId: userId });
    return issueActivation(context, space, userId);
  });
  return handOverLink(context, { orgId: actor.orgId, userId, activationUrl }, mailLink);
}

/** Mails a new link to everyone who has yet to set a password. */
export const remindWaitingUsers = ({ db }, actor) =>
  db.inSpace(actor.orgId, async (space) => {
    for (const { id, activated, disabled } of await listManagedUsers(space)) {
      if (activated || disabled) continue;
      await audit(space, actor, 'linkRenewed', { subjectId: id });
      await addJob(space, 'mailActivation', { userId: id }, { key: id });
    }
  });

export const resetSecondStep = (context, actor, userId) =>
  withUser(context, actor, userId, async (space, user) => {
    await setAuthenticator(space, userId, { secret: null, step: 0 });
    await setCodeTries(space, userId, { wrongCodes: 0 });
    await endEverySession(space, userId, 'revoked');
    await auditAndTell(context, space, actor, { action: 'secondStepReset', user });
  });

export const unlockUser = (context, actor, userId) =>
  withUser(context, actor, userId, async (space) => {
    await setCodeTries(space, userId, { wrongCodes: 0 });
    await audit(space, actor, 'unlocked', { subjectId: userId });
  });

export const signOutUser = (context, actor, userId) =>
  withUser(context, actor, userId, async (space) => {
    await endEverySession(space, userId, 'revoked');
    await audit(space, actor, 'devicesSignedOut', { subjectId: userId });
  });
