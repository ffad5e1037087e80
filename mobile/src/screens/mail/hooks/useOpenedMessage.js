import { useEffect, useEffectEvent } from 'react';
import { useChangeMessage, useMessage, useRetrySummary } from '../../../api/mail/hooks';

/** A message on screen. Opening it marks it read, and gives a failed summary another try. */
export function useOpenedMessage(id) {
  const { message, body } = useMessage(id);
  const changeMessage = useChangeMessage();
  const retrySummary = useRetrySummary();

  const onOpened = useEffectEvent(() => {
    if (!message.read) changeMessage(message, { read: true });
    if (message.aiStatus === 'failed') retrySummary(message);
  });

  // The mark redraws lists and counts, which the body should not wait behind.
  const openedId = !body.isPending && message?.id;
  useEffect(() => {
    if (openedId) onOpened();
  }, [openedId]);

  return { message, body };
}
