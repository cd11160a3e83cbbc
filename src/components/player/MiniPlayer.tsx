import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, sizes, spacing} from '../../theme';
import {useKeyboardHeight, useStore} from '../../utils';
import {RoundButton, type RoundButtonProps} from '../controls/RoundButton';
import {NowPlaying, PlaybackProgressBar} from './NowPlaying';
import {
  closePlayer,
  playbackStore,
  playNext,
  seekForward,
  togglePlayback,
} from './playback';
import {SpringIn} from './SpringIn';

const SEEK_STEP_SECONDS = 30;

const TOGGLE_BUTTONS = {
  playing: {icon: 'pause', accessibilityLabel: 'Pause'},
  paused: {icon: 'play', accessibilityLabel: 'Resume'},
  failed: {icon: 'refresh', accessibilityLabel: 'Try playing again'},
} as const;

/** Sits below a screen's content. Hidden while the keyboard is open. */
export function MiniPlayer({isAboveFooter}: {isAboveFooter: boolean}) {
  const {queue, status} = useStore(playbackStore);
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const [entry] = queue;
  if (!entry || isKeyboardOpen) {
    return null;
  }
  const bottomInset = isAboveFooter || hasTabBar ? 0 : insets.bottom;

  return (
    <SpringIn>
      <View
        testID="mini-player"
        style={[
          styles.player,
          {marginBottom: Math.max(bottomInset, spacing.sm)},
        ]}>
        <View style={styles.row}>
          <NowPlaying entry={entry} status={status} />
          <PlayerButton {...TOGGLE_BUTTONS[status]} onPress={togglePlayback} />
          {entry.audio?.kind === 'mix' ? (
            <PlayerButton
              icon="fast-forward-30"
              accessibilityLabel={`Forward ${SEEK_STEP_SECONDS} seconds`}
              isDisabled={status === 'failed'}
              onPress={() => seekForward(SEEK_STEP_SECONDS)}
            />
          ) : (
            <PlayerButton
              icon="skip-next"
              accessibilityLabel="Next track"
              isDisabled={queue.length === 1}
              onPress={playNext}
            />
          )}
          <PlayerButton
            icon="close"
            iconSize={21}
            iconColor="textSecondary"
            accessibilityLabel="Close player"
            onPress={closePlayer}
          />
        </View>
        <PlaybackProgressBar />
      </View>
    </SpringIn>
  );
}

function PlayerButton(props: RoundButtonProps) {
  return (
    <RoundButton
      variant="plain"
      size={sizes.touchTarget}
      iconSize={27}
      iconColor="textPrimary"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  player: {
    marginTop: spacing.xs,
    marginHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  row: {flexDirection: 'row', alignItems: 'center'},
});
