import { useIsFocused } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useFilePicker } from '../api/uploads/hooks';
import { useServices } from '../services/context';
import { commonText } from '../strings/common';
import { EmptyState } from './EmptyState';

/** Takes files that are dragged or pasted onto the screen, where the device allows that. */
export function DropTarget({ onDrop }) {
  const { onFileDrop } = useServices();
  const focused = useIsFocused();
  const [hovering, setHovering] = useState(false);
  const take = useEffectEvent(onDrop);

  useEffect(() => {
    if (!focused) return undefined;
    return onFileDrop?.({ onHover: setHovering, onDrop: (picked) => take(picked) });
  }, [onFileDrop, focused]);

  return (
    hovering && (
      <View className="absolute inset-3 rounded-card border-2 border-dashed border-accentText bg-bg/90">
        <EmptyState icon={Paperclip} title={commonText.dropHere} />
      </View>
    )
  );
}

/** The same for files that go with a message: the device keeps them until they are sent. */
export function AttachmentDrop({ onAttach }) {
  const { keep } = useFilePicker();
  return <DropTarget onDrop={(picked) => keep(picked).then(onAttach)} />;
}
