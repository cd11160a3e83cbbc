import {StyleSheet, View} from 'react-native';
import type {EventCard} from '../../../api/generated';
import {AppText, Card, Icon, Touchable} from '../../../components';
import {EventFlyer} from '../../../components/events/EventFlyer';
import {FLYER_ASPECT_RATIO, spacing} from '../../../theme';

const FLYER_WIDTH = 28;

type PastEventsToggleProps = {
  /** Empty until the first page has loaded. */
  events: EventCard[];
  totalCount: number;
  isExpanded: boolean;
  onToggle: () => void;
};

export function PastEventsToggle({
  events,
  totalCount,
  isExpanded,
  onToggle,
}: PastEventsToggleProps) {
  return (
    <Touchable
      accessibilityLabel={`Past events, ${totalCount}`}
      aria-expanded={isExpanded}
      onPress={onToggle}>
      <Card style={styles.card}>
        <View style={styles.flyers}>
          {events.length === 0 && <Icon name="history" color="textSecondary" />}
          {events.slice(0, 3).map((event, index) => (
            <EventFlyer
              key={event.id}
              event={event}
              width={FLYER_WIDTH}
              radius={6}
              style={index > 0 && styles.overlappingFlyer}
            />
          ))}
        </View>
        <AppText variant="button" style={styles.label}>
          Past events
        </AppText>
        <AppText variant="label" color="textSecondary" isTabular>
          {totalCount}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="textSecondary"
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    paddingHorizontal: 14,
  },
  flyers: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: FLYER_WIDTH / FLYER_ASPECT_RATIO,
  },
  overlappingFlyer: {marginLeft: -10},
  label: {flex: 1},
});
