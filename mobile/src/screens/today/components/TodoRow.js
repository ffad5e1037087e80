import { useNavigation } from '@react-navigation/native';
import { formatNearDay } from '@turna/common/format';
import Clock from 'lucide-react-native/icons/clock';
import MailOpen from 'lucide-react-native/icons/mail-open';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { useChangeTodo } from '../../../api/today/hooks';
import { IconButton } from '../../../components/Button';
import { Tag } from '../../../components/Labels';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { CheckMark } from '../../../components/Toggles';
import { todoText } from '../../../strings/today';

function DueTag({ todo: { dueDate, done }, today }) {
  const day = formatNearDay(dueDate, today);
  if (done) return <Tag icon={Clock}>{day}</Tag>;
  if (dueDate < today)
    return (
      <Tag icon={Clock} hue="danger">
        {todoText.overdue(day)}
      </Tag>
    );
  return (
    <Tag icon={Clock} hue={dueDate === today ? 'warning' : 'accent'}>
      {day}
    </Tag>
  );
}

export function TodoRow({ todo, today }) {
  const navigation = useNavigation();
  const changeTodo = useChangeTodo();
  const { id, text, people, dueDate, done, messageId } = todo;

  return (
    <View role="group" aria-label={text} className="flex-row items-center px-1 py-2.5">
      <Tap
        role="checkbox"
        aria-checked={done}
        label={text}
        className="h-11 w-11 items-center justify-center rounded-full"
        onPress={() => changeTodo({ id, done: !done })}
      >
        <CheckMark checked={done} />
      </Tap>
      <View className="flex-1 gap-1">
        <Text
          weight="medium"
          tone={done ? 'textMuted' : 'text'}
          className={done ? 'line-through' : ''}
        >
          {text}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          {dueDate && <DueTag todo={todo} today={today} />}
          {people.map((name) => (
            <Tag key={name} icon={User}>
              {name}
            </Tag>
          ))}
        </View>
      </View>
      {messageId && (
        <IconButton
          kind="quiet"
          icon={MailOpen}
          label={todoText.openSource}
          onPress={() => navigation.navigate('Message', { id: messageId })}
        />
      )}
    </View>
  );
}
