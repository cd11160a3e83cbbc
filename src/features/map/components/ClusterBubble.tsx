import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components';
import {applyOpacity, colors, radii} from '../../../theme';
import {formatCompactNumber} from '../../../utils';

export function ClusterBubble({eventCount}: {eventCount: number}) {
  const size = Math.min(32 + eventCount, 44);
  return (
    <View style={styles.halo}>
      <View style={[styles.bubble, {width: size, height: size}]}>
        <AppText variant="buttonMedium" color="white" allowFontScaling={false}>
          {formatCompactNumber(eventCount)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: 6,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.accent, 0.24),
  },
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
});
