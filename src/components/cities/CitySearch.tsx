import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {useCities} from '../../api/cities';
import type {CityListing, CitySummary} from '../../api/generated';
import {spacing} from '../../theme';
import {formatCount, joinDetails, useDebouncedValue} from '../../utils';
import {Avatar} from '../artwork/Avatar';
import {Card} from '../basics/Card';
import {RadioMark} from '../controls/RadioMark';
import {EmptyState} from '../feedback/EmptyState';
import {QueryContent} from '../feedback/QueryContent';
import {SkeletonRows} from '../feedback/Skeleton';
import {SearchField} from '../forms/SearchField';
import {ListGroup} from '../lists/ListGroup';
import {ListRow} from '../lists/ListRow';

const MAX_SEARCH_LENGTH = 100;

type City = CitySummary & Partial<CityListing>;

type CitySearchProps = {
  selectedCity: CitySummary | null;
  /** Listed before the popular cities while the search field is empty. */
  pinnedCity?: CitySummary | null;
  onSelect: (city: CitySummary) => void;
};

/** A search field over a list of cities. It needs a scrolling parent. */
export function CitySearch({
  selectedCity,
  pinnedCity,
  onSelect,
}: CitySearchProps) {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const citiesQuery = useCities(query);

  function renderCities(results: City[]) {
    const cities = query
      ? results
      : prependMissingCity(
          prependMissingCity(results, pinnedCity),
          selectedCity,
        );
    if (cities.length === 0) {
      return (
        <EmptyState
          isCompact
          icon="map-search-outline"
          title={query ? `No city called “${query}”` : 'Search for your city'}
          message="Check the spelling, or try the nearest larger city."
        />
      );
    }
    return (
      <ListGroup dividerInset={66}>
        {cities.map(city => (
          <CityRow
            key={city.id}
            city={city}
            isSelected={city.id === selectedCity?.id}
            onPress={() => {
              Keyboard.dismiss();
              onSelect(city);
            }}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <View style={styles.search}>
      <SearchField
        placeholder="Search cities"
        value={searchText}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={setSearchText}
      />
      <QueryContent
        query={citiesQuery}
        skeleton={
          <Card style={styles.skeleton}>
            <SkeletonRows count={3} artworkWidth={40} />
          </Card>
        }
        isCompact>
        {renderCities}
      </QueryContent>
    </View>
  );
}

function prependMissingCity(cities: City[], city?: City | null): City[] {
  return !city || cities.some(({id}) => id === city.id)
    ? cities
    : [city, ...cities];
}

type CityRowProps = {city: City; isSelected: boolean; onPress: () => void};

function CityRow({city, isSelected, onPress}: CityRowProps) {
  const eventCount = city.upcomingEventCount ?? 0;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={city.name}
      subtitle={joinDetails(
        city.country,
        eventCount > 0 && formatCount(eventCount, 'event'),
      )}
      leading={
        <Avatar
          id={city.id}
          name={city.name}
          url={city.imageUrl}
          size={40}
          shape="rounded"
        />
      }
      accessory={<RadioMark isSelected={isSelected} />}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  search: {gap: spacing.buttonGap},
  skeleton: {paddingVertical: 0},
  row: {minHeight: 64},
});
