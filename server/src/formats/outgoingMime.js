import { oneLine } from '@turna/common/text';
import MailComposer from 'nodemailer/lib/mail-composer';

const toMailbox = ({ name, email }) => ({ name: oneLine(name ?? ''), address: email });

/**
 * A mail's bytes, the same for the same input, so that a second delivery is known for one.
 * Beside Addresses, it takes nodemailer's fields. Bcc is never written.
 */
export function writeMail({ from, to, cc = [], bcc: _bcc, subject, ...fields }) {
  return new MailComposer({
    ...fields,
    from: toMailbox(from),
    to: to.length + cc.length > 0 ? to.map(toMailbox) : 'undisclosed-recipients:;',
    cc: cc.map(toMailbox),
    subject: oneLine(subject),
    newline: 'windows',
    disableFileAccess: true,
    disableUrlAccess: true,
  })
    .compile()
    .build();
}
