import {StyleSheet, View} from 'react-native';

import type {Me} from '../../../api/generated';
import {useLibrary} from '../../../api/library';
import {AppText, Avatar} from '../../../components';
import {spacing} from '../../../theme';
import {formatCount} from '../../../utils';

/** Longer names use the smaller title, so that they wrap between words. */
const MAX_DISPLAY_TITLE_LENGTH = 14;

export function ProfileSummary({me}: {me: Me}) {
  const {followedDjIds, followedBrandIds, isLoaded} = useLibrary();
  const followedCounts = [
    followedDjIds.length > 0 && formatCount(followedDjIds.length, 'DJ'),
    followedBrandIds.length > 0 &&
      formatCount(followedBrandIds.length, 'brand'),
  ]
    .filter(Boolean)
    .join(' and ');
  const isNameLong = me.displayName.length > MAX_DISPLAY_TITLE_LENGTH;

  return (
    <View style={styles.summary}>
      <Avatar id={me.id} name={me.displayName} size={72} />
      <View style={styles.text}>
        <AppText role="heading" variant={isNameLong ? 'title' : 'display'}>
          {me.displayName}
        </AppText>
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
