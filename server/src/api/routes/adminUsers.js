import { byId } from '@turna/common/schemas/fields';
import { colleague, createdUser, newUser, userChange } from '@turna/common/schemas/users';
import { changeUser, createUser } from '../../services/accounts/users.js';

export const adminUserRoutes = [
  {
    method: 'post',
    path: '/admin/users',
    summary: 'Add a user with a mailbox',
    body: newUser,
    gives: createdUser,
    status: 201,
    handle: (context, { actor, body }) => createUser(context, actor, body),
  },
  {
    method: 'patch',
    path: '/admin/users/:id',
    summary: 'Disable or enable a user',
    params: byId,
    body: userChange,
    gives: colleague,
    handle: (context, { actor, params, body }) => changeUser(context, actor, params.id, body),
  },
];
