import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useJoinableEvents} from '../../../api/djStudio';
import type {CitySummary, JoinableEvent} from '../../../api/generated';
import {useRequestLineupSlot} from '../../../api/lineups';
import {
  Button,
  Chip,
  ConfirmSheet,
  EmptyState,
  PagedList,
  Screen,
  SearchField,
  Sheet,
  showToast,
  SkeletonRows,
  StackHeader,
} from '../../../components';
import {CitySearch} from '../../../components/cities/CitySearch';
import {EventRow} from '../../../components/events/EventRow';
import {formatEventStart} from '../../../components/events/eventText';
import {OfflineBanner} from '../../../components/shell/OfflineBanner';
import {useSelectedCity} from '../../../offline/preferences';
import {spacing} from '../../../theme';
import {useDebouncedValue, type RootScreenProps} from '../../../utils';
import {SlotRow} from './SlotRow';

const MAX_SEARCH_LENGTH = 80;

export function JoinLineupScreen({route}: RootScreenProps<'JoinLineup'>) {
  const {city: selectedCity} = useSelectedCity();
  // A touring DJ's search must not move the city of Events and Map.
  const [searchedCity, setSearchedCity] = useState<CitySummary>();
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const city = searchedCity ?? selectedCity;

  return (
    <Screen header={<StackHeader title="Join a lineup" />}>
      <View style={styles.filters}>
        <SearchField
          placeholder="Event or venue"
          accessibilityLabel="Search events or venues"
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
        <Chip
          icon="map-marker-outline"
          label={city?.name ?? 'Choose a city'}
          accessibilityHint="Changes the city"
          onPress={() => setIsCitySheetOpen(true)}
          style={styles.city}
        />
      </View>
      {city && (
        <JoinableEvents djId={route.params.djId} city={city} query={query} />
      )}
      <Sheet
        isOpen={isCitySheetOpen}
        title="Where’s the gig?"
        onClose={() => setIsCitySheetOpen(false)}>
        <CitySearch
          selectedCity={city}
          onSelect={chosenCity => {
            setSearchedCity(chosenCity);
            setIsCitySheetOpen(false);
          }}
        />
      </Sheet>
    </Screen>
  );
}

type JoinableEventsProps = {djId: string; city: CitySummary; query: string};

function JoinableEvents({djId, city, query}: JoinableEventsProps) {
  const navigation = useNavigation();
  const eventsQuery = useJoinableEvents(djId, city.id, query);
  const requestSlot = useRequestLineupSlot();
  const [chosenEvent, setChosenEvent] = useState<JoinableEvent>();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRequest(event: JoinableEvent) {
    requestSlot.reset();
    setChosenEvent(event);
    setIsConfirming(true);
  }

  function sendRequest(eventId: string) {
    requestSlot.mutate(
      {eventId, djId},
      {
        onSuccess: ({state}) => {
          setIsConfirming(false);
          showToast(
            state === 'confirmed' ? 'You’re on the lineup' : 'Request sent',
            {tone: 'success'},
          );
        },
      },
    );
  }

  function renderEvent(event: JoinableEvent) {
    if (event.slotState && event.slotState !== 'declined') {
      return <SlotRow event={event} state={event.slotState} />;
    }
    return (
      <EventRow
        event={event}
        size="small"
        trailing={
          <Button
            label="Join"
            accessibilityLabel={`Join ${event.title}`}
            variant="tinted"
            size="small"
            onPress={() => confirmRequest(event)}
          />
        }
      />
    );
  }

  return (
    <>
      <PagedList
        query={eventsQuery}
        items={eventsQuery.items}
        keyExtractor={event => event.id}
        keyboardDismissMode="on-drag"
        renderItem={({item}) => renderEvent(item)}
        ListHeaderComponent={
          eventsQuery.data && (
            <OfflineBanner query={eventsQuery} style={styles.banner} />
          )
        }
        skeleton={<SkeletonRows artwork="flyer" artworkWidth={48} />}
        empty={
          <EmptyState
            isCompact
            icon="calendar-search"
            title={`No ${query ? 'matching' : 'upcoming'} events in ${
              city.name
            }`}
            message="Try another city, or list the gig yourself."
            action={{
              label: 'Add a gig',
              icon: 'plus',
              onPress: () => navigation.navigate('AddDjEvent'),
            }}
          />
        }
      />
      {chosenEvent && (
        <ConfirmSheet
          isOpen={isConfirming}
          title={`Join ${chosenEvent.title}?`}
          message={
            `${formatEventStart(chosenEvent)} at ${chosenEvent.venue.name}. ` +
            'If a promoter listed this event, they confirm you first.'
          }
          confirmLabel="Send request"
          isLoading={requestSlot.isPending}
          error={requestSlot.error}
          onConfirm={() => sendRequest(chosenEvent.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {marginBottom: spacing.md},
  filters: {
    gap: spacing.buttonGap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  city: {alignSelf: 'flex-start'},
});
