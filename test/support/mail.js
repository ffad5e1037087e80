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

/** Opens the newest mail in the user's inbox, and gives the frame of its body. */
export async function openNewest(page, user) {
  await page.goto(`/app/posta/ileti/${(await user.mailIn('inbox'))[0].id}`);
  return page.frameLocator('iframe');
}

/** Delivers a nodemailer message, opens it, and gives the frame of its body. */
export async function openDelivered(page, turna, user, mail) {
  await turna.deliver({ to: user.email, envelope: { from: '', to: user.email }, ...mail });
  return openNewest(page, user);
}
