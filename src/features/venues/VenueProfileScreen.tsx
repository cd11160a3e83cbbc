import {StyleSheet} from 'react-native';
import type {VenueDetail} from '../../api/generated';
import {useVenue, useVenueEvents} from '../../api/venues';
import {
  AppText,
  Button,
  EmptyState,
  FallbackGradient,
  SectionHeader,
  SkeletonRows,
} from '../../components';
import {VenueEventRow} from '../../components/events/VenueEventRow';
import {useVenueDistance} from '../../components/location/useVenueDistance';
import {ProfileList} from '../../components/profiles/ProfileList';
import {ProfileLoader} from '../../components/profiles/ProfileLoader';
import {ProfileName} from '../../components/profiles/ProfileName';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {
  getVenueAddress,
  getVenueCoordinates,
  useOpenDirections,
} from '../../components/venues/venueLocation';
import {VenueMapThumbnail} from '../../components/venues/VenueMapThumbnail';
import {spacing} from '../../theme';
import {joinDetails, type RootScreenProps} from '../../utils';

const MAP_HEIGHT = 300;
const GRADIENT_HEIGHT = 210;
const COVER_OVERLAP = 44;

export function VenueProfileScreen({route}: RootScreenProps<'VenueProfile'>) {
  const query = useVenue(route.params.venueId);
  return (
    <ProfileLoader
      query={query}
      notFound={{
        icon: 'map-marker-off-outline',
        title: 'This venue isn’t listed',
      }}>
      {venue => <VenueProfileContent key={venue.id} venue={venue} />}
    </ProfileLoader>
  );
}

function VenueProfileContent({venue}: {venue: VenueDetail}) {
  const eventsQuery = useVenueEvents(venue);
  const openDirections = useOpenDirections();
  const distance = useVenueDistance(venue);
  const coordinates = getVenueCoordinates(venue);

  return (
    <ProfileList
      testID="venue-profile"
      header={{title: venue.name, artwork: {id: venue.id, url: null}}}
      cover={
        coordinates ? (
          <VenueMapThumbnail coordinates={coordinates} height={MAP_HEIGHT} />
        ) : (
          <FallbackGradient id={venue.id} />
        )
      }
      coverHeight={coordinates ? MAP_HEIGHT : GRADIENT_HEIGHT}
      coverOverlap={COVER_OVERLAP}
      resources={['venues']}
      query={eventsQuery}
      items={eventsQuery.items}
      keyExtractor={event => event.id}
      renderItem={({item: event}) => <VenueEventRow event={event} />}
      skeleton={<SkeletonRows count={3} artwork="flyer" />}
      empty={
        <EmptyState
          isCompact
          icon="calendar-blank-outline"
          title="Nothing coming up"
          message="No events are listed here yet. Check back soon."
        />
      }>
      <ProfileName name={venue.name} />
      <AppText selectable color="textSecondary" style={styles.address}>
        {joinDetails(getVenueAddress(venue), distance)}
      </AppText>
      <Button
        label="Directions"
        icon="directions"
        size="medium"
        accessibilityHint="Opens your maps app"
        onPress={() => openDirections(venue)}
      />
      <OfflineBanner query={eventsQuery} style={styles.banner} />
      <SectionHeader title="Upcoming" />
    </ProfileList>
  );
}

const styles = StyleSheet.create({
  address: {marginTop: spacing.xs, marginBottom: 14},
  banner: {marginTop: spacing.md},
});
