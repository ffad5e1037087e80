import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { IconButton } from '../../../components/Button';
import { GroupLabel } from '../../../components/Section';
import { composerText } from '../../../strings/chat';
import { commonText } from '../../../strings/common';
import { usePane } from '../hooks/pane';
import { MessageInput } from './MessageInput';

export function MessageEditor({ message, onDone }) {
  const { writes } = usePane();
  const [text, setText] = useState(message.text);

  function save(edited) {
    if (edited !== message.text) writes.edit(message, edited);
    onDone();
  }

  return (
    <>
      <GroupLabel>{composerText.editing}</GroupLabel>
      <MessageInput
        autoFocus
        label={composerText.editing}
        text={text}
        withFiles={message.attachments.length > 0 || Boolean(message.mail)}
        end={<IconButton kind="quiet" icon={X} label={commonText.cancel} onPress={onDone} />}
        submit={{ icon: Check, label: commonText.save }}
        onChange={setText}
        onSubmit={save}
        onCancel={onDone}
      />
    </>
  );
}
