import {View} from 'react-native';
import {Icon} from './Icon';

/** Marks a DJ page that its DJ has claimed. */
export function VerifiedMark({size = 17}: {size?: number}) {
  return (
    <View accessible role="img" accessibilityLabel="Verified">
      <Icon name="check-decagram" size={size} color="accentText" />
    </View>
  );
}
