import LinearGradient from 'react-native-linear-gradient';

import type {GradientProps} from '../gradient';

export function NativeGradient({
  colors,
  locations,
  angle = 180,
  ...viewProps
}: GradientProps) {
  return (
    <LinearGradient
      {...viewProps}
      colors={[...colors]}
      locations={locations && [...locations]}
      useAngle
      angle={angle}
    />
  );
}
