import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { usePrefetchQuery } from '@tanstack/react-query';
import { useSession } from '../api/session/context';
import { SessionQueries } from '../api/session/providers';
import { monthGridQuery } from '../components/DatePickerSheet';
import { useLayout } from '../hooks/useLayout';
import { stackNameOf, tabs } from './areas';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';
import { useNotifications } from './useNotifications';

const Tab = createBottomTabNavigator();

export function Tabs() {
  const { wide } = useLayout();
  useNotifications();
  // Now, so that a day can be picked offline later.
  usePrefetchQuery(monthGridQuery, useSession().queryClient);

  return (
    <SessionQueries>
      <Tab.Navigator
        backBehavior="fullHistory"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      >
        {tabs.map((tab) => (
          <Tab.Screen key={tab.name} name={stackNameOf(tab)}>
            {() => <TabStack tab={tab} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </SessionQueries>
  );
}
