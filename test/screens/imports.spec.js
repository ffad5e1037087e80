import { mboxOf, oldMail } from '@turna/dev/harness/imports';
import { chooseFile, openImports, pasteAccounts } from '../support/imports.js';
import { DESKTOP } from '../support/panel.js';
import { test } from '../support/screenshots.js';
import { button } from '../support/steps.js';

test.use({ viewport: DESKTOP });

test('imports', async ({ page, turna, company, deniz, shoot }) => {
  const drawer = await openImports(page, turna, company.admin, deniz.displayName);
  await button(drawer, 'Aktarımı başlat').click();
  await shoot('panel-import-form', drawer.getByText('boş bırakılamaz'));

  await chooseFile(drawer, 'mbox', 'Arşiv 2019.pst', '!BDN');
  await chooseFile(drawer, 'mbox', 'Projeler.mbox', mboxOf(oldMail('Plan')));
  await shoot('panel-import-files', drawer.getByText('Tamamlandı'));

  // An import that no worker has, so that it stands still for the picture.
  await company.sql(
    `INSERT INTO imports
       (user_id, kind, state, source, total, passed, imported, already_there, skipped, skipped_mails)
     VALUES ($1, 'imap', 'running', $2, 18400, 7912, 7840, 71, 1, jsonb_build_array($3::jsonb))`,
    [
      deniz.id,
      { host: 'imap.eski.example', port: 993, security: 'tls', username: deniz.email },
      { folder: 'Projeler', receivedAt: '2021-05-04T09:00:00Z', cause: 'tooLarge' },
    ],
  );
  await drawer.getByText('Eski sunucu', { exact: true }).click();
  await drawer.getByText('1 ileti alınamadı').click();
  await shoot('panel-import-running', button(drawer, 'Durdur'));
  await button(drawer, 'Kapat').click();
  await shoot('panel-import-list', page.getByRole('cell', { name: 'Aktarılıyor' }), ['1280']);

  const many = await pasteAccounts(page, turna, [`yok@${company.domain};eski`, deniz.email]);
  await shoot('panel-import-many', many.getByText('Şifre eksik'));
});
