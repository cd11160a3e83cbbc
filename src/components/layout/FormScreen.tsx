import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {DiscardChangesSheet} from '../sheets/DiscardChangesSheet';
import {ScrollScreen, type ScrollScreenProps} from './ScrollScreen';

type FormScreenProps = Omit<ScrollScreenProps, 'contentStyle'> & {
  /** While true, leaving the screen asks for confirmation. */
  hasUnsavedChanges?: boolean;
  /** Called when the user confirms leaving without saving. */
  onDiscard?: () => void;
};

/** A `ScrollScreen` with even spacing between its fields. */
export function FormScreen({
  hasUnsavedChanges = false,
  onDiscard,
  ...screenProps
}: FormScreenProps) {
  return (
    <>
      <ScrollScreen {...screenProps} contentStyle={styles.fields} />
      <DiscardChangesSheet
        hasUnsavedChanges={hasUnsavedChanges}
        onDiscard={onDiscard}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.lg, paddingTop: spacing.sm},
});
