import { isoOf } from '@turna/common/calendar/times';
import { chatter } from '@turna/dev/harness/chat';
import { test } from '../support/screenshots.js';
import { button, openTab, shown } from '../support/steps.js';

const NAME = 'Şehnaz Gülümser Büyükkaraosmanoğlu Çağlayangil';
const TITLE = 'Uluslararası Taşımacılık ve Gümrükleme Operasyonları Genel Müdür Yardımcısı';
const SUBJECT = 'Kahramanmaraş ve Afyonkarahisar depolarının birleştirilmesi değerlendirmesi';
const HOUR_MS = 3_600_000;

test('long names in chat, the calendar and contacts', async ({
  page,
  company,
  deniz,
  enterAs,
  shoot,
}) => {
  const colleague = await chatter(await company.addUser(NAME, { title: TITLE }));
  const channel = await colleague.openChannel(
    'kahramanmaraş-afyonkarahisar-sevkiyatı',
    deniz,
    company.admin,
  );
  const first = await colleague.say(
    channel,
    `@Deniz Aksoy ${SUBJECT}: https://belgeler.kuzey.example/${'depo-birlestirme'.repeat(4)}`,
  );
  await colleague.say(channel, SUBJECT, { parentId: first.id });
  for (const emoji of ['👍', '🎉', '👀', '🚚', '✅', '🙏']) await colleague.react(first, emoji);
  await colleague.say(await colleague.openDirect(deniz), SUBJECT);
  colleague.socket.close();
  const outsider = 'abdurrahman.kucukkaraagaclioglu@guneydogu-anadolu-ihracatcilari.example';
  for (const hours of [0.5, 1, 2])
    await colleague.post('/events', {
      title: SUBJECT,
      location: 'Genel Müdürlük, Fatih Sultan Mehmet Büyük Toplantı Salonu',
      start: isoOf(Date.now()),
      end: isoOf(Date.now() + hours * HOUR_MS),
      attendees: [{ email: deniz.email }, { email: outsider }],
    });
  await deniz.post('/contacts', {
    name: 'Abdurrahman Muzaffer Küçükkaraağaçlıoğlu',
    company: 'Güneydoğu Anadolu İhracatçı Birlikleri Genel Sekreterliği',
    title: TITLE,
    emails: [outsider],
    phones: ['0532 000 00 00'],
  });

  await enterAs(deniz);
  await openTab(page, 'Sohbet');
  await shoot('long-chat-list', button(page, /^kahramanmaraş/));
  await button(page, /^kahramanmaraş/).click();
  await shoot('long-conversation', button(page, /^1 yanıt/));
  await button(page, /^1 yanıt/).click();
  await shoot('long-thread', shown(page, '1 yanıt'));
  await button(page, 'Geri').click();
  await button(page, 'Sohbet ayrıntıları').click();
  await shoot('long-channel', shown(page, 'Kurucu'));

  await page.goto('/app/takvim');
  await shoot('long-calendar', button(page, /^Kahramanmaraş/));
  await button(page, /^Kahramanmaraş/)
    .first()
    .click();
  await shoot('long-event', button(page, 'Katıl'));

  await page.goto('/app/kisiler?kind=external');
  await shoot('long-contacts', button(page, /^Abdurrahman.*, /));
  await button(page, /^Abdurrahman.*, /).click();
  await shoot('long-person', shown(page, 'İletişim bilgileri'));
});
