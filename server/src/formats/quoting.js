import { dayOf } from '@turna/common/days';
import { formatDay, formatTime } from '@turna/common/format';
import escapeHtml from 'escape-html';

const QUOTE_STYLE = 'margin:0 0 0 4px;padding-left:12px;border-left:2px solid #ccc';

const written = ({ name, email }) => (name ? `${name} <${email}>` : email);
const paragraphs = (...parts) => parts.filter(Boolean).join('\n\n');
const toHtml = (text) => `<div>${escapeHtml(text).replace(/\r?\n/g, '<br>')}</div>`;

function headingOf({ mode, from, to, cc, subject, receivedAt }, timeZone) {
  const day = formatDay(dayOf(receivedAt, timeZone), 'd MMMM yyyy');
  const moment = `${day} ${formatTime(receivedAt, timeZone)}`;
  if (mode !== 'forward') return `${moment} tarihinde ${written(from)} şunu yazdı:`;
  const fields = {
    Kimden: written(from),
    Tarih: moment,
    Konu: subject,
    Kime: to.map(written).join(', '),
    Bilgi: cc.map(written).join(', '),
  };
  const lines = Object.entries(fields).flatMap(([name, text]) => (text ? `${name}: ${text}` : []));
  return ['---------- İletilen ileti ----------', ...lines].join('\n');
}

/** A mail's whole `text`: new words, signature and quote. It has `html` too if the original had. */
export function bodiesOf({ bodyText, signature, original }, timeZone) {
  const own = signature ? paragraphs(bodyText.trimEnd(), `-- \n${signature}`) : bodyText;
  if (!original?.quoted) return { text: own };

  const lead = paragraphs(own.trimEnd(), headingOf(original, timeZone));
  const [text, html] =
    original.mode === 'forward'
      ? [`\n${original.bodyText}`, `<br>${original.bodyHtml}`]
      : [
          `> ${original.bodyText.replaceAll('\n', '\n> ')}`,
          `<blockquote type="cite" style="${QUOTE_STYLE}">${original.bodyHtml}</blockquote>`,
        ];
  return { text: `${lead}\n${text}`, ...(original.bodyHtml && { html: toHtml(lead) + html }) };
}

/** The headers by which other programs put an answer into its conversation. */
export const threadingOf = (original) => ({
  inReplyTo: original?.internetId ?? undefined,
  references: [...(original?.referenceIds ?? []), original?.internetId].filter(Boolean),
});
