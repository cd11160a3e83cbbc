import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {CardVenue} from '../../../api/generated';
import {
  Card,
  ListRow,
  showToast,
  TextButton,
  Touchable,
} from '../../../components';
import {VenueMapThumbnail} from '../../../components/venues/VenueMapThumbnail';
import {useServices} from '../../../services/ServicesProvider';
import {getVenueCoordinates} from '../venueCoordinates';

export function VenueCard({venue}: {venue: CardVenue}) {
  const navigation = useNavigation();
  const {links} = useServices();
  const coordinates = getVenueCoordinates(venue);
  const address = venue.address || venue.cityName;
  const openVenue = () =>
    navigation.navigate('VenueProfile', {venueId: venue.id});

  function openDirections() {
    links
      .openDirections({name: venue.name, address, coordinates})
      .catch(() => showToast('No maps app could be opened.', {tone: 'danger'}));
  }

  return (
    <Card style={styles.card}>
      {coordinates && (
        <Touchable aria-hidden focusable={false} onPress={openVenue}>
          <VenueMapThumbnail coordinates={coordinates} />
        </Touchable>
      )}
      <ListRow
        title={venue.name}
        subtitle={address}
        onPress={openVenue}
        trailing={<TextButton label="Open map" onPress={openDirections} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
});
