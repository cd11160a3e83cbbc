import {StyleSheet} from 'react-native';
import {RoundButton} from '../controls/RoundButton';
import {InputBox, type InputBoxProps} from './InputBox';

type SearchFieldProps = InputBoxProps & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the default accessibility label. */
  placeholder: string;
};

export function SearchField({style, ...inputProps}: SearchFieldProps) {
  return (
    <InputBox
      accessibilityLabel={inputProps.placeholder}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        inputProps.value !== '' && (
          <RoundButton
            icon="close-circle"
            accessibilityLabel="Clear search"
            variant="plain"
            size={24}
            iconSize={19}
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
      {...inputProps}
      style={[styles.box, style]}
    />
  );
}

const styles = StyleSheet.create({
  box: {minHeight: 48},
});
