import { describeOrganisations } from '../../services/accounts/organisations.js';

export const list = {
  options: {},

  async run(context) {
    const rows = (await describeOrganisations(context)).map(
      ({ mailDomain, name, mailboxes: users, fileBytes, storageSpaceId }) => [
        mailDomain,
        { name, users, 'files (MB)': Math.ceil(fileBytes / 2 ** 20), space: storageSpaceId },
      ],
    );
    if (rows.length === 0) console.log('There is no organisation yet.');
    else console.table(Object.fromEntries(rows));
  },
};
