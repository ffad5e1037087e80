import { randomUUID } from 'node:crypto';
import { invalid, notFound } from '../../core/errors.js';
import { wholeList } from '../../core/paging.js';
import { lockAdministration } from '../../repositories/accounts/users.js';
import {
  deleteGroupAddress,
  findGroupAddress,
  insertGroupAddress,
  listGroupAddresses,
} from '../../repositories/admin/addresses.js';
import { hint } from '../hints.js';
import { audit } from './audit.js';
import { claimAddress } from './mailboxes.js';

const NO_ADDRESS = { memberIds: [] };

export const readGroupAddresses = async ({ db }, actor) =>
  wholeList(await db.readSpace(actor.orgId, listGroupAddresses));

async function takeDown(space, id) {
  const address = await findGroupAddress(space, id);
  if (!address) throw notFound('Grup adresi bulunamadı');
  await deleteGroupAddress(space, id);
  return address;
}

/** Membership decides who reads the address's mail, so each joiner and leaver gets an entry. */
async function recordMembers(space, actor, { before, after }) {
  const moves = [
    ['groupAddressLeft', before, after],
    ['groupAddressJoined', after, before],
  ];
  for (const [action, address, other] of moves) {
    for (const subjectId of address.memberIds.filter((id) => !other.memberIds.includes(id)))
      await audit(space, actor, action, { subjectId, detail: address.email });
  }
  hint(space, 'profile', [...before.memberIds, ...after.memberIds]);
}

/** Adds a group address or, given an id, changes that one. */
export const saveGroupAddress = ({ db }, actor, details, knownId) =>
  db.inSpace(actor.orgId, async (space) => {
    await lockAdministration(space);
    const before = knownId ? await takeDown(space, knownId) : NO_ADDRESS;
    const after = {
      ...details,
      id: knownId ?? randomUUID(),
      memberIds: [...new Set(details.memberIds)],
    };
    await claimAddress(space, after.email, { field: 'email', kind: 'group', ownerId: after.id });
    if ((await insertGroupAddress(space, after)) < after.memberIds.length)
      throw invalid('memberIds', 'Seçilen kişilerden biri bulunamadı');
    await audit(space, actor, 'groupAddressSaved', { detail: after.email });
    await recordMembers(space, actor, { before, after });
    return after;
  });

export const removeGroupAddress = ({ db }, actor, id) =>
  db.inSpace(actor.orgId, async (space) => {
    await lockAdministration(space);
    const before = await takeDown(space, id);
    await recordMembers(space, actor, { before, after: NO_ADDRESS });
    await audit(space, actor, 'groupAddressDeleted', { detail: before.email });
  });
