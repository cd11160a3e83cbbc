import times from 'lodash/times';
import {StyleSheet, View} from 'react-native';

import {useFollowedDjs} from '../../../api/following';
import type {DjSummary} from '../../../api/generated';
import {useLibrary} from '../../../api/library';
import {AppText, Avatar} from '../../../components';
import {useIosAnnouncement} from '../../../components/feedback/useIosAnnouncement';
import {colors, radii, spacing} from '../../../theme';

export const TARGET_FOLLOW_COUNT = 5;

const AVATAR_SIZE = 28;
/** Indexed by the number of follows. */
const HINTS = [
  'Five to go',
  'Four to go',
  'Three to go',
  'Two to go',
  'One to go',
];

/** `suggestedDjs` supplies the photos of DJs that were followed just now. */
export function FollowProgress({suggestedDjs}: {suggestedDjs: DjSummary[]}) {
  const {followedDjIds} = useLibrary();
  const knownDjs = [...suggestedDjs, ...useFollowedDjs().items];
  const followCount = followedDjIds.length;
  const label = `Following ${followCount} of ${TARGET_FOLLOW_COUNT} DJs`;
  useIosAnnouncement(label);
  return (
    <View
      accessible
      accessibilityLabel={label}
      aria-live="polite"
      style={styles.progress}>
      {times(TARGET_FOLLOW_COUNT, index => {
        const djId = followedDjIds[index];
        const dj = knownDjs.find(({id}) => id === djId);
        return djId ? (
          <Avatar
            key={index}
            id={djId}
            name={dj?.name ?? ''}
            url={dj?.photoThumbUrl}
            size={AVATAR_SIZE}
          />
        ) : (
          <View key={index} style={styles.emptyAvatar} />
        );
      })}
      <AppText
        variant="caption"
        color="textSecondary"
        align="right"
        numberOfLines={1}
        style={styles.hint}>
        {HINTS[followCount] ?? 'All set'}
      </AppText>
      <AppText variant="title" isTabular>
        {followCount}
        <AppText variant="title" color="textSecondary">
          {`/${TARGET_FOLLOW_COUNT}`}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 30,
  },
  emptyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
    borderRadius: radii.full,
  },
  hint: {flex: 1, marginRight: spacing.xs},
});
