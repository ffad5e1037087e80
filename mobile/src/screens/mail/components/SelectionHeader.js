import { useFocusEffect } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { IconButton, TextButton } from '../../../components/Button';
import { TabHeader } from '../../../components/Header';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { mailText } from '../../../strings/mail';
import { useMarkActions } from '../hooks/useMarkActions';
import { MessageActions } from './MessageActions';

// While messages are ticked, keys act on them and not on the one that is open beside the list.
const KEY_SCOPE = { under: 'Message', first: true };

/** Stands in for the folder's header, at the same height, while messages are ticked. */
export function SelectionHeader({ selection: { messages, selectAll, clear } }) {
  const { toggleRead, toggleStar } = useMarkActions(messages);
  const finishing = (action) => () => {
    action.run();
    clear();
  };
  useShortcuts({ u: finishing(toggleRead), s: finishing(toggleStar), Escape: clear }, KEY_SCOPE);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        clear();
        return true;
      });
      return () => back.remove();
    }, [clear]),
  );

  return (
    <>
      <TabHeader title={mailText.selected(messages.length)}>
        <TextButton title={mailText.selectAll} onPress={selectAll} />
        <IconButton icon={X} label={mailText.clearSelection} onPress={clear} />
      </TabHeader>
      <View role="toolbar" aria-label={mailText.selection} className="flex-row gap-1 px-3.5">
        {[toggleRead, toggleStar].map((action) => (
          <IconButton
            key={action.title}
            icon={action.icon}
            label={action.title}
            onPress={finishing(action)}
          />
        ))}
        <View className="flex-1" />
        <MessageActions messages={messages} keyScope={KEY_SCOPE} onDone={clear} />
      </View>
    </>
  );
}
