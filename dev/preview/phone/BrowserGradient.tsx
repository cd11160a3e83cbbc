import {View} from 'react-native';

import type {GradientProps} from '../../../src/services/gradient';

export function BrowserGradient({
  colors,
  locations,
  angle = 180,
  style,
  ...viewProps
}: GradientProps) {
  const colorStops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const backgroundImage = `linear-gradient(${angle}deg, ${colorStops.join(', ')})`;
  return <View {...viewProps} style={[style, {backgroundImage}]} />;
}
