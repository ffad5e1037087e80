import { button, choose, file, openTab, pickFiles } from './steps.js';

export async function openExternalContacts(page) {
  await openTab(page, 'Kişiler');
  await page.getByRole('radio', { name: 'Kurum dışı' }).click();
}

export async function chooseTransfer(page, title) {
  await button(page, 'İçe veya dışa aktar').click();
  await choose(page, title);
}

/** On the import screen, picks files given as `{ name: text }`. */
export async function importFiles(page, texts) {
  const files = Object.entries(texts).map(([name, text]) => file(name, 'text/plain', text));
  await pickFiles(page, 'Dosya seç', ...files);
}

export const externalOf = async (user) => (await user.get('/contacts?kind=external')).items;
