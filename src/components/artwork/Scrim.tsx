import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {getScrimColor} from '../../theme';
import {Gradient} from '../native/Gradient';

type ScrimProps = {
  /** The opacity at each stop, from top to bottom or from left to right. */
  opacities: number[];
  locations?: number[];
  isHorizontal?: boolean;
  /** With `height`, the edge of the parent to which the scrim is attached. */
  edge?: 'top' | 'bottom';
  height?: number;
  style?: StyleProp<ViewStyle>;
};

/** Darkens the artwork behind text. Fills its parent by default. */
export function Scrim({
  opacities,
  locations,
  isHorizontal = false,
  edge,
  height,
  style,
}: ScrimProps) {
  return (
    <Gradient
      colors={opacities.map(getScrimColor)}
      locations={locations}
      angle={isHorizontal ? 90 : 180}
      style={[styles.scrim, styles[edge ?? 'fill'], {height}, style]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: {position: 'absolute', left: 0, right: 0, pointerEvents: 'none'},
  fill: {top: 0, bottom: 0},
  top: {top: 0},
  bottom: {bottom: 0},
});
