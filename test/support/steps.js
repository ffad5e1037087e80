import { expect } from '@playwright/test';
import { lastCodeFor } from '@turna/dev/harness/company';

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Presses a button of the open sheet or dialog. */
export const choose = (page, name) => button(page.getByRole('dialog'), name).click();

/** Text on the screen in view. Screens under it stay in the page, hidden. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const codeBoxes = (page) => page.getByRole('textbox', { name: 'Doğrulama kodu' });

export async function enterPassword(page, { email, password }) {
  await page.getByRole('textbox', { name: 'İş e-postası' }).fill(email);
  await page.getByLabel('Şifre', { exact: true }).fill(password);
  await button(page, 'Giriş yap').click();
}

export async function enterCode(page, readCode) {
  await expect(codeBoxes(page).first()).toBeFocused();
  await page.keyboard.type(readCode());
}

export async function signIn(page, turna, user) {
  await page.goto('/app/');
  await enterPassword(page, user);
  await enterCode(page, () => lastCodeFor(turna, user));
  await expect(page.getByRole('tab', { name: 'Bugün' })).toBeVisible();
}

/** The keys of everything that the app keeps in the browser. */
export const storedKeys = (page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    return done(
      (await done(indexedDB.open('turna'))).transaction('items').objectStore('items').getAllKeys(),
    );
  });

/** Cuts the page off from the API while its own files still load, as for an installed app. Returns the way back. */
export async function loseServer(context) {
  let lost = true;
  await context.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => (lost ? route.abort() : route.fallback()),
  );
  await context.routeWebSocket(/socket\.io/, (socket) =>
    lost ? socket.close() : socket.connectToServer(),
  );
  return () => (lost = false);
}
