import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {CitySummary} from '../../api/generated';
import {useGenreNames} from '../../api/genres';
import {useGenreDjs, useGenreEvents} from '../../api/search';
import {
  EmptyState,
  HeaderBackdrop,
  PagedList,
  Screen,
  ScreenTitle,
  StackHeader,
  UnderlineTabs,
} from '../../components';
import {EventList} from '../../components/events/EventList';
import {DjRow} from '../../components/follows/DjRow';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {useSelectedCity} from '../../offline/preferences';
import {spacing} from '../../theme';
import type {RootScreenProps} from '../../utils';

export function GenreDetailScreen({route}: RootScreenProps<'GenreDetail'>) {
  const {genreId} = route.params;
  const [name = ''] = useGenreNames([genreId]);
  const {city} = useSelectedCity();
  const [tab, setTab] = useState<'djs' | 'events'>('djs');

  return (
    <Screen
      header={<StackHeader />}
      backdrop={<HeaderBackdrop id={genreId} url={null} height={230} />}>
      <View style={styles.intro}>
        <ScreenTitle title={name} />
        <UnderlineTabs
          options={[
            {value: 'djs', label: 'DJs'},
            {value: 'events', label: `Events in ${city?.name}`},
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'events' && city ? (
        <GenreEvents
          genreId={genreId}
          name={name}
          city={city}
          onShowDjs={() => setTab('djs')}
        />
      ) : (
        <GenreDjs genreId={genreId} name={name} />
      )}
    </Screen>
  );
}

type GenreProps = {genreId: string; name: string};

function GenreDjs({genreId, name}: GenreProps) {
  const navigation = useNavigation();
  const query = useGenreDjs(genreId);
  return (
    <PagedList
      query={query}
      items={query.data}
      keyExtractor={dj => dj.id}
      renderItem={({item: dj}) => <DjRow dj={dj} />}
      ListHeaderComponent={
        query.data && <OfflineBanner query={query} style={styles.djsBanner} />
      }
      contentContainerStyle={styles.djs}
      empty={
        <EmptyState
          icon="account-music-outline"
          title="No DJs yet"
          message={`Nobody lists ${name} on their page so far. Try a neighbouring sound.`}
          action={{label: 'Browse sounds', onPress: () => navigation.goBack()}}
        />
      }
    />
  );
}

type GenreEventsProps = GenreProps & {city: CitySummary; onShowDjs: () => void};

function GenreEvents({genreId, name, city, onShowDjs}: GenreEventsProps) {
  const query = useGenreEvents(genreId, city.id);
  return (
    <EventList
      query={query}
      events={query.items}
      ListHeaderComponent={
        query.data && <OfflineBanner query={query} style={styles.banner} />
      }
      empty={
        <EmptyState
          icon="calendar-blank-outline"
          title="No events yet"
          message={`There’s no ${name} coming up in ${city.name}. Follow its DJs to hear about the next night.`}
          action={{label: 'See the DJs', onPress: onShowDjs}}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginTop: spacing.md},
  intro: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
  djs: {paddingTop: spacing.md},
  djsBanner: {marginBottom: spacing.sm},
});
