import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import type {UploadedMedia} from '../../api/generated';
import {useServices} from '../../services/ServicesProvider';
import {colors, radii, spacing} from '../../theme';
import {RemoteImage} from '../artwork/RemoteImage';
import {AppText} from '../basics/AppText';
import {Card} from '../basics/Card';
import {Icon} from '../basics/Icon';
import {Button} from '../controls/Button';
import {RoundButton} from '../controls/RoundButton';
import {Field} from '../forms/Field';
import {UploadProgress} from './UploadProgress';
import {useFileUpload} from './useFileUpload';

const KINDS = {
  flyer: {noun: 'flyer', shape: {height: 90, borderRadius: radii.thumbnail}},
  photo: {noun: 'photo', shape: {height: 72, borderRadius: radii.full}},
  logo: {noun: 'logo', shape: {height: 72, borderRadius: 20}},
  evidence: {noun: 'image', shape: {height: 72, borderRadius: radii.tile}},
};

type ImageUploadFieldProps = {
  label: string;
  kind: keyof typeof KINDS;
  /**
   * Identifies the form, such as `brand/${brandId}`. While
   * `useFileUpload(kind, name).file` is set, `value` lacks the chosen image.
   */
  name: string;
  value: UploadedMedia | null;
  onChange: (value: UploadedMedia | null) => void;
  hint?: string;
  error?: string;
};

/** Picks an image and uploads it at once. A failed upload keeps its file. */
export function ImageUploadField({
  label,
  kind,
  name,
  value,
  onChange,
  hint,
  error,
}: ImageUploadFieldProps) {
  const {mediaPicker} = useServices();
  const upload = useFileUpload(kind, name);
  const {noun, shape} = KINDS[kind];

  // The form can change while the upload runs, which makes `onChange` stale.
  const onChangeRef = useRef(onChange);
  useEffect(() => {
    onChangeRef.current = onChange;
  }, [onChange]);

  const sendImage = () =>
    upload.submitFile(media => onChangeRef.current(media));

  async function chooseImage() {
    if (await upload.selectFile(() => mediaPicker.pickImage())) {
      await sendImage();
    }
  }

  function renderControls() {
    if (upload.isBusy) {
      return <UploadProgress upload={upload} />;
    }
    if (upload.file) {
      return (
        <>
          <AppText variant="caption" color="warningText">
            Not uploaded yet. It’s kept on this phone.
          </AppText>
          <View style={styles.buttons}>
            <Button
              label="Retry"
              accessibilityLabel={`Retry ${noun} upload`}
              variant="tinted"
              size="small"
              onPress={sendImage}
            />
            <Button
              label="Discard"
              accessibilityLabel={`Discard ${noun}`}
              variant="neutral"
              size="small"
              onPress={upload.discardFile}
            />
          </View>
        </>
      );
    }
    return (
      <>
        <AppText variant="caption" color="textSecondary">
          {value && !value.url ? 'Image attached' : 'An image of up to 10 MB'}
        </AppText>
        <View style={styles.buttons}>
          <Button
            label={value ? 'Replace' : `Choose ${noun}`}
            accessibilityLabel={`${value ? 'Replace' : 'Choose'} ${noun}`}
            variant={value ? 'neutral' : 'tinted'}
            size="small"
            onPress={chooseImage}
          />
          {value && (
            <RoundButton
              icon="trash-can-outline"
              accessibilityLabel={`Remove ${noun}`}
              variant="danger"
              size={36}
              iconSize={19}
              onPress={() => onChange(null)}
            />
          )}
        </View>
      </>
    );
  }

  return (
    <Field label={label} hint={hint} error={upload.errorMessage ?? error}>
      <Card style={styles.card}>
        <View style={[styles.preview, shape]}>
          <RemoteImage
            url={upload.file?.uri ?? value?.url}
            fallback={
              <Icon
                name={value ? 'image-check-outline' : 'image-plus-outline'}
                size={28}
                color={value ? 'successText' : 'textSecondary'}
              />
            }
          />
        </View>
        <View style={styles.controls}>{renderControls()}</View>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.flyerGap,
    padding: spacing.md,
  },
  preview: {
    width: 72,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  controls: {flex: 1, gap: spacing.sm},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
