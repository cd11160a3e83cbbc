import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import {AppText} from '../basics/AppText';
import {TextButton} from '../controls/TextButton';
import {ProgressBar} from '../feedback/ProgressBar';
import type {FileUpload} from './useFileUpload';

/** The phase and progress of a running upload, with its Cancel button. */
export function UploadProgress({upload}: {upload: FileUpload}) {
  const {phase, progress} = upload;
  const percent = Math.round(progress * 100);
  const labels = {
    idle: 'Waiting',
    preparing: 'Preparing…',
    compressing: `Compressing ${percent}%`,
    uploading: `Uploading ${percent}%`,
    finishing: 'Finishing…',
  };
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant="label" isTabular style={styles.label}>
          {labels[phase]}
        </AppText>
        <TextButton
          label="Cancel"
          accessibilityLabel="Cancel upload"
          isDisabled={phase === 'finishing'}
          onPress={upload.cancelTransfer}
        />
      </View>
      <ProgressBar progress={progress} accessibilityLabel="Upload progress" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.buttonGap},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
});
