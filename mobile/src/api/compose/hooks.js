import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { selectOnline } from '../../store/connection';
import { selectOutbox } from '../../store/outbox';
import { toastShown } from '../../store/toast';
import { composeText } from '../../strings/compose';
import { PATIENT } from '../http';
import { useWaiting } from '../outbox/hooks';
import { useSession } from '../session/context';
import { draftQuery } from './queries';
import { DRAFT_WRITES, stateOf } from './unsentRows';

const entriesOf = (store, id) =>
  selectOutbox(store.getState()).filter(
    ({ kind, payload }) => DRAFT_WRITES.includes(kind) && payload.draft.id === id,
  );

/** The part of a saved draft that Compose edits and writes carry. */
function editable({ id, from, to, cc, bcc, subject, bodyText, signature, attachments, original }) {
  const fromEmail = from.email;
  return { id, fromEmail, to, cc, bcc, subject, bodyText, signature, attachments, original };
}

/**
 * A draft as last written, here or elsewhere, with its `state` and, if it failed, the `reasons`.
 * It is `gone` once the server has taken it for sending.
 */
export function useDraft(id, { enabled }) {
  const session = useSession();
  const entry = useWaiting(...DRAFT_WRITES).findLast(({ payload }) => payload.draft.id === id);
  const query = useQuery({ ...draftQuery(session, id), enabled: enabled && !entry });
  const saved = query.data;
  const draft = useMemo(() => entry?.payload.draft ?? (saved && editable(saved)), [entry, saved]);

  if (entry) return { query, draft, state: stateOf(entry), reasons: [entry.error].filter(Boolean) };
  return {
    query,
    draft,
    state: saved?.state,
    gone: ['queued', 'sent'].includes(saved?.state),
    reasons: saved?.undelivered.map(({ email, reason }) => `${email}: ${reason}`) ?? [],
  };
}

/** `write(kind, draft)` queues one of the draft writes in place of those that wait for that draft. */
export function useWriteDraft() {
  const { outbox, store } = useSession();
  return useCallback(
    async (kind, draft) => {
      const outdated = entriesOf(store, draft.id);
      const kept = await outbox.add(kind, { draft, writtenAt: new Date().toISOString() });
      if (kept && kind === 'sendMail') {
        const text = selectOnline(store.getState()) ? composeText.sending : composeText.queued;
        store.dispatch(toastShown({ tone: 'waiting', text }));
      }
      if (kept) await Promise.all(outdated.map(outbox.discard));
      return kept;
    },
    [outbox, store],
  );
}

/** Sends a failed mail again, as it is. */
export function useResend() {
  const session = useSession();
  const write = useWriteDraft();
  return async (id) => {
    const waiting = entriesOf(session.store, id).at(-1)?.payload.draft;
    await write(
      'sendMail',
      waiting ?? editable(await session.queryClient.fetchQuery(draftQuery(session, id))),
    );
  };
}

/** Discards the draft or mail of a row that waits on this device. */
export function useDiscardWaiting() {
  const { store } = useSession();
  const write = useWriteDraft();
  return useCallback(
    (row) => write('discardDraft', entriesOf(store, row.id).at(-1)?.payload.draft ?? row),
    [store, write],
  );
}

export function useReplyDrafts(messageId, { enabled = true } = {}) {
  const { http } = useSession();
  return useQuery({
    queryKey: ['replyDrafts', messageId],
    queryFn: async () =>
      // A language model on a modest machine takes its time.
      (await http.post(`/messages/${encodeURIComponent(messageId)}/reply-drafts`, {}, PATIENT))
        .items,
    staleTime: 'static',
    enabled,
  });
}
