import { TOTP } from 'otpauth';
import { lastCodeFor, tokenIn } from '../../company.js';
import { unique } from '../world.js';
import { own } from './shapes.js';

const SECRET = 'JBSWY3DPEHPK3PXP'.repeat(2);

const withLink =
  (more) =>
  async ({ make }) => ({
    body: { token: tokenIn((await make.user()).activationUrl), ...more },
  });

async function midSignIn({ turna, company }) {
  const { email, password, ...user } = await company.addUser(unique());
  const { pendingToken } = await turna.stranger.post('/auth/login', { email, password });
  await company.sql(`UPDATE challenges SET code_sent_at = now() - interval '1 minute'`);
  return { body: { pendingToken, code: lastCodeFor(turna, user) } };
}

const withPassword =
  (moreFor) =>
  ({ owner }) => ({
    body: { currentPassword: owner.password, ...moreFor?.(owner) },
    others: 'own',
  });

export const accountCalls = {
  'POST /auth/activation': withLink(),
  'POST /auth/activate': withLink({ password: 'yepyeni bir şifre' }),
  'POST /auth/login': ({ partner: { email, password } }) => ({ body: { email, password } }),
  'POST /auth/resend': midSignIn,
  'POST /auth/verify': midSignIn,
  'POST /auth/logout': async ({ company }) => ({
    by: await company.addUser(unique()),
    others: 'own',
  }),
  'PATCH /me': own({ body: { signature: 'Sevgiler' } }),
  'GET /directory': own(),
  'GET /me/history': own(),
  'GET /notifications': own(),
  'POST /me/password': withPassword(({ password }) => ({ password })),
  'PUT /me/authenticator': withPassword(() => ({
    secret: SECRET,
    authenticatorCode: new TOTP({ secret: SECRET }).generate(),
  })),
  'POST /me/authenticator/remove': withPassword(),
  async 'DELETE /me/devices/:id'({ company }) {
    const by = await company.addUser(unique());
    return { by, params: { id: (await by.get('/me/security')).devices[0].id } };
  },
};
