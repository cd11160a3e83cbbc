import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useMe} from '../../api/me';
import {useUnreadNotificationCount} from '../../api/notifications';
import {colors, getHitSlop, radii, sizes, spacing} from '../../theme';
import {Avatar} from '../artwork/Avatar';
import {AppText} from '../basics/AppText';
import {Touchable} from '../basics/Touchable';
import {RoundButton} from '../controls/RoundButton';

type TabHeaderProps = {
  /** A string is styled as the title; any other node is rendered as it is. */
  title: ReactNode;
  /** A string, or a control such as `CitySwitch`. */
  overline?: ReactNode;
  isOverArtwork?: boolean;
};

export function TabHeader({title, overline, isOverArtwork}: TabHeaderProps) {
  const navigation = useNavigation();
  const {data: me} = useMe();
  const unreadCount = useUnreadNotificationCount();

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {typeof overline === 'string' ? (
          <AppText variant="overlineLarge" color="textSecondary">
            {overline}
          </AppText>
        ) : (
          overline
        )}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <AppText role="heading" variant="display">
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
      </View>
      <RoundButton
        icon="bell-outline"
        accessibilityLabel={
          unreadCount > 0
            ? `Notifications, ${unreadCount} unread`
            : 'Notifications'
        }
        variant={isOverArtwork ? 'overlay' : 'surface'}
        onPress={() => navigation.navigate('Notifications')}>
        {unreadCount > 0 && <View style={styles.unreadDot} />}
      </RoundButton>
      <Touchable
        accessibilityLabel="Profile"
        hitSlop={getHitSlop(sizes.roundButton)}
        onPress={() => navigation.navigate('Profile')}>
        <Avatar
          id={me?.id ?? ''}
          name={me?.displayName ?? ''}
          size={sizes.roundButton}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    minHeight: sizes.tabHeader,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  titles: {flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none'},
  title: {
    justifyContent: 'center',
    minHeight: sizes.roundButton,
    pointerEvents: 'none',
  },
  unreadDot: {
    position: 'absolute',
    top: 7,
    right: 8,
    width: 11,
    height: 11,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.secondaryAccentText,
  },
});
