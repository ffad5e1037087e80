import { randomUUID } from 'node:crypto';
import { fold } from '@turna/common/turkish';
import { conflict, notFound } from '../../core/errors.js';
import { wholeList } from '../../core/paging.js';
import { raiseBookChangeNo, takeContactsOutOfGroup } from '../../repositories/contacts/contacts.js';
import {
  deleteGroup,
  findGroupNamed,
  listGroups,
  replaceGroupColleagues,
  upsertGroup,
} from '../../repositories/contacts/groups.js';
import { audit } from '../admin/audit.js';
import { hint } from '../hints.js';

export const readGroups = async ({ db }, actor) =>
  wholeList(await db.readSpace(actor.orgId, listGroups));

/** For administrators: adds or renames a group. `colleagueIds`, if given, replace its colleagues. */
export const saveGroup = ({ db }, actor, { id = randomUUID(), name, colleagueIds }) =>
  db.inSpace(actor.orgId, async (space) => {
    await raiseBookChangeNo(space);
    const foldedName = fold(name);
    const namesake = await findGroupNamed(space, foldedName);
    if (namesake && namesake.id !== id) throw conflict('Bu adla bir grup zaten var');
    await upsertGroup(space, { id, name, foldedName });
    if (colleagueIds) await replaceGroupColleagues(space, id, colleagueIds);
    await audit(space, actor, 'groupSaved', { detail: name });
    hint(space, 'contacts');
    return (await listGroups(space)).find((group) => group.id === id);
  });

/** For administrators. The group's people stay, without it. */
export const removeGroup = ({ db }, actor, id) =>
  db.inSpace(actor.orgId, async (space) => {
    await takeContactsOutOfGroup(space, id, await raiseBookChangeNo(space));
    const group = await deleteGroup(space, id);
    if (!group) throw notFound('Grup bulunamadı');
    await audit(space, actor, 'groupDeleted', { detail: group.name });
    hint(space, 'contacts');
  });
