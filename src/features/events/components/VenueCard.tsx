import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {CardVenue} from '../../../api/generated';
import {Card, ListRow, TextButton, Touchable} from '../../../components';
import {
  getVenueAddress,
  getVenueCoordinates,
  useOpenDirections,
} from '../../../components/venues/venueLocation';
import {VenueMapThumbnail} from '../../../components/venues/VenueMapThumbnail';

export function VenueCard({venue}: {venue: CardVenue}) {
  const navigation = useNavigation();
  const openDirections = useOpenDirections();
  const coordinates = getVenueCoordinates(venue);
  const openVenue = () =>
    navigation.navigate('VenueProfile', {venueId: venue.id});

  return (
    <Card style={styles.card}>
      {coordinates && (
        <Touchable aria-hidden focusable={false} onPress={openVenue}>
          <VenueMapThumbnail coordinates={coordinates} />
        </Touchable>
      )}
      <ListRow
        title={venue.name}
        subtitle={getVenueAddress(venue)}
        onPress={openVenue}
        trailing={
          <TextButton label="Open map" onPress={() => openDirections(venue)} />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
});
