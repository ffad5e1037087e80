import {
  accountSecurity,
  activationOffer,
  authenticatorSetup,
  passwordChange,
  passwordProof,
} from '@turna/common/schemas/auth';
import { byId, listOf, pageQuery } from '@turna/common/schemas/fields';
import { auditEntry } from '@turna/common/schemas/organisation';
import {
  changePassword,
  offerAuthenticator,
  readSecurity,
  removeAuthenticator,
  setUpAuthenticator,
  signOutDevice,
} from '../../services/accounts/security.js';
import { readAccountHistory } from '../../services/admin/audit.js';

export const accountRoutes = [
  {
    method: 'get',
    path: '/me/security',
    summary: 'My second step, recovery address and signed-in devices',
    gives: accountSecurity,
    handle: (context, { actor }) => readSecurity(context, actor),
  },
  {
    method: 'get',
    path: '/me/history',
    summary: 'What administrators did to my account, newest first',
    query: pageQuery,
    gives: listOf(auditEntry),
    handle: (context, { actor, query }) => readAccountHistory(context, actor, query),
  },
  {
    method: 'post',
    path: '/me/password',
    summary: 'Change my password, and sign out my other devices',
    body: passwordChange,
    handle: (context, { actor, body }) => changePassword(context, actor, body),
  },
  {
    method: 'get',
    path: '/me/authenticator/offer',
    summary: 'A new secret to set an authenticator up with',
    gives: activationOffer.shape.authenticator,
    handle: (_context, { actor }) => offerAuthenticator(actor),
  },
  {
    method: 'put',
    path: '/me/authenticator',
    summary: 'Set up or replace my authenticator',
    body: authenticatorSetup,
    handle: (context, { actor, body }) => setUpAuthenticator(context, actor, body),
  },
  {
    method: 'post',
    path: '/me/authenticator/remove',
    summary: 'Go back to codes by SMS or mail',
    body: passwordProof,
    handle: (context, { actor, body }) => removeAuthenticator(context, actor, body),
  },
  {
    method: 'delete',
    path: '/me/devices/:id',
    summary: 'Sign out one of my devices',
    params: byId,
    handle: (context, { actor, params }) => signOutDevice(context, actor, params.id),
  },
];
