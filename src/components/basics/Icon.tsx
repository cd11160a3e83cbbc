import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentProps} from 'react';
import {colors, type ColorName} from '../../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

type IconProps = {name: IconName; size?: number; color?: ColorName};

/** Hidden from screen readers: the enclosing control has the label. */
export function Icon({name, size = 21, color = 'textPrimary'}: IconProps) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
