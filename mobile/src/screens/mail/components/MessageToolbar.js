import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { useLayout } from '../../../hooks/useLayout';
import { commonText } from '../../../strings/common';
import { MessageActions } from './MessageActions';
import { PriorityChip } from './PriorityChip';

const MAIL_LISTS = ['Mail', 'MailSearch'];

/** The top of the Message screen. The children stand at its left on a wide screen. */
export function MessageToolbar({ message, children }) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const { wide } = useLayout();
  const openedFrom = useNavigationState(
    ({ routes }) => routes[routes.findIndex((route) => route.key === key) - 1]?.name,
  );
  const leave = () => navigation.goBack();

  return (
    <View
      className={`flex-row items-center gap-1 ${wide ? 'min-h-[76px] border-b border-border px-[30px]' : 'mt-2 min-h-[52px] px-3.5'}`}
    >
      {!(wide && MAIL_LISTS.includes(openedFrom)) && (
        <IconButton icon={ChevronLeft} label={commonText.back} onPress={leave} />
      )}
      {children}
      <View className="flex-1 items-end">
        {!wide && message?.state === 'received' && <PriorityChip message={message} />}
      </View>
      {message && <MessageActions messages={[message]} onDone={leave} />}
    </View>
  );
}
