import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { TabBar } from './TabBar';

/**
 * The tabs that have been opened, the current one on top. The navigator's own view switches their
 * pointer events, at which a browser restyles every element in them.
 */
export function BrowserTabs({ state, descriptors, navigation }) {
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  const current = state.routes[state.index].key;
  const [opened, setOpened] = useState([current]);
  if (!opened.includes(current)) setOpened([...opened, current]);

  const bar = <TabBar state={state} navigation={navigation} insets={insets} />;
  return (
    <View className="flex-1 flex-row">
      {wide && bar}
      <View className="flex-1 overflow-hidden">
        {state.routes
          .filter(({ key }) => opened.includes(key))
          .map(({ key }) => (
            <View
              key={key}
              aria-hidden={key !== current}
              className={`absolute inset-0 ${key === current ? '' : '-z-10'}`}
            >
              {descriptors[key].render()}
            </View>
          ))}
      </View>
      {!wide && bar}
    </View>
  );
}
