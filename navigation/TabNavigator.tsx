import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {ConvertScreen} from '../screens/ConvertScreen';
import {LocationScreen} from '../screens/LocationScreen';
import {CodeTablesNavigator} from './CodeTablesNavigator';
import {InfoNavigator} from './InfoNavigator';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';
import {ToolsNavigator} from './ToolsNavigator';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Location" component={LocationScreen} />
      <Tabs.Screen name="Convert" component={ConvertScreen} />
      <Tabs.Screen name="CodeTables" component={CodeTablesNavigator} />
      <Tabs.Screen name="Tools" component={ToolsNavigator} />
      <Tabs.Screen name="Info" component={InfoNavigator} />
    </Tabs.Navigator>
  );
}
