import {StackActions, useNavigation, useRoute} from '@react-navigation/native';
import isMatch from 'lodash/isMatch';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {formatPlaybackTime, useStore} from '../../utils';
import {Avatar} from '../artwork/Avatar';
import {AppText} from '../basics/AppText';
import {Touchable} from '../basics/Touchable';
import {ProgressBar} from '../feedback/ProgressBar';
import {useIsNarrowLayout} from '../layout/useIsNarrowLayout';
import {progressStore, type PlaybackStatus, type QueueEntry} from './playback';

type NowPlayingProps = {entry: QueueEntry; status: PlaybackStatus};

/** The artwork, title and position of `entry`. It opens the DJ's profile. */
export function NowPlaying({entry: {dj, audio}, status}: NowPlayingProps) {
  const navigation = useNavigation();
  const isOnProfile = isMatch(useRoute(), {
    name: 'DjProfile',
    params: {djId: dj.id},
  });
  // In a narrow layout, the position would leave no room for the DJ's name.
  const hasPosition = !useIsNarrowLayout();
  const title = audio?.title ?? 'Previews';

  return (
    <Touchable
      accessibilityLabel={`${title} by ${dj.name}${status === 'failed' ? ', couldn’t load' : ''}`}
      disabled={isOnProfile}
      onPress={() =>
        navigation.dispatch(StackActions.push('DjProfile', {djId: dj.id}))
      }
      style={styles.summary}>
      <Avatar
        id={dj.id}
        name={dj.name}
        url={dj.photoThumbUrl}
        size={40}
        shape="rounded"
      />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1}>
          {title}
        </AppText>
        {status === 'failed' ? (
          <AppText role="alert" variant="caption" color="dangerText">
            Couldn’t load
          </AppText>
        ) : (
          <View style={styles.details}>
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.name}>
              {dj.name}
            </AppText>
            {hasPosition && (
              <PlaybackPosition isPlaying={status === 'playing'} />
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
}

function PlaybackPosition({isPlaying}: {isPlaying: boolean}) {
  const progress = useStore(progressStore);
  const position = progress
    ? `${formatPlaybackTime(progress.positionSeconds)} / ${formatPlaybackTime(progress.durationSeconds)}`
    : isPlaying && 'Loading…';
  return position ? (
    <AppText variant="caption" color="textSecondary" isTabular>
      {`\u00a0· ${position}`}
    </AppText>
  ) : null;
}

export function PlaybackProgressBar() {
  const progress = useStore(progressStore);
  return (
    <ProgressBar
      accessibilityLabel="Playback position"
      progress={
        progress?.durationSeconds
          ? progress.positionSeconds / progress.durationSeconds
          : 0
      }
      height={2}
      color="accentText"
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.buttonGap,
    paddingVertical: 7,
    paddingLeft: spacing.sm,
  },
  text: {flex: 1, overflow: 'hidden'},
  details: {flexDirection: 'row'},
  name: {flexShrink: 1},
});
