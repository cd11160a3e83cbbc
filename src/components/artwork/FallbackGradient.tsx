import {StyleSheet} from 'react-native';
import {getFallbackGradient} from '../../theme';
import {Gradient} from '../native/Gradient';

/** Fills its parent with the gradient that belongs to `id`. */
export function FallbackGradient({id}: {id: string}) {
  return (
    <Gradient
      colors={getFallbackGradient(id)}
      start={{x: 0.15, y: 0}}
      end={{x: 0.85, y: 1}}
      style={StyleSheet.absoluteFill}
    />
  );
}
