import { randomUUID } from 'node:crypto';
import { domainOf } from '@turna/common/addresses';
import { DEFAULT_TIME_ZONE } from '@turna/common/days';
import { conflict, idTaken, invalid } from '../../core/errors.js';
import { insertAuditEntry } from '../../repositories/accounts/audit.js';
import { insertCredentials } from '../../repositories/accounts/credentials.js';
import {
  findUserCreatedBy,
  insertUser,
  lockAdministration,
} from '../../repositories/accounts/users.js';
import { findAddress } from '../../repositories/admin/addresses.js';
import { replaceGroupsOfColleague } from '../../repositories/contacts/groups.js';
import { hint } from '../hints.js';
import { openMailbox } from '../mail/folders.js';
import { issueActivation } from './activation.js';
import { handOverLink } from './activationMail.js';

const firstSignature = ({ displayName, title }, organisation) =>
  `${displayName}\n${[title, organisation.name].filter(Boolean).join(' · ')}`;

export function checkAddresses({ email, recoveryEmail }, { mailDomain }) {
  if (domainOf(email) !== mailDomain) throw invalid('email', `Adres @${mailDomain} ile bitmeli`);
  // A sign-in code must never go to the mailbox that it protects.
  if (domainOf(recoveryEmail) === mailDomain)
    throw invalid('recoveryEmail', 'Kurtarma adresi kurum dışında olmalı');
}

/** Refuses an address that another user, alias or group has. Call it under `lockAdministration`. */
export async function requireFreeAddress(space, email, { kind, ownerId }) {
  const taken = await findAddress(space, email);
  if (taken && (taken.kind !== kind || taken.ownerId !== ownerId))
    throw conflict(`${email} adresi zaten kullanılıyor (${taken.name})`);
}

/** Adds a user with a mailbox. A repeat of the same id gives the user back, without a second link. */
export async function addUser(context, space, details) {
  checkAddresses(details, space.organisation);
  const wanted = {
    ...details,
    id: details.id ?? randomUUID(),
    title: details.title || null,
    timeZone: DEFAULT_TIME_ZONE,
    signature: firstSignature(details, space.organisation),
  };
  await lockAdministration(space);
  await requireFreeAddress(space, wanted.email, { kind: 'own', ownerId: wanted.id });
  const user = await insertUser(space, wanted);
  if (!user) {
    const repeated = await findUserCreatedBy(space, wanted);
    if (!repeated) throw idTaken();
    return { ...repeated, activationUrl: null };
  }
  await insertCredentials(space, user.id);
  await openMailbox(space, user.id);
  if (details.groupIds?.length > 0) {
    await replaceGroupsOfColleague(space, user.id, details.groupIds);
  }
  await insertAuditEntry(space, {
    action: 'userCreated',
    actorId: details.createdBy,
    subjectId: user.id,
  });
  return { ...user, activationUrl: await issueActivation(context, space, user.id) };
}

export function hintPeople(space) {
  hint(space, 'directory');
  hint(space, 'contacts');
}

export async function createUser(context, actor, { mailLink, ...details }) {
  const user = await context.db.inSpace(actor.orgId, (space) => {
    hintPeople(space);
    return addUser(context, space, { ...details, role: 'member', createdBy: actor.userId });
  });
  const link = { orgId: actor.orgId, userId: user.id, activationUrl: user.activationUrl };
  return { ...user, ...(await handOverLink(context, link, mailLink)) };
}
