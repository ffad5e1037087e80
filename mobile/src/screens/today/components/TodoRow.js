import { useNavigation } from '@react-navigation/native';
import { formatNearDay } from '@turna/common/format';
import Clock from 'lucide-react-native/icons/clock';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import { View } from 'react-native';
import { useUnsavedTodo } from '../../../api/today/hooks';
import { IconButton, TextButton } from '../../../components/Button';
import { Tag } from '../../../components/Labels';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { CheckMark } from '../../../components/Toggles';
import { useOpenChatMessage } from '../../../hooks/useOpenChatMessage';
import { commonText } from '../../../strings/common';
import { joinText } from '../../../strings/joins';
import { todoText } from '../../../strings/today';
import { TodoPeople } from './TodoPeople';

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
  const openChatMessage = useOpenChatMessage();
  const { id, text, people, dueDate, done, messageId, chatMessage } = todo;
  const tagged = dueDate !== null || people.length > 0;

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
        <View className="flex-1 pr-1">
          <Tap
            accessibilityHint={todoText.edit}
            className={`justify-center rounded-thumb ${tagged ? '-mb-2.5 pb-3.5 pt-2.5' : 'min-h-[52px] py-2.5'}`}
            onPress={() => onEdit(todo)}
          >
            <Text
              weight="medium"
              tone={done ? 'textMuted' : 'text'}
              className={done ? 'line-through' : ''}
            >
              {text}
            </Text>
          </Tap>
          {tagged && (
            <View className="flex-row flex-wrap gap-1.5 pb-2.5">
              {dueDate && <DueTag todo={todo} today={today} />}
              <TodoPeople todo={todo} />
            </View>
          )}
        </View>
        {chatMessage && (
          <IconButton
            kind="quiet"
            icon={MessageSquareMore}
            label={joinText.openChatSource}
            onPress={() => openChatMessage(chatMessage)}
          />
        )}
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
