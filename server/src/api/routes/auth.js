import {
  activation,
  activationLink,
  activationOffer,
  challenge,
  codeAnswer,
  codeRequest,
  credentials,
  session,
} from '@turna/common/schemas/auth';
import { activate, describeActivation } from '../../services/accounts/activation.js';
import { resendCode, verifyCode } from '../../services/accounts/secondStep.js';
import { signOut } from '../../services/accounts/sessions.js';
import { signIn } from '../../services/accounts/signIn.js';

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/activation',
    summary: 'Whose activation link this is',
    access: 'public',
    body: activationLink,
    gives: activationOffer,
    refuses: { 400: '`linkExpired`' },
    handle: (context, { body }) => describeActivation(context, body),
  },
  {
    method: 'post',
    path: '/auth/activate',
    summary: 'Set a password with an activation link, and optionally enrol an authenticator',
    access: 'public',
    body: activation,
    gives: activationOffer.pick({ email: true }),
    refuses: { 400: '`linkExpired`' },
    handle: (context, { body }) => activate(context, body),
  },
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Check a password and start the second step',
    access: 'public',
    body: credentials,
    gives: challenge,
    refuses: {
      401: '`wrongCredentials`',
      403: '`disabled`',
      423: '`locked`: five wrong codes',
      429: 'Too many wrong passwords or unused codes',
      503: '`codeNotSent`',
    },
    handle: (context, { body, request }) => signIn(context, body, request.ip),
  },
  {
    method: 'post',
    path: '/auth/resend',
    summary: 'Send a new code',
    access: 'public',
    body: codeRequest,
    gives: challenge,
    refuses: {
      401: '`challengeExpired`: sign in again',
      423: '`locked`: five wrong codes',
      429: 'Too soon, or too many unused codes',
      503: '`codeNotSent`',
    },
    handle: (context, { body }) => resendCode(context, body),
  },
  {
    method: 'post',
    path: '/auth/verify',
    summary: 'Check the code and start a session',
    access: 'public',
    body: codeAnswer,
    gives: session,
    refuses: {
      400: '`wrongCode` or `codeExpired`',
      401: '`challengeExpired`: sign in again',
      423: '`locked`: five wrong codes',
    },
    handle: (context, { body, request }) => verifyCode(context, body, request.get('User-Agent')),
  },
  {
    method: 'post',
    path: '/auth/logout',
    summary: 'End this session',
    handle: (context, { actor }) => signOut(context, actor),
  },
];
