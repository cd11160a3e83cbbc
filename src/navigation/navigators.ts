import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {RootStackParamList} from '../utils';

export type TabParamList = {
  Feed: undefined;
  Events: undefined;
  Map: undefined;
  Search: undefined;
  Saved: undefined;
};

export const RootStack = createNativeStackNavigator<RootStackParamList>();
export const Tab = createBottomTabNavigator<TabParamList>();
