import { startSenderSite } from '@turna/dev/standIns/senderSite';
import { test as base, expect } from './fixtures.js';

export const test = base.extend({
  async site({}, use) {
    const site = await startSenderSite();
    await use(site);
    await site.stop();
  },
});

/** Opens the newest mail in the user's inbox, and gives the frame of its body. */
export async function openNewest(page, user) {
  await page.goto(`/app/posta/ileti/${(await user.mailIn('inbox'))[0].id}`);
  return page.frameLocator('iframe');
}

export { expect };
