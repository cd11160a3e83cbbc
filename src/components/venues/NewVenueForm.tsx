import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {z} from 'zod';

import {getErrorMessage} from '../../api/apiError';
import type {CitySummary, VenueDetail} from '../../api/generated';
import {useCreateVenue, useFindSimilarVenues} from '../../api/venues';
import type {Coordinates} from '../../services/geolocation';
import {spacing} from '../../theme';
import {getFieldErrors} from '../../utils/fieldErrors';
import {Card} from '../basics/Card';
import {CitySearch} from '../cities/CitySearch';
import {Button} from '../controls/Button';
import {Banner} from '../feedback/Banner';
import {Field} from '../forms/Field';
import {TextField} from '../forms/TextField';
import {EqualColumns} from '../layout/EqualColumns';
import {ListGroup} from '../lists/ListGroup';
import {ListRow} from '../lists/ListRow';
import {Sheet} from '../sheets/Sheet';
import {PinField} from './PinField';
import {VENUE_ROW_DIVIDER_INSET, VenueRow} from './VenueRow';

export const MAX_VENUE_NAME_LENGTH = 100;

export interface VenueDraft {
  id: string;
  name: string;
  address: string;
  city: CitySummary | null;
  pin: Coordinates | null;
}

const venueSchema = z
  .object({
    id: z.string(),
    name: z.string().trim().min(1, 'Enter the venue’s name.'),
    address: z.string().trim().min(1, 'Enter the street address.'),
    city: z.object({id: z.string()}, 'Choose the city.'),
    pin: z.object(
      {latitude: z.number(), longitude: z.number()},
      'Tap the map to drop a pin.',
    ),
  })
  .transform(({city, pin, ...fields}) => ({
    ...fields,
    cityId: city.id,
    lat: pin.latitude,
    lng: pin.longitude,
  }));

type NewVenueFormProps = {
  draft: VenueDraft;
  onDraftChange: (draft: VenueDraft) => void;
  /** Receives the new venue, or the similar one that the user preferred. */
  onSelect: (venue: VenueDetail) => void;
  onCancel: () => void;
};

export function NewVenueForm({
  draft,
  onDraftChange,
  onSelect,
  onCancel,
}: NewVenueFormProps) {
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const similarSearch = useFindSimilarVenues();
  const creation = useCreateVenue();
  const validation = venueSchema.safeParse(draft);
  const errors = showsErrors ? getFieldErrors(validation.error) : {};
  const similarVenues = similarSearch.data ?? [];
  const requestError = creation.error ?? similarSearch.error;

  function updateDraft(changes: Partial<VenueDraft>) {
    similarSearch.reset();
    creation.reset();
    onDraftChange({...draft, ...changes});
  }

  function submitVenue() {
    setShowsErrors(true);
    const venue = validation.data;
    if (!venue) {
      return;
    }
    const createVenue = () => creation.mutate(venue, {onSuccess: onSelect});
    if (similarSearch.isSuccess) {
      createVenue();
      return;
    }
    const {name, cityId, lat, lng} = venue;
    similarSearch.mutate(
      {name, cityId, lat, lng},
      {onSuccess: venues => venues.length === 0 && createVenue()},
    );
  }

  return (
    <Card style={styles.form}>
      <TextField
        label="Venue name"
        value={draft.name}
        error={errors.name}
        maxLength={MAX_VENUE_NAME_LENGTH}
        autoCapitalize="words"
        onChangeText={name => updateDraft({name})}
      />
      <TextField
        label="Address"
        value={draft.address}
        error={errors.address}
        maxLength={200}
        autoCapitalize="words"
        onChangeText={address => updateDraft({address})}
      />
      <Field label="City" error={errors.city}>
        <ListGroup>
          <ListRow
            icon="city-variant-outline"
            title={draft.city?.name ?? 'Choose a city'}
            onPress={() => setIsCitySheetOpen(true)}
          />
        </ListGroup>
      </Field>
      {draft.city && (
        <PinField
          key={draft.city.id}
          city={draft.city}
          value={draft.pin}
          error={errors.pin}
          onChange={pin => updateDraft({pin})}
        />
      )}
      {similarVenues.length > 0 && (
        <Field label="Is it one of these?">
          <ListGroup dividerInset={VENUE_ROW_DIVIDER_INSET}>
            {similarVenues.map(venue => (
              <VenueRow
                key={venue.id}
                venue={venue}
                onPress={() => onSelect(venue)}
              />
            ))}
          </ListGroup>
        </Field>
      )}
      {requestError && (
        <Banner tone="danger" title={getErrorMessage(requestError)} />
      )}
      <EqualColumns>
        <Button
          label="Cancel"
          variant="neutral"
          size="medium"
          onPress={() => onCancel()}
        />
        <Button
          label={similarVenues.length > 0 ? 'No, add mine' : 'Add venue'}
          variant="tinted"
          size="medium"
          isLoading={similarSearch.isPending || creation.isPending}
          onPress={submitVenue}
          style={styles.submitButton}
        />
      </EqualColumns>
      <Sheet
        title="City"
        isOpen={isCitySheetOpen}
        onClose={() => setIsCitySheetOpen(false)}>
        <CitySearch
          selectedCity={draft.city}
          onSelect={city => {
            setIsCitySheetOpen(false);
            if (city.id !== draft.city?.id) {
              updateDraft({city, pin: null});
            }
          }}
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  form: {gap: spacing.lg, padding: spacing.md},
  submitButton: {paddingHorizontal: spacing.sm},
});
