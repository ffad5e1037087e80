import { useNavigation } from '@react-navigation/native';
import { searchLimits } from '@turna/common/limits';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { commonText } from '../strings/common';
import { IconButton } from './Button';
import { SearchField } from './SearchField';

const TYPING_PAUSE_MS = 200;

/** A search screen's header. What is typed becomes the route's `q` after a pause. */
export function SearchHeader({ q, onLeave, ...field }) {
  const navigation = useNavigation();
  const [typed, setTyped] = useState(q);

  useEffect(() => {
    if (typed.trim() === q) return undefined;
    const timer = setTimeout(
      () => navigation.setParams({ q: typed.trim() || undefined }),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [typed, q, navigation]);

  return (
    <View className="mt-2 min-h-[52px] w-full max-w-[560px] flex-row items-center gap-1.5 self-center pl-3.5 pr-4">
      <IconButton icon={ChevronLeft} label={commonText.back} onPress={onLeave} />
      <View className="flex-1">
        <SearchField
          maxLength={searchLimits.queryLength}
          value={typed}
          onChangeText={setTyped}
          {...field}
        />
      </View>
    </View>
  );
}
