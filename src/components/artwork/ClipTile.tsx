import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, getScrimColor, radii, spacing} from '../../theme';
import {formatPlaybackTime} from '../../utils';
import {AppText} from '../basics/AppText';
import {Icon} from '../basics/Icon';
import {Touchable} from '../basics/Touchable';
import {FallbackGradient} from './FallbackGradient';
import {RemoteImage} from './RemoteImage';

type ClipTileProps = {
  id: string;
  url: string | null | undefined;
  durationSec?: number | null;
  accessibilityLabel: string;
  width?: number;
  onPress?: () => void;
  /** Centered over the dimmed poster, for a status such as "Processing". */
  children?: ReactNode;
};

export function ClipTile({
  id,
  url,
  durationSec,
  accessibilityLabel,
  width = 110,
  onPress,
  children,
}: ClipTileProps) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.tile, {width}]}>
      <RemoteImage url={url} fallback={<FallbackGradient id={id} />} />
      {children ? <View style={styles.status}>{children}</View> : null}
      {durationSec && !children ? (
        <View style={styles.duration}>
          <Icon name="play" size={14} />
          <AppText variant="micro" isTabular>
            {formatPlaybackTime(durationSec)}
          </AppText>
        </View>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 3 / 4,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  status: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: getScrimColor(0.6),
  },
  duration: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 3,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: getScrimColor(0.72),
  },
});
