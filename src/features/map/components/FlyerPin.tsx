import {Image, Platform, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import type {VenuePin} from '../../../api/generated';
import {AppText, Flyer} from '../../../components';
import {colors, motion, radii} from '../../../theme';

const FLYER_WIDTH = 34;
/** Includes the pointer and the count, which a marker's bitmap would otherwise clip. */
const PIN_SIZE = {width: 54, height: 61};
const SELECTED_SCALE = 52 / 36;

type FlyerPinProps = {pin: VenuePin; isSelected: boolean; onLoad: () => void};

/**
 * iOS shows a marker's live view. Android shows a bitmap of it, which is not
 * redrawn for a transform or a fade, so nothing animates there.
 */
export function FlyerPin({pin, isSelected, onLoad}: FlyerPinProps) {
  const color = isSelected ? colors.accentText : colors.white;
  const scale = isSelected ? SELECTED_SCALE : 1;
  const animatedScaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: withTiming(scale, motion.pinSelection)}],
  }));
  const scaleStyle =
    Platform.OS === 'android' ? {transform: [{scale}]} : animatedScaleStyle;

  return (
    <View
      style={[
        styles.bounds,
        {width: PIN_SIZE.width * scale, height: PIN_SIZE.height * scale},
      ]}>
      <Animated.View testID="flyer-pin" style={[styles.pin, scaleStyle]}>
        <View style={[styles.frame, {borderColor: color}]}>
          <Flyer
            id={pin.eventId}
            title={pin.title}
            nightDate={pin.nightDate}
            url={null}
            width={FLYER_WIDTH}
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
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {alignItems: 'center', justifyContent: 'flex-end'},
  pin: {
    ...PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    transformOrigin: 'bottom',
  },
  frame: {borderWidth: 2, borderRadius: radii.badge, overflow: 'hidden'},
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
