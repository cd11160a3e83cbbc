import {Switch} from '../controls/Switch';
import {ListRow, type ListRowProps} from './ListRow';

type SwitchRowProps = Pick<
  ListRowProps,
  'icon' | 'subtitle' | 'isDisabled' | 'isFlush'
> & {
  title: string;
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
      accessory={<Switch isOn={value} />}
      onPress={() => onValueChange(!value)}
    />
  );
}
