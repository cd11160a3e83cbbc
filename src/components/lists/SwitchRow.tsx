import {Switch} from '../controls/Switch';
import {ListRow, type ListRowProps} from './ListRow';

type SwitchRowProps = Pick<ListRowProps, 'icon' | 'isDisabled'> & {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
};

export function SwitchRow({value, onValueChange, ...rowProps}: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      accessory={<Switch isOn={value} />}
      onPress={() => onValueChange(!value)}
    />
  );
}
