import { useNavigation } from '@react-navigation/native';
import { findDuplicates } from '@turna/common/contacts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useExternalContacts, useInternalContacts } from '../../../api/contacts/hooks';
import { Icon } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { duplicateText } from '../../../strings/contacts';
import { ContactAvatar } from './ContactAvatar';

const MOST_SHOWN = 3;

function Duplicate({ contact, common }) {
  const navigation = useNavigation();
  const hint = [duplicateText.common[common], contact.emails[0]].filter(Boolean).join(' · ');
  return (
    <Tap
      label={`${contact.name}, ${hint}`}
      className="min-h-12 flex-row items-center gap-3 rounded-thumb py-1"
      onPress={() => navigation.push('Person', { id: contact.id })}
    >
      <ContactAvatar contact={contact} size={32} />
      <View className="flex-1">
        <Text weight="medium" lines={1}>
          {contact.name}
        </Text>
        <Text size="caption" tone="textSoft">
          {hint}
        </Text>
      </View>
      <Icon as={ChevronRight} size={16} tone="textMuted" />
    </Tap>
  );
}

/** Names the colleagues and contacts that `candidate` may repeat. It only warns: namesakes exist. */
export function DuplicateWarning({ candidate }) {
  const duplicates = [useInternalContacts(), useExternalContacts()].flatMap(({ data = [] }) =>
    findDuplicates(candidate, data),
  );
  if (duplicates.length === 0) return null;
  return (
    <View role="alert" className="rounded-card bg-warningSoft px-3.5 pb-1.5 pt-3">
      <View className="mb-1 flex-row items-center gap-2">
        <Icon as={TriangleAlert} size={16} tone="warning" />
        <Text size="secondary" weight="semibold" tone="warning">
          {duplicateText.title}
        </Text>
      </View>
      {duplicates.slice(0, MOST_SHOWN).map((duplicate) => (
        <Duplicate key={duplicate.contact.id} {...duplicate} />
      ))}
    </View>
  );
}
