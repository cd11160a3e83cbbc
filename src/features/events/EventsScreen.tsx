import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCityEvents} from '../../api/events';
import type {EventView} from '../../api/generated';
import {Screen, SegmentedControl} from '../../components';
import {EventList} from '../../components/events/EventList';
import {CitySwitch} from '../../components/shell/CitySwitch';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {TabHeader} from '../../components/shell/TabHeader';
import {useSelectedCity} from '../../offline/preferences';
import {spacing} from '../../theme';
import {EmptyCity, EmptyForYou} from './components/EmptyEvents';
import {getEventReason} from './eventReason';

const VIEW_OPTIONS = [
  {value: 'forYou', label: 'For You'},
  {value: 'all', label: 'All'},
] as const;

export function EventsScreen() {
  const [view, setView] = useState<EventView>('forYou');
  const {city} = useSelectedCity();
  const eventsQuery = useCityEvents(city?.id, view, useIsFocused());
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <Screen header={<TabHeader title="Events" overline={<CitySwitch />} />}>
      <View style={styles.controls}>
        <SegmentedControl
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
        />
        {eventsQuery.data && <OfflineBanner query={eventsQuery} />}
      </View>
      <EventList
        // Another list starts at its top.
        key={`${city?.id}:${view}`}
        ref={listRef}
        query={eventsQuery}
        events={eventsQuery.items}
        getReason={getEventReason}
        empty={
          view === 'forYou' ? (
            <EmptyForYou onShowAll={() => setView('all')} />
          ) : (
            <EmptyCity />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingTop: spacing.flyerGap,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
