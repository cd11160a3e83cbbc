import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useFollowedBrands, useFollowedDjs} from '../../api/following';
import type {PagedQuery} from '../../api/usePagedQuery';
import {
  EmptyState,
  PagedList,
  RoundButton,
  Screen,
  SegmentedControl,
  StackHeader,
  type EmptyStateProps,
} from '../../components';
import {useBrowseEventsAction} from '../../components/events/useBrowseEventsAction';
import {BrandRow} from '../../components/follows/BrandRow';
import {DjRow} from '../../components/follows/DjRow';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {spacing} from '../../theme';
import type {RootScreenProps} from '../../utils';
import {useRefetchOnFocus} from '../../utils/useRefetchOnFocus';

const TARGET_OPTIONS = [
  {value: 'dj', label: 'DJs'},
  {value: 'brand', label: 'Brands'},
];

export function FollowingScreen({navigation}: RootScreenProps<'Following'>) {
  const [targetType, setTargetType] = useState('dj');
  const openDiscover = () => navigation.navigate('DiscoverDjs');

  return (
    <Screen
      header={
        <StackHeader
          title="Following"
          trailing={
            <RoundButton
              icon="account-plus-outline"
              accessibilityLabel="Discover DJs"
              onPress={openDiscover}
            />
          }
        />
      }>
      <View style={styles.targets}>
        <SegmentedControl
          options={TARGET_OPTIONS}
          value={targetType}
          onChange={setTargetType}
        />
      </View>
      {targetType === 'dj' ? (
        <FollowedDjs onDiscover={openDiscover} />
      ) : (
        <FollowedBrands />
      )}
    </Screen>
  );
}

function FollowedDjs({onDiscover}: {onDiscover: () => void}) {
  const query = useFollowedDjs();
  return (
    <FollowedList
      query={query}
      renderRow={dj => <DjRow dj={dj} />}
      empty={{
        icon: 'account-music-outline',
        title: 'No DJs yet',
        message: 'Follow a DJ and their clips and gigs come to you.',
        action: {label: 'Discover', onPress: onDiscover},
      }}
    />
  );
}

function FollowedBrands() {
  const browseEventsAction = useBrowseEventsAction();
  const query = useFollowedBrands();
  return (
    <FollowedList
      query={query}
      renderRow={brand => <BrandRow brand={brand} />}
      empty={{
        icon: 'star-outline',
        title: 'No brands yet',
        message:
          'Follow a label, collective or party series from any of its events.',
        action: browseEventsAction,
      }}
    />
  );
}

type FollowedListProps<Item> = {
  query: PagedQuery<Item>;
  renderRow: (item: Item) => ReactElement;
  empty: EmptyStateProps;
};

function FollowedList<Item extends {id: string}>({
  query,
  renderRow,
  empty,
}: FollowedListProps<Item>) {
  // Follows made on a screen above this one do not refetch the mounted list.
  useRefetchOnFocus(query);
  return (
    <PagedList
      query={query}
      items={query.items}
      ListHeaderComponent={
        query.data && <OfflineBanner query={query} style={styles.banner} />
      }
      keyExtractor={item => item.id}
      renderItem={({item}) => renderRow(item)}
      empty={<EmptyState {...empty} />}
    />
  );
}

const styles = StyleSheet.create({
  targets: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm},
  banner: {marginTop: spacing.xs, marginBottom: spacing.sm},
});
