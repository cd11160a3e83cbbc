import {useNavigation} from '@react-navigation/native';
import unionBy from 'lodash/unionBy';
import {StyleSheet, View} from 'react-native';

import {useOwnedBrands} from '../../../api/brands';
import type {UploadedMedia} from '../../../api/generated';
import {Chip, Field, TextField} from '../../../components';
import {EqualColumns} from '../../../components/layout/EqualColumns';
import {ImageUploadField} from '../../../components/uploads/ImageUploadField';
import {spacing} from '../../../theme';
import type {StepProps} from './stepProps';

type DetailsStepProps = StepProps & {
  uploadName: string;
  onFlyerChange: (flyer: UploadedMedia | null) => void;
};

export function DetailsStep({
  draft,
  errors,
  onChange,
  uploadName,
  onFlyerChange,
}: DetailsStepProps) {
  const navigation = useNavigation();
  // The draft's brand may have been removed since, and must stay deselectable.
  const brands = unionBy(
    useOwnedBrands().data,
    draft.brand ? [draft.brand] : [],
    'id',
  );
  return (
    <>
      <TextField
        label="Title"
        placeholder="Name of the night"
        value={draft.title}
        error={errors.title}
        maxLength={120}
        autoCapitalize="words"
        onChangeText={title => onChange({title})}
      />
      <ImageUploadField
        label="Flyer"
        kind="flyer"
        name={uploadName}
        value={draft.flyer}
        error={errors.flyer}
        onChange={onFlyerChange}
      />
      <Field label="Brand" error={errors.brand}>
        <View style={styles.brands}>
          {brands.map(brand => {
            const isSelected = brand.id === draft.brand?.id;
            return (
              <Chip
                key={brand.id}
                label={brand.name}
                icon={isSelected ? 'check' : undefined}
                isSelected={isSelected}
                onPress={() => onChange({brand: isSelected ? null : brand})}
              />
            );
          })}
          <Chip
            label="New brand"
            icon="plus"
            onPress={() => navigation.navigate('BrandEditor')}
          />
        </View>
      </Field>
      <TextField
        label="Ticket link"
        placeholder="https://"
        value={draft.ticketUrl}
        error={errors.ticketUrl}
        maxLength={2000}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={ticketUrl => onChange({ticketUrl})}
      />
      <EqualColumns>
        <TextField
          label="Price"
          placeholder="€15 or Free"
          value={draft.priceText}
          maxLength={60}
          onChangeText={priceText => onChange({priceText})}
        />
        <TextField
          label="Minimum age"
          placeholder="None"
          value={draft.minimumAge}
          error={errors.minimumAge}
          maxLength={2}
          inputMode="numeric"
          onChangeText={minimumAge => onChange({minimumAge})}
        />
      </EqualColumns>
      <TextField
        label="Description"
        placeholder="The sound, the door policy, anything fans should know"
        value={draft.description}
        maxLength={4000}
        multiline
        onChangeText={description => onChange({description})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  brands: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
