import { expect, test } from '../support/fixtures.js';
import { ASK, deliverAll, openFolder } from '../support/mail.js';
import { button, loseServer, openTab, shown, untilKept } from '../support/steps.js';

const subjectsIn = async (user, kind) => (await user.mailIn(kind)).map(({ subject }) => subject);

/** Drags a row by a share of its width, to the right if that is positive. */
async function swipe(page, row, share) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const start = x + width * (0.5 - share / 2);
  await page.mouse.move(start, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(start + width * share, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('swipes archive and delete, with undo, and Trash is emptied for good', async ({
  app,
  turna,
  deniz,
}) => {
  await deliverAll(turna, deniz, ['Bir', 'İki']);
  await openTab(app, 'Posta');
  await swipe(app, button(app, /Koç, .*, Bir/), 0.2);
  await swipe(app, button(app, /Koç, .*, İki/), 0.5);
  await expect.poll(() => subjectsIn(deniz, 'archive')).toEqual(['İki']);
  await expect(app.getByRole('radio', { name: 'Önemli, 1' })).toBeVisible();
  await button(app, 'Geri al').click();
  await expect(app.getByRole('radio', { name: 'Önemli, 2' })).toBeVisible();

  await swipe(app, button(app, /Koç, .*, İki/), -0.5);
  await expect(shown(app, 'Silindi')).toBeVisible();
  await openFolder(app, 'Çöp Kutusu');
  await button(app, 'Klasörü boşalt').click();
  await button(app, 'Kalıcı olarak sil').click();
  await expect(shown(app, 'Bu klasör boş')).toBeVisible();
  await expect.poll(() => subjectsIn(deniz, 'trash')).toEqual([]);
  expect(await deniz.mailIn('inbox')).toMatchObject([{ subject: 'Bir', read: false }]);
});

test('several messages are starred and filed in a new folder, which is renamed and deleted', async ({
  app,
  turna,
  deniz,
}) => {
  await deliverAll(turna, deniz, ['Bir', 'İki', 'Üç']);
  await openTab(app, 'Posta');
  await app.getByRole('checkbox', { name: 'Seç: Üç' }).click();
  await button(app, 'Yıldız ekle').click();
  await button(app, /Koç, .*, Bir/).click({ delay: 700 });
  await button(app, /Koç, .*, İki/).click();
  await button(app, 'Klasöre taşı').click();
  await button(app, 'Yeni klasör').click();
  await app.getByLabel('Klasör adı').fill('ARŞİV');
  await button(app, 'Kaydet').click();
  await expect(shown(app, 'Bu adda bir klasör zaten var')).toBeVisible();
  await app.getByLabel('Klasör adı').fill('Müşteriler');
  await button(app, 'Kaydet').click();
  await expect.poll(() => subjectsIn(deniz, 'inbox')).toEqual(['Üç']);

  await openFolder(app, 'Müşteriler');
  const choose = (action) =>
    button(app, 'Klasör işlemleri')
      .click()
      .then(() => button(app, action).click());
  await choose('Tümünü okundu işaretle');
  await choose('Yeniden adlandır');
  await app.getByLabel('Klasör adı').fill('Mavi Kil');
  await app.keyboard.press('Enter');
  await expect
    .poll(() => deniz.folder('custom'))
    .toMatchObject({ name: 'Mavi Kil', totalCount: 2, unreadCount: 0 });
  await choose('Klasörü sil');
  await button(app, 'Klasörü sil').click();
  await expect.poll(() => subjectsIn(deniz, 'trash')).toEqual(['İki', 'Bir']);

  await openFolder(app, 'Yıldızlılar');
  await expect(button(app, /Selin Koç/)).toHaveText([/Üç/]);
});

test('a conversation unfolds in place; its sender is blocked, and unblocked in Ayarlar', async ({
  app,
  turna,
  deniz,
}) => {
  const to = deniz.email;
  await turna.deliver({
    to,
    subject: 'Teklif',
    text: 'Fiyatlar ekte.',
    messageId: '<1@m.example>',
    attachments: [{ filename: 'Fiyat.pdf', content: 'x' }],
  });
  await turna.deliver({ to, subject: 'Ynt: Teklif', text: ASK, inReplyTo: '<1@m.example>' });
  await openTab(app, 'Posta');
  await button(app, /Ynt: Teklif/).click();
  await button(app.getByRole('region', { name: 'Bu yazışma' }), /Fiyatlar ekte/).click();
  await expect(shown(app, 'Fiyat.pdf')).toBeVisible();

  await button(app, 'İleti işlemleri').click();
  await button(app, 'Göndereni engelle').click();
  const rules = async () => (await deniz.get('/sender-rules')).items;
  await expect.poll(rules).toHaveLength(1);
  await turna.deliver({ to, subject: 'Yine ben', text: ASK });
  await expect.poll(() => subjectsIn(deniz, 'junk')).toEqual(['Yine ben', 'Ynt: Teklif']);

  await openTab(app, 'Bugün');
  await button(app, 'Ayarlar').click();
  await button(app, 'Gönderen kuralları').click();
  await button(app, /selin@mavikil.example, Engelli/).click();
  await button(app, 'Kuralı kaldır').click();
  await expect.poll(rules).toEqual([]);
});

test('organising offline survives a restart, and a second tab ends with the same counts', async ({
  app,
  turna,
  deniz,
}) => {
  await deliverAll(turna, deniz, ['Bir', 'İki', 'Üç']);
  await openTab(app, 'Posta');
  await expect(button(app, /Selin Koç/)).toHaveCount(3);
  await openFolder(app, 'Çöp Kutusu');
  await expect(shown(app, 'Bu klasör boş')).toBeVisible();

  await untilKept(app, 'Bir', 'İki', 'Üç');
  const comeBack = await loseServer(app.context());
  await app.goto('/app/posta');
  await swipe(app, button(app, /Koç, .*, Bir/), -0.5);
  await expect(shown(app, 'Silindi')).toBeVisible();
  await app.getByRole('checkbox', { name: 'Seç: İki' }).click();
  await button(app, 'Klasöre taşı').click();
  await button(app, 'Yeni klasör').click();
  await app.getByLabel('Klasör adı').fill('Yolda');
  await button(app, 'Kaydet').click();
  await openFolder(app, 'Çöp Kutusu');
  await button(app, 'Klasörü boşalt').click();
  await button(app, 'Kalıcı olarak sil').click();
  await openFolder(app, 'Yolda');
  await expect(button(app, /Koç, .*, İki/)).toBeVisible();
  await untilKept(app, 'outbox', 'Yolda');
  await app.reload();
  await expect(button(app, /Koç, .*, İki/)).toBeVisible();

  const otherTab = await app.context().newPage();
  await otherTab.goto('/app/posta');
  const oneUnread = otherTab.getByRole('radio', { name: 'Önemli, 1' });
  await expect(oneUnread).toBeVisible();
  comeBack();
  await expect.poll(async () => (await deniz.get('/messages/search')).items).toHaveLength(2);
  expect(await subjectsIn(deniz, 'custom')).toEqual(['İki']);
  await expect(oneUnread).toBeVisible();
  await expect(button(otherTab, /Selin Koç/)).toHaveText([/Üç/]);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true, isMobile: true, viewport: { width: 360, height: 480 } });

  test('new mail comes into view at the top only, and just a finished swipe acts', async ({
    app,
    turna,
    deniz,
  }) => {
    const browser = await app.context().newCDPSession(app);
    const touch = (type, ...touchPoints) =>
      browser.send('Input.dispatchTouchEvent', { type, touchPoints });
    async function drag(row, from, by, ending) {
      const y = (await row.boundingBox()).y + 40;
      await touch('touchStart', { x: from, y });
      for (let step = 1; step <= 6; step += 1)
        await touch('touchMove', { x: from + (by * step) / 6, y });
      await touch(ending);
    }
    const row = (subject) => button(app, new RegExp(`Koç, .*, ${subject},`));
    const topOf = async (subject) => (await row(subject).boundingBox()).y;
    const arrive = (subject) => turna.deliver({ to: deniz.email, subject, text: ASK });

    await deliverAll(turna, deniz, [...'ABCDEF']);
    await openTab(app, 'Posta');
    const top = await topOf('F');
    await arrive('G');
    await expect.poll(() => topOf('G')).toBe(top);

    await drag(row('F'), 320, -240, 'touchCancel');
    await drag(row('G'), 80, 240, 'touchEnd');
    await expect.poll(() => subjectsIn(deniz, 'archive')).toEqual(['G']);
    expect(await subjectsIn(deniz, 'trash')).toEqual([]);

    await row('A').scrollIntoViewIfNeeded();
    const place = await topOf('B');
    await arrive('H');
    await expect(row('H')).toBeAttached();
    await expect.poll(() => topOf('B')).toBeCloseTo(place, -1);
  });
});

test.describe('at a desk', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('mail is sorted from the keyboard, and typing sets nothing off', async ({
    app,
    turna,
    deniz,
  }) => {
    await deliverAll(turna, deniz, ['Bir', 'İki', 'Üç']);
    await openTab(app, 'Posta');
    await expect(button(app, /Selin Koç/)).toHaveCount(3);
    const press = async (key, sign) => {
      await app.keyboard.press(key);
      await expect(sign).toBeVisible();
    };
    // A mail counts as read once its body is there.
    async function read(key, name) {
      await press(key, app.getByRole('heading', { name, exact: true }));
      await expect(button(app, new RegExp(`^Selin Koç, [\\d:]+, ${name},`))).toBeVisible();
    }

    await read('j', 'Üç');
    await read('j', 'İki');
    await press('e', shown(app, 'Arşivlendi'));
    await read('j', 'Bir');
    await press('#', shown(app, 'Silindi'));
    await press('z', button(app, /Koç, .*, Bir/));
    await read('k', 'Üç');
    await press('s', button(app, 'Yıldızı kaldır'));
    await press('u', button(app, /^Okunmadı, Selin Koç, .*Üç/));
    await press('/', app.getByRole('searchbox'));
    await app.keyboard.type('teklif');
    await expect(shown(app, '3 sonuç')).toBeVisible();
    await expect
      .poll(() => deniz.mailIn('inbox'))
      .toMatchObject([
        { subject: 'Üç', flagged: true, read: false },
        { subject: 'Bir', read: true },
      ]);
  });
});
