import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {sizes, spacing} from '../../theme';
import {AppText} from '../basics/AppText';
import {RoundButton} from '../controls/RoundButton';

/** Above this scale, a trailing label would overlap a centered title. */
const MAX_CENTERED_TITLE_FONT_SCALE = 1.2;

type StackHeaderProps = {
  title?: string;
  /** Fills the space between the buttons, in place of `title`. */
  center?: ReactNode;
  trailing?: ReactNode;
  backIcon?: 'back' | 'close' | 'none';
  /** Replaces `navigation.goBack()`. */
  onBack?: () => void;
  isOverArtwork?: boolean;
};

export function StackHeader({
  title,
  center,
  trailing,
  backIcon = 'back',
  onBack,
  isOverArtwork = false,
}: StackHeaderProps) {
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  const isTitleWide =
    Boolean(title) && fontScale > MAX_CENTERED_TITLE_FONT_SCALE;
  const isBalanced = !center && !isTitleWide;
  const sideStyle = [styles.side, isBalanced && styles.balancedSide];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        {backIcon !== 'none' && (
          <RoundButton
            icon={backIcon === 'close' ? 'close' : 'chevron-left'}
            iconSize={backIcon === 'close' ? 21 : 24}
            accessibilityLabel={backIcon === 'close' ? 'Close' : 'Back'}
            variant={isOverArtwork ? 'overlay' : 'surface'}
            onPress={() => (onBack ? onBack() : navigation.goBack())}
          />
        )}
      </View>
      {center ? <View style={styles.center}>{center}</View> : null}
      {title ? (
        <AppText
          role="heading"
          variant="headerTitle"
          numberOfLines={1}
          style={[
            styles.title,
            isTitleWide && styles.wideTitle,
            Boolean(trailing) && !isTitleWide && styles.narrowTitle,
          ]}>
          {title}
        </AppText>
      ) : null}
      {center && !trailing ? null : (
        <View style={[sideStyle, styles.trailing]}>{trailing}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.stackHeader,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  // Equal sides center the title.
  balancedSide: {flexGrow: 1, flexBasis: 0, minWidth: sizes.roundButton},
  trailing: {justifyContent: 'flex-end'},
  center: {flex: 1, pointerEvents: 'box-none'},
  title: {flexShrink: 1},
  narrowTitle: {maxWidth: '50%'},
  wideTitle: {flex: 1},
});
