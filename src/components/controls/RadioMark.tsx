import {Icon} from '../basics/Icon';

/** Only draws the state. The enclosing row or card is the control. */
export function RadioMark({isSelected}: {isSelected: boolean}) {
  return (
    <Icon
      name={isSelected ? 'check-circle' : 'circle-outline'}
      size={24}
      color={isSelected ? 'accentText' : 'textMuted'}
    />
  );
}
