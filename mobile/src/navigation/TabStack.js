import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { Platform, View } from 'react-native';
import { CrashGuard } from '../components/CrashGuard';
import { EmptyState } from '../components/EmptyState';
import { BesideListContext } from '../components/Screen';
import { CAN_BE_WIDE, useLayout } from '../hooks/useLayout';
import { useServices } from '../services/context';
import { innerScreens } from './areas';
import { backAcrossTabs } from './backAcrossTabs';
import { HiddenWhenCovered } from './HiddenWhenCovered';
import { ListPane } from './ListPane';

const Stack = createNativeStackNavigator();
// Under a card, a browser would take the screen before it out of the layout.
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

/**
 * One tab's stack. Where the window can be wide, lists are drawn in a pane outside the stack at
 * every width, so that turning a tablet moves nothing in React's tree and loses nothing.
 */
export const TabStack = memo(({ tab }) => {
  const { wide } = useLayout();
  const { shownPath } = useServices();
  const screens = [tab, ...innerScreens];
  const screenOf = (route) => screens.find((screen) => screen.name === route.name);
  const isInPane = (route) => CAN_BE_WIDE && Boolean(screenOf(route).emptyDetail);

  function layout({ state: { routes }, descriptors, children }) {
    const lists = routes
      .filter(isInPane)
      .map((route) => ({ ...descriptors[route.key], List: screenOf(route).component }));
    return (
      <View className="flex-1 flex-row">
        {lists.length > 0 && <ListPane lists={lists} onTop={isInPane(routes.at(-1))} />}
        <BesideListContext value={wide && lists.length > 0}>
          <View className="flex-1">{children}</View>
        </BesideListContext>
      </View>
    );
  }

  function screenLayout({ route, children }) {
    if (!isInPane(route))
      return (
        <HiddenWhenCovered>
          <CrashGuard>{children}</CrashGuard>
        </HiddenWhenCovered>
      );
    return wide ? (
      <HiddenWhenCovered>
        <EmptyState title={screenOf(route).emptyDetail} />
      </HiddenWhenCovered>
    ) : (
      <View />
    );
  }

  return (
    <Stack.Navigator
      UNSTABLE_router={backAcrossTabs(tab, shownPath)}
      layout={layout}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, presentation: PRESENTATION }}
    >
      {screens.map(({ name, title, component }) => (
        <Stack.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Stack.Navigator>
  );
});
