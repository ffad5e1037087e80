import { attach, onlyMailTo, writeMail } from '../support/compose.js';
import { expect, test } from '../support/fixtures.js';
import { button, shown } from '../support/steps.js';

const MEGABYTE = 1024 * 1024;

test('acceptance 6: 30 MB of files block sending until one is taken out', async ({
  app,
  turna,
  company,
  deniz,
}) => {
  const hans = `hans@kunde.${company.domain}`;
  await writeMail(app, { Kime: hans, Konu: 'Katalog' });
  const heldUpload = new Promise((resolve) => app.route('**/uploads/*', resolve, { times: 1 }));
  await attach(app, {
    'Liste.pdf': Buffer.alloc(MEGABYTE),
    'Katalog.pdf': Buffer.alloc(29 * MEGABYTE),
  });
  await expect(shown(app, /^Yükleniyor %/)).toBeVisible();
  await (await heldUpload).continue();
  await expect(app.getByRole('alert')).toHaveText('Eklerin toplamı 25 MB’ı aşamaz');
  await button(app, 'Gönder').click();
  await expect(app.getByRole('status')).toHaveText('Eklerin toplamı 25 MB’ı aşamaz');
  expect(await deniz.mailIn('sent')).toEqual([]);

  await button(app, 'Katalog.pdf, kaldır').press('Enter');
  await button(app, 'Gönder').click();
  expect((await onlyMailTo(turna, hans)).attachments.map((file) => file.filename)).toEqual([
    'Liste.pdf',
  ]);
});
