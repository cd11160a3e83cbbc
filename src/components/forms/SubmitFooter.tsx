import {Button} from '../controls/Button';
import {Banner} from '../feedback/Banner';
import {StickyFooter} from '../layout/StickyFooter';

type SubmitFooterProps = {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
  isDisabled?: boolean;
  errorMessage?: string | null;
};

/** A form's main button. After a failure it reads Retry, under the reason. */
export function SubmitFooter({
  label,
  errorMessage,
  onPress,
  ...buttonProps
}: SubmitFooterProps) {
  return (
    <StickyFooter>
      {errorMessage ? (
        <Banner tone="danger" title="Not saved yet" message={errorMessage} />
      ) : null}
      <Button
        {...buttonProps}
        label={errorMessage ? 'Retry' : label}
        onPress={() => onPress()}
      />
    </StickyFooter>
  );
}
