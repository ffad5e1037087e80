import { SetupError } from '../../core/errors.js';
import { organisationOf } from '../../services/accounts/organisations.js';

export async function requireOrganisation(context, domain) {
  const organisation = await organisationOf(context, `@${domain.toLowerCase()}`);
  if (!organisation) throw new SetupError(`No organisation has the domain ${domain}.`);
  return organisation;
}
