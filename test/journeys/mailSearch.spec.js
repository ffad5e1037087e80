import { randomUUID } from 'node:crypto';
import { storeMessage } from '@turna/server/services/mail/store';
import { expect, test } from '../support/fixtures.js';
import { openFolder } from '../support/mail.js';
import { button, loseServer, openTab, shown, storedKeys } from '../support/steps.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Archives "Sevkiyat 1" to "Sevkiyat <count>", each a day older than the one before. */
const fillArchive = (turna, company, user, count) =>
  turna.context.db.inSpace(company.organisation.id, async (space) => {
    for (let number = 1; number <= count; number += 1) {
      await storeMessage(space, {
        id: randomUUID(),
        userId: user.id,
        state: 'received',
        origin: 'import',
        aiStatus: 'done',
        folderKind: 'archive',
        from: { name: 'Hakan Erdem', email: 'hakan@gumruk.example' },
        to: [],
        subject: `Sevkiyat ${number}`,
        bodyText: `Taşıma sözleşmesi uyarınca beyanname BYN-${number}-X açıldı.`,
        receivedAt: new Date(Date.now() - number * DAY_MS),
      });
    }
  });

test('search knows Turkish, marks the hit, narrows by filters and survives a reload', async ({
  app,
  turna,
  company,
  deniz,
}) => {
  await fillArchive(turna, company, deniz, 10);
  await turna.deliver({
    to: deniz.email,
    subject: 'İmza',
    text: 'SÖZLEŞMESİNİ ekte yolluyorum.',
    attachments: [{ filename: 'Nüsha.pdf', content: 'x' }],
  });
  await openTab(app, 'Posta');
  await button(app, 'Postada ara').click();
  await app.getByRole('searchbox').fill('sozlesme');
  await expect(shown(app, '11 sonuç')).toBeVisible();
  await expect(button(app, /İmza/).getByText('SÖZLEŞME', { exact: true })).toBeVisible();

  await button(app, 'Tarih').click();
  await button(app, 'Son 7 gün').click();
  await expect(shown(app, '7 sonuç')).toBeVisible();
  await button(app, 'Tüm klasörler').click();
  await button(app, 'Arşiv').click();
  await expect(shown(app, '6 sonuç')).toBeVisible();
  await app.getByRole('checkbox', { name: 'Eki olanlar' }).click();
  await expect(app).toHaveURL(/hasAttachment/);
  await app.reload();
  await expect(shown(app, 'Sonuç bulunamadı')).toBeVisible();

  await button(app, 'Filtreleri temizle').click();
  await button(app, /İmza/).click();
  await expect(shown(app, 'Nüsha.pdf')).toBeVisible();
});

test("with no server, a folder's newest 200 open and are searched; with one, it scrolls on", async ({
  app,
  turna,
  company,
  deniz,
}) => {
  await fillArchive(turna, company, deniz, 205);
  const bodies = async () => (await storedKeys(app)).filter((key) => key.includes('mailBody'));
  await expect.poll(bodies, { timeout: 20_000 }).toHaveLength(200);
  expect((await deniz.folder('archive')).unreadCount).toBe(205);

  const { id: lastKeptId, folderId } = (await deniz.mailIn('archive')).at(-1);
  await turna.deliver({ to: deniz.email, subject: 'En yeni', text: 'Hiç açılmamış ileti.' });
  const [{ id }] = await deniz.mailIn('inbox');
  await deniz.patch(`/messages/${id}`, { folderId });
  const kept = expect.poll(async () => (await bodies()).join(), { timeout: 20_000 });
  await kept.not.toContain(lastKeptId);
  await kept.toContain(id);

  const comeBack = await loseServer(app.context());
  await app.reload();
  await openTab(app, 'Posta');
  await button(app, 'Postada ara').click();
  await app.getByRole('searchbox').fill('byn-199-x');
  await expect(shown(app, '1 sonuç · yalnızca bu cihazdakiler')).toBeVisible();
  await button(app, /Sevkiyat 199/).click();
  await expect(shown(app, 'uyarınca beyanname BYN-199-X açıldı.')).toBeVisible();

  comeBack();
  await app.goto('/app/posta');
  await openFolder(app, 'Arşiv');
  await button(app, /Sevkiyat 2\b/).hover();
  await expect(async () => {
    await app.mouse.wheel(0, 20_000);
    await expect(button(app, /Sevkiyat 205/)).toBeVisible({ timeout: 500 });
  }).toPass();
});
