import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import type {ListVenuePinsParams, VenuePin} from '../../../api/generated';
import {sheetAppearanceProps} from '../../../components';
import {useIosAnnouncement} from '../../../components/feedback/useIosAnnouncement';
import {spacing} from '../../../theme';
import {useAndroidBack} from '../../../utils';
import {EventPreview} from './EventPreview';
import {VenueEvents} from './VenueEvents';

const MAX_HEIGHT_FRACTION = 0.46;

type PinSheetProps = {
  /** More than one only for venues at the same position. */
  pins: VenuePin[];
  area: ListVenuePinsParams;
  /** Positioned against the part of the screen that is above the sheet. */
  mapControls: ReactNode;
  onClose: () => void;
};

/** Not modal: the map stays usable above it. */
export function PinSheet({pins, area, mapControls, onClose}: PinSheetProps) {
  const {height} = useWindowDimensions();
  const hasOneEvent = pins.length === 1 && pins[0].eventCount === 1;
  const sheetTop = useSharedValue(height);
  const uncoveredStyle = useAnimatedStyle(() => ({height: sheetTop.get()}));
  useAndroidBack(true, onClose);
  useIosAnnouncement(`${pins[0].venueName} is open below the map`);

  return (
    <>
      <Animated.View style={[styles.uncovered, uncoveredStyle]}>
        {mapControls}
      </Animated.View>
      <BottomSheet
        {...sheetAppearanceProps}
        animatedPosition={sheetTop}
        backgroundStyle={[sheetAppearanceProps.backgroundStyle, styles.docked]}
        enablePanDownToClose
        maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
        onClose={onClose}>
        <BottomSheetScrollView>
          <View
            testID="pin-sheet"
            aria-live="polite"
            onAccessibilityEscape={onClose}
            style={styles.content}>
            {hasOneEvent ? (
              <EventPreview pin={pins[0]} />
            ) : (
              pins.map(pin => (
                <VenueEvents key={pin.venueId} pin={pin} area={area} />
              ))
            )}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  uncovered: {maxHeight: '100%', pointerEvents: 'box-none'},
  docked: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
  content: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg},
});
