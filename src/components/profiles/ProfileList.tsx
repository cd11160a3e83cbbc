import {useQueryClient} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {invalidateResources} from '../../api/queryClient';
import type {ResourceName} from '../../api/queryKeys';
import {sizes, spacing} from '../../theme';
import {Scrim} from '../artwork/Scrim';
import {
  CollapsingHeader,
  type CollapsingHeaderProps,
} from '../layout/CollapsingHeader';
import {Screen} from '../layout/Screen';
import {PagedList, type PagedListProps} from '../lists/PagedList';
import {PullToRefresh} from '../lists/PullToRefresh';

type ProfileListProps<Item> = Omit<PagedListProps<Item>, 'children'> & {
  header: Pick<CollapsingHeaderProps, 'title' | 'artwork' | 'trailing'>;
  /** Fills the top of the screen and fades into the background. */
  cover: ReactNode;
  coverHeight: number;
  /** How far `children` extend into the cover. */
  coverOverlap: number;
  /** What a pull to refresh fetches again. */
  resources: ResourceName[];
  /** The summary between the cover and the list items. */
  children: ReactNode;
};

/** The layout of a DJ, brand or venue page. */
export function ProfileList<Item>({
  header,
  cover,
  coverHeight,
  coverOverlap,
  resources,
  children,
  ...listProps
}: ProfileListProps<Item>) {
  const queryClient = useQueryClient();
  const scrollOffset = useSharedValue(0);
  const headerHeight = useSafeAreaInsets().top + sizes.stackHeader;

  return (
    <Screen
      isEdgeToEdge
      testID={listProps.testID}
      header={
        <CollapsingHeader
          {...header}
          scrollOffset={scrollOffset}
          collapseOffset={coverHeight - coverOverlap - headerHeight}
        />
      }>
      <PagedList
        {...listProps}
        testID="profile-list"
        isCompact
        onScroll={({nativeEvent}) =>
          scrollOffset.set(nativeEvent.contentOffset.y)
        }
        scrollEventThrottle={16}
        refreshControl={
          <PullToRefresh
            onRefresh={() => invalidateResources(queryClient, resources)}
            progressViewOffset={headerHeight}
          />
        }
        ListHeaderComponent={
          <>
            <View
              style={[
                styles.cover,
                {height: coverHeight, marginBottom: -coverOverlap},
              ]}>
              {cover}
              <Scrim edge="top" height={headerHeight} opacities={[0.6, 0]} />
              <Scrim
                edge="bottom"
                height={coverOverlap * 2}
                opacities={[0, 0.66, 1]}
              />
            </View>
            {children}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: {marginHorizontal: -spacing.gutter, overflow: 'hidden'},
});
