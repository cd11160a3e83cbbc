import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {
  AppText,
  AvatarStack,
  Equalizer,
  Icon,
  Touchable,
} from '../../../components';
import {colors, radii, spacing, type ColorName} from '../../../theme';
import {formatTimeRange} from '../../../utils';
import type {DjSet, SetStatus} from '../timetable';

const MIN_HEIGHT_FOR_FOOTER = 92;
const MIN_HEIGHT_FOR_WRAPPED_NAME = 112;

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
  hasClash: boolean;
  timeZone: string;
  top: number;
  height: number;
};

export function SetBlock(props: SetBlockProps) {
  const {set, status, hasClash, timeZone, top, height} = props;
  const navigation = useNavigation();
  const unscaledHeight = height / useWindowDimensions().fontScale;
  const hours = formatTimeRange(set.startMs, set.endMs, timeZone);
  const detailColor = DETAIL_COLORS[status];
  const isEnded = status === 'ended';
  const description = [
    set.name,
    hours,
    set.room,
    STATUS_LABELS[status],
    set.isFollowed && 'Following',
    hasClash && 'Clash',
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
        status === 'playing' && styles.playing,
        {top, height},
      ]}>
      <View style={styles.line}>
        <AppText
          variant="buttonSmall"
          color={isEnded ? 'textMuted' : 'textPrimary'}
          numberOfLines={unscaledHeight < MIN_HEIGHT_FOR_WRAPPED_NAME ? 1 : 2}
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
      <View style={styles.line}>
        <AppText
          variant="micro"
          color={hasClash ? 'warningText' : detailColor}
          numberOfLines={1}
          isTabular>
          {hours}
        </AppText>
        {hasClash && <Icon name="alert" size={14} color="warningText" />}
      </View>
      {unscaledHeight >= MIN_HEIGHT_FOR_FOOTER && (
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
          {status === 'playing' && <Equalizer />}
          <AppText variant="micro" color={detailColor}>
            {STATUS_LABELS[status]}
          </AppText>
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
    gap: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ended: {backgroundColor: colors.background},
  playing: {
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: 5},
  name: {flexShrink: 1},
  footer: {marginTop: 'auto'},
  avatars: {flex: 1, marginLeft: -2, overflow: 'hidden'},
  dimmed: {opacity: 0.5},
});
