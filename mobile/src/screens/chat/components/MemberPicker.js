import { ScrollView } from 'react-native';
import { PersonChip } from '../../../components/PersonChip';
import { GroupLabel } from '../../../components/Section';
import { CheckMark } from '../../../components/Toggles';
import { channelText } from '../../../strings/chat';
import { usePeople } from '../hooks/usePeople';
import { firstNameOf } from '../names';
import { ColleagueList } from './ColleagueList';

/** Picks colleagues by id. The children scroll above it. */
export function MemberPicker({ exceptIds, chosenIds, onChange, children }) {
  const { personOf } = usePeople();
  const count = chosenIds.length;
  const drop = (id) => onChange(chosenIds.filter((chosen) => chosen !== id));

  function rowPropsOf({ id }) {
    const checked = chosenIds.includes(id);
    return {
      role: 'checkbox',
      'aria-checked': checked,
      end: <CheckMark checked={checked} />,
      onPress: () => (checked ? drop(id) : onChange([...chosenIds, id])),
    };
  }

  // One line that scrolls: wrapping would move the rows under the finger at every few ticks.
  const chips = count > 0 && (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-1.5 py-1.5"
    >
      {chosenIds.map(personOf).map((person) => (
        <PersonChip
          key={person.id}
          person={person}
          title={firstNameOf(person)}
          onRemove={() => drop(person.id)}
        />
      ))}
    </ScrollView>
  );

  return (
    <ColleagueList
      exceptIds={exceptIds}
      rowPropsOf={rowPropsOf}
      above={
        <>
          {children}
          <GroupLabel note={count > 0 && channelText.chosen(count)}>
            {channelText.members}
          </GroupLabel>
        </>
      }
      below={chips}
    />
  );
}
