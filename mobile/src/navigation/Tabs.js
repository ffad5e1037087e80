import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { usePrefetchQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useSession } from '../api/session/context';
import { SessionQueries } from '../api/session/providers';
import { monthGridQuery } from '../components/DatePickerSheet';
import { useLayout } from '../hooks/useLayout';
import { stackNameOf, tabs } from './areas';
import { BrowserTabs } from './BrowserTabs';
import { HiddenWhenCovered } from './HiddenWhenCovered';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';
import { useNotifications } from './useNotifications';

const Tab = createBottomTabNavigator();
// A browser's Back retraces every step. Android's leads to the first tab, and then out of the app.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';
const layout = Platform.select({ web: (props) => <BrowserTabs {...props} /> });

export function Tabs() {
  const { wide } = useLayout();
  useNotifications();
  // Now, so that a day can be picked offline later.
  usePrefetchQuery(monthGridQuery, useSession().queryClient);

  return (
    <SessionQueries>
      <Tab.Navigator
        backBehavior={BACK_BEHAVIOR}
        layout={layout}
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      >
        {tabs.map((tab) => (
          <Tab.Screen key={tab.name} name={stackNameOf(tab)} options={{ title: tab.title }}>
            {() => (
              <HiddenWhenCovered>
                <TabStack tab={tab} />
              </HiddenWhenCovered>
            )}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </SessionQueries>
  );
}
