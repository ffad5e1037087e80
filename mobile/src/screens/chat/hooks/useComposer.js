import { chatLimits, uploadLimits } from '@turna/common/limits';
import { useState } from 'react';
import { useKeptDraft, useKeptFiles } from '../../../api/chat/drafts';
import { useTypingSign } from '../../../api/chat/typing';
import { useFilePicker } from '../../../api/uploads/hooks';
import { composerText } from '../../../strings/chat';
import { usePane } from './pane';

function problemWith(files) {
  if (files.length > chatLimits.files) return composerText.tooManyFiles(chatLimits.files);
  const huge = files.find(({ sizeBytes }) => sizeBytes > uploadLimits.fileBytes);
  return huge && composerText.fileTooLarge(huge.fileName);
}

/** The message that is being written: its text and its files. */
export function useComposer(channelId, parentId) {
  const { writes } = usePane();
  const picker = useFilePicker();
  const signTyping = useTypingSign(channelId, parentId);
  const [kept, keep] = useKeptDraft(parentId ?? channelId);
  // The field needs each keystroke back at once, and the cache answers a moment later.
  const [typed, setTyped] = useState(null);
  const { files, add, drop } = useKeptFiles(parentId ?? channelId);

  function write(text) {
    setTyped(text);
    keep(text);
    signTyping(text);
  }

  return {
    text: typed ?? kept,
    files,
    error: problemWith(files),
    write,
    attach: (kind) => picker.pick(kind).then(add),

    detach(file) {
      drop([file]);
      picker.forget([file]);
    },

    async send(text) {
      write('');
      drop(files);
      if (await writes.send({ channelId, parentId, text, attachments: files })) return;
      write(text);
      add(files);
    },
  };
}
