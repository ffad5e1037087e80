import { button, openTab } from './steps.js';

export async function openExternalContacts(page) {
  await openTab(page, 'Kişiler');
  await page.getByRole('radio', { name: 'Kurum dışı' }).click();
}

export async function chooseTransfer(page, title) {
  await button(page, 'İçe veya dışa aktar').click();
  await button(page.getByRole('dialog'), title).click();
}

/** On the import screen, picks files given as `{ name: text }`. */
export async function importFiles(page, texts) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Dosya seç').click();
  const files = Object.entries(texts).map(([name, text]) => ({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  }));
  await (await chooser).setFiles(files);
}

export const externalOf = async (user) => (await user.get('/contacts?kind=external')).items;
