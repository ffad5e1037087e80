import { parseAddresses } from '@turna/common/addresses';
import { sendingLimits } from '@turna/common/limits';
import { recipientsFor, senderFor, subjectFor } from '@turna/common/replies';
import { shorten } from '@turna/common/text';
import { useMemo } from 'react';
import { useReplyDrafts } from '../../../api/compose/hooks';
import { useMessageBody } from '../../../api/mail/hooks';
import { useMe } from '../../../api/profile/hooks';

const NONE = [];

const givenFields = ({ to = '', cc = '', subject = '', body = '' }) => ({
  to: parseAddresses(to),
  cc: parseAddresses(cc),
  subject,
  bodyText: body,
  attachments: [],
  original: null,
});

function answerFields(mode, message, me) {
  const { id: messageId, from, receivedAt } = message;
  const excerpt = shorten(message.bodyText, sendingLimits.excerptLength);
  return {
    ...recipientsFor(mode, message, me.email, me.otherAddresses),
    fromEmail: senderFor(message, me),
    subject: shorten(subjectFor(mode, message.subject), sendingLimits.subjectLength),
    attachments: mode === 'forward' ? message.attachments : [],
    original: { mode, messageId, quoted: true, from, receivedAt, excerpt },
  };
}

/** The `draft` that Compose's params describe, once the `query` that it waits for has answered. */
export function useNewDraft(id, params) {
  const { mode, messageId, tone } = params;
  const { email, otherAddresses, signature } = useMe();
  const source = useMessageBody(messageId);
  const suggestions = useReplyDrafts(messageId, { enabled: Boolean(messageId && tone) });
  const message = source.data;
  const suggested = tone ? suggestions.data : NONE;

  const draft = useMemo(() => {
    const blank = { id, fromEmail: email, bcc: [], signature };
    if (!messageId) return { ...blank, ...givenFields(params) };
    if (!message || !suggested) return undefined;
    const bodyText = suggested.find((one) => one.tone === tone)?.body ?? '';
    return {
      ...blank,
      ...answerFields(mode ?? 'reply', message, { email, otherAddresses }),
      bodyText,
    };
  }, [id, params, mode, messageId, tone, email, otherAddresses, signature, message, suggested]);

  return { draft, query: message ? suggestions : source };
}
