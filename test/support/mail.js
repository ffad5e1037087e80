import { expect } from '@playwright/test';
import { button } from './steps.js';

/** Words that put a mail in Önemli. */
export const ASK = 'Teklifi yarın gönderir misiniz?';

export async function deliverAll(turna, user, subjects) {
  for (const subject of subjects) await turna.deliver({ to: user.email, subject, text: ASK });
  await expect
    .poll(() => user.folder('inbox'))
    .toMatchObject({ unreadByPriority: { important: subjects.length } });
}

export async function openFolder(page, name) {
  await button(page, /klasör değiştir/).click();
  await button(page.getByRole('dialog'), new RegExp(`^${name}`)).click();
}
