import {useIsFocused, useNavigation} from '@react-navigation/native';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import {Banner, Card} from '../../components';
import {UploadProgress} from '../../components/uploads/UploadProgress';
import {useFileUpload} from '../../components/uploads/useFileUpload';
import {spacing} from '../../theme';

const KINDS = {
  clip: {
    formRouteName: 'PostClip',
    pendingTitle: 'A clip isn’t posted yet',
    rejectedTitle: 'Your clip wasn’t posted',
  },
  track: {
    formRouteName: 'AddTrack',
    pendingTitle: 'A track isn’t added yet',
    rejectedTitle: 'Your track wasn’t added',
  },
} as const;

type UnsentFileBannerProps = {
  kind: keyof typeof KINDS;
  djId: string;
  style?: StyleProp<ViewStyle>;
};

/** The state of an upload whose form is closed. Renders nothing without one. */
export function UnsentFileBanner({kind, djId, style}: UnsentFileBannerProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const upload = useFileUpload(kind, djId);
  const {formRouteName, pendingTitle, rejectedTitle} = KINDS[kind];
  const openForm = () => navigation.navigate(formRouteName, {djId});

  if (upload.isBusy) {
    return (
      <Card style={[styles.progress, style]}>
        <UploadProgress upload={upload} />
      </Card>
    );
  }
  if (upload.file) {
    return (
      <Banner
        tone="warning"
        icon="cloud-upload-outline"
        title={pendingTitle}
        message="It’s kept on this phone."
        action={{label: 'Resume', onPress: openForm}}
        style={style}
      />
    );
  }
  // Under the open form, this would announce the form's error a second time.
  if (upload.fileError && isFocused) {
    return (
      <Banner
        tone="danger"
        title={rejectedTitle}
        message={upload.fileError}
        action={{label: 'Open', onPress: openForm}}
        style={style}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  progress: {padding: spacing.flyerGap},
});
