import { useFocusEffect } from '@react-navigation/native';
import { chatLimits, uploadLimits } from '@turna/common/limits';
import { useCallback, useState } from 'react';
import { useKeptDraft } from '../../../api/chat/drafts';
import { useTypingSign } from '../../../api/chat/typing';
import { useFilePicker } from '../../../api/uploads/hooks';
import { useServices } from '../../../services/context';
import { composerText } from '../../../strings/chat';
import { usePane } from './pane';

function problemWith(files) {
  if (files.length > chatLimits.files) return composerText.tooManyFiles(chatLimits.files);
  const huge = files.find(({ sizeBytes }) => sizeBytes > uploadLimits.fileBytes);
  return huge && composerText.fileTooLarge(huge.fileName);
}

/** The message that is being written: its text, which is kept, and its files. */
export function useComposer(channelId, parentId) {
  const { writes } = usePane();
  const { onFileDrop } = useServices();
  const picker = useFilePicker();
  const signTyping = useTypingSign(channelId, parentId);
  const [kept, keep] = useKeptDraft(parentId ?? channelId);
  // The field needs each keystroke back at once, and the cache answers a moment later.
  const [typed, setTyped] = useState(null);
  const [files, setFiles] = useState([]);
  const add = useCallback((more) => setFiles((held) => [...held, ...more]), []);

  useFocusEffect(
    useCallback(
      () => onFileDrop?.({ onHover() {}, onDrop: (dropped) => picker.keep(dropped).then(add) }),
      [onFileDrop, picker, add],
    ),
  );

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
      setFiles(files.filter((held) => held !== file));
      picker.forget([file]);
    },

    async send(text) {
      write('');
      setFiles([]);
      if (await writes.send({ channelId, parentId, text, attachments: files })) return;
      write(text);
      add(files);
    },
  };
}
