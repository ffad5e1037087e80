import { View } from 'react-native';
import { RowHighlight } from '../../../components/RowHighlight';
import { PersonLink } from '../../../components/PersonLink';
import { Tap } from '../../../components/Tap';

/** A face, some lines of text and something at the `end`, over a divider. The face leads to its `person`. */
export function ListRow({ face, person, end, selected, children, ...tap }) {
  const Frame = tap.onPress ? Tap : View;
  const row = (
    <Frame
      className="flex-row items-center gap-3 pl-4"
      {...(tap.onPress && { feedback: 'row', 'aria-current': selected, ...tap })}
    >
      {selected && <RowHighlight />}
      {face}
      <View
        className={`min-h-[62px] flex-1 flex-row items-center gap-2 border-b py-2 pr-4 ${selected ? 'border-transparent' : 'border-divider'}`}
      >
        <View className="flex-1">{children}</View>
        {end}
      </View>
    </Frame>
  );
  // The link lies over the row, since a control cannot hold another.
  return (
    <View className="justify-center">
      {row}
      {person && (
        <PersonLink
          person={person}
          tabIndex={-1}
          className="absolute left-3.5 h-11 w-11 rounded-full active:bg-scrim"
        />
      )}
    </View>
  );
}
