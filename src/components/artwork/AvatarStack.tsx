import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';
import {AppText} from '../basics/AppText';
import {Avatar, type AvatarProps} from './Avatar';

const RING_WIDTH = 2;

type AvatarStackProps = {
  avatars: Pick<AvatarProps, 'id' | 'name' | 'url'>[];
  size?: number;
  maxCount?: number;
  /** Appends the number of avatars beyond `maxCount`, as "+2". */
  hasOverflowCount?: boolean;
};

export function AvatarStack({
  avatars,
  size = 30,
  maxCount = 3,
  hasOverflowCount = false,
}: AvatarStackProps) {
  const overflowCount = avatars.length - maxCount;
  return (
    <View aria-hidden style={styles.stack}>
      {avatars.slice(0, maxCount).map((avatar, index) => (
        <View
          key={avatar.id}
          style={[styles.ring, index > 0 && {marginLeft: -size * 0.33}]}>
          {/* The next avatar would cover a second initial. */}
          <Avatar
            {...avatar}
            size={size - 2 * RING_WIDTH}
            maxInitialCount={avatars.length > 1 ? 1 : 2}
          />
        </View>
      ))}
      {hasOverflowCount && overflowCount > 0 && (
        <AppText variant="micro" color="textSecondary" style={styles.count}>
          {`+${overflowCount}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {flexDirection: 'row', alignItems: 'center'},
  ring: {
    padding: RING_WIDTH,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  count: {marginLeft: 6},
});
