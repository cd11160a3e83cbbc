import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from '../basics/AppText';

type ScreenTitleProps = {
  title: string;
  overline?: string;
  subtitle?: string;
  style?: StyleProp<ViewStyle>;
};

/** The large title at the top of a stack screen's content. */
export function ScreenTitle({
  title,
  overline,
  subtitle,
  style,
}: ScreenTitleProps) {
  return (
    <View style={[styles.block, style]}>
      {overline ? <AppText variant="overlineLarge">{overline}</AppText> : null}
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {subtitle ? (
        <AppText color="textSecondary" style={styles.subtitle}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {gap: 2, paddingTop: spacing.sm},
  subtitle: {marginTop: 6},
});
