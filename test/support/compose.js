import { button, openTab } from './steps.js';

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Opens Compose from the mail list, and types into the fields named by their labels. */
export async function writeMail(page, fields = {}) {
  await openTab(page, 'Posta');
  await button(page, 'Yeni ileti').click();
  for (const [name, text] of Object.entries(fields)) await field(page, name).fill(text);
}

/** Picks files, given as `{ name: bytes }`. */
export async function attach(page, files, picker = 'Dosya') {
  const choosing = page.waitForEvent('filechooser');
  await button(page, picker).click();
  const mimeType = picker === 'Dosya' ? 'application/pdf' : 'image/jpeg';
  const chosen = Object.entries(files).map(([name, buffer]) => ({ name, mimeType, buffer }));
  await (await choosing).setFiles(chosen);
}

export async function openFolder(page, name) {
  await button(page, /klasör değiştir/i).click();
  await button(page.getByRole('dialog'), new RegExp(`^${name}`)).click();
}
