import { enterPanel } from './panel.js';
import { button } from './steps.js';

export async function openImports(page, turna, admin, ownerName) {
  await enterPanel(page, turna, admin, { at: 'posta-kutulari' });
  await button(page, `İçe aktar: ${ownerName}`).click();
  return page.getByRole('dialog');
}

export async function chooseFile(drawer, source, name, content) {
  await drawer.getByText(source, { exact: true }).click();
  await drawer
    .locator('input[type=file]')
    .setInputFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}
