import { DEFAULT_TIME_ZONE } from '@turna/common/days';
import { activate } from '@turna/server/services/accounts/activation';
import { readDirectory } from '@turna/server/services/accounts/directory';
import { createOrganisation, organisationOf } from '@turna/server/services/accounts/organisations';
import { createUser } from '@turna/server/services/accounts/users';
import { tokenIn } from '../harness/company.js';
import { DEMO_PASSWORD, demoCompanies } from './companies.js';

async function activated(context, user) {
  await activate(context, { token: tokenIn(user.activationUrl), password: DEMO_PASSWORD });
  return user;
}

async function ensureOrganisation(context, company) {
  const founder = company.people.find(({ role }) => role === 'admin');
  const existing = await organisationOf(context, founder.email);
  if (existing) return existing;
  const { organisation, admin } = await createOrganisation(context, company, founder);
  await activated(context, admin);
  return organisation;
}

/** Makes whichever demo companies and people are missing, and gives everyone as an actor. */
export async function seedAccounts(context) {
  const people = {};
  for (const company of demoCompanies) {
    const { id: orgId } = await ensureOrganisation(context, company);
    const { items: existing } = await readDirectory(context, { orgId });
    for (const person of company.people) {
      const user =
        existing.find(({ email }) => email === person.email) ??
        (await activated(context, await createUser(context, { orgId }, person)));
      people[person.email.split('.')[0]] = {
        ...person,
        orgId,
        userId: user.id,
        timeZone: DEFAULT_TIME_ZONE,
        password: DEMO_PASSWORD,
      };
    }
  }
  return people;
}
