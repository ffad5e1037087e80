import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { SessionQueries } from '../api/session/context';
import { useLayout } from '../hooks/useLayout';
import { stackNameOf, tabs } from './areas';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';
import { useNotifications } from './useNotifications';

const Tab = createBottomTabNavigator();

export function Tabs() {
  const { wide } = useLayout();
  useNotifications();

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
