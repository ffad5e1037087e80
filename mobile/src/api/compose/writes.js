import { toastShown } from '../../store/toast';
import { composeText, unsentText } from '../../strings/compose';
import { mailKeys } from '../mail/keys';
import { showInLists } from '../mail/writes';
import { forgetFiles, withUploads } from '../uploads/uploads';

export const draftKey = (id) => ['mail', 'draft', id];

const contentOf = ({ attachments, ...content }) => ({
  ...content,
  attachmentIds: attachments.map((file) => file.id),
});

function settleDraft({ queryClient }, saved) {
  // Sent earlier, and deleted since.
  if (!saved) return;
  const { bodyText, signature, original, undelivered, ...row } = saved;
  showInLists(queryClient, [row]);
  queryClient.setQueryData(draftKey(saved.id), saved);
  // Unlike any other mail's, a draft's body changes.
  queryClient.invalidateQueries({ queryKey: mailKeys.body(saved.id) });
}

const ofDraft = { topic: 'mail', lane: ({ draft }) => `message ${draft.id}` };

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
    send: (session, { draft }) =>
      withUploads(session, draft.attachments, () =>
        session.http.post('/messages/send', contentOf(draft)),
      ),
    settle(session, saved) {
      settleDraft(session, saved);
      session.store.dispatch(toastShown({ text: composeText.sent }));
    },
  },

  discardDraft: {
    ...ofDraft,
    async send(session, { draft }) {
      await forgetFiles(session, draft.attachments);
      await session.http.delete(`/drafts/${draft.id}`).catch((error) => {
        if (error.status !== 404) throw error;
      });
    },
    settle: ({ queryClient }, _answer, { draft }) =>
      showInLists(queryClient, [{ id: draft.id, folderId: null }]),
  },
};

export function followUndelivered({ socket, store }) {
  socket.on('undelivered:changed', () =>
    store.dispatch(toastShown({ tone: 'danger', text: unsentText.failedAlert })),
  );
}
