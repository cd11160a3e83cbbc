import {StyleSheet, View} from 'react-native';
import {colors, radii, tones, type Tone} from '../../theme';
import {Icon, type IconName} from './Icon';

type IconTileProps = {icon: IconName; tone?: Tone; size?: number};

/** An icon on a tinted square, at the start of a row. */
export function IconTile({icon, tone = 'neutral', size = 40}: IconTileProps) {
  const {text, tint} = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, backgroundColor: colors[tint]},
      ]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
