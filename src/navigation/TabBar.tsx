import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Icon,
  tabListProps,
  Touchable,
  type IconName,
} from '../components';
import {colors, sizes} from '../theme';

const TAB_ICONS: Record<string, {unselected: IconName; selected: IconName}> = {
  Feed: {
    unselected: 'play-box-multiple-outline',
    selected: 'play-box-multiple',
  },
  Events: {unselected: 'calendar-blank-outline', selected: 'calendar-blank'},
  Map: {unselected: 'map-outline', selected: 'map'},
  Search: {unselected: 'magnify', selected: 'magnify'},
  Saved: {unselected: 'bookmark-outline', selected: 'bookmark'},
};

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  return (
    <View
      {...tabListProps}
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textMuted';
        const icons = TAB_ICONS[route.name];

        function selectTab() {
          // `useScrollToTop` listens for this event.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={route.name}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={route.name}
            onPress={selectTab}
            style={styles.tab}>
            <Icon
              name={isSelected ? icons.selected : icons.unselected}
              size={25}
              color={color}
            />
            <AppText variant="tab" color={color}>
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.tabBar,
    paddingTop: 4,
  },
});
