import times from 'lodash/times';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import type {ClipStatus, OwnClip} from '../../../api/generated';
import {
  AppText,
  ClipTile,
  Icon,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import {colors, radii, spacing, type ColorName} from '../../../theme';

export const CLIP_COLUMN_COUNT = 3;
/** Larger text would not fit the width of a tile. */
const MAX_TILE_FONT_SCALE = 1.3;

const STATUS_LABELS: Record<ClipStatus, {text: string; color: ColorName}> = {
  processing: {text: 'Live soon', color: 'warningText'},
  live: {text: 'Live', color: 'successText'},
  failed: {text: 'Failed', color: 'dangerText'},
  removed: {text: 'Removed', color: 'dangerText'},
};

export function getClipTitle(clip: OwnClip): string {
  return clip.eventTitle || clip.caption || 'Clip';
}

function useTileWidth(): number {
  const rowWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const gapWidth = (CLIP_COLUMN_COUNT - 1) * spacing.buttonGap;
  return (rowWidth - gapWidth) / CLIP_COLUMN_COUNT;
}

type OwnClipRowProps = {clips: OwnClip[]; onPress: (clip: OwnClip) => void};

/** One row of the grid of a DJ's own clips. */
export function OwnClipRow({clips, onPress}: OwnClipRowProps) {
  const width = useTileWidth();
  return (
    <View style={styles.row}>
      {clips.map(clip => {
        const title = getClipTitle(clip);
        const {text, color} = STATUS_LABELS[clip.status];
        return (
          <View key={clip.id} testID="own-clip" style={{width}}>
            <ClipTile
              id={clip.id}
              url={clip.thumbUrl}
              width={width}
              durationSec={clip.durationSec}
              accessibilityLabel={`${title}, ${clip.status}`}
              onPress={() => onPress(clip)}>
              {renderOverlay(clip.status)}
            </ClipTile>
            <AppText
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
              style={styles.title}>
              {title}
            </AppText>
            <AppText
              variant="micro"
              color={color}
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
              {text}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

function renderOverlay(status: ClipStatus) {
  switch (status) {
    case 'live':
      return null;
    case 'processing':
      return (
        <>
          <ActivityIndicator size="large" color={colors.textPrimary} />
          <AppText variant="micro" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
            Processing
          </AppText>
        </>
      );
    case 'failed':
      return (
        <>
          <Icon name="alert-circle-outline" size={28} color="dangerText" />
          <AppText variant="micro" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
            See why
          </AppText>
        </>
      );
    case 'removed':
      return <Icon name="eye-off-outline" size={28} />;
  }
}

export function OwnClipRowSkeleton() {
  const width = useTileWidth();
  return (
    <SkeletonGroup style={styles.row}>
      {times(CLIP_COLUMN_COUNT, index => (
        <View key={index} style={styles.skeletonTile}>
          <Skeleton width={width} height={width / 0.75} radius={radii.tile} />
          <Skeleton width="70%" height={12} />
          <Skeleton width="35%" height={12} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.buttonGap},
  title: {marginTop: 6},
  skeletonTile: {gap: 6},
});
