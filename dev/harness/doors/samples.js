import { mboxOf, oldMail } from '../imports.js';
import { calendarText } from '../invitations.js';

const MEETING = {
  UID: 'sayim@mavikil.example',
  SEQUENCE: 1,
  SUMMARY: 'Depo sayımı',
  'ORGANIZER;CN=Selin': 'mailto:selin@mavikil.example',
  'ATTENDEE;PARTSTAT=ACCEPTED': 'mailto:hans@kunde.example',
  'DTSTART;TZID=Europe/Istanbul': '20310312T100000',
};

const iCalendar = calendarText('REQUEST', [
  {
    ...MEETING,
    DURATION: 'PT1H',
    RRULE: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=WE;COUNT=9',
    EXDATE: '20310409T070000Z',
  },
  { ...MEETING, 'RECURRENCE-ID': '20310326T070000Z', DTEND: '20310312T090000Z' },
]);

const words = `Merhaba Ayşe Hanım,

12.03.2031 saat 14:30'a kadar 48.500,00 TL'yi TR33 0006 1005 1978 6457 8413 26 hesabına gönderir misiniz?
Haftaya salı, 3 gün içinde ya da 31 Mart'ta görüşelim. Could you reply by Friday, March 14 at 2 pm?

--
Selin Koç
> 4 Mart 2019 tarihinde Ayşe yazdı:`;

const html = `<html><head><style>@media (min-width:1px){.a>b:not(.c),#d{color:#123;font:12px/1 "A"}}</style></head>
<body bgcolor="red"><table width="600"><tr><td class="a" style="margin:0 auto;color:rgb(1,2,3)"><b>Rapor</b>
<a href="https://mavikil.example/a?u=https%3A%2F%2Fb.example">mavikil.example</a><ol type="I" start="3"><li>&#304;&amp;
<img src="cid:a" width="1"><img src="data:image/png;base64,iVBORw0KGgo="><blockquote>Eski</blockquote></table>`;

const part = (type, content) => `--b\r\nContent-Type: ${type}\r\n\r\n${content}\r\n`;

const mime = oldMail('=?iso-8859-9?Q?Say=FDm?= =?utf-8?B?xLA=?=', {
  Cc: 'Depo: "Koç, S." <a@b.example>, c@d.example;',
  References: '<a@b.example> <c@d.example>',
  'Authentication-Results': 'gate.example; dmarc=pass header.from=mavikil.example',
  'Content-Type': 'multipart/mixed; boundary=b',
  body: [
    part(
      'text/html; charset=utf-8\r\nContent-Transfer-Encoding: quoted-printable',
      '<p>Say=C4=B1m',
    ),
    part(
      "image/png; name*=utf-8''%C4%B0.png\r\nContent-ID: <a>\r\nContent-Transfer-Encoding: base64",
      'iVBORw0KGgo=',
    ),
    part('message/rfc822', oldMail('Eski')),
    '--b--',
  ].join(''),
});

/** A sound file of each kind that Turna reads. */
export const samples = {
  words,
  html,
  mime,
  iCalendar,
  mbox: mboxOf(
    oldMail('Bir', { 'X-Gmail-Labels': 'Inbox,"A/B"', Status: 'RO' }),
    oldMail('İki', { 'X-Mozilla-Status': '0001' }),
  ),
  vCard: [
    'BEGIN:VCARD',
    'VERSION:2.1',
    'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Ko=C3=A7;Selin',
    'ORG:Mavi Kil;Satış',
    'item1.EMAIL;TYPE="work":selin@mavikil.example',
    'TEL;CELL:0532 000 00 01',
    'NOTE:Bir\\nİki',
    'END:VCARD',
  ].join('\r\n'),
  contactCsv:
    'Ad;Soyad;E-posta;Telefon;Notlar\r\nSelin;Koç;selin@mavikil.example;0532 000 00 01;"Bir\nİki"\r\n',
  userCsv:
    'Ad Soyad,E-posta,Kurtarma e-postası,Telefon,Gruplar\n"Mert Kaya",mert,mert@ev.example,0532 000 00 02,Depo\n',
};
