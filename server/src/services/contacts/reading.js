import { colleagueAsContact, searchTermsOf } from '@turna/common/contacts';
import { contactLimits } from '@turna/common/limits';
import { id, line } from '@turna/common/schemas/fields';
import { z } from 'zod';
import { notFound } from '../../core/errors.js';
import { readCursor, toPage } from '../../core/paging.js';
import { listColleagues } from '../../repositories/accounts/users.js';
import {
  findContact,
  listContactsSince,
  listRemovedSince,
  pageContacts,
  readBookChangeNo,
} from '../../repositories/contacts/contacts.js';
import { listGroups } from '../../repositories/contacts/groups.js';

const position = z.tuple([line(contactLimits.nameLength), id]);

const inOrganisation = (orgId) => (contact) => ({ ...contact, orgId });

export const contactNotFound = () => notFound('Kişi bulunamadı');

export async function internalContacts(space) {
  const groups = await listGroups(space);
  return (await listColleagues(space))
    .filter(({ disabled }) => !disabled)
    .map((colleague) => colleagueAsContact(colleague, groups));
}

export async function requireContact(space, { orgId, userId }, contactId) {
  const contact =
    (await findContact(space, userId, contactId)) ??
    (await internalContacts(space)).find((colleague) => colleague.id === contactId);
  if (!contact) throw contactNotFound();
  return { ...contact, orgId };
}

export const readContact = ({ db }, actor, contactId) =>
  db.readSpace(actor.orgId, (space) => requireContact(space, actor, contactId));

export const listContacts = ({ db }, { orgId, userId }, { kind, q = '', limit, cursor }) =>
  db.readSpace(orgId, async (space) => {
    const rows = await pageContacts(space, userId, {
      kind,
      terms: searchTermsOf(q),
      after: readCursor(cursor, position),
      limit: limit + 1,
    });
    return toPage(rows.map(inOrganisation(orgId)), limit, (last) => [last.name, last.id]);
  });

/** The counter, and whether a device at `since` needs the `whole` list. Read it before the rows. */
export async function standingSince(space, since) {
  const changeNo = await readBookChangeNo(space);
  // A device is ahead of the server after a backup has been restored.
  return { changeNo, whole: since === 0 || since > changeNo };
}

export const readContactChanges = ({ db }, { orgId, userId }, { since }) =>
  db.readSpace(orgId, async (space) => {
    const { changeNo, whole } = await standingSince(space, since);
    const items = await listContactsSince(space, userId, whole ? 0 : since);
    const removed = whole ? [] : await listRemovedSince(space, userId, since);
    return {
      items: items.map(inOrganisation(orgId)),
      removedIds: removed.map((contact) => contact.id),
      changeNo,
      whole,
    };
  });
