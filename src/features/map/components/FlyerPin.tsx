import {Image, StyleSheet, View} from 'react-native';

import type {VenuePin} from '../../../api/generated';
import {AppText, Flyer} from '../../../components';
import {colors, radii} from '../../../theme';

const APPEARANCES = {
  idle: {width: 36, borderWidth: 2, color: colors.white},
  selected: {width: 52, borderWidth: 3, color: colors.accentText},
};

type FlyerPinProps = {pin: VenuePin; isSelected: boolean; onLoad: () => void};

/** The image does not fade in, because Android draws a marker only once. */
export function FlyerPin({pin, isSelected, onLoad}: FlyerPinProps) {
  const {width, borderWidth, color} =
    APPEARANCES[isSelected ? 'selected' : 'idle'];
  return (
    <View style={styles.pin}>
      <View style={[styles.frame, {borderWidth, borderColor: color}]}>
        <Flyer
          id={pin.eventId}
          title={pin.title}
          nightDate={pin.nightDate}
          url={null}
          width={width - borderWidth}
          radius={0}
        />
        {pin.flyerThumbUrl && (
          <Image
            source={{uri: pin.flyerThumbUrl}}
            fadeDuration={0}
            onLoad={onLoad}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={[styles.pointer, {borderTopColor: color}]} />
      {pin.eventCount > 1 && (
        <View style={styles.count}>
          <AppText variant="micro" color="white" allowFontScaling={false}>
            {pin.eventCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding holds the count, which a marker's bitmap would otherwise clip.
  pin: {alignItems: 'center', paddingTop: 8, paddingHorizontal: 8},
  frame: {borderRadius: radii.thumbnail, overflow: 'hidden'},
  pointer: {
    marginTop: -1,
    borderTopWidth: 7,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderLeftColor: colors.transparent,
    borderRightColor: colors.transparent,
  },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    minWidth: 20,
    paddingVertical: 2,
    paddingHorizontal: 5,
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
});
