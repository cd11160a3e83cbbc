import {useMutation} from '@tanstack/react-query';
import {Image, StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../api/apiError';
import {fetchNearestCity, type CityChoice} from '../../api/cities';
import locationMap from '../../assets/images/location-map.jpg';
import {useServices} from '../../services/ServicesProvider';
import {spacing} from '../../theme';
import {Card} from '../basics/Card';
import {Button} from '../controls/Button';
import {Banner} from '../feedback/Banner';
import {
  useDevicePosition,
  type PositionFailure,
} from '../location/useDevicePosition';

const FAILURE_TITLES: Record<PositionFailure, string> = {
  denied: 'Location is off',
  blocked: 'Location is off',
  unavailable: 'We couldn’t find you',
};

type LocateCityProps = {
  /** Draws the button over a map illustration. */
  hasArtwork?: boolean;
  onLocate: (choice: CityChoice) => void;
};

/** "Use my location", which a banner replaces after a failure. */
export function LocateCity({hasArtwork = false, onLocate}: LocateCityProps) {
  const {links} = useServices();
  const {requestPosition} = useDevicePosition();
  const lookup = useMutation({
    mutationFn: async () => {
      const result = await requestPosition();
      return result.status === 'found'
        ? {choice: await fetchNearestCity(result.position)}
        : {failure: result.status};
    },
  });

  function locateCity() {
    lookup.mutate(undefined, {
      onSuccess: ({choice}) => choice && onLocate(choice),
    });
  }

  function openSettings() {
    lookup.reset();
    links.openAppSettings();
  }

  const failure = lookup.isError ? 'unavailable' : lookup.data?.failure;
  if (failure) {
    return (
      <Banner
        tone="warning"
        icon="map-marker-off-outline"
        title={FAILURE_TITLES[failure]}
        message={
          lookup.isError
            ? getErrorMessage(lookup.error)
            : 'Choose your city instead.'
        }
        action={
          failure === 'blocked'
            ? {label: 'Settings', onPress: openSettings}
            : {label: 'Retry', onPress: locateCity}
        }
      />
    );
  }

  const button = (
    <Button
      label="Use my location"
      variant="tinted"
      size="medium"
      icon="near-me"
      isLoading={lookup.isPending}
      onPress={locateCity}
    />
  );
  return hasArtwork ? (
    <Card style={styles.card}>
      <Image aria-hidden source={locationMap} style={styles.map} />
      <View style={styles.button}>{button}</View>
    </Card>
  ) : (
    button
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: 7 / 4,
    justifyContent: 'flex-end',
    padding: 0,
    overflow: 'hidden',
  },
  map: {position: 'absolute', width: '100%', height: '100%'},
  button: {padding: spacing.md},
});
