import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';

import { useAppSelector } from '../hooks/useAppSelector';
import { useBazaarId } from '../hooks/useBazaar';
import { selectCartLines } from '../storage/selectors';
import type { TabParamList } from '../types/navigation';
import type { TabName } from './destinations';
import { ScreenGuard } from './ScreenGuard';
import { tabScreens } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();
const tabNames = Object.keys(tabScreens) as TabName[];

export function TabNavigator(): ReactElement {
  const bazaarId = useBazaarId();
  // After a restart, a new sign-in or a rendering error, the cashier is back at the open cart.
  const hasCartLines = useAppSelector((state) => selectCartLines(state, bazaarId).length > 0);

  return (
    <Tab.Navigator
      initialRouteName={hasCartLines ? 'Register' : 'Overview'}
      backBehavior="firstRoute"
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenGuard access={tabScreens[route.name]}>{children}</ScreenGuard>
      )}
    >
      {tabNames.map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          component={tabScreens[name].component as ComponentType}
        />
      ))}
    </Tab.Navigator>
  );
}
