import { writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { button, field, openTab, pickFiles } from './steps.js';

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
  await pickFiles(page, 'Dosya', ...paths);
  return paths;
}

/** The one mail that has left for an outside address. */
export async function onlyMailTo(turna, address) {
  await expect.poll(() => turna.catcher.mailsTo(address).length).toBe(1);
  return turna.catcher.mailsTo(address)[0];
}
