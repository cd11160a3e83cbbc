import chunk from 'lodash/chunk';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useBrandEvents} from '../../../api/brands';
import type {BrandDetail, Period} from '../../../api/generated';
import {
  BlurredArtwork,
  EmptyState,
  RemoteImage,
  UnderlineTabs,
} from '../../../components';
import {ProfileActions} from '../../../components/profiles/ProfileActions';
import {ProfileList} from '../../../components/profiles/ProfileList';
import {useShare} from '../../../components/sharing/useShare';
import {OfflineBanner} from '../../../components/shell/OfflineBanner';
import {spacing} from '../../../theme';
import {BrandIntro} from './BrandIntro';
import {FlyerRow, FlyerRowSkeleton, useFlyerColumnCount} from './FlyerRow';

const COVER_HEIGHT = 250;
const COVER_OVERLAP = 70;

const TABS: {value: Period; label: string}[] = [
  {value: 'upcoming', label: 'Upcoming'},
  {value: 'past', label: 'Past'},
];

const EMPTY_TABS = {
  upcoming: {
    title: 'Nothing coming up',
    message: 'Followers hear about new nights as soon as they’re announced.',
  },
  past: {
    title: 'No past events',
    message: 'Nights move here once they’ve ended.',
  },
};

export function BrandProfileContent({brand}: {brand: BrandDetail}) {
  const [period, setPeriod] = useState<Period>('upcoming');
  const eventsQuery = useBrandEvents(brand.id, period);
  const {shareBrand} = useShare();
  const columnCount = useFlyerColumnCount();

  return (
    <ProfileList
      testID="brand-profile"
      header={{
        title: brand.name,
        artwork: {id: brand.id, url: brand.coverUrl ?? brand.logoUrl},
        trailing: (
          <ProfileActions
            targetType="brand"
            profile={brand}
            onShare={() => shareBrand(brand)}
          />
        ),
      }}
      cover={
        <RemoteImage
          url={brand.coverUrl}
          fallback={
            <BlurredArtwork id={brand.id} url={brand.logoUrl} opacity={0.5} />
          }
        />
      }
      coverHeight={COVER_HEIGHT}
      coverOverlap={COVER_OVERLAP}
      resources={['brands']}
      query={eventsQuery}
      items={chunk(eventsQuery.items, columnCount)}
      keyExtractor={events => events[0].id}
      renderItem={({item: events}) => <FlyerRow events={events} />}
      skeleton={<FlyerRowSkeleton />}
      empty={
        <EmptyState
          {...EMPTY_TABS[period]}
          icon="calendar-blank-outline"
          isCompact
        />
      }>
      <BrandIntro brand={brand} />
      {eventsQuery.data && (
        <OfflineBanner query={eventsQuery} style={styles.banner} />
      )}
      <UnderlineTabs
        options={TABS}
        value={period}
        onChange={setPeriod}
        style={styles.tabs}
      />
    </ProfileList>
  );
}

const styles = StyleSheet.create({
  banner: {marginTop: spacing.md},
  tabs: {marginTop: spacing.sm, marginBottom: spacing.lg},
});
