import { addDays } from '@turna/common/days';
import { PHONES, test } from '../support/screenshots.js';
import { button, shown } from '../support/steps.js';

const region = (page, name) => page.getByRole('region', { name });

async function alterToday(page, alter) {
  await page.route('**/today', async (route) => {
    const today = await (await route.fetch()).json();
    await route.fulfill({ json: { ...today, ...alter(today) } });
  });
  await page.reload();
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('a full day', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.deniz);
  await shoot('today', shown(page, 'Son 24 saat'));

  await button(page, /madde daha/).click();
  await region(page, 'Günün özeti').getByRole('link').last().click();
  await shoot('today-sources', shown(page, 'İlgili e-postalar'));
  await button(page, 'Kapat').click();

  await button(page, /kasko/).click();
  await shoot('today-edit', shown(page, 'İşi düzenle'));
  await button(page, 'Kapat').click();

  await shown(page, 'Kış lastiği').evaluate((row) => row.scrollIntoView());
  await page.context().setOffline(true);
  await shoot('today-offline', shown(page, 'Çevrimdışısınız'));
});

test('a suspicious mail and a priority', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.deniz);
  await region(page, 'Şüpheli e-postalar').getByRole('link').first().click();
  await shoot('today-warning', shown(page, 'Bu ileti sahte olabilir'));
  await button(page, 'Geri').click();

  await button(page, 'İlgili e-postayı aç').first().click();
  await button(page, /^Öncelik:/).click();
  await shoot('today-priority', page.getByRole('switch'), PHONES);
  await button(page, 'Bekleyebilir').click();
  await shoot('today-priority-offer', button(page, 'Bu gönderen için her zaman'), PHONES);
});

test('a summary that is pending or failed, above a long list', async ({
  page,
  demo,
  enterAs,
  shoot,
}) => {
  await enterAs(demo.deniz);
  await alterToday(page, ({ summary, todos }) => ({
    summary: { ...summary, status: 'pending' },
    todos: Array.from({ length: 40 }, (_, at) => ({
      ...todos[at % todos.length],
      id: String(at),
      dueDate: addDays(summary.date, at - 9),
    })),
  }));
  await shoot('today-pending', shown(page, 'Geciken'));
  await alterToday(page, ({ summary }) => ({
    summary: { ...summary, status: 'failed', newCount: 3 },
  }));
  await shoot('today-failed', shown(page, 'Özet hazırlanamadı'));
});

test('an empty day', async ({ page, demo, enterAs, shoot }) => {
  await enterAs(demo.esra);
  await shoot('today-empty', shown(page, 'Bugün özetlenecek e-posta yok'));
});
