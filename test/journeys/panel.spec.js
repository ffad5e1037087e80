import { tokenIn } from '@turna/dev/harness/company';
import { runProgramOf } from '@turna/dev/harness/serverProcess';
import { expect, test } from '../support/fixtures.js';
import { chooseUserFile, DESKTOP, enterPanel, openSection, rowOf } from '../support/panel.js';
import { button, openTab, shown } from '../support/steps.js';

const PHONE = { viewport: { width: 390, height: 844 } };
const password = 'uzun bir şifre';

test.use({ viewport: DESKTOP });

async function fill(page, values) {
  for (const [label, value] of Object.entries(values))
    await page.getByLabel(label, { exact: true }).fill(value);
}

async function pick(page, label, typed) {
  await page.getByRole('combobox', { name: label }).fill(typed);
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
}

async function save(page) {
  await button(page, 'Kaydet').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function activate(page, link) {
  await page.goto(`/panel/hesap/etkinlestir?token=${tokenIn(link)}`);
  await fill(page, { 'Yeni şifre': password, 'Şifre tekrarı': password });
  await button(page, 'Hesabı etkinleştir').click();
  await expect(shown(page, 'Hesabınız hazır')).toBeVisible();
}

test('from org create to an imported user reading mail', async ({ page, turna, openAs }) => {
  const admin = { email: 'burak@yeni.example', recoveryEmail: 'burak@ev.example', password };
  const user = { email: 'isil@yeni.example', recoveryEmail: 'isil@ev.example', password };
  const flags = {
    name: 'Yeni Ltd',
    domain: 'yeni.example',
    admin: admin.email,
    'admin-name': 'Burak Öztürk',
    'recovery-email': admin.recoveryEmail,
  };
  const args = ['create', ...Object.entries(flags).map(([flag, value]) => `--${flag}=${value}`)];
  const { stdout } = await runProgramOf(turna, 'cli/org', { args });
  await activate(page, stdout.trim().split('\n').at(-1));

  await enterPanel(page, turna, admin);
  await chooseUserFile(page, [
    'Adı;Soyadı;E-posta;Kişisel e-posta;Departman',
    `Işıl;Çağlar;${user.email};${user.recoveryEmail};İhracat`,
    'Oğuz;Şen;oguz@eski.example;oguz@ev.example;',
  ]);
  await expect(rowOf(page, 'Oğuz Şen')).toContainText('Adres @yeni.example ile bitmeli');
  await button(page, '1 hesabı aç').click();
  await button(page, 'Bitti').click();
  await expect(rowOf(page, 'Işıl Çağlar')).toContainText(/İhracat.*Bekliyor/);

  await expect.poll(() => turna.catcher.mailsTo(user.recoveryEmail)).toHaveLength(1);
  await activate(page, turna.catcher.mailsTo(user.recoveryEmail)[0].text.match(/https:\S+/)[0]);
  await turna.deliver({ to: user.email, subject: 'İlk sipariş', text: 'Hayırlı olsun.' });
  const app = await openAs(user, PHONE);
  await openTab(app, 'Posta');
  await shown(app, 'Diğer').click();
  await shown(app, 'İlk sipariş').last().click();
  await expect(app.getByRole('heading', { name: 'İlk sipariş' })).toBeVisible();
  await expect(shown(app, 'Hayırlı olsun.').last()).toBeVisible();
});

test("an administrator's changes reach an open app", async ({
  page,
  turna,
  company,
  deniz,
  openAs,
}) => {
  const info = `info@${company.domain}`;
  const app = await openAs(deniz, PHONE);
  await openTab(app, 'Kişiler');
  await enterPanel(page, turna, company.admin, { at: 'gruplar' });
  await button(page, 'Grup ekle').click();
  await fill(page, { 'Grup adı': 'İhracat' });
  await pick(page, 'Çalışanlar', 'deniz');
  await save(page);
  await expect(shown(app, 'İhracat').first()).toBeVisible();

  await openSection(page, 'Posta kutuları');
  await button(page, 'Grup adresi ekle').click();
  await fill(page, { Adres: 'info', 'Gönderen adı': 'Kuzey Yapı' });
  await pick(page, 'Üyeler', 'deniz');
  await save(page);
  await openTab(app, 'Posta');
  await button(app, 'Yeni ileti').click();
  await button(app, /^Kimden/).click();
  await shown(app, info).click();
  await app.getByLabel('Kime', { exact: true }).fill('musteri@mavikil.example,');
  await button(app, 'Gönder').click();
  await expect
    .poll(() => turna.catcher.mailsTo('musteri@mavikil.example')[0]?.from.address)
    .toBe(info);

  await openSection(page, 'Kullanıcılar');
  await button(page, 'Diğer işlemler: Deniz Aksoy').click();
  await page.getByRole('menuitem', { name: 'Devre dışı bırak' }).click();
  await button(page, 'Devre dışı bırak').click();
  await expect(button(app, 'Giriş yap')).toBeVisible();
  await openSection(page, 'Posta kutuları');
  await expect(shown(page, 'Toplam kullanım')).toBeVisible();
  await button(page, 'Düzenle: Deniz Aksoy').click();
  await button(page, 'Takma adres ekle').click();
  await fill(page, { Kota: '2,5', '1. takma adres': 'deniz' });
  await page.getByLabel('Bir çalışana yönlendirilsin').check();
  await pick(page, 'Yönlendirilecek kişi', 'ozturk');
  await save(page);
  await expect(rowOf(page, 'Deniz Aksoy')).toContainText(/Burak Öztürk alıyor.*2,5 GB.*deniz@/);
});

test('a user, a contact and holidays are added by hand', async ({ page, turna, company }) => {
  await enterPanel(page, turna, company.admin);
  await button(page, 'Kullanıcı ekle').click();
  await fill(page, {
    'Ad soyad': 'Oya Gür',
    'İş e-postası': 'oya',
    'Kurtarma adresi': company.admin.email,
  });
  await button(page, 'Hesabı aç').click();
  await expect(shown(page, 'Kurtarma adresi kurum dışında olmalı')).toBeVisible();
  await fill(page, { 'Kurtarma adresi': 'oya@ev.example' });
  await button(page, /Hesabı aç/).click();
  await expect(shown(page, 'oya@ev.example adresine gönderildi')).toBeVisible();
  await button(page, 'Tamam').click();
  await button(page, 'Dışa aktar').click();
  const download = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: 'Excel' }).click();
  expect((await download).suggestedFilename()).toBe('kullanicilar.xlsx');

  await openSection(page, 'Rehber');
  await button(page, 'Kişi ekle').click();
  await fill(page, { 'Ad soyad': 'Selin Koç', Telefonlar: '0532 000 00 00' });
  await save(page);
  await expect(rowOf(page, 'Selin Koç')).toContainText('+90 532 000 00 00');

  await openSection(page, 'Resmî tatiller');
  await button(page, /tatillerini doldur/).click();
  await button(page, /^Düzenle: Yılbaşı/).click();
  await page.getByLabel('Yarım gün').check();
  await save(page);
  await expect(rowOf(page, 'Yılbaşı')).toContainText('Yarım gün');
  await openSection(page, 'Kurum');
  await expect(page.getByRole('region', { name: 'Denetim kaydı' })).toContainText(
    /Tatil kaydedildi.*Selin Koç.*Oya Gür/,
  );
});

test('a member is led to the account page, and changes their password there', async ({
  page,
  turna,
  deniz,
}) => {
  await enterPanel(page, turna, deniz);
  await page.getByRole('link', { name: 'Hesabıma git' }).click();
  await expect(page.getByRole('region', { name: 'Yöneticilerin' })).toContainText(
    /Hesap açıldı.*Burak/,
  );
  await expect(button(page, 'Oturumu kapat')).toBeVisible();
  await button(page, 'Şifreyi değiştir').click();
  await fill(page, {
    'Şimdiki şifre': deniz.password,
    'Yeni şifre': password,
    'Şifre tekrarı': password,
  });
  await save(page);
  await expect(button(page, 'Oturumu kapat')).toBeHidden();
  await button(page, 'Çıkış yap').click();
  await expect(button(page, 'Giriş yap')).toBeVisible();
  await enterPanel(page, turna, { ...deniz, password }, { at: 'hesap' });
  await button(page, 'Uygulama kur').click();
  await fill(page, { 'Uygulamadaki kod': '000000', 'Şimdiki şifre': password });
  await button(page, 'Kaydet').click();
  await expect(shown(page, 'Uygulamadaki güncel kodu girin')).toBeVisible();
});
