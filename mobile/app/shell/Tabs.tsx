import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Bell } from '@/components/notifications/Bell';
import { TabHeaderControls } from '@/components/shared/Header';
import { TABS } from '@/lib/navigation/types';
import { screenComponents } from './screenComponents';
import { SideMenu } from './SideMenu';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const tabs = TABS.flatMap((tab) => screenComponents.filter(({ name }) => name === tab));
const controls = { menu: <SideMenu />, bell: <Bell /> };

export function Tabs(): ReactElement {
  return (
    <TabHeaderControls value={controls}>
      <Tab.Navigator tabBar={(bar) => <TabBar {...bar} />} screenOptions={{ headerShown: false }}>
        {tabs.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </TabHeaderControls>
  );
}
