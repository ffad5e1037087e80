import { NavigationProvider } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { View } from 'react-native';
import { CrashGuard } from '../components/CrashGuard';
import { EmptyState } from '../components/EmptyState';
import { BesideListContext } from '../components/Screen';
import { useLayout } from '../hooks/useLayout';
import { innerScreens } from './areas';

const Stack = createNativeStackNavigator();

function ListPane({ screen: { component: List }, descriptor: { route, navigation } }) {
  const { roomy } = useLayout();
  return (
    <View className={`border-r border-border ${roomy ? 'w-96' : 'w-80'}`}>
      <NavigationProvider route={route} navigation={navigation}>
        <CrashGuard>
          <List route={route} navigation={navigation} />
        </CrashGuard>
      </NavigationProvider>
    </View>
  );
}

/** One tab's stack. On a wide screen its topmost list is drawn at the left, and the stack beside it. */
export function TabStack({ tab }) {
  const { wide } = useLayout();
  const screens = [tab, ...innerScreens];
  const screenOf = (route) => screens.find((screen) => screen.name === route.name);

  function layout({ state, descriptors, children }) {
    const list = wide && state.routes.findLast((route) => screenOf(route).emptyDetail);
    return (
      <View className="flex-1 flex-row">
        {list && (
          <ListPane key={list.key} screen={screenOf(list)} descriptor={descriptors[list.key]} />
        )}
        <BesideListContext value={Boolean(list)}>
          <View className="flex-1">{children}</View>
        </BesideListContext>
      </View>
    );
  }

  function screenLayout({ route, children }) {
    const { emptyDetail } = screenOf(route);
    return wide && emptyDetail ? (
      <EmptyState title={emptyDetail} />
    ) : (
      <CrashGuard>{children}</CrashGuard>
    );
  }

  return (
    <Stack.Navigator
      layout={layout}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      {screens.map(({ name, title, component }) => (
        <Stack.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Stack.Navigator>
  );
}
