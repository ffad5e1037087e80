import { randomUUID } from 'node:crypto';
import { DEFAULT_TIME_ZONE } from '@turna/common/days';
import { conflict, invalid, notFound } from '../../core/errors.js';
import { domainOf } from '../../formats/addresses.js';
import { insertAuditEntry } from '../../repositories/accounts/audit.js';
import { insertCredentials } from '../../repositories/accounts/credentials.js';
import {
  findUserCreatedBy,
  insertUser,
  lockActiveAdministrators,
  setUserDisabled,
} from '../../repositories/accounts/users.js';
import { hint } from '../hints.js';
import { openMailbox } from '../mail/folders.js';
import { issueActivation } from './activation.js';
import { endEverySession } from './sessions.js';

const firstSignature = ({ displayName, title }, organisation) =>
  `${displayName}\n${[title, organisation.name].filter(Boolean).join(' · ')}`;

function checkAddresses({ email, recoveryEmail }, { mailDomain }) {
  if (domainOf(email) !== mailDomain) throw invalid('email', `Adres @${mailDomain} ile bitmeli`);
  // A sign-in code must never go to the mailbox that it protects.
  if (domainOf(recoveryEmail) === mailDomain)
    throw invalid('recoveryEmail', 'Kurtarma adresi kurum dışında olmalı');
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
  const user = await insertUser(space, wanted);
  if (!user) {
    const repeated = await findUserCreatedBy(space, wanted);
    if (!repeated) throw conflict('Bu e-posta adresiyle bir kullanıcı zaten var');
    return { ...repeated, activationUrl: null };
  }
  await insertCredentials(space, user.id);
  await openMailbox(space, user.id);
  await insertAuditEntry(space, {
    action: 'userCreated',
    actorId: details.createdBy,
    subjectId: user.id,
  });
  hint(space, 'directory');
  return { ...user, activationUrl: await issueActivation(context, space, user.id) };
}

export const createUser = (context, actor, details) =>
  context.db.inSpace(actor.orgId, (space) =>
    addUser(context, space, { ...details, role: 'member', createdBy: actor.userId }),
  );

export const changeUser = ({ db }, actor, userId, { disabled }) =>
  db.inSpace(actor.orgId, async (space) => {
    const administrators = await lockActiveAdministrators(space);
    if (disabled && administrators.every(({ id }) => id === userId)) {
      throw conflict('Kurumun son yöneticisi devre dışı bırakılamaz');
    }
    const user = await setUserDisabled(space, userId, disabled);
    if (!user) throw notFound('Kullanıcı bulunamadı');
    if (disabled) await endEverySession(space, userId, 'disabled');
    const action = disabled ? 'userDisabled' : 'userEnabled';
    await insertAuditEntry(space, { action, actorId: actor.userId, subjectId: userId });
    hint(space, 'directory');
    return user;
  });
