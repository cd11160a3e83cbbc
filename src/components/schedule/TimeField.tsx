import {parseTimeInput} from '../../utils/wallClock';
import {TextField, type TextFieldProps} from '../forms/TextField';

type TimeFieldProps = Omit<TextFieldProps, 'onChange' | 'onChangeText'> & {
  value: string;
  onChange: (value: string) => void;
};

/** A 24-hour time typed on the number pad: "2330" becomes "23:30" on blur. */
export function TimeField({value, onChange, ...fieldProps}: TimeFieldProps) {
  function formatValue() {
    const time = parseTimeInput(value);
    if (time !== null && time !== value) {
      onChange(time);
    }
  }

  return (
    <TextField
      icon="clock-outline"
      inputMode="numeric"
      maxLength={5}
      placeholder="--:--"
      selectTextOnFocus
      {...fieldProps}
      value={value}
      onChangeText={onChange}
      onBlur={formatValue}
    />
  );
}
