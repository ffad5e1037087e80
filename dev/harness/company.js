import { randomBytes } from 'node:crypto';
import { fold } from '@turna/common/turkish';
import { createOrganisation } from '@turna/server/services/accounts/organisations';
import { createClient } from './client.js';

const PASSWORD = 'sınama şifresi 1';

export const tokenIn = (activationUrl) => new URL(activationUrl).searchParams.get('token');

/** The sign-in code that was last sent to a user, by SMS if they have a phone and else by mail. */
export function lastCodeFor(turna, { phone, recoveryEmail }) {
  const sent = phone
    ? turna.sms.messages.findLast(({ to }) => to === phone)
    : turna.catcher.mailsTo(recoveryEmail).at(-1);
  return sent.text.match(/\d{6}/)[0];
}

/** Goes through both steps, and gives the user together with an API client of theirs. */
export async function signIn(turna, user) {
  const { pendingToken } = await turna.stranger.post('/auth/login', {
    email: user.email,
    password: user.password,
  });
  const { token, expiresAt } = await turna.stranger.post('/auth/verify', {
    pendingToken,
    code: lastCodeFor(turna, user),
  });
  const client = createClient(turna.url, token);
  const folder = async (kind) =>
    (await client.get('/folders')).items.find((item) => item.kind === kind);
  const mailIn = async (kind) =>
    (await client.get(`/messages?folderId=${(await folder(kind)).id}&limit=200`)).items;
  return { ...user, ...client, expiresAt, folder, mailIn };
}

/** A new organisation with a signed-in administrator. `addUser('Ayşe Demir')` gives a signed-in colleague. */
export async function createCompany(
  turna,
  { name = 'Kuzey Yapı', domain = `k${randomBytes(4).toString('hex')}.example` } = {},
) {
  function detailsOf(displayName) {
    const login = fold(displayName).replaceAll(' ', '.');
    return { displayName, email: `${login}@${domain}`, recoveryEmail: `${login}@ev.${domain}` };
  }

  async function activated(details, { activationUrl, ...user }) {
    await turna.stranger.post('/auth/activate', {
      token: tokenIn(activationUrl),
      password: PASSWORD,
    });
    return signIn(turna, { ...details, ...user, password: PASSWORD });
  }

  const founder = detailsOf('Burak Öztürk');
  const { organisation, admin: created } = await createOrganisation(
    turna.context,
    { name, domain },
    founder,
  );
  const admin = await activated(founder, created);

  return {
    organisation,
    domain,
    admin,
    detailsOf,
    /** SQL in the company's space, for arranging what the API cannot, such as the passing of time. */
    sql: (text, values) =>
      turna.context.db.inSpace(organisation.id, (space) => space.rows(text, values)),

    async addUser(displayName, more) {
      const details = { ...detailsOf(displayName), ...more };
      return activated(details, await admin.post('/admin/users', details));
    },
  };
}
