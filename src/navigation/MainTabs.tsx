import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {NavigatorScreenParams} from '@react-navigation/native';
import {EventsScreen} from '../features/events/EventsScreen';
import {FeedScreen} from '../features/feed/FeedScreen';
import {SavedScreen} from '../features/saved/SavedScreen';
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
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
      {discoveryTabs}
      <Tab.Screen name="Saved" component={SavedScreen} />
    </Tab.Navigator>
  );
}
