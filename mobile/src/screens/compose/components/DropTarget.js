import { useIsFocused } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useFilePicker } from '../../../api/uploads/hooks';
import { EmptyState } from '../../../components/EmptyState';
import { useServices } from '../../../services/context';
import { composeText } from '../../../strings/compose';

/** Takes files that are dragged or pasted onto the screen, where the device allows that. */
export function DropTarget({ onAttach }) {
  const { onFileDrop } = useServices();
  const { keep } = useFilePicker();
  const focused = useIsFocused();
  const [hovering, setHovering] = useState(false);
  const take = useEffectEvent((picked) => keep(picked).then(onAttach));

  useEffect(() => {
    if (!focused) return undefined;
    return onFileDrop?.({ onHover: setHovering, onDrop: (picked) => take(picked) });
  }, [onFileDrop, focused]);

  return (
    hovering && (
      <View className="absolute inset-3 rounded-card border-2 border-dashed border-accentText bg-bg/90">
        <EmptyState icon={Paperclip} title={composeText.dropHere} />
      </View>
    )
  );
}
