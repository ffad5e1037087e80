import { shorten } from '@turna/common/text';
import File from 'lucide-react-native/icons/file';
import Image from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Chip } from '../../../components/Labels';
import { useServices } from '../../../services/context';
import { composerText } from '../../../strings/chat';
import { commonText } from '../../../strings/common';
import { useComposer } from '../hooks/useComposer';
import { MessageInput } from './MessageInput';

const NAME_LENGTH = 28;
const SOURCES = { photos: Image, files: File };

/** While `hidden` it holds on to what was written. */
export function Composer({ channel, parentId, hidden, onSent }) {
  const { hasMouse } = useServices();
  const { text, files, error, write, attach, detach, send } = useComposer(channel.id, parentId);
  const [choosing, setChoosing] = useState(false);
  if (hidden) return null;

  function attachFrom(source) {
    setChoosing(false);
    attach(source);
  }

  // Chips, not a sheet: iOS will not open a picker over a sheet that is still closing.
  const sources = Object.entries(SOURCES).map(([source, icon]) => (
    <Chip
      key={source}
      active
      icon={icon}
      title={composerText[source]}
      onPress={() => attachFrom(source)}
    />
  ));

  return (
    <View>
      {(choosing || files.length > 0) && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-1.5 py-1.5"
        >
          {choosing && sources}
          {files.map((file) => (
            <Chip
              key={file.id}
              label={commonText.remove(file.fileName)}
              icon={Paperclip}
              title={shorten(file.fileName, NAME_LENGTH)}
              endIcon={X}
              onPress={() => detach(file)}
            />
          ))}
        </ScrollView>
      )}
      <MessageInput
        autoFocus={hasMouse}
        label={parentId ? composerText.reply : composerText.write}
        text={text}
        withFiles={files.length > 0}
        error={error}
        end={
          <IconButton
            kind="quiet"
            icon={Paperclip}
            label={composerText.attach}
            aria-expanded={choosing}
            onPress={() => setChoosing(!choosing)}
          />
        }
        submit={{ icon: Send, label: composerText.send }}
        onChange={write}
        onSubmit={(written) => send(written).then(onSent)}
      />
    </View>
  );
}
