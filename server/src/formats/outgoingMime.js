import { oneLine } from '@turna/common/text';
import MailComposer from 'nodemailer/lib/mail-composer';

const toMailbox = ({ name, email }) => ({ name: oneLine(name ?? ''), address: email });

const toPart = ({ fileName, mimeType, contentId, inline, content }) => ({
  filename: fileName,
  // Base64 keeps every byte as it is, but MIME forbids it for these two kinds.
  contentType: /^(message|multipart)\//.test(mimeType) ? 'application/octet-stream' : mimeType,
  contentTransferEncoding: 'base64',
  contentDisposition: inline ? 'inline' : 'attachment',
  cid: contentId ?? undefined,
  content,
});

/**
 * A mail's bytes, the same for the same input, so that a second delivery is known for one.
 * Beside Addresses and `files`, it takes nodemailer's fields. Bcc is never written.
 */
export function writeMail({ from, to, cc = [], bcc, subject, files, ...fields }) {
  return new MailComposer({
    ...fields,
    from: toMailbox(from),
    to: to.length + cc.length > 0 ? to.map(toMailbox) : 'undisclosed-recipients:;',
    cc: cc.map(toMailbox),
    subject: oneLine(subject),
    attachments: files.map(toPart),
    newline: 'windows',
    disableFileAccess: true,
    disableUrlAccess: true,
  })
    .compile()
    .build();
}
