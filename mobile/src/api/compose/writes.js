import { isUnsent } from '@turna/common/folders';
import { toastShown } from '../../store/toast';
import { composeText } from '../../strings/compose';
import { unlessGone } from '../ApiError';
import { mailKeys } from '../mail/keys';
import { withMessages } from '../mail/listRules';
import { forgetFiles, withUploads } from '../uploads/uploads';
import { tellOnceSent } from './sendingNews';

const contentOf = ({ attachments, ...content }) => ({
  ...content,
  attachmentIds: attachments.map((file) => file.id),
});

function showInLists(queryClient, row) {
  for (const [key, list] of queryClient.getQueriesData({ queryKey: mailKeys.lists })) {
    const filter = key.at(-1);
    // A list fetched after the write may already know how the sending went.
    if (!list || list.changeNo >= row.changeNo) continue;
    // A discard that came too late must not hide the mail that was sent.
    const holdsDraft = list.items.some((held) => held.id === row.id && isUnsent(held));
    if (filter.folderId === row.folderId || holdsDraft)
      queryClient.setQueryData(key, withMessages(list, filter, [row]));
  }
}

function settleDraft({ queryClient }, saved) {
  // Sent earlier, and deleted since.
  if (!saved) return;
  const { bodyText, signature, original, undelivered, sentOtherwise, ...row } = saved;
  showInLists(queryClient, row);
  queryClient.setQueryData(mailKeys.draft(saved.id), saved);
}

async function sendOrKeep(http, draft, spareId) {
  const answer = await http.post('/messages/send', contentOf(draft));
  if (answer?.sentOtherwise) await http.put(`/drafts/${spareId}`, contentOf(draft));
  return answer;
}

const ofDraft = {
  topic: 'mail',
  lane: ({ draft }) => `message ${draft.id}`,
  filesOf: ({ draft }) => draft.attachments,
};

// Each payload is `{ draft, writtenAt }`, and takes the place of those before it.
export const composeWrites = {
  saveDraft: {
    ...ofDraft,
    authored: true,
    send: (session, { draft }) =>
      withUploads(session, draft.attachments, () =>
        session.http.put(`/drafts/${draft.id}`, contentOf(draft)),
      ),
    settle: settleDraft,
  },

  sendMail: {
    ...ofDraft,
    authored: true,
    send: (session, { draft }, writeId) =>
      withUploads(session, draft.attachments, () => sendOrKeep(session.http, draft, writeId)),
    settle(session, saved) {
      settleDraft(session, saved);
      if (saved?.sentOtherwise)
        session.store.dispatch(toastShown({ tone: 'danger', text: composeText.sentOtherwise }));
      else if (saved) tellOnceSent(session, saved.id);
    },
  },

  discardDraft: {
    ...ofDraft,
    async send(session, { draft }) {
      await forgetFiles(session, draft.attachments);
      await unlessGone(session.http.delete(`/drafts/${draft.id}`));
    },
    settle: ({ queryClient }, _answer, { draft }) =>
      showInLists(queryClient, { id: draft.id, folderId: null }),
  },
};
