import { domainOf } from '@turna/common/addresses';
import { SetupError } from '../../core/errors.js';
import { insertAuditEntry } from '../../repositories/accounts/audit.js';
import { clearAdministrator, sendCodesTo } from '../../repositories/accounts/operatorRecovery.js';
import { issueActivation } from './activation.js';
import { endEverySession } from './sessions.js';

/** For an administrator whom no other can reset. Resolves to an activation link. */
export const recoverAdministrator = (context, orgId, { email, recoveryEmail }) =>
  context.db.inSpace(orgId, async (space) => {
    if (recoveryEmail && domainOf(recoveryEmail) === space.organisation.mailDomain)
      throw new SetupError('The recovery address must be outside the organisation.');
    const admin = await clearAdministrator(space, email);
    if (!admin) throw new SetupError(`${email} is not an active administrator.`);
    if (recoveryEmail) await sendCodesTo(space, admin.id, recoveryEmail);
    await endEverySession(space, admin.id, 'revoked');
    const entry = { action: 'recoveredByOperator', subjectId: admin.id, detail: recoveryEmail };
    await insertAuditEntry(space, entry);
    return issueActivation(context, space, admin.id);
  });
