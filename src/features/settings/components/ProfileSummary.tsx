import {StyleSheet, View} from 'react-native';

import type {Me} from '../../../api/generated';
import {useLibrary} from '../../../api/library';
import {AppText, Avatar} from '../../../components';
import {ProfileName} from '../../../components/profiles/ProfileName';
import {spacing} from '../../../theme';
import {formatCount} from '../../../utils';

const AVATAR_SIZE = 72;

export function ProfileSummary({me}: {me: Me}) {
  const {followedDjIds, followedBrandIds, isLoaded} = useLibrary();
  const followedCounts = [
    followedDjIds.length > 0 && formatCount(followedDjIds.length, 'DJ'),
    followedBrandIds.length > 0 &&
      formatCount(followedBrandIds.length, 'brand'),
  ]
    .filter(Boolean)
    .join(' and ');

  return (
    <View style={styles.summary}>
      <Avatar id={me.id} name={me.displayName} size={AVATAR_SIZE} />
      <View style={styles.text}>
        <ProfileName
          name={me.displayName}
          reservedWidth={AVATAR_SIZE + spacing.flyerGap}
        />
        {isLoaded && (
          <AppText variant="caption" color="textSecondary">
            {followedCounts
              ? `Following ${followedCounts}`
              : 'Not following anyone yet'}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.flyerGap,
    marginTop: spacing.sm,
  },
  text: {flex: 1, gap: spacing.xs},
});
