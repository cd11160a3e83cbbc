import {StyleSheet} from 'react-native';
import {getFallbackGradient} from '../../theme';
import {Gradient} from '../native/Gradient';

/** Fills its parent with the gradient that belongs to `id`. */
export function FallbackGradient({
  id,
  angle = 160,
}: {
  id: string;
  angle?: number;
}) {
  return (
    <Gradient
      colors={getFallbackGradient(id)}
      angle={angle}
      style={StyleSheet.absoluteFill}
    />
  );
}
