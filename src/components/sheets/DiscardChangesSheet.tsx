import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {ConfirmSheet} from './ConfirmSheet';

type DiscardChangesSheetProps = {
  hasUnsavedChanges: boolean;
  /** Called when the user confirms, before the screen closes. */
  onDiscard?: () => void;
};

/** Intercepts the back button, the back gesture and Android's back. */
export function DiscardChangesSheet({
  hasUnsavedChanges,
  onDiscard,
}: DiscardChangesSheetProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setBlockedAction(data.action),
  );

  function discardChanges() {
    setBlockedAction(undefined);
    if (blockedAction) {
      onDiscard?.();
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== undefined}
      title="Discard changes?"
      message="What you’ve entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
