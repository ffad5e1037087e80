import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useDismissFromToday } from '../../../api/today/hooks';
import { IconButton } from '../../../components/Button';
import { Tap } from '../../../components/Tap';
import { commonText } from '../../../strings/common';
import { mailText } from '../../../strings/mail';
import { useDismiss } from '../hooks/useDismiss';

/** A row that opens a mail, and can be taken off its `list` on Bugün. */
export function DismissibleMail({ list, mail, face, children }) {
  const navigation = useNavigation();
  const write = useDismissFromToday();
  const dismiss = useDismiss();

  return (
    <View className="flex-row items-center pr-1">
      {face && <View className="pl-3.5">{face}</View>}
      <Tap
        role="link"
        className="flex-1 flex-row items-center gap-3 rounded-card py-2.5 pl-3.5"
        onPress={() => navigation.navigate('Message', { id: mail.id })}
      >
        {children}
      </Tap>
      <IconButton
        kind="quiet"
        icon={X}
        label={commonText.remove(mail.subject || mailText.noSubject)}
        onPress={() => dismiss((dismissed) => write({ list, mail, dismissed }))}
      />
    </View>
  );
}
