import {useNavigation} from '@react-navigation/native';
import {useCityEvents} from '../../../api/events';
import {EmptyState} from '../../../components';
import {EventListSkeleton} from '../../../components/events/EventListSkeleton';
import {useSelectedCity} from '../../../offline/preferences';

export function EmptyCity() {
  const navigation = useNavigation();
  const {city} = useSelectedCity();
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title="No events listed yet"
      message={`Nothing is coming up in ${city?.name ?? 'this city'}.`}
      action={{
        label: 'Try another city',
        icon: 'map-marker-outline',
        onPress: () => navigation.navigate('CityPicker'),
      }}
    />
  );
}

/** Links to All, unless the city has no events at all. */
export function EmptyForYou({onShowAll}: {onShowAll: () => void}) {
  const {city} = useSelectedCity();
  const allEventsQuery = useCityEvents(city?.id, 'all');
  if (allEventsQuery.isPending) {
    return <EventListSkeleton />;
  }
  if (allEventsQuery.data && allEventsQuery.items.length === 0) {
    return <EmptyCity />;
  }
  return (
    <EmptyState
      icon="account-music-outline"
      title="Nothing for you yet"
      message="Nights with the DJs you follow and the sounds you like show up here."
      action={{label: 'See all events', onPress: onShowAll}}
    />
  );
}
