import {StyleSheet} from 'react-native';

import {useManagedEvent} from '../../api/promoterEvents';
import {
  Button,
  HeaderBackdrop,
  QueryContent,
  ScrollScreen,
  StackHeader,
} from '../../components';
import {usePermissionPrompt} from '../../components/notifications/usePermissionPrompt';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {spacing} from '../../theme';
import type {RootScreenProps} from '../../utils';
import {EventActions} from './components/EventActions';
import {EventOverview, EventOverviewSkeleton} from './components/EventOverview';
import {LineupRequests} from './components/LineupRequests';

export function ManagedEventScreen({
  route,
  navigation,
}: RootScreenProps<'ManagedEvent'>) {
  const {eventId} = route.params;
  const eventQuery = useManagedEvent(eventId);
  const event = eventQuery.data;
  usePermissionPrompt(event?.status === 'published');
  return (
    <ScrollScreen
      onRefresh={eventQuery.refetch}
      backdrop={
        event && (
          <HeaderBackdrop id={eventId} url={event.flyerThumbUrl} height={300} />
        )
      }
      header={
        <StackHeader
          isOverArtwork
          trailing={
            event &&
            event.status !== 'draft' && (
              <Button
                label="View page"
                variant="overlay"
                size="small"
                onPress={() => navigation.navigate('EventDetail', {eventId})}
              />
            )
          }
        />
      }>
      <QueryContent query={eventQuery} skeleton={<EventOverviewSkeleton />}>
        {loadedEvent => (
          <>
            <OfflineBanner query={eventQuery} style={styles.banner} />
            <EventOverview event={loadedEvent} />
            <LineupRequests event={loadedEvent} />
            <EventActions event={loadedEvent} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  banner: {marginVertical: spacing.sm},
});
