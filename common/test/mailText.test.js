import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withoutTracking } from '../src/links.js';
import { historyStart } from '../src/quotedHistory.js';

test('a link loses its tracking parameters and nothing else', () => {
  const tracking = ['utm_source=a', 'UTM_Medium=', 'fbclid=1', 'gclid=2', 'msclkid=3', 'mc_eid=4'];
  const own = ['q=a+b%20c', 'imza=x%2F%3D', 'bos', 'not_utm_source=1', 'gclid_yok=1'];
  const linkWith = (parts) =>
    `https://a.example/yol${parts.length > 0 ? '?' : ''}${parts.join('&')}#b?utm_x=1`;
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...tracking, ...own)), (parts) => {
      expect(withoutTracking(linkWith(parts))).toBe(
        linkWith(parts.filter((part) => own.includes(part))),
      );
    }),
  );
});

test.each([
  '4 Ocak 2027 11:05 tarihinde Ali <ali@a.example> şunu yazdı:\n> Eski',
  'Ali <ali@a.example> şunları yazdı (4 Oca 2027 11:05):\n\n> Eski\n\n-- \nİmza',
  'On Mon, 4 Jan 2027 at 11:05, Ali\n<ali@a.example> wrote:\n> Old',
  'On Monday, 4 January 2027, Ali wrote:\nOld',
  '-----Özgün İleti-----\nEski',
  '________\nKİMDEN: Ali\nGönderildi: Pazartesi\nKime: Deniz\nKonu: Vinç\n\nEski\n> Daha eski',
])('history starts at %j', (history) => {
  expect(historyStart(`Yeni\n\n${history}`.split('\n'))).toBe(2);
});

test.each([
  'Yanıtlar aşağıda.\nOn 4 Jan 2027, Ali wrote:\n> Kaç palet?\nOn iki.\n> Ne zaman?\nYarın.',
  '> Yalnızca alıntı',
  'Bilginize.\n---------- İletilen ileti ----------\nKimden: Ali\nTarih: Dün\nKonu: Vinç\n> Eski',
  'Rota:\nFrom: Ambarlı\nTo: Hamburg\nDate: 18 Ocak',
  'Merhaba,\nMüşteri şunu yazdı:\nÜrün hasarlı.',
])('nothing is folded in %j', (text) => {
  expect(historyStart(text.split('\n'))).toBe(-1);
});
