import { withoutMarks } from './marks.js';

function asctime(instant) {
  const [weekday, day, month, year, time] = instant.toUTCString().split(/,? /);
  return `${weekday} ${month} ${day.replace(/^0/, ' ')} ${time} ${year}`;
}

/** One mail as an entry of an mboxrd file, with its marks in Status and X-Status. */
export function writeMboxEntry({ raw, receivedAt, read, flagged }) {
  const marks = `Status: ${read ? 'RO' : 'O'}\n${flagged ? 'X-Status: F\n' : ''}`;
  const lines = (marks + withoutMarks(raw).toString('latin1'))
    .replaceAll('\r\n', '\n')
    .replace(/\n(>*From )/g, '\n>$1');
  const ending = lines.endsWith('\n') ? '\n' : '\n\n';
  return Buffer.from(`From MAILER-DAEMON ${asctime(receivedAt)}\n${lines}${ending}`, 'latin1');
}
