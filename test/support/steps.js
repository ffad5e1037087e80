import { expect } from '@playwright/test';
import { lastCodeFor } from '@turna/dev/harness/company';

// A row's name is its title, then a full stop and its hint.
const titled = (title) => new RegExp(`^${title.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}($|\\. )`);

export const button = (scope, name) =>
  scope.getByRole('button', { name: typeof name === 'string' ? titled(name) : name });

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Presses a button of the open sheet or dialog. */
export const choose = (page, name) => button(page.getByRole('dialog'), name).click();

/** Text on the screen in view. Screens under it stay in the page, hidden. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const file = (name, mimeType, content) => ({ name, mimeType, buffer: Buffer.from(content) });

/** Presses the button that opens the system's picker, and picks: each a path or a `file`. */
export async function pickFiles(page, name, ...files) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await choosing).setFiles(files);
}

/** What the events of a drag carry, for one text file. */
export const dragOf = (page, name, text) =>
  page.evaluateHandle(
    (dragged) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([dragged.text], dragged.name));
      return dataTransfer;
    },
    { name, text },
  );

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

export async function openApp(page) {
  await page.goto('/app/');
  await expect(page.getByRole('tab', { name: 'Bugün' })).toBeVisible();
}

export async function signIn(page, turna, user) {
  await page.goto('/app/');
  await enterPassword(page, user);
  await enterCode(page, () => lastCodeFor(turna, user));
  await expect(page.getByRole('tab', { name: 'Bugün' })).toBeVisible();
}

/** Everything that the app keeps in the browser, as `[key, text]`. Writes under way come first. */
const storedItems = (page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const table = (await done(indexedDB.open('turna'))).transaction('items').objectStore('items');
    const [keys, texts] = await Promise.all([table.getAllKeys(), table.getAll()].map(done));
    return keys.map((key, index) => [key, texts[index]]);
  });

export const storedKeys = async (page) => (await storedItems(page)).map(([key]) => key);

/** Waits for a kept item with all these words in its key or text. What shows is saved a moment later. */
export async function untilKept(page, ...words) {
  const hasWords = (item) => words.every((word) => item.join().includes(word));
  const isKept = async () => (await storedItems(page)).some(hasWords);
  await expect.poll(isKept, `${words.join(', ')} should be kept`).toBe(true);
}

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
