import {StyleSheet, Text, View} from 'react-native';

import {colors, typography} from '../../theme';
import type {MapProps} from '../map';

/** Replaces the map in an Android build without a key, where it would crash. */
export function UnavailableMap({style, testID}: MapProps) {
  return (
    <View style={[styles.container, style]} testID={testID}>
      <Text style={styles.message}>
        The map isn’t available in this version of the app.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  message: {
    ...typography.caption,
    color: colors.textSecondary,
    textAlign: 'center',
  },
});
