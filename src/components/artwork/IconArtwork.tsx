import {StyleSheet, View} from 'react-native';
import {colors, radii, tones, type Tone} from '../../theme';
import {Icon, type IconName} from '../basics/Icon';
import {FallbackGradient} from './FallbackGradient';

const HEIGHT = 144;

type IconArtworkProps = {icon: IconName; tone: Tone; scale: number};

/** The artwork of an empty state: a fan of blank flyers with an icon. */
export function IconArtwork({icon, tone, scale}: IconArtworkProps) {
  const {text, tint} = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.fan, {height: HEIGHT * scale, transform: [{scale}]}]}>
      <View style={[styles.flyer, styles.leftFlyer]}>
        <FallbackGradient id="1" />
      </View>
      <View style={[styles.flyer, styles.rightFlyer]}>
        <FallbackGradient id="2" />
      </View>
      <View style={[styles.flyer, {backgroundColor: colors[tint]}]}>
        <Icon name={icon} size={46} color={text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: {width: 240, alignItems: 'center', justifyContent: 'center'},
  flyer: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: 112,
    height: 140,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    overflow: 'hidden',
  },
  leftFlyer: {
    transform: [{translateX: -58}, {rotate: '-11deg'}, {scale: 0.82}],
  },
  rightFlyer: {
    transform: [{translateX: 58}, {rotate: '11deg'}, {scale: 0.82}],
  },
});
