import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {formatFileSize} from '../../../api/media';
import {AppText, Button, Card, Video} from '../../../components';
import type {LocalFile} from '../../../services/files';
import {colors, radii, spacing} from '../../../theme';
import {formatPlaybackTime, joinDetails} from '../../../utils';

type ChosenVideoProps = {
  file: LocalFile;
  durationSeconds: number;
  isUploading: boolean;
  onReplace: () => void;
};

export function ChosenVideo({
  file,
  durationSeconds,
  isUploading,
  onReplace,
}: ChosenVideoProps) {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  return (
    <Card style={styles.card}>
      <View style={styles.frame}>
        <Video
          uri={file.uri}
          isMuted
          isRepeating
          isPaused={isUploading || isMotionReduced || !isFocused}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.details}>
        <AppText variant="heading" numberOfLines={2}>
          {file.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {joinDetails(
            formatPlaybackTime(durationSeconds),
            formatFileSize(file.sizeBytes),
          )}
        </AppText>
        <AppText variant="caption" color="textMuted">
          Location data is removed.
        </AppText>
        <Button
          label="Replace"
          accessibilityLabel="Replace video"
          variant="neutral"
          size="small"
          isDisabled={isUploading}
          onPress={onReplace}
          style={styles.replaceButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.flyerGap, padding: spacing.md},
  frame: {
    width: '38%',
    aspectRatio: 9 / 16,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  details: {flex: 1, justifyContent: 'center', gap: spacing.xs},
  replaceButton: {alignSelf: 'flex-start', marginTop: spacing.sm},
});
