import { chatter } from '@turna/dev/harness/chat';
import { test as base } from './fixtures.js';
import { button } from './steps.js';

export const test = base.extend({
  async ayse({ company }, use) {
    const ayse = await chatter(await company.addUser('Ayşe Demir'));
    await use(ayse);
    ayse.socket.close();
  },
  team: async ({ ayse, deniz }, use) => use(await ayse.openChannel('operasyon', deniz)),
});

export const field = (page) => page.getByRole('textbox', { name: /(Mesaj|Yanıt) yazın/ });
export const message = (page, text) => page.getByRole('article').filter({ hasText: text });
export const hold = (page, text) => message(page, text).getByText(text).click({ delay: 600 });
export const choose = (page, name) => button(page.getByRole('dialog'), name).click();
export const open = (page, { id }) => page.goto(`/app/sohbet/konusma/${id}`);

export async function write(page, text) {
  await field(page).fill(text);
  await button(page, 'Gönder').click();
}
