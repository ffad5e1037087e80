// A separator has a sender and a date, or nothing. Some programs leave a body's "From …" lines unquoted.
const SEPARATOR =
  /\nFrom (?:-? ?|.{0,300} (?:Mon|Tue|Wed|Thu|Fri|Sat|Sun),? {1,2}(?:\w{3} {1,2}\d\d?|\d\d? \w{3} \d{4}) {1,2}\d\d?:\d\d.{0,60})\r?(?=\n)/g;
const LONGEST_SEPARATOR = 512;
const HEAD_BYTES = 64 * 1024;

export const startsLikeMbox = (bytes) =>
  `\n${bytes.toString('latin1', 0, LONGEST_SEPARATOR).trimStart()}`.search(SEPARATOR) === 0;

/** The mail as it travelled: CRLF line ends, "From " lines unquoted, no closing blank line. */
function asSent(text) {
  const lines = text.replace(/\n>(>*From )/g, '\n$1').replace(/\r?\n/g, '\r\n');
  return Buffer.from(lines.slice(2, lines.endsWith('\r\n\r\n') ? -2 : undefined), 'latin1');
}

function openEntry(separator, mostBytes) {
  let text = '';
  let tooLarge = false;
  return {
    add(more) {
      if (tooLarge) return;
      text += more;
      tooLarge = text.length > mostBytes;
    },
    close: (end) => ({
      separator,
      raw: asSent(tooLarge ? text.slice(0, HEAD_BYTES) : text),
      tooLarge,
      end,
    }),
  };
}

/**
 * Splits a stream into `{ separator, raw, tooLarge, end }`, holding one mail at a time. Reading can
 * start again at any `end`. Of a mail over `mostBytes`, `raw` is only the beginning.
 */
export async function* readMbox(chunks, mostBytes) {
  let entry;
  let unread = '\n';
  let offset = -1;
  for await (const chunk of chunks) {
    unread += chunk.toString('latin1');
    let taken = 0;
    for (const { 0: separator, index } of unread.matchAll(SEPARATOR)) {
      entry?.add(unread.slice(taken, index + 1));
      if (entry) yield entry.close(offset + index + 1);
      entry = openEntry(separator.trim(), mostBytes);
      taken = index + separator.length;
    }
    const settled = Math.max(taken, unread.length - LONGEST_SEPARATOR);
    entry?.add(unread.slice(taken, settled));
    unread = unread.slice(settled);
    offset += settled;
  }
  entry?.add(unread);
  if (entry) yield entry.close(offset + unread.length);
}
