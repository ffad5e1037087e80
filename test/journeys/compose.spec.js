import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { stripedPng } from '@turna/dev/harness/png';
import { finishSending } from '@turna/dev/harness/sending';
import { attach, onlyMailTo, writeMail } from '../support/compose.js';
import { expect, test } from '../support/fixtures.js';
import { openDelivered, openFolder } from '../support/mail.js';
import {
  button,
  choose,
  dragOf,
  field,
  file,
  loseServer,
  openTab,
  pickFiles,
  shown,
  untilKept,
} from '../support/steps.js';

test('a double tap, a lost answer and a restart make one delivery and one sent row', async ({
  app,
  context,
  turna,
  company,
  deniz,
}) => {
  const hans = `hans@kunde.${company.domain}`;
  let losing = true;
  await context.route('**/messages/send', async (route) => {
    const response = await route.fetch();
    await (losing ? route.abort() : route.fulfill({ response }));
  });
  await writeMail(app, { Kime: hans, Konu: 'Bir kez' });
  await button(app, 'Gönder').evaluate((send) => [send.click(), send.click()]);
  await onlyMailTo(turna, hans);

  await app.reload();
  losing = false;
  await expect(shown(app, 'İleti gönderildi')).toBeVisible();
  await finishSending(company);
  expect(turna.catcher.mailsTo(hans)).toHaveLength(1);
  expect(await deniz.mailIn('sent')).toHaveLength(1);
});

test('a draft left offline survives a restart, and is sent whole from another device', async ({
  app,
  context,
  openAs,
  turna,
  company,
  deniz,
}) => {
  const [hans, bytes] = [`hans@kunde.${company.domain}`, randomBytes(200_000)];
  await writeMail(app, { Konu: 'Yarım kalan', İleti: 'Ödeme dekontu ekte.' });
  const regainServer = await loseServer(context);
  const [picked] = await attach(app, { 'Ödeme.pdf': bytes });
  await expect(shown(app, 'Ödeme.pdf')).toBeVisible();
  await rm(picked);
  await field(app, 'Kime').fill(hans);
  await button(app, 'Kapat').click();
  await expect(app.getByRole('status').filter({ hasText: 'Taslak kaydedildi' })).toBeVisible();

  await app.reload();
  await openFolder(app, 'Taslaklar');
  await expect(button(app, /Yarım kalan/)).toHaveCount(1);
  await button(app, /Yarım kalan/).click();
  await expect(button(app, `${hans}, kaldır`)).toBeVisible();
  await button(app, 'Kapat').click();
  await expect(button(app, /Yarım kalan/)).toBeVisible();
  regainServer();
  await app.reload();
  await expect.poll(() => deniz.mailIn('drafts')).toMatchObject([{ to: [{ email: hans }] }]);

  const laptop = await openAs(deniz, { viewport: { width: 1280, height: 800 } });
  await openTab(laptop, 'Posta');
  await openFolder(laptop, 'Taslaklar');
  await button(laptop, /Yarım kalan/).click();
  await expect(field(laptop, 'İleti')).toHaveValue('Ödeme dekontu ekte.');
  await button(laptop, 'Gönder').click();
  const [sent] = (await onlyMailTo(turna, hans)).attachments;
  expect(bytes.equals(Buffer.from(sent.content))).toBe(true);
  await expect(button(app, /Yarım kalan/)).toHaveCount(0);
});

test('a draft is saved every ten seconds, reopens after a reload, and can be discarded', async ({
  app,
  deniz,
}) => {
  await app.clock.install();
  await writeMail(app, { Kime: 'hans@kunde, ', Konu: 'Fiyat' });
  await button(app, 'Gönder').click();
  await expect(app.getByRole('alert')).toHaveText('“hans@kunde” geçerli bir e-posta adresi değil');
  await app.clock.fastForward(10_000);
  await expect.poll(() => deniz.mailIn('drafts')).toMatchObject([{ subject: 'Fiyat' }]);

  await app.reload();
  await expect(field(app, 'Konu')).toHaveValue('Fiyat');
  const dataTransfer = await dragOf(app, 'Not.txt', 'not');
  await field(app, 'İleti').dispatchEvent('drop', { dataTransfer });
  await expect
    .poll(() => deniz.mailIn('drafts'))
    .toMatchObject([{ attachments: [{ fileName: 'Not.txt' }] }]);

  await pickFiles(app, 'Fotoğraf', file('Rampa.png', 'image/png', stripedPng(390, 844)));
  await expect(button(app, 'Rampa.png, kaldır')).toBeVisible();

  await button(app, 'Taslağı sil').click();
  await choose(app, 'Taslağı sil');
  await expect.poll(() => deniz.mailIn('drafts')).toEqual([]);
});

test('after three refusals a forward is shown as failed, and Tekrar dene sends it whole', async ({
  unopened: app,
  turna,
  company,
  deniz,
}) => {
  const hans = `hans@kunde.${company.domain}`;
  turna.catcher.refusals.set(hans, 451);
  const attachments = [{ filename: 'Fatura.pdf', content: 'fatura' }];
  await openDelivered(app, turna, deniz, { subject: 'Fatura', text: 'Ekte.', attachments });
  await button(app, 'İlet').click();
  await field(app, 'Kime').fill(hans);
  await button(app, 'Gönder').click();
  await expect.poll(() => deniz.mailIn('sent')).toMatchObject([{ state: 'queued' }]);
  await expect(button(app, /^Siz,.*Sırada/)).toBeVisible();
  expect(await shown(app, 'İleti gönderildi').count()).toBe(0);
  await finishSending(company);
  await expect(shown(app, /Bir ileti gönderilemedi/)).toBeVisible();

  await button(app, 'Geri').click();
  await button(app, '1 ileti gönderilemedi').click();
  await button(app, /İlt: Fatura.*Gönderilemedi/).click();
  await expect(app.getByRole('alert')).toContainText(`${hans}: posta sunucusu kabul etmedi`);
  await button(app, 'Kapat').click();
  turna.catcher.refusals.delete(hans);
  await button(app, 'Tekrar dene').click();
  await expect(shown(app, 'İleti gönderildi')).toBeVisible();
  expect((await onlyMailTo(turna, hans)).attachments[0].filename).toBe('Fatura.pdf');
});

test('an answer written offline shows on its mail and in the count, and can be called back', async ({
  unopened: app,
  context,
  turna,
  deniz,
}) => {
  await openDelivered(app, turna, deniz, { subject: 'Navlun', text: 'Fiyat nedir?' });
  await button(app, 'Yanıtla').click();
  await field(app, 'İleti').fill('900 avro.');
  await untilKept(app, 'Taslaklar');
  await context.setOffline(true);
  await button(app, 'Gönder').click();
  await button(app, 'İletiniz gönderilmeyi bekliyor').click();
  await field(app, 'İleti').fill('950 avro.');
  await button(app, 'Kapat').click();
  await expect(button(app, 'Taslağınıza devam edin')).toBeVisible();

  await button(app, 'Geri').click();
  await openFolder(app, 'Taslaklar, 1');
  await app.getByRole('checkbox', { name: 'Seç: Ynt: Navlun' }).click();
  await button(app, 'Sil').click();
  await button(app, 'Kalıcı olarak sil').press('Enter');
  await expect(button(app, /Ynt: Navlun/)).toHaveCount(0);
  await Promise.all([app.waitForResponse('**/drafts/*'), context.setOffline(false)]);
  expect((await deniz.get('/messages/search')).items).toMatchObject([{ state: 'received' }]);
});

test('an address in a mail opens Compose', async ({ unopened: app, turna, deniz }) => {
  await openDelivered(app, turna, deniz, {
    subject: 'İade',
    text: 'iade@example.com adresine yazın.',
  });
  await app.getByRole('link', { name: 'iade@example.com' }).click();
  await expect(button(app, 'iade@example.com, kaldır')).toBeVisible();
});
