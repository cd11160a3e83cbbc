import type {ReactNode} from 'react';
import {
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from '../basics/AppText';
import {Divider} from '../basics/Divider';
import {TextButton} from '../controls/TextButton';

type SectionHeaderProps = {
  title: string;
  variant?: 'overline' | 'title';
  /** Orange text before the title, such as "Tonight". */
  highlight?: string;
  /** Plain text at the end, such as a time. */
  detail?: string;
  action?: {label: string; onPress: () => void};
  style?: StyleProp<ViewStyle>;
};

/** Keeps the case of "DJs", which the overline would render as "DJS". */
function renderOverlineTitle(title: string): ReactNode {
  return title.split(/(DJs)/).map((part, index) =>
    part === 'DJs' ? (
      <Text key={index} style={styles.originalCase}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

export function SectionHeader({
  title,
  variant = 'overline',
  highlight,
  detail,
  action,
  style,
}: SectionHeaderProps) {
  const isOverline = variant === 'overline';
  return (
    <View style={[styles.header, style]}>
      <AppText
        role="heading"
        variant={variant}
        color={isOverline ? 'textSecondary' : 'textPrimary'}
        style={isOverline ? styles.overline : styles.filler}>
        {highlight ? (
          <AppText variant={variant} color="secondaryAccentText">
            {highlight}
          </AppText>
        ) : null}
        {highlight ? ' · ' : null}
        {isOverline ? renderOverlineTitle(title) : title}
      </AppText>
      {isOverline && <Divider style={styles.filler} />}
      {detail ? (
        <AppText variant="micro" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
      {action && (
        <TextButton {...action} size={isOverline ? 'small' : 'medium'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  overline: {flexShrink: 1},
  originalCase: {textTransform: 'none'},
  filler: {flex: 1},
});
