/** All that a mail is found by. The body comes last, since only a text's beginning is indexed. */
export const searchableText = ({ subject, from, to, cc, bcc, attachments, bodyText = '' }) =>
  [
    subject,
    ...attachments.map(({ fileName }) => fileName),
    ...[from, ...to, ...cc, ...bcc].flatMap(({ name, email }) => [name, email]),
    bodyText,
  ].join('\n');
