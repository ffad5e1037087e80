import { SetupError } from '../../core/errors.js';
import { deleteOrganisation } from '../../services/accounts/organisations.js';
import { requireOrganisation } from './find.js';

export const deleteAll = {
  options: { domain: 'DOMAIN', confirm: 'DOMAIN' },

  async run(context, { domain, confirm }) {
    const organisation = await requireOrganisation(context, domain);
    const { name, mailDomain, storageSpaceId } = organisation;
    if (confirm.toLowerCase() !== mailDomain) {
      throw new SetupError(
        `Nothing was deleted. To delete ${name} for good, give --confirm ${mailDomain}`,
      );
    }
    console.log(`Deleting the storage space ${storageSpaceId}…`);
    await deleteOrganisation(context, organisation);
    console.log(`Deleted ${name}.`);
  },
};
