import { useEffect, useEffectEvent } from 'react';
import { useChangeMessage, useMessage } from '../../../api/mail/hooks';

/** A message on screen. Opening it marks it read, and gives a failed summary another try. */
export function useOpenedMessage(id) {
  const { message, body } = useMessage(id);
  const changeMessage = useChangeMessage();

  const onOpened = useEffectEvent(() => {
    if (!message.read) changeMessage(message, { read: true });
    if (message.aiStatus === 'failed') body.refetch({ cancelRefetch: false });
  });

  const openedId = message?.id;
  useEffect(() => {
    if (openedId) onOpened();
  }, [openedId]);

  return { message, body };
}
