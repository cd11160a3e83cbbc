import {useFocusEffect, useNavigation} from '@react-navigation/native';
import type {RefetchOptions} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useFollowedBrands, useFollowedDjs} from '../../api/following';
import {
  EmptyState,
  PagedList,
  RoundButton,
  Screen,
  SegmentedControl,
  StackHeader,
} from '../../components';
import {BrandRow} from '../../components/follows/BrandRow';
import {DjRow} from '../../components/follows/DjRow';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {spacing} from '../../theme';
import type {RootScreenProps} from '../../utils';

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

/** Follows made on a screen above this one do not refetch the mounted list. */
function useRefetchOnFocus({
  refetch,
}: {
  refetch: (options: RefetchOptions) => unknown;
}) {
  useFocusEffect(
    useCallback(() => {
      refetch({cancelRefetch: false});
    }, [refetch]),
  );
}

function FollowedDjs({onDiscover}: {onDiscover: () => void}) {
  const query = useFollowedDjs();
  useRefetchOnFocus(query);
  return (
    <PagedList
      query={query}
      items={query.items}
      ListHeaderComponent={query.data && <OfflineBanner query={query} />}
      keyExtractor={dj => dj.id}
      renderItem={({item: dj}) => <DjRow dj={dj} />}
      empty={
        <EmptyState
          icon="account-music-outline"
          title="No DJs yet"
          message="Follow a DJ and their clips and gigs come to you."
          action={{label: 'Discover', onPress: onDiscover}}
        />
      }
    />
  );
}

function FollowedBrands() {
  const navigation = useNavigation();
  const query = useFollowedBrands();
  useRefetchOnFocus(query);
  return (
    <PagedList
      query={query}
      items={query.items}
      ListHeaderComponent={query.data && <OfflineBanner query={query} />}
      keyExtractor={brand => brand.id}
      renderItem={({item: brand}) => <BrandRow brand={brand} />}
      empty={
        <EmptyState
          icon="star-outline"
          title="No brands yet"
          message="Follow a label, collective or party series from any of its events."
          action={{
            label: 'Browse events',
            onPress: () =>
              navigation.navigate('Tabs', {screen: 'Events'}, {pop: true}),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  targets: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm},
});
