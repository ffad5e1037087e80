import { expect } from '@playwright/test';
import { lastCodeFor } from '@turna/dev/harness/company';
import { button, enterPassword } from './steps.js';

export const DESKTOP = { width: 1280, height: 800 };

/** Signs in at an address of the panel. */
export async function enterPanel(page, turna, user, { at = '' } = {}) {
  await page.goto(`/panel/${at}`);
  await enterPassword(page, user);
  const boxes = page.getByRole('group', { name: 'Doğrulama kodu' });
  await expect(boxes.getByRole('textbox').first()).toBeFocused();
  await page.keyboard.type(lastCodeFor(turna, user));
  await expect(boxes).toBeHidden();
}

export const openSection = (page, name) => page.getByRole('link', { name, exact: true }).click();

export const rowOf = (page, text) => page.getByRole('row').filter({ hasText: text });

export async function chooseUserFile(page, lines) {
  await button(page, 'İçe aktar').click();
  const file = {
    name: 'personel.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  };
  await page.locator('input[type=file]').setInputFiles(file);
}
