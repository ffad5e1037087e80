import { extname } from 'node:path';
import { oneLine, storable } from '@turna/common/text';
import { detectExtension } from 'nodemailer/lib/mime-funcs';

const LONGEST_NAME = 200;
const UNNAMED = {
  'message/rfc822': 'ileti.eml',
  'text/calendar': 'davet.ics',
  'message/delivery-status': 'teslim-raporu.txt',
  'text/rfc822-headers': 'ileti-bilgileri.txt',
};

// Direction marks can make "fdp.exe" read as "exe.pdf".
const DIRECTION_MARKS = /\p{Bidi_Control}/gu;

function safeName(given) {
  const name = oneLine(given)
    .normalize()
    .replace(DIRECTION_MARKS, '')
    .replace(/[/\\]/g, '_')
    .replace(/^\.+$/, '');
  if (name.length <= LONGEST_NAME) return name;
  const ending = extname(name).slice(0, 16);
  return storable(name.slice(0, LONGEST_NAME - ending.length) + ending);
}

/** A sender's file name and type, made safe to show, to save under and to put in a header. */
export function describeFile(givenName, givenType) {
  const mimeType = /^[\w.+-]{1,100}\/[\w.+-]{1,100}$/.test(givenType)
    ? givenType.toLowerCase()
    : 'application/octet-stream';
  const fileName =
    safeName(givenName ?? '') || UNNAMED[mimeType] || `ek.${detectExtension(mimeType)}`;
  return { fileName, mimeType };
}
