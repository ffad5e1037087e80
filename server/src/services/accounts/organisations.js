import { randomUUID } from 'node:crypto';
import { domainOf } from '@turna/common/addresses';
import { conflict } from '../../core/errors.js';
import { migrateRegistry, migrateSpace } from '../../core/migrations.js';
import {
  dropOrganisation,
  findOrganisationByDomain,
  insertOrganisation,
  listOrganisations,
} from '../../repositories/accounts/organisations.js';
import { measureSpace } from '../../repositories/admin/usage.js';
import { addServerJob, deleteJobsOf } from '../../repositories/jobs.js';
import { addUser } from './users.js';

const SECOND_PASS_MS = 60 * 60_000;

export async function migrateEverything(context) {
  await migrateRegistry(context);
  for (const { storageSpaceId } of await listOrganisations(context.db.registry)) {
    await migrateSpace(context, storageSpaceId);
  }
}

/** The organisation that holds the address's domain, if it is one of this server's. */
export const organisationOf = ({ db }, email) =>
  findOrganisationByDomain(db.registry, domainOf(email));

/** For scheduled work. One organisation's failure is logged and does not hold up the others. */
export async function inEverySpace({ db, log }, work) {
  for (const { id } of await listOrganisations(db.registry)) {
    await db
      .inSpace(id, work)
      .catch((err) => log.error({ err, orgId: id }, 'scheduled work failed'));
  }
}

/** Makes an organisation, its storage space and its first administrator, or none of them. */
export async function createOrganisation(context, { name, domain }, administrator) {
  const { db } = context;
  const id = randomUUID();
  const storageSpaceId = `space_${randomUUID().replaceAll('-', '')}`;
  const organisation = { id, name, mailDomain: domain, storageSpaceId };
  try {
    await migrateSpace(context, storageSpaceId);
    if (!(await insertOrganisation(db.registry, organisation))) {
      throw conflict(`${domain} alan adı zaten bir kuruma ait`);
    }
    const admin = await db.inSpace(id, (space) =>
      addUser(context, space, { ...administrator, role: 'admin' }),
    );
    return { organisation, admin };
  } catch (error) {
    await dropOrganisation(db.registry, organisation);
    throw error;
  }
}

export async function describeOrganisations({ db }) {
  const described = [];
  for (const organisation of await listOrganisations(db.registry))
    described.push({ ...organisation, ...(await db.readSpace(organisation.id, measureSpace)) });
  return described;
}

/** The files go last, when no server can commit any more of them. */
async function removeEverything({ db, gateways }, organisation) {
  await dropOrganisation(db.registry, organisation);
  await deleteJobsOf(db.registry, organisation.id);
  await gateways.files.removeSpace(organisation.storageSpaceId);
}

/** A job goes over it again, in case this is cut short or an upload was still under way. */
export async function deleteOrganisation(context, { id, storageSpaceId }) {
  const runAt = new Date(Date.now() + SECOND_PASS_MS);
  await addServerJob(context.db.registry, 'removeRemains', { id, storageSpaceId }, runAt);
  await removeEverything(context, { id, storageSpaceId });
}

export async function removeRemains(context, deleted) {
  const living = await listOrganisations(context.db.registry);
  if (!living.some(({ id }) => id === deleted.id)) await removeEverything(context, deleted);
}
