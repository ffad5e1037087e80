import { CALENDAR_TYPES } from '@turna/common/calendar/fileTypes';
import { mailLimits } from '@turna/common/limits';
import { storable } from '@turna/common/text';
import { describeFile } from './fileNames.js';
import { visibleText } from './html/plainText.js';
import { sanitiseMailHtml } from './html/sanitise.js';
import { rasterTypeOf } from './rasterImages.js';

const SEE_ORIGINAL = 'Özgün hâlini ekten indirip başka bir posta uygulamasında açabilirsiniz.';
const UNREADABLE = `Bu ileti görüntülenemiyor. ${SEE_ORIGINAL}`;
const SHORTENED = `Bu ileti çok uzun olduğu için kısaltıldı. ${SEE_ORIGINAL}`;

const bodyOf = (text = '') => storable(text).normalize();

const asAttachment = (raw) => ({ ...describeFile(null, 'message/rfc822'), content: raw });

async function toAttachment(
  { filename, mimeType, content, contentId, disposition },
  shownContentIds,
) {
  const bytes = Buffer.from(content);
  const bareId = contentId?.replace(/^<|>$/g, '');
  // Only the first part with an id can be the one that the body shows.
  const shownType = shownContentIds.delete(bareId) && (await rasterTypeOf(bytes));
  return {
    ...describeFile(filename, shownType || mimeType),
    contentId: shownType ? bareId : null,
    inline: Boolean(shownType) && disposition !== 'attachment',
    // postal-mime takes the carriage returns out of calendar files, and iCalendar requires them.
    content: CALENDAR_TYPES.includes(mimeType)
      ? Buffer.from(bytes.toString().replace(/\r?\n/g, '\r\n'))
      : bytes,
  };
}

/** Google, like Turna, sends an invitation twice: without a name beside the body, and as a file. */
function withoutCalendarTwin(parts) {
  const calendars = parts.filter(({ mimeType }) => CALENDAR_TYPES.includes(mimeType));
  const textOf = ({ content }) => Buffer.from(content).toString().replaceAll('\r', '').trim();
  const files = new Set(calendars.filter(({ filename }) => filename).map(textOf));
  const twin = calendars.find((part) => !part.filename && files.has(textOf(part)));
  return parts.filter((part) => part !== twin);
}

/** The body and files of a mail that postal-mime has read. */
export async function contentOf(raw, email) {
  // Never normalised afterwards: that can merge a ">" with the mark that follows it, and reopen a tag.
  const { html, cut, remoteImages, trackers, shownContentIds, embeddedImages } = sanitiseMailHtml(
    bodyOf(email.html),
  );
  // The reader is shown the HTML part, so the assistant must not be told a different plain one.
  const text = (html && visibleText(html)) || email.text || '';
  const parts = [...withoutCalendarTwin(email.attachments), ...embeddedImages];
  const content = {
    bodyHtml: html,
    bodyText: bodyOf(text.slice(0, mailLimits.bodyLength)).trimEnd(),
    remoteImages,
    trackers,
    attachments: await Promise.all(parts.map((part) => toAttachment(part, shownContentIds))),
  };

  if (cut || (!html && text.length > mailLimits.bodyLength)) {
    content.bodyHtml &&= `${html}<p>${SHORTENED}</p>`;
    content.bodyText += `\n\n${SHORTENED}`;
    content.attachments.push(asAttachment(raw));
  }
  return content;
}

export const unreadableContent = (raw) => ({
  bodyHtml: '',
  bodyText: UNREADABLE,
  remoteImages: [],
  trackers: [],
  attachments: [asAttachment(raw)],
});
