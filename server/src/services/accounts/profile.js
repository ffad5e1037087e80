import { findProfile, updateProfile } from '../../repositories/accounts/users.js';
import { listAddressesOf } from '../../repositories/admin/addresses.js';
import { hint } from '../hints.js';

export async function profileOf(space, userId) {
  const { organisation } = space;
  const profile = await findProfile(space, userId);
  const otherAddresses = (await listAddressesOf(space, userId)).filter(
    ({ kind }) => kind !== 'own',
  );
  return {
    ...profile,
    otherAddresses,
    orgId: organisation.id,
    organisation,
    mfaEnabled: true,
    locale: 'tr',
  };
}

export const readProfile = ({ db }, actor) =>
  db.readSpace(actor.orgId, (space) => profileOf(space, actor.userId));

export const changeProfile = ({ db }, actor, changes) =>
  db.inSpace(actor.orgId, async (space) => {
    await updateProfile(space, actor.userId, changes);
    hint(space, 'profile', [actor.userId]);
    return profileOf(space, actor.userId);
  });
