import { QueryObserver } from '@tanstack/react-query';
import { toastShown } from '../../store/toast';
import { composeText, unsentText } from '../../strings/compose';
import { draftQuery } from './queries';

/** The server first queues a mail. It is called sent only once it has left that queue. */
export function tellOnceSent(session, id) {
  const { queryClient, store } = session;
  const stop = new QueryObserver(queryClient, draftQuery(session, id)).subscribe((query) => {
    if (query.isFetching || (query.data?.state === 'queued' && query.error?.status !== 404)) return;
    stop();
    // Not in place of a "Geri al", or of the news that it missed some recipients.
    const { action, tone } = store.getState().toast ?? {};
    if (query.data?.state === 'sent' && !action && tone !== 'danger')
      store.dispatch(toastShown({ text: composeText.sent }));
  });
}

export function followUndelivered({ socket, store }) {
  socket.on('undelivered:changed', () =>
    store.dispatch(toastShown({ tone: 'danger', text: unsentText.failedAlert })),
  );
}
