import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {useDjLineupSlots} from '../../../api/lineups';
import {
  AppText,
  Button,
  QueryContent,
  SectionHeader,
  SkeletonRows,
} from '../../../components';
import {EqualColumns} from '../../../components/layout/EqualColumns';
import {usePermissionPrompt} from '../../../components/notifications/usePermissionPrompt';
import {spacing} from '../../../theme';
import {SlotRow} from './SlotRow';
import {useSlotActions} from './useSlotActions';

const SHOWN_SLOT_COUNT = 3;

export function LineupsSection({djId}: {djId: string}) {
  const navigation = useNavigation();
  const slotsQuery = useDjLineupSlots(djId);
  const {openActions, sheets} = useSlotActions();
  const slots = slotsQuery.items;
  usePermissionPrompt(slots.length > 0);

  return (
    <>
      <SectionHeader
        title="Lineups"
        variant="title"
        action={{
          label: 'Join a lineup',
          onPress: () => navigation.navigate('JoinLineup', {djId}),
        }}
      />
      <QueryContent
        query={slotsQuery}
        isCompact
        skeleton={<SkeletonRows count={2} artwork="flyer" artworkWidth={48} />}>
        {() =>
          slots.length === 0 ? (
            <AppText color="textSecondary" style={styles.empty}>
              No upcoming gigs. Join a listed event, or add one of your own.
            </AppText>
          ) : (
            slots
              .slice(0, SHOWN_SLOT_COUNT)
              .map(slot => (
                <SlotRow
                  key={slot.id}
                  event={slot.event}
                  state={slot.state}
                  setStart={slot.setStart}
                  room={slot.room}
                  onPress={() => openActions(slot)}
                />
              ))
          )
        }
      </QueryContent>
      <EqualColumns>
        <Button
          label="Add a gig"
          icon="plus"
          variant="surface"
          size="medium"
          onPress={() => navigation.navigate('AddDjEvent')}
        />
        {slots.length > SHOWN_SLOT_COUNT && (
          <Button
            label="All lineups"
            variant="surface"
            size="medium"
            onPress={() => navigation.navigate('StudioLineups', {djId})}
          />
        )}
      </EqualColumns>
      {sheets}
    </>
  );
}

const styles = StyleSheet.create({
  empty: {marginBottom: spacing.md},
});
