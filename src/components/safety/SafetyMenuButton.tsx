import {useState} from 'react';
import type {ButtonVariant} from '../controls/Button';
import {RoundButton} from '../controls/RoundButton';
import {ActionSheet} from '../sheets/ActionSheet';
import {useSafetyMenu, type SafetyMenuOptions} from './useSafetyMenu';

type SafetyMenuButtonProps = SafetyMenuOptions & {variant?: ButtonVariant};

/** A "More options" button whose menu reports content or blocks its owner. */
export function SafetyMenuButton({
  variant = 'overlay',
  ...options
}: SafetyMenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const {actions, sheets} = useSafetyMenu(options);
  return (
    <>
      <RoundButton
        icon="dots-horizontal"
        accessibilityLabel="More options"
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={options.name}
        actions={actions}
      />
      {sheets}
    </>
  );
}
