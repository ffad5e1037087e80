import ListChecks from 'lucide-react-native/icons/list-checks';
import { CardList, CardRow } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { todoText } from '../../../strings/today';
import { TodoRow } from './TodoRow';

export function TodoList({ todos, today }) {
  const open = todos.filter((todo) => !todo.done).length;
  return (
    <Section
      title={todoText.title}
      end={
        open > 0 && (
          <Text size="caption" tone="textMuted">
            {todoText.openCount(open)}
          </Text>
        )
      }
    >
      <CardList>
        {todos.length === 0 && (
          <CardRow icon={ListChecks} title={todoText.empty} hint={todoText.emptyHint} />
        )}
        {todos.map((todo) => (
          <TodoRow key={todo.id} todo={todo} today={today} />
        ))}
      </CardList>
    </Section>
  );
}
