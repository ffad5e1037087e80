import { signInLimits } from '@turna/common/limits';
import { newOrganisation, newUser } from '@turna/common/schemas/users';
import { SetupError, validated } from '../../core/errors.js';
import { createOrganisation } from '../../services/accounts/organisations.js';

const FLAG_OF_FIELD = {
  name: 'name',
  domain: 'domain',
  email: 'admin',
  displayName: 'admin-name',
  recoveryEmail: 'recovery-email',
};

export const create = {
  options: {
    name: 'NAME',
    domain: 'DOMAIN',
    admin: 'EMAIL',
    'admin-name': 'NAME',
    'recovery-email': 'EMAIL',
  },

  async run(context, values) {
    const given = Object.fromEntries(
      Object.entries(FLAG_OF_FIELD).map(([field, flag]) => [field, values[flag]]),
    );
    try {
      const { organisation, admin } = await createOrganisation(
        context,
        validated(newOrganisation, given),
        validated(newUser, given),
      );
      console.log(
        `Created ${organisation.name} in the storage space ${organisation.storageSpaceId}.`,
      );
      console.log(
        `${admin.email} sets a password with this link, once, within ${signInLimits.activationDays} days:`,
      );
      console.log(admin.activationUrl);
    } catch (error) {
      const wrong = Object.entries(error.details?.fields ?? {});
      if (wrong.length === 0) throw error;
      throw new SetupError(
        wrong.map(([field, message]) => `--${FLAG_OF_FIELD[field]}: ${message}`).join('\n'),
      );
    }
  },
};
