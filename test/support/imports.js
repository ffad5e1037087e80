import { enterPanel } from './panel.js';
import { button } from './steps.js';

export async function openImports(page, turna, admin, ownerName) {
  await enterPanel(page, turna, admin, { at: 'posta-kutulari' });
  await button(page, `İçe aktar: ${ownerName}`).click();
  return page.getByRole('dialog');
}

/** Pastes accounts for a private host, which the server refuses without connecting. */
export async function pasteAccounts(page, turna, lines) {
  await button(page, 'Toplu içe aktar').click();
  const drawer = page.getByRole('dialog', { name: 'Toplu içe aktar' });
  await drawer.getByLabel('IMAP sunucusu').fill('127.0.0.1');
  await drawer.getByLabel('Bağlantı noktası').fill(String(turna.inboundPort));
  await drawer.getByLabel('Adresler ve eski şifreler').fill(lines.join('\n'));
  await button(drawer, 'Aktarımları başlat').click();
  return drawer;
}

export async function chooseFile(drawer, source, name, content) {
  await drawer.getByText(source, { exact: true }).click();
  await drawer
    .locator('input[type=file]')
    .setInputFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}
