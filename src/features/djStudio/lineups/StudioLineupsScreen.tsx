import {StyleSheet} from 'react-native';

import {useDjLineupSlots} from '../../../api/lineups';
import {
  EmptyState,
  PagedList,
  RoundButton,
  Screen,
  SkeletonRows,
  StackHeader,
} from '../../../components';
import {OfflineBanner} from '../../../components/shell/OfflineBanner';
import {spacing} from '../../../theme';
import type {RootScreenProps} from '../../../utils';
import {SlotRow} from './SlotRow';
import {useSlotActions} from './useSlotActions';

export function StudioLineupsScreen({
  route,
  navigation,
}: RootScreenProps<'StudioLineups'>) {
  const {djId} = route.params;
  const slotsQuery = useDjLineupSlots(djId);
  const {openActions, sheets} = useSlotActions();
  const joinLineup = () => navigation.navigate('JoinLineup', {djId});

  return (
    <Screen
      header={
        <StackHeader
          title="Your lineups"
          trailing={
            <RoundButton
              icon="plus"
              accessibilityLabel="Join a lineup"
              onPress={joinLineup}
            />
          }
        />
      }>
      <PagedList
        query={slotsQuery}
        items={slotsQuery.items}
        keyExtractor={slot => slot.id}
        renderItem={({item}) => (
          <SlotRow
            event={item.event}
            state={item.state}
            setStart={item.setStart}
            room={item.room}
            onPress={() => openActions(item)}
          />
        )}
        ListHeaderComponent={
          slotsQuery.data && (
            <OfflineBanner query={slotsQuery} style={styles.banner} />
          )
        }
        skeleton={<SkeletonRows artwork="flyer" artworkWidth={48} />}
        empty={
          <EmptyState
            icon="calendar-star"
            title="No upcoming gigs"
            message="Find an event you’re playing and ask to join its lineup."
            action={{label: 'Join a lineup', onPress: joinLineup}}
          />
        }
        contentContainerStyle={styles.content}
      />
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {marginBottom: spacing.md},
  content: {paddingTop: spacing.sm},
});
