import { signIn } from '@turna/dev/harness/company';

/** Leaves in a new browser what a sign-in there would have: a session of its own, from the real two steps. */
export async function rememberSession(context, turna, user) {
  const { token, expiresAt, get } = await signIn(turna, user);
  const account = { user: JSON.stringify(await get('/me')), expiresAt: JSON.stringify(expiresAt) };
  const stored = { sessionToken: token, 'persist:account': JSON.stringify(account) };

  await context.addInitScript((items) => {
    if (!location.pathname.startsWith('/app/')) return;
    // Only a new database is upgraded, so a sign-out holds through a reload.
    indexedDB.open('turna').onupgradeneeded = ({ target }) => {
      const table = target.result.createObjectStore('items');
      for (const [key, value] of Object.entries(items)) table.put(value, key);
    };
  }, stored);
}
