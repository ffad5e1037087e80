import { createContext } from '@turna/server/context';
import { SetupError } from '@turna/server/core/errors';
import { readSettings } from '@turna/server/core/settings';
import { createGateways } from '@turna/server/gateways/createGateways';
import { migrateEverything } from '@turna/server/services/accounts/organisations';
import { inDatabase } from '../database.js';
import { plainLog } from '../plainLog.js';
import { seedAccounts } from './accounts.js';
import { seedAdministration } from './administration.js';
import { seedCalendar } from './calendar.js';
import { seedChat } from './chat.js';
import { demoCompanies } from './companies.js';
import { seedContacts } from './contacts.js';
import { seedMail } from './mail.js';
import { seedMailbox } from './mailbox.js';
import { seedOwnMail } from './ownMail.js';
import { seedToday } from './today.js';

/**
 * Each area's demo data, made through the real services. A seeder is called as
 * `seed(context, people)` on every start, so it must add nothing twice.
 * `people` holds actors by first name: `people.deniz`, `people.ayse`.
 */
const seeders = [
  seedContacts,
  seedAdministration,
  seedMail,
  seedMailbox,
  seedOwnMail,
  seedChat,
  seedCalendar,
  seedToday,
];

/** Keeps known passwords and resets away from a database that a real installation uses. */
export async function refuseRealData(databaseUrl) {
  const { rows } = await inDatabase(databaseUrl, (client) =>
    client.query('SELECT mail_domain FROM registry.organisations').catch(() => ({ rows: [] })),
  );
  if (rows.length > 0 && !rows.some((row) => row.mail_domain === demoCompanies[0].domain)) {
    throw new SetupError(
      'The database at DATABASE_URL holds real organisations. Name another one for development.',
    );
  }
}

export async function seedDemo(environment) {
  const settings = readSettings(environment);
  const context = createContext({ settings, gateways: createGateways(settings), log: plainLog() });
  try {
    await migrateEverything(context);
    const people = await seedAccounts(context);
    for (const seed of seeders) await seed(context, people);
    return people;
  } finally {
    await context.close();
  }
}
