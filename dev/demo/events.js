import { addDays } from '@turna/common/days';

const [YES, MAYBE, NO, SILENT] = ['accepted', 'tentative', 'declined', null];

/** Each is a day, its hours, a title, the organiser, the invitees' answers, and other fields. */
export function demoEvents(today, monday) {
  const lastWeek = (weekday) => addDays(monday, weekday - 7);
  const nextWeek = (weekday) => addDays(monday, weekday + 7);
  return [
    [
      monday,
      '09:00-09:30',
      'Günlük operasyon',
      'deniz',
      { mert: YES, irem: YES, can: YES },
      {
        repeat: { rule: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', until: null },
        location: 'https://meet.poyraz.example/operasyon',
      },
    ],
    [
      today,
      '10:30-12:00',
      `${today.slice(0, 4)} bütçe toplantısı`,
      'ayse',
      { deniz: YES, elif: YES, burak: YES },
      { location: 'Boğaziçi Salonu' },
    ],
    [
      today,
      '11:30-12:30',
      'Depo sayım planı',
      'mert',
      { deniz: MAYBE },
      { location: 'Tuzla Depo' },
    ],
    [
      today,
      '13:30-14:30',
      'Sevkiyat planlama',
      'deniz',
      { mert: YES, can: YES, emre: SILENT },
      { location: 'Haliç Salonu' },
    ],
    [
      today,
      '15:00-16:00',
      'Mavi Kil sözleşme görüşmesi',
      'elif',
      { deniz: SILENT, gokce: MAYBE, ayse: NO, selin: SILENT },
      {
        location: 'Boğaziçi Salonu, Genel Müdürlük',
        notes: 'Sözleşmenin 7. maddesini ve ilk sevkiyatın takvimini netleştireceğiz.',
      },
    ],
    [lastWeek(0), '09:00-10:00', 'Haftalık plan', 'deniz', { irem: YES }],
    [lastWeek(0), '11:00-12:30', 'Mavi Kil teklifi', 'elif', { deniz: YES }],
    [lastWeek(0), '15:00-16:00', 'Filo bakımı', 'mert', { deniz: YES }],
    [lastWeek(1), '09:30-12:00', 'Ay sonu hesabı', 'ayse', { deniz: YES, onur: YES }],
    [lastWeek(1), '11:00-13:00', 'Depo turu', 'mert', { deniz: MAYBE }],
    [lastWeek(1), '14:00-15:30', 'Sürücü eğitimi', 'deniz', { zeynep: YES }],
    [lastWeek(2), '10:00-11:00', 'İzmir hattı', 'deniz', { irem: YES }],
    [lastWeek(2), '13:00-15:30', 'Bütçe taslağı', 'ayse', { deniz: YES }],
    [lastWeek(2), '14:30-16:30', 'Rota planı', 'deniz', { irem: YES }],
    [lastWeek(3), '09:00-10:30', 'Satış özeti', 'elif', { deniz: YES }],
    [lastWeek(3), '12:00-13:30', 'Ekip yemeği', 'deniz', { mert: YES, can: YES }],
    [lastWeek(3), '16:00-17:00', 'Aday seçimi', 'zeynep', { deniz: MAYBE }],
    [nextWeek(0), '14:00-15:00', 'Gümrük denetimi', 'can', { deniz: SILENT, irem: YES }],
    [nextWeek(1), '11:00-12:00', 'Filo sigortası', 'ayse', { deniz: YES, gokce: YES }],
    [nextWeek(1), '11:30-13:00', 'Rota denemesi', 'deniz', { irem: YES }],
    [nextWeek(2), null, 'Lojistik fuarı', 'elif', { deniz: YES, emre: YES }, { days: 2 }],
  ];
}
