import {StyleSheet, useWindowDimensions} from 'react-native';
import {spacing} from '../../theme';
import {AppText, type AppTextProps} from '../basics/AppText';
import {chooseNameVariant, type NameVariant} from './nameVariant';

type ProfileNameProps = Pick<AppTextProps, 'align'> & {
  name: string;
  /** The variant of a short name. */
  variant?: NameVariant;
  /** The width of whatever shares the name's row, gaps included. */
  reservedWidth?: number;
};

/** The heading of a page about a person, brand or venue. */
export function ProfileName({
  name,
  variant = 'display',
  reservedWidth = 0,
  align,
}: ProfileNameProps) {
  const {width, fontScale} = useWindowDimensions();
  const lineWidth = width - 2 * spacing.gutter - reservedWidth;
  return (
    <AppText
      role="heading"
      variant={chooseNameVariant(name, variant, lineWidth / fontScale)}
      align={align}
      style={styles.name}>
      {name}
    </AppText>
  );
}

const styles = StyleSheet.create({name: {flexShrink: 1}});
