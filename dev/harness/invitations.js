/** An iCalendar file. Each event is an object of its lines: `{ 'DTSTART;VALUE=DATE': '20270101' }`. */
export function calendarText(method, events, zones = []) {
  const vevents = events.flatMap((fields) => [
    'BEGIN:VEVENT',
    ...Object.entries({ DTSTAMP: '20260101T000000Z', ...fields })
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name}:${value}`),
    'END:VEVENT',
  ]);
  const heading = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Mavi Kil//TR', `METHOD:${method}`];
  return [...heading, ...zones, ...vevents, 'END:VCALENDAR', ''].join('\r\n');
}

/** A nodemailer message that carries such a file. */
export const calendarMail = (to, method, events, zones) => ({
  to,
  subject: events[0].SUMMARY ?? 'Takvim',
  text: 'Ayrıntılar ekte.',
  icalEvent: { method, content: calendarText(method, events, zones) },
});

export const utcStamp = (instant) => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
