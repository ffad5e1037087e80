import { labelOf } from '@turna/common/people';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { commonText } from '../strings/common';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

/** Someone who has been picked, as an Address. A tap takes them out again. */
export function PersonChip({ person, title = labelOf(person), invalid, onRemove }) {
  return (
    <Tap
      label={commonText.remove(title)}
      className="-my-1.5 max-w-full rounded-full py-1.5"
      onPress={onRemove}
    >
      <View
        className={`min-h-8 flex-row items-center gap-1.5 rounded-full border pr-2 ${invalid ? 'border-danger bg-dangerSoft pl-2' : 'border-border bg-surface pl-1'}`}
      >
        {invalid ? (
          <Icon as={CircleAlert} size={16} tone="danger" />
        ) : (
          <Avatar name={person.name} email={person.email} size={24} />
        )}
        <Text
          size="caption"
          weight="medium"
          tone={invalid ? 'danger' : 'text'}
          lines={1}
          className="shrink"
        >
          {title}
        </Text>
        <Icon as={X} size={14} tone="textMuted" />
      </View>
    </Tap>
  );
}
