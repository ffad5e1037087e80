import { writeFile } from 'node:fs/promises';
import { test } from '@playwright/test';
import { button, openTab } from './steps.js';

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Opens Compose from the mail list, and types into the fields named by their labels. */
export async function writeMail(page, fields = {}) {
  await openTab(page, 'Posta');
  await button(page, 'Yeni ileti').click();
  for (const [name, text] of Object.entries(fields)) await field(page, name).fill(text);
}

/** Picks files, given as `{ name: bytes }`, and resolves to their paths. */
export async function attach(page, files) {
  const pathOf = (name) => test.info().outputPath(name);
  for (const [name, bytes] of Object.entries(files)) await writeFile(pathOf(name), bytes);
  const paths = Object.keys(files).map(pathOf);
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Dosya').click();
  await (await choosing).setFiles(paths);
  return paths;
}
