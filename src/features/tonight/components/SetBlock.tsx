import {useNavigation} from '@react-navigation/native';
import clamp from 'lodash/clamp';
import {StyleSheet, View} from 'react-native';

import {
  AppText,
  AvatarStack,
  Equalizer,
  Icon,
  Touchable,
  useFontScale,
} from '../../../components';
import {colors, radii, spacing, type ColorName} from '../../../theme';
import {formatTimeRange} from '../../../utils';
import type {DjSet, SetStatus} from '../timetable';

const BORDER_WIDTH = 1;
const MIN_HEIGHT_FOR_FOOTER = 92;
/** The border, the padding and the line with the hours. */
const BASE_HEIGHT = 34;
const FOOTER_HEIGHT = 30;
const NAME_LINE_HEIGHT = 18;
const MAX_NAME_LINE_COUNT = 4;
export const NOW_LINE_HEIGHT = 1.5;

const STATUS_LABELS: Record<SetStatus, string> = {
  ended: 'Ended',
  playing: 'On now',
  next: 'Next',
  later: '',
};
const DETAIL_COLORS: Record<SetStatus, ColorName> = {
  ended: 'textMuted',
  playing: 'accentText',
  next: 'textSecondary',
  later: 'textSecondary',
};

type SetBlockProps = {
  set: DjSet;
  status: SetStatus;
  hasConflict: boolean;
  timeZone: string;
  top: number;
  height: number;
  /** The offset of the current time, measured like `top`. */
  nowOffset: number;
};

export function SetBlock(props: SetBlockProps) {
  const {set, status, hasConflict, timeZone, top, height, nowOffset} = props;
  const navigation = useNavigation();
  const unscaledHeight = height / useFontScale();
  const hours = formatTimeRange(set.startMs, set.endMs, timeZone);
  const detailColor = DETAIL_COLORS[status];
  const hasFooter = unscaledHeight >= MIN_HEIGHT_FOR_FOOTER;
  const nameHeight =
    unscaledHeight - BASE_HEIGHT - (hasFooter ? FOOTER_HEIGHT : 0);
  const nameLineCount = Math.floor(nameHeight / NAME_LINE_HEIGHT);
  const isPlaying = status === 'playing';
  // The text's background hides the line, which would look like a strikethrough.
  const textLineStyle = [styles.line, isPlaying && styles.mask];
  const isEnded = status === 'ended';
  const description = [
    set.name,
    hours,
    set.room,
    STATUS_LABELS[status],
    set.isFollowed && 'Following',
    hasConflict && 'Clash',
  ];

  return (
    <Touchable
      accessibilityLabel={description.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('DjProfile', {djId: set.slots[0].djId})
      }
      style={[
        styles.block,
        isEnded && styles.ended,
        isPlaying && styles.playing,
        {top, height},
      ]}>
      {isPlaying && (
        <View
          style={[
            styles.nowLine,
            {top: nowOffset - top - BORDER_WIDTH - NOW_LINE_HEIGHT / 2},
          ]}
        />
      )}
      <View style={textLineStyle}>
        <AppText
          variant="buttonSmall"
          color={isEnded ? 'textMuted' : 'textPrimary'}
          numberOfLines={clamp(nameLineCount, 1, MAX_NAME_LINE_COUNT)}
          style={styles.name}>
          {set.name}
        </AppText>
        {set.isFollowed && (
          <Icon
            name="account-check"
            size={14}
            color={isEnded ? 'textMuted' : 'accentText'}
          />
        )}
      </View>
      <View style={textLineStyle}>
        <AppText
          variant="micro"
          color={hasConflict ? 'warningText' : detailColor}
          numberOfLines={1}
          isTabular>
          {hours}
        </AppText>
        {hasConflict && <Icon name="alert" size={14} color="warningText" />}
      </View>
      {hasFooter && (
        <View style={[styles.line, styles.footer]}>
          <View style={[styles.avatars, isEnded && styles.dimmed]}>
            <AvatarStack
              avatars={set.slots.map(slot => ({
                id: slot.djId,
                name: slot.name,
                url: slot.photoThumbUrl,
              }))}
              maxCount={2}
            />
          </View>
          <View style={[styles.line, isPlaying && styles.footerMask]}>
            {isPlaying && <Equalizer />}
            <AppText variant="micro" color={detailColor}>
              {STATUS_LABELS[status]}
            </AppText>
          </View>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.tile,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ended: {backgroundColor: colors.background},
  playing: {
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: 5},
  mask: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    backgroundColor: colors.accentTint,
  },
  footerMask: {backgroundColor: colors.accentTint},
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: NOW_LINE_HEIGHT,
    backgroundColor: colors.secondaryAccentText,
  },
  name: {flexShrink: 1},
  footer: {marginTop: 'auto'},
  avatars: {flex: 1, marginLeft: -2, overflow: 'hidden'},
  dimmed: {opacity: 0.5},
});
