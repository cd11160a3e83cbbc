import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {NavigatorScreenParams} from '@react-navigation/native';
import {Tab, type TabParamList} from './navigators';
import {discoveryTabs} from './screens/discoveryScreens';
import {TabBar} from './TabBar';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Tabs: NavigatorScreenParams<TabParamList> | undefined;
    }
  }
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function MainTabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {discoveryTabs}
    </Tab.Navigator>
  );
}
