import {StyleSheet, View} from 'react-native';
import {AppText, ProgressBar, RoundButton} from '../../../components';
import {spacing} from '../../../theme';
import {formatPlaybackTime} from '../../../utils';

type ClipProgressProps = {
  positionSeconds: number;
  durationSeconds: number;
  isPlaying: boolean;
  onToggle: () => void;
};

export function ClipProgress({
  positionSeconds,
  durationSeconds,
  isPlaying,
  onToggle,
}: ClipProgressProps) {
  return (
    <View style={styles.row}>
      <RoundButton
        icon={isPlaying ? 'pause' : 'play'}
        accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
        variant="plain"
        size={20}
        iconSize={18}
        onPress={onToggle}
        style={styles.toggle}
      />
      <ProgressBar
        progress={positionSeconds / durationSeconds}
        accessibilityLabel="Clip progress"
        height={3}
        color="textPrimary"
        style={styles.bar}
      />
      <AppText variant="micro" color="textSecondary" isTabular>
        {`${formatPlaybackTime(positionSeconds)} / ${formatPlaybackTime(durationSeconds)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.buttonGap},
  toggle: {marginHorizontal: -spacing.xs},
  bar: {flex: 1},
});
