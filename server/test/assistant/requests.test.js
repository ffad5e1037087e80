import { fold } from '@turna/common/turkish';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assess, assistant, OWNER } from './builtIn.js';

const todosIn = async (...mail) =>
  (await assess(...mail)).todos.map(({ text, dueDate }) =>
    dueDate ? `${text} @${dueDate.slice(8)}` : text,
  );

test.each([
  ['Sözleşmeyi cumaya kadar imzalayabilir misiniz?', 'Sözleşmeyi imzala @08'],
  ['Teklifinizi 12 Ocak’a kadar tarafımıza iletmeniz rica olunur.', 'Teklifini ilet @12'],
  ['Puanları yarın girebilirseniz sevinirim.', 'Puanları gir @06'],
  ['Talebi onaylamanız veya reddetmeniz gerekmektedir.', 'Talebi onayla veya reddet'],
  ['Formu doldurun ve bize gönderin.', 'Formu doldurup gönder'],
  ['dogru olcuyu persembeye kadar bildirirmisiniz', 'Dogru olcuyu bildir @07'],
  ['gönderir misin raporu yarına kadar', 'Raporu gönder @06'],
  ['BUGÜN BENİ ARAYIN YOKSA SİPARİŞİ İPTAL EDİYORUM.', 'Selin Koç’u ara @05'],
  [
    'Bakiyenin 7 gün içinde ödenmesini, aksi halde dava açılacağını bildiririz.',
    'Bakiyenin ödenmesi @12',
  ],
  ['Bütçe tablosunu bugün bekliyorum.', 'Bütçe tablosunu ilet @05'],
  ['Masraf formu perşembeye kadar elimde olursa makbule geçer.', 'Masraf formu bekleniyor @07'],
  ['Sözleşmeyi inceler misin? Son gün cuma.', 'Sözleşmeyi incele @08'],
  ['4 Ocak tarihli faturayı iptal eder misiniz?', '4 Ocak tarihli faturayı iptal et'],
  [
    'Şu belgeleri cumaya kadar gönderiniz:\n- Vergi levhası\n- İmza sirküleri',
    'Şu belgeleri gönder: vergi levhası, imza sirküleri @08',
  ],
  ['Belgeyi cumaya kadar yüklemediğiniz takdirde kaydınız silinecektir.', 'Belgeyi yükle @08'],
  ['Başvuru dosyasını hazırla, ay sonunu geçirmeyelim.', 'Başvuru dosyasını hazırla @31'],
  ['Provayı cuma değil perşembe teslim edin.', 'Provayı cuma değil perşembe teslim et @07'],
  ['Bayi toplantısını haftaya kaydıralım.', 'Bayi toplantısını haftaya kaydır'],
  ['Yazılı açıklamanızı bekliyoruz.', 'Yazılı açıklamanı ilet'],
  ['Sayım farklarını açıklamanızı bekliyoruz.', 'Sayım farklarını açıkla'],
  ['Yıllık izin kullanmak istiyorum.', '“Yıllık izin kullanmak istiyorum”'],
  ['Sunum ne durumda?', 'Yanıtla: Sunum ne durumda?'],
  ['Could you please send the invoice by next Monday?', 'Send the invoice @11'],
  ['We are still waiting for the packing list.', 'Send the packing list'],
])('%j is the to-do "%s"', async (text, todo) => {
  expect(await todosIn(text)).toEqual([todo]);
});

test.each([
  'Raporu dün gönderdim.',
  'Raporu göndermeyin.',
  'Raporu göndermemenizi rica ederim.',
  'Ölçüleri göndermenize gerek kalmadı.',
  'Raporu yarın ben gönderirim.',
  'Tedarikçiden cevabı yarın bekliyoruz.',
  'Bir sorunuz olursa çekinmeden arayın.',
  'Bölüm bölüm durum şöyle:',
  'Aboneliğiniz cumaya kadar iptal etmediğiniz takdirde yenilenecektir.',
  'Bu büyük bir sorun.',
  'Ayşe Hanım merhaba,\n\nListeyi yarın gönderir misiniz?',
  'Teşekkürler.\n\n> Raporu yarın gönderir misiniz?',
  'Tamam, aldım.\n\nKimden: Deniz\nKonu: Rapor\n\nRaporu yarın gönderir misiniz?',
  'Dosya ekte.\n\nBu e-posta gizli bilgi içerir. Lütfen iletiyi siliniz.',
  'Please find attached the report, and let me know if you have any questions.',
])('%j is no to-do', async (text) => {
  expect(await todosIn(text)).toEqual([]);
});

test('acceptance 3: the person and the clock time stay, whoever reads it', async () => {
  for (const owner of [OWNER, { name: 'Ayşe Demir', email: 'ayse@poyraz.example' }]) {
    expect((await assess("Yarın 14:00'te raporu gönder, Ayşe", { owner })).todos).toEqual([
      { text: "14:00'te raporu gönder", people: ['Ayşe'], dueDate: '2027-01-06' },
    ]);
  }
});

test('of minutes and of a copied mail, only what is given to the reader is a to-do', async () => {
  const minutes =
    'Arkadaşlar,\n\n- Hakan, fiyatları yarın topla.\n- Deniz bütçeyi cumaya kadar hazırlayacak.';
  expect(await todosIn(minutes)).toEqual(['Bütçeyi hazırla @08']);
  const copied = 'Etiketleri yenileyin.\n\nDeniz, sen de listeyi pazartesiye kadar ilet.';
  expect(await todosIn(copied, { to: [], cc: [OWNER] })).toEqual(['Listeyi ilet @11']);
});

test.each([
  ['Görüntüleri Can Bey’den alıp Gizem’e ilet.', ['Can Bey', 'Gizem']],
  ['Umut ve Cuma ile testi cuma günü tamamlayın.', ['Umut', 'Cuma']],
  ['Eylül faturasını Bursa’daki Kemal Lojistik’e gönder.', ['Selin Koç']],
])('the people of "%s"', async (text, people) => {
  expect((await assess(text)).todos[0].people).toEqual(people);
});

test('a request is found in any polite form, with or without Turkish letters', async () => {
  const forms = fc.constantFrom(
    ['gönderir misiniz?', 'gönder'],
    ['imzalayabilir misin?', 'imzala'],
    ['okumanızı rica ederim.', 'oku'],
    ['kontrol etmeniz gerekiyor.', 'kontrol et'],
    ['çözersen sevinirim.', 'çöz'],
    ['kaydediniz.', 'kaydet'],
  );
  const days = fc.constantFrom(
    ['yarın', '06'],
    ['çarşambaya kadar', '06'],
    ['üç iş günü içinde', '08'],
  );
  await fc.assert(
    fc.asyncProperty(forms, days, fc.boolean(), async ([form, verb], [when, day], isPlain) => {
      const text = `Raporu ${when} ${form}`;
      expect(await todosIn(isPlain ? fold(text) : text)).toEqual([`Raporu ${verb} @${day}`]);
    }),
  );
});

test.each([
  ['Fiyat listesini gönderebilir misiniz?', true],
  ['Ali Bey merhaba,\n\nOnayınızı bekliyorum.', true],
  ['Merhaba, nasılsınız? Dosya ekte.', false],
  ['Tamamdır.\n\n> Uygun musunuz?', false],
])('whether the sent mail %j awaits an answer', (text, awaits) => {
  expect(assistant.asksQuestion(text)).toBe(awaits);
});

test.each([
  ['Fiyat teklifinizi perşembeye kadar alabilir miyiz?', 'Fiyat teklifini ilet'],
  [
    'Sertifika cumaya kadar portala yüklenmediği takdirde siparişler durur.',
    '“Sertifika portala yüklenmediği takdirde siparişler durur”',
  ],
])('"%s" keeps its sense and grammar as a to-do', async (sentence, text) => {
  expect((await assess(sentence)).todos).toMatchObject([{ text }]);
});
