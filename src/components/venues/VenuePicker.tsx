import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import type {VenueDetail} from '../../api/generated';
import {useVenueSearch} from '../../api/venues';
import {useSelectedCity} from '../../offline/preferences';
import {usePersistedState} from '../../offline/usePersistedState';
import {useServices} from '../../services/ServicesProvider';
import {spacing} from '../../theme';
import {useDebouncedValue} from '../../utils';
import {AppText} from '../basics/AppText';
import {TextButton} from '../controls/TextButton';
import {QueryContent} from '../feedback/QueryContent';
import {SkeletonRows} from '../feedback/Skeleton';
import {Field} from '../forms/Field';
import {SearchField} from '../forms/SearchField';
import {ListGroup} from '../lists/ListGroup';
import {
  MAX_VENUE_NAME_LENGTH,
  NewVenueForm,
  type VenueDraft,
} from './NewVenueForm';
import {VENUE_ROW_DIVIDER_INSET, VenueRow} from './VenueRow';

const SUGGESTION_COUNT = 3;

type VenuePickerProps = {
  value: VenueDetail | null;
  onChange: (venue: VenueDetail | null) => void;
  error?: string;
};

/** Searches for a venue or adds one. It needs a scrolling parent. */
export function VenuePicker({value, onChange, error}: VenuePickerProps) {
  const {generateId} = useServices();
  const {city} = useSelectedCity();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const venuesQuery = useVenueSearch(query, city?.id);
  const [draft, setDraft, clearDraft] = usePersistedState<VenueDraft | null>(
    'venueDraft',
    null,
  );

  function selectVenue(venue: VenueDetail) {
    Keyboard.dismiss();
    clearDraft();
    setSearchText('');
    onChange(venue);
  }

  function startDraft() {
    const name = searchText.trim();
    setDraft({id: generateId(), name, address: '', city, pin: null});
  }

  function renderVenues(venues: VenueDetail[]) {
    if (venues.length === 0) {
      return (
        <AppText color="textSecondary">
          {query
            ? `No venue called “${query}” yet.`
            : 'Search by name, or add the venue.'}
        </AppText>
      );
    }
    return (
      <ListGroup dividerInset={VENUE_ROW_DIVIDER_INSET}>
        {(query ? venues : venues.slice(0, SUGGESTION_COUNT)).map(venue => (
          <VenueRow
            key={venue.id}
            venue={venue}
            onPress={() => selectVenue(venue)}
          />
        ))}
      </ListGroup>
    );
  }

  if (value) {
    return (
      <Field label="Venue" error={error}>
        <ListGroup>
          <VenueRow
            venue={value}
            isSelected
            trailing={
              <TextButton
                label="Change"
                accessibilityLabel="Change venue"
                onPress={() => onChange(null)}
              />
            }
          />
        </ListGroup>
      </Field>
    );
  }

  if (draft) {
    return (
      <Field label="New venue" error={error && 'Add this venue, or cancel it.'}>
        <NewVenueForm
          draft={draft}
          onDraftChange={setDraft}
          onSelect={selectVenue}
          onCancel={clearDraft}
        />
      </Field>
    );
  }

  return (
    <View style={styles.search}>
      <Field label="Venue" error={error}>
        <SearchField
          placeholder="Search venues"
          value={searchText}
          maxLength={MAX_VENUE_NAME_LENGTH}
          hasError={Boolean(error)}
          onChangeText={setSearchText}
        />
      </Field>
      <QueryContent
        query={venuesQuery}
        skeleton={<SkeletonRows count={SUGGESTION_COUNT} />}
        isCompact>
        {renderVenues}
      </QueryContent>
      <TextButton
        label="Add a venue"
        icon="map-marker-plus-outline"
        onPress={startDraft}
        style={styles.addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: {gap: spacing.buttonGap},
  addButton: {alignSelf: 'flex-start', marginVertical: spacing.xs},
});
