import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {EventCard} from '../../api/generated';
import {spacing} from '../../theme';
import {AppText} from '../basics/AppText';
import {Badge} from '../basics/Badge';
import {Touchable} from '../basics/Touchable';
import {useIsLargeText} from '../layout/useIsLargeText';
import {EventFlyer} from './EventFlyer';
import {NightAndVenue} from './NightAndVenue';
import {ReasonLine, type Reason} from './ReasonLine';
import {SaveButton} from './SaveButton';

const FLYER_WIDTHS = {large: 72, medium: 64, small: 48};

type EventRowProps = {
  event: EventCard;
  size?: keyof typeof FLYER_WIDTHS;
  /** Replaces `event.title`, for example to highlight a match. */
  title?: ReactNode;
  /** Replaces the date and venue. */
  detail?: ReactNode;
  reason?: Reason;
  /** A last line, such as a status badge. */
  children?: ReactNode;
  /** Replaces the bookmark; null removes it. */
  trailing?: ReactNode;
  /** Replaces opening the event. */
  onPress?: () => void;
};

/** Includes the gap to the next row. */
export function EventRow({
  event,
  size = 'large',
  title = event.title,
  detail = <NightAndVenue event={event} />,
  reason,
  children,
  trailing = <SaveButton event={event} style={styles.bookmark} />,
  onPress,
}: EventRowProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 3 : 2;
  const openEvent = () =>
    navigation.navigate('EventDetail', {eventId: event.id});

  return (
    <View testID="event-row" style={styles.row}>
      <Touchable onPress={onPress ?? openEvent} style={styles.content}>
        <EventFlyer
          event={event}
          width={FLYER_WIDTHS[isLargeText ? 'small' : size]}
        />
        <View style={styles.text}>
          <AppText
            variant={size === 'small' ? 'label' : 'heading'}
            numberOfLines={lineCount}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={lineCount}>
            {detail}
          </AppText>
          {reason && (
            <ReasonLine reason={reason} numberOfLines={isLargeText ? 2 : 1} />
          )}
          {event.status === 'cancelled' && (
            <Badge tone="danger" icon="calendar-remove" label="Cancelled" />
          )}
          {children}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.flyerGap,
  },
  text: {flex: 1, gap: 3},
  // Aligns the icon, not its touch target, with the screen gutter.
  bookmark: {marginRight: -10},
});
