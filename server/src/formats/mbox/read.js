// A separator has a sender and a date, or nothing. Some programs leave a body's "From …" lines unquoted.
const SEPARATOR =
  /\nFrom (?:-? ?|.{0,300} (?:Mon|Tue|Wed|Thu|Fri|Sat|Sun),? {1,2}(?:\w{3} {1,2}\d\d?|\d\d? \w{3} \d{4}) {1,2}\d\d?:\d\d.{0,60})\r?(?=\n)/g;
const LONGEST_SEPARATOR = 512;
const HEAD_BYTES = 64 * 1024;

export const startsLikeMbox = (bytes) =>
  `\n${bytes.toString('latin1', 0, LONGEST_SEPARATOR).trimStart()}`.search(SEPARATOR) === 0;

/** Lines as they travelled: with CRLF ends, and "From " unquoted. */
const asSent = (lines) =>
  Buffer.from(lines.replace(/\n>(>*From )/g, '\n$1').replace(/\r?\n/g, '\r\n'), 'latin1');

// Lines are converted as they come: on a whole large mail, that takes many times its size.
function openEntry(separator, mostBytes) {
  const converted = [];
  let lastLine = '';
  let size = 0;
  return {
    add(more) {
      if (size > mostBytes) return;
      size += more.length;
      lastLine += more;
      if (!more.includes('\n')) return;
      const feed = lastLine.lastIndexOf('\n');
      const lineEnd = lastLine[feed - 1] === '\r' ? feed - 1 : feed;
      converted.push(asSent(lastLine.slice(0, lineEnd)));
      lastLine = lastLine.slice(lineEnd);
    },
    close(end) {
      const tooLarge = size > mostBytes;
      const kept = tooLarge ? HEAD_BYTES : undefined;
      const bytes = Buffer.concat([...converted.splice(0), asSent(lastLine)]).subarray(0, kept);
      // The separator's line end and the closing blank line are the file's, not the mail's.
      const endsBlank = bytes.subarray(-4).toString() === '\r\n\r\n';
      return { separator, raw: bytes.subarray(2, endsBlank ? -2 : undefined), tooLarge, end };
    },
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
