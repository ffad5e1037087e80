import { View } from 'react-native';
import { Tap } from '../../../components/Tap';

/** A face, some lines of text and something at the `end`, over a divider. */
export function ListRow({ face, end, selected, children, ...tap }) {
  const Frame = tap.onPress ? Tap : View;
  return (
    <Frame
      className="flex-row items-center gap-3 pl-4"
      {...(tap.onPress && { feedback: 'row', 'aria-current': selected, ...tap })}
    >
      {selected && (
        <View className="absolute inset-x-2 inset-y-0 rounded-field border border-accentLine bg-accentSoft" />
      )}
      {face}
      <View
        className={`min-h-[62px] flex-1 flex-row items-center gap-2 border-b py-2 pr-4 ${selected ? 'border-transparent' : 'border-divider'}`}
      >
        <View className="flex-1">{children}</View>
        {end}
      </View>
    </Frame>
  );
}
