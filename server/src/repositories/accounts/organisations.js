import pg from 'pg';
import { prepared } from '../../core/queries.js';

const COLUMNS = 'id, name, mail_domain, storage_space_id';

export const listOrganisations = (registry) =>
  registry.rows(`SELECT ${COLUMNS} FROM registry.organisations ORDER BY created_at`);

export const findOrganisationByDomain = (registry, domain) =>
  registry.row(prepared(`SELECT ${COLUMNS} FROM registry.organisations WHERE mail_domain = $1`), [
    domain,
  ]);

/** Resolves to 0 when the domain is taken. */
export const insertOrganisation = (registry, { id, name, mailDomain, storageSpaceId }) =>
  registry.run(
    `INSERT INTO registry.organisations (${COLUMNS}) VALUES ($1, $2, $3, $4)
     ON CONFLICT (mail_domain) DO NOTHING`,
    [id, name, mailDomain, storageSpaceId],
  );

export async function dropOrganisation(registry, { id, storageSpaceId }) {
  await registry.run('DELETE FROM registry.organisations WHERE id = $1', [id]);
  await registry.run(`DROP SCHEMA IF EXISTS ${pg.escapeIdentifier(storageSpaceId)} CASCADE`);
}
