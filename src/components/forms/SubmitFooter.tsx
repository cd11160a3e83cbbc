import {Keyboard} from 'react-native';
import {useKeyboardHeight} from '../../utils';
import {Button} from '../controls/Button';
import {Banner} from '../feedback/Banner';
import {StickyFooter} from '../layout/StickyFooter';

type SubmitFooterProps = {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
  isDisabled?: boolean;
  errorTitle?: string;
  errorMessage?: string | null;
};

/** A form's main button. After a failure it reads Retry, under the reason. */
export function SubmitFooter({
  label,
  errorTitle = 'Not saved yet',
  errorMessage,
  onPress,
  ...buttonProps
}: SubmitFooterProps) {
  // On a small phone, the keyboard and the banner together would cover the form.
  const isKeyboardOpen = useKeyboardHeight() > 0;

  function submitForm() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <StickyFooter>
      {errorMessage && !isKeyboardOpen ? (
        <Banner tone="danger" title={errorTitle} message={errorMessage} />
      ) : null}
      <Button
        {...buttonProps}
        label={errorMessage ? 'Retry' : label}
        onPress={submitForm}
      />
    </StickyFooter>
  );
}
