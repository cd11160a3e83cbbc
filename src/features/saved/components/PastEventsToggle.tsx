import {StyleSheet, View} from 'react-native';
import type {EventCard} from '../../../api/generated';
import {AppText, Card, Icon, Touchable} from '../../../components';
import {EventFlyer} from '../../../components/events/EventFlyer';
import {spacing} from '../../../theme';

type PastEventsToggleProps = {
  events: EventCard[];
  /** Includes the pages that are not loaded yet. */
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
    <Touchable aria-expanded={isExpanded} onPress={onToggle}>
      <Card style={styles.card}>
        <View style={styles.flyers}>
          {events.slice(0, 3).map((event, index) => (
            <EventFlyer
              key={event.id}
              event={event}
              width={28}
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
  flyers: {flexDirection: 'row'},
  overlappingFlyer: {marginLeft: -10},
  label: {flex: 1},
});
