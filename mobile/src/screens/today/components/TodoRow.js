import { useNavigation } from '@react-navigation/native';
import { formatNearDay } from '@turna/common/format';
import Clock from 'lucide-react-native/icons/clock';
import MailOpen from 'lucide-react-native/icons/mail-open';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { useUnsavedTodo } from '../../../api/today/hooks';
import { IconButton, TextButton } from '../../../components/Button';
import { Tag } from '../../../components/Labels';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { CheckMark } from '../../../components/Toggles';
import { commonText } from '../../../strings/common';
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

function UnsavedNote({ id }) {
  const unsaved = useUnsavedTodo(id);
  if (!unsaved) return null;
  return (
    <View className="flex-row flex-wrap items-center pl-12">
      <Tag hue="danger">{todoText.unsaved}</Tag>
      <TextButton title={commonText.retry} onPress={unsaved.retry} />
      <TextButton title={commonText.cancel} tone="textMuted" onPress={unsaved.discard} />
    </View>
  );
}

export function TodoRow({ todo, today, onTick, onEdit }) {
  const navigation = useNavigation();
  const { id, text, people, dueDate, done, messageId } = todo;

  return (
    <View role="group" aria-label={text}>
      <View className="flex-row items-center px-1">
        <Tap
          role="checkbox"
          aria-checked={done}
          label={text}
          className="h-11 w-11 items-center justify-center rounded-full"
          onPress={() => onTick(todo)}
        >
          <CheckMark checked={done} />
        </Tap>
        <Tap
          accessibilityHint={todoText.edit}
          className="min-h-[52px] flex-1 justify-center gap-1 rounded-thumb py-2.5 pr-1"
          onPress={() => onEdit(todo)}
        >
          <Text
            weight="medium"
            tone={done ? 'textMuted' : 'text'}
            className={done ? 'line-through' : ''}
          >
            {text}
          </Text>
          {(dueDate !== null || people.length > 0) && (
            <View className="flex-row flex-wrap gap-1.5">
              {dueDate && <DueTag todo={todo} today={today} />}
              {people.map((name) => (
                <Tag key={name} icon={User}>
                  {name}
                </Tag>
              ))}
            </View>
          )}
        </Tap>
        {messageId && (
          <IconButton
            kind="quiet"
            icon={MailOpen}
            label={todoText.openSource}
            onPress={() => navigation.navigate('Message', { id: messageId })}
          />
        )}
      </View>
      <UnsavedNote id={id} />
    </View>
  );
}
