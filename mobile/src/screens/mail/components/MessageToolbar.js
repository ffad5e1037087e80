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
    <View className={wide ? 'border-b border-border px-[30px] py-3' : 'px-3.5 pt-2'}>
      <View className="min-h-[52px] w-full max-w-[764px] flex-row items-center gap-1 self-center">
        {!(wide && MAIL_LISTS.includes(openedFrom)) && (
          <IconButton icon={ChevronLeft} label={commonText.back} onPress={leave} />
        )}
        {children}
        <View className="flex-1 items-end">
          {!wide && message?.state === 'received' && <PriorityChip message={message} />}
        </View>
        {message && <MessageActions messages={[message]} onDone={leave} />}
      </View>
    </View>
  );
}
