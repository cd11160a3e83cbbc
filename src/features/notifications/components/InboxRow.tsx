import {StyleSheet, View} from 'react-native';

import type {TextStyle} from '../../../api/generated';
import {AppText, Divider, SectionHeader, Touchable} from '../../../components';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {colors, radii, spacing, type ColorName} from '../../../theme';
import type {InboxRowData} from '../inboxRows';
import {ARTWORK_SIZE, InboxArtwork, InboxFlyer} from './InboxArtwork';

const SEGMENT_COLORS: Record<TextStyle, ColorName> = {
  plain: 'textSecondary',
  strong: 'textPrimary',
  danger: 'dangerText',
};

type InboxRowProps = InboxRowData & {onPress: () => void};

export function InboxRow({
  item,
  sectionTitle,
  timeText,
  onPress,
}: InboxRowProps) {
  const text = item.segments.map(segment => segment.text).join('');
  const hasActor = Boolean(item.dj ?? item.brand);
  const isNarrow = useIsNarrowLayout();
  return (
    <>
      {sectionTitle ? (
        <SectionHeader title={sectionTitle} style={styles.section} />
      ) : (
        <Divider style={styles.divider} />
      )}
      <Touchable
        accessibilityLabel={`${item.isRead ? '' : 'Unread. '}${text} ${timeText}`}
        onPress={onPress}
        style={styles.row}>
        <InboxArtwork item={item} />
        <View style={styles.text}>
          <AppText>
            {item.segments.map((segment, index) => (
              <AppText
                key={index}
                variant={segment.style === 'strong' ? 'label' : 'body'}
                color={SEGMENT_COLORS[segment.style]}>
                {segment.text}
              </AppText>
            ))}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {timeText}
          </AppText>
        </View>
        {item.isRead && hasActor && !isNarrow && item.event && (
          <InboxFlyer event={item.event} width={40} />
        )}
        {!item.isRead && <View style={styles.unreadDot} />}
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  section: {paddingTop: spacing.md, paddingBottom: spacing.xs},
  divider: {marginLeft: ARTWORK_SIZE + spacing.flyerGap},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.flyerGap,
    paddingVertical: 10,
  },
  text: {flex: 1, gap: 2},
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
