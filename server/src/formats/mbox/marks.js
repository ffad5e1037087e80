import { fold } from '@turna/common/turkish';
import libmime from 'libmime';

// What mail programs add to a mail when they file it in an mbox.
const FILING_HEADERS =
  /^(?:status|content-length|x-(?:status|keywords|uid|imap|imapbase|mozilla-[\w-]+|gm-thrid|gmail-labels)):.*\r\n(?:[ \t].*\r\n)*/gim;
const LONGEST_HEAD = 256 * 1024;
const MOZILLA = { read: 0x1, flagged: 0x4, deleted: 0x8 };

// Google Takeout writes marks as labels, in the account's language.
const UNREAD_LABEL = /^(unread|okunma(mis|di|yan)(lar)?)$/;
const STARRED_LABEL = /^(starred|yildizli)$/;
const OTHER_MARK_LABEL =
  /^(opened|acildi|acilmis|important|onemli|archived|arsivlen(di|mis)|(category|kategori)\b.*|imap_.*)$/;

const isFolderLabel = (label) =>
  ![UNREAD_LABEL, STARRED_LABEL, OTHER_MARK_LABEL].some((mark) => mark.test(fold(label)));

const labelsIn = (header) =>
  (libmime.decodeWords(header).match(/"[^"]*"|[^,]+/g) ?? []).map((label) =>
    label.trim().replace(/^"(.*)"$/, '$1'),
  );

function arrivalOf(separator, dateHeader) {
  // Thunderbird's "From -" is followed by when it saved the mail, not when that arrived.
  const stamp = separator.match(/^From (?!- ).*? (\w{3},? +(?:\w{3} +\d|\d\d? \w{3}).*)/)?.[1];
  const zoned = /[+-]\d{4}|[A-Z]{3}/.test(stamp) ? stamp : stamp && `${stamp} +0000`;
  return [zoned, dateHeader].map((text) => new Date(text)).find((date) => date > 0);
}

function headOf(raw) {
  const blankLine = raw.indexOf('\r\n\r\n');
  return raw.subarray(0, Math.min(blankLine < 0 ? raw.length : blankLine + 2, LONGEST_HEAD));
}

export function withoutMarks(raw) {
  const head = headOf(raw);
  const ownHeaders = head.toString('latin1').replace(FILING_HEADERS, '');
  return Buffer.concat([Buffer.from(ownHeaders, 'latin1'), raw.subarray(head.length)]);
}

/** An mbox entry as `{ raw, receivedAt, read, flagged, deleted, labels }`. Only Gmail's have labels. */
export function readMarks({ separator, raw }) {
  const headers = libmime.decodeHeaders(headOf(raw).toString());
  const header = (name) => headers[name]?.[0] ?? '';
  const mozilla = Number.parseInt(header('x-mozilla-status'), 16);
  const labels = headers['x-gmail-labels'] && labelsIn(header('x-gmail-labels'));
  const hasLabel = (mark) => labels.some((label) => mark.test(fold(label)));

  return {
    raw: withoutMarks(raw),
    receivedAt: arrivalOf(separator, header('date')),
    read: header('status').includes('R') || Boolean(mozilla & MOZILLA.read),
    flagged: header('x-status').includes('F') || Boolean(mozilla & MOZILLA.flagged),
    deleted: header('x-status').includes('D') || Boolean(mozilla & MOZILLA.deleted),
    ...(labels && {
      read: !hasLabel(UNREAD_LABEL),
      flagged: hasLabel(STARRED_LABEL),
      labels: labels.filter(isFolderLabel),
    }),
  };
}
