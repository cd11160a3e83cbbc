import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Banner, Card} from '../../../components';
import {UploadProgress} from '../../../components/uploads/UploadProgress';
import {useFileUpload} from '../../../components/uploads/useFileUpload';
import {spacing} from '../../../theme';

/** The clip that is being uploaded or waits for a retry; otherwise nothing. */
export function UnsentClipCard({djId}: {djId: string}) {
  const navigation = useNavigation();
  const upload = useFileUpload('clip', djId);

  if (upload.isBusy) {
    return (
      <Card style={[styles.card, styles.progress]}>
        <UploadProgress upload={upload} />
      </Card>
    );
  }
  return (
    upload.file && (
      <Banner
        tone="warning"
        icon="cloud-upload-outline"
        title="A clip isn’t posted yet"
        message="It’s kept on this phone."
        action={{
          label: 'Resume',
          onPress: () => navigation.navigate('PostClip', {djId}),
        }}
        style={styles.card}
      />
    )
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: spacing.md},
  progress: {padding: spacing.flyerGap},
});
