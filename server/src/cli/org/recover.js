import { domainOf } from '@turna/common/addresses';
import { email as address } from '@turna/common/schemas/fields';
import { validated } from '../../core/errors.js';
import { recoverAdministrator } from '../../services/accounts/operatorRecovery.js';
import { requireOrganisation } from './find.js';

export const recover = {
  options: { admin: 'EMAIL' },
  optional: { 'recovery-email': 'EMAIL' },

  async run(context, values) {
    const email = validated(address, values.admin);
    const recoveryEmail = validated(address.optional(), values['recovery-email']);
    const { id } = await requireOrganisation(context, domainOf(email));
    const link = await recoverAdministrator(context, id, { email, recoveryEmail });
    console.log(`${email} sets a new password with this link:\n${link}`);
  },
};
