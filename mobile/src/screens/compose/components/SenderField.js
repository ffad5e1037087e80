import AtSign from 'lucide-react-native/icons/at-sign';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useMe } from '../../../api/profile/hooks';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { Icon } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { composeText } from '../../../strings/compose';

/** Takes a line only for someone who has more than one address to send from. */
export function SenderField({ value, onChange }) {
  const me = useMe();
  const [choosing, setChoosing] = useState(false);
  const chosen = value ?? me.email;
  if (me.otherAddresses.length === 0 && chosen === me.email) return null;

  const options = [{ name: me.displayName, email: me.email }, ...me.otherAddresses].map(
    ({ name, email, kind }) => ({
      value: email,
      title: email,
      hint: name,
      icon: kind === 'group' ? Users : AtSign,
    }),
  );

  return (
    <>
      <Tap
        label={`${composeText.from}: ${chosen}`}
        className="min-h-12 flex-row items-center gap-1 border-b border-border"
        onPress={() => setChoosing(true)}
      >
        <Text size="secondary" tone="textMuted" className="min-w-14 shrink-0 pr-1">
          {composeText.from}
        </Text>
        <Text lines={1} className="shrink">
          {chosen}
        </Text>
        <Icon as={ChevronDown} size={16} tone="textMuted" />
      </Tap>
      {choosing && (
        <ChoiceSheet
          title={composeText.chooseSender}
          options={options}
          value={chosen}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
