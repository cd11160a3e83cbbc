import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {ListVenuePinsParams, VenuePin} from '../../../api/generated';
import {sheetAppearanceProps} from '../../../components';
import {spacing} from '../../../theme';
import {useAndroidBack} from '../../../utils';
import {EventPreview} from './EventPreview';
import {VenueEvents} from './VenueEvents';

const MAX_HEIGHT_FRACTION = 0.46;

type PinSheetProps = {
  /** More than one only for venues at the same position. */
  pins: VenuePin[];
  area: ListVenuePinsParams;
  onClose: () => void;
};

/** Not modal: the map stays usable above it. */
export function PinSheet({pins, area, onClose}: PinSheetProps) {
  const {height} = useWindowDimensions();
  const hasOneEvent = pins.length === 1 && pins[0].eventCount === 1;
  useAndroidBack(useIsFocused(), onClose);

  return (
    <BottomSheet
      {...sheetAppearanceProps}
      backgroundStyle={[sheetAppearanceProps.backgroundStyle, styles.docked]}
      enablePanDownToClose
      maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
      onClose={onClose}>
      <BottomSheetScrollView>
        <View
          testID="pin-sheet"
          onAccessibilityEscape={onClose}
          style={styles.content}>
          {hasOneEvent ? (
            <EventPreview eventId={pins[0].eventId} />
          ) : (
            pins.map(pin => (
              <VenueEvents key={pin.venueId} pin={pin} area={area} />
            ))
          )}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  docked: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
  content: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg},
});
