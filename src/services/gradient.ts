import type {ViewProps} from 'react-native';

export interface GradientProps extends ViewProps {
  colors: readonly string[];
  /** One position from 0 to 1 per colour; evenly spaced by default. */
  locations?: readonly number[];
  /** Degrees as in CSS: 90 runs left to right, 180 (the default) downwards. */
  angle?: number;
}
