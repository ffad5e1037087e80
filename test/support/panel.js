import { expect } from '@playwright/test';
import { lastCodeFor } from '@turna/dev/harness/company';
import { enterPassword } from './steps.js';

export const DESKTOP = { width: 1280, height: 800 };

/** Signs in at an address of the panel. `readCode` is needed for an authenticator's code. */
export async function enterPanel(page, turna, user, { at = '', readCode } = {}) {
  await page.goto(`/panel/${at}`);
  await enterPassword(page, user);
  const boxes = page.getByRole('group', { name: 'Doğrulama kodu' });
  await expect(boxes.getByRole('textbox').first()).toBeFocused();
  await page.keyboard.type(readCode?.() ?? lastCodeFor(turna, user));
  await expect(boxes).toBeHidden();
}
