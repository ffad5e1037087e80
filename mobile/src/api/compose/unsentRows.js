import { useMemo } from 'react';
import { useWaiting } from '../outbox/hooks';
import { useMe } from '../profile/hooks';

export const DRAFT_WRITES = ['saveDraft', 'sendMail', 'discardDraft'];

export function stateOf({ kind, error }) {
  if (kind !== 'sendMail') return 'draft';
  return error ? 'failed' : 'queued';
}

function toRow(entry, me, folders) {
  const { id, to, cc, bcc, subject, attachments, original } = entry.payload.draft;
  const state = stateOf(entry);
  const home = folders?.find(({ kind }) => kind === (state === 'queued' ? 'sent' : 'drafts'));
  return {
    id,
    to,
    cc,
    bcc,
    subject,
    attachments,
    state,
    folderId: entry.kind === 'discardDraft' ? null : home?.id,
    from: { name: me.displayName, email: me.email },
    receivedAt: entry.payload.writtenAt,
    read: true,
    answeredId: original?.messageId,
    onDevice: true,
  };
}

/** List rows for the drafts and mail that still wait on this device. */
export function useUnsentRows(folders) {
  const me = useMe();
  const waiting = useWaiting(...DRAFT_WRITES);
  return useMemo(() => waiting.map((entry) => toRow(entry, me, folders)), [waiting, me, folders]);
}
