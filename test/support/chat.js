import { button } from './steps.js';

export const composer = (page) => page.getByRole('textbox', { name: /(Mesaj|Yanıt) yazın/ });
export const message = (page, text) => page.getByRole('article').filter({ hasText: text });
export const hold = (page, text) => message(page, text).getByText(text).click({ delay: 600 });
export const open = (page, { id }) => page.goto(`/app/sohbet/konusma/${id}`);

export async function write(page, text) {
  await composer(page).fill(text);
  await button(page, 'Gönder').click();
}
