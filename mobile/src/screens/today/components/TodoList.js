import { useFocusEffect } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useTodoWrites } from '../../../api/today/hooks';
import { Card, CardRow } from '../../../components/Card';
import { Chip } from '../../../components/Labels';
import { Section } from '../../../components/Section';
import { ShortList } from '../../../components/ShortList';
import { Text } from '../../../components/Text';
import { todoText } from '../../../strings/today';
import { useTodoEditor } from '../hooks/useTodoEditor';
import { groupTodos } from '../todoGroups';
import { TodoRow } from './TodoRow';
import { TodoSheet } from './TodoSheet';

const LONGEST_SINGLE_CARD = 8;
const FIRST_OF_GROUP = 4;
const NONE = [];

function TodoCards({ todos, today, onEdit }) {
  const { mark } = useTodoWrites();
  const [justTicked, setJustTicked] = useState(NONE);
  useFocusEffect(useCallback(() => () => setJustTicked(NONE), []));

  function tick(todo) {
    setJustTicked([...justTicked, todo.id]);
    mark(todo, { done: !todo.done });
  }

  const groups = groupTodos(todos, today, justTicked);
  const row = (todo) => (
    <TodoRow key={todo.id} todo={todo} today={today} onTick={tick} onEdit={onEdit} />
  );

  if (todos.length <= LONGEST_SINGLE_CARD) {
    return (
      <ShortList items={groups.flatMap((group) => group.todos)} first={LONGEST_SINGLE_CARD}>
        {row}
      </ShortList>
    );
  }
  return (
    <View className="gap-3">
      {groups.map((group) => (
        <ShortList
          key={group.name}
          label={todoText.groups[group.name]}
          items={group.todos}
          first={group.name === 'done' ? 1 : FIRST_OF_GROUP}
        >
          {row}
        </ShortList>
      ))}
    </View>
  );
}

export function TodoList({ todos, today }) {
  const editor = useTodoEditor();
  const open = todos.filter((todo) => !todo.done).length;

  return (
    <Section
      title={todoText.title}
      end={
        <View className="flex-row items-center gap-3">
          {open > 0 && (
            <Text size="caption" tone="textMuted">
              {todoText.openCount(open)}
            </Text>
          )}
          <Chip icon={Plus} title={todoText.add} onPress={() => editor.open()} />
        </View>
      }
    >
      {todos.length > 0 ? (
        <TodoCards todos={todos} today={today} onEdit={editor.open} />
      ) : (
        <Card>
          <CardRow icon={ListChecks} title={todoText.empty} hint={todoText.emptyHint} />
        </Card>
      )}
      {editor.isOpen && <TodoSheet editor={editor} today={today} />}
    </Section>
  );
}
