import { adminLimits } from '@turna/common/limits';
import { byId, listOf } from '@turna/common/schemas/fields';
import {
  createdUser,
  issuedLink,
  linkRequest,
  managedUser,
  newUser,
  userChange,
  userExportQuery,
  userImportQuery,
  userImportRow,
} from '@turna/common/schemas/users';
import { createUser } from '../../../services/accounts/users.js';
import {
  remindWaitingUsers,
  resetPassword,
  resetSecondStep,
  signOutUser,
  unlockUser,
} from '../../../services/admin/resets.js';
import { exportUsers, importUsers } from '../../../services/admin/userFiles.js';
import { changeUser, readUsers } from '../../../services/admin/users.js';
import { formFile } from '../../uploads.js';

export const adminUserRoutes = [
  {
    method: 'get',
    path: '/admin/users',
    summary: 'Every user, in Turkish order',
    gives: listOf(managedUser),
    handle: (context, { actor }) => readUsers(context, actor),
  },
  {
    method: 'post',
    path: '/admin/users',
    summary: 'Add a user with a mailbox',
    body: newUser.extend(linkRequest.shape),
    gives: createdUser,
    status: 201,
    refuses: { 409: 'The address or the id is taken' },
    handle: (context, { actor, body }) => createUser(context, actor, body),
  },
  {
    method: 'post',
    path: '/admin/users/import',
    summary: 'Add the users in a CSV or Excel file, or preview what that would do',
    query: userImportQuery,
    upload: formFile(adminLimits.importBytes),
    gives: listOf(userImportRow),
    handle: (context, { actor, query, file }) => importUsers(context, actor, file, query),
  },
  {
    method: 'get',
    path: '/admin/users/export',
    summary: 'Every user, as a CSV or Excel file',
    query: userExportQuery,
    gives: 'download',
    handle: (context, { actor, query }) => exportUsers(context, actor, query),
  },
  {
    method: 'post',
    path: '/admin/users/mail-links',
    summary: 'Mail a new activation link to every user who has no password yet',
    handle: (context, { actor }) => remindWaitingUsers(context, actor),
  },
  {
    method: 'patch',
    path: '/admin/users/:id',
    summary: "Change a user's details or role, or disable or enable them",
    params: byId,
    body: userChange,
    gives: managedUser,
    refuses: { 409: 'No administrator would be left' },
    handle: (context, { actor, params, body }) => changeUser(context, actor, params.id, body),
  },
  {
    method: 'post',
    path: '/admin/users/:id/reset-password',
    summary: "Void a user's password and sessions, and give a new activation link",
    params: byId,
    body: linkRequest,
    gives: issuedLink,
    refuses: { 409: 'The user is the caller, or is disabled' },
    handle: (context, { actor, params, body }) => resetPassword(context, actor, params.id, body),
  },
  {
    method: 'post',
    path: '/admin/users/:id/reset-second-step',
    summary: "Void a user's authenticator and sessions",
    params: byId,
    handle: (context, { actor, params }) => resetSecondStep(context, actor, params.id),
  },
  {
    method: 'post',
    path: '/admin/users/:id/unlock',
    summary: 'Lift the lock that wrong codes brought',
    params: byId,
    handle: (context, { actor, params }) => unlockUser(context, actor, params.id),
  },
  {
    method: 'post',
    path: '/admin/users/:id/sign-out',
    summary: "Sign out every device of a user's",
    params: byId,
    handle: (context, { actor, params }) => signOutUser(context, actor, params.id),
  },
];
