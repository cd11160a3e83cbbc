import {Field, type FieldProps} from './Field';
import {InputBox, type InputBoxProps} from './InputBox';

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'hasError'>;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      style={style}>
      <InputBox
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}
