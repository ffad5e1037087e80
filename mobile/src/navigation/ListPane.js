import { NavigationProvider } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { CrashGuard } from '../components/CrashGuard';
import { useLayout } from '../hooks/useLayout';

const ListScreen = memo(({ List, route, navigation }) => (
  <NavigationProvider route={route} navigation={navigation}>
    <CrashGuard>
      <List route={route} navigation={navigation} />
    </CrashGuard>
  </NavigationProvider>
));

// In a browser, what is merely covered still takes focus, and under display: none rows measure 0.
const Layer = ({ covered, ...list }) => (
  <View
    aria-hidden={covered}
    className={`absolute inset-0 ${covered ? 'web:[content-visibility:hidden]' : ''}`}
  >
    <ListScreen {...list} />
  </View>
);

/** A stack's lists, the last in view: at the left if wide, else over the stack while it is `onTop`. */
export function ListPane({ lists, onTop }) {
  const { wide, roomy } = useLayout();
  const beside = `border-r border-border ${roomy ? 'w-96' : 'w-80'}`;
  const alone = `absolute inset-0 ${onTop ? 'z-10' : ''}`;
  return (
    <View className={wide ? beside : alone}>
      {lists.map(({ List, route, navigation }, index) => (
        <Layer
          key={route.key}
          List={List}
          route={route}
          navigation={navigation}
          covered={index < lists.length - 1 || !(wide || onTop)}
        />
      ))}
    </View>
  );
}
