import { conflict, notFound } from '../../core/errors.js';
import { wholeList } from '../../core/paging.js';
import { deleteActivation } from '../../repositories/accounts/activations.js';
import { deleteChallengesOf } from '../../repositories/accounts/challenges.js';
import {
  listAdministratorIds,
  lockAdministration,
  updateUser,
} from '../../repositories/accounts/users.js';
import { setLeaverMail } from '../../repositories/admin/mailboxes.js';
import { findManagedUser, listManagedUsers } from '../../repositories/admin/users.js';
import { replaceGroupsOfColleague } from '../../repositories/contacts/groups.js';
import { endEverySession } from '../accounts/sessions.js';
import { checkAddresses, hintPeople } from '../accounts/users.js';
import { hint } from '../hints.js';
import { audit, auditAndTell } from './audit.js';

/** Runs `work(space, user)` while no other administrator changes any account. */
export const withUser = ({ db }, actor, userId, work) =>
  db.inSpace(actor.orgId, async (space) => {
    await lockAdministration(space);
    const user = await findManagedUser(space, userId);
    if (!user) throw notFound('Kullanıcı bulunamadı');
    return work(space, user);
  });

/** Called after a change, which the refusal undoes. */
export async function requireAnAdministrator(space) {
  if ((await listAdministratorIds(space)).length === 0)
    throw conflict('Kurumda giriş yapabilen en az bir yönetici kalmalı');
}

export const readUsers = async ({ db }, actor) =>
  wholeList(await db.readSpace(actor.orgId, listManagedUsers));

async function followUp(context, space, actor, { before, user }) {
  const changed = (field) => String(before[field]) !== String(user[field]);
  const record = (action) => audit(space, actor, action, { subjectId: user.id });

  if (['displayName', 'title', 'groupIds'].some(changed)) await record('userEdited');
  if (changed('role')) await record(user.role === 'admin' ? 'madeAdministrator' : 'madeMember');
  for (const field of ['recoveryEmail', 'phone'].filter(changed)) {
    const detail = `${before[field] ?? 'yok'} → ${user[field] ?? 'yok'}`;
    await auditAndTell(context, space, actor, { action: `${field}Changed`, user, detail });
    await deleteChallengesOf(space, user.id);
  }
  // The link may have gone to a mistyped address.
  if (changed('recoveryEmail')) await deleteActivation(space, user.id);
  if (changed('disabled')) {
    if (user.disabled) await endEverySession(space, user.id, 'disabled');
    else await setLeaverMail(space, user.id, { leaverMail: 'kept' });
    await record(user.disabled ? 'userDisabled' : 'userEnabled');
  }
}

export const changeUser = (context, actor, userId, changes) =>
  withUser(context, actor, userId, async (space, before) => {
    const wanted = { ...before, ...changes };
    checkAddresses(wanted, space.organisation);
    await updateUser(space, wanted);
    if (changes.groupIds) await replaceGroupsOfColleague(space, userId, changes.groupIds);
    await requireAnAdministrator(space);
    const user = await findManagedUser(space, userId);
    await followUp(context, space, actor, { before, user });
    hintPeople(space);
    hint(space, 'profile', [userId]);
    return user;
  });
