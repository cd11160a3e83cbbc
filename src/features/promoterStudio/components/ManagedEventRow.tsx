import {useNavigation} from '@react-navigation/native';

import type {ManagedEventCard} from '../../../api/generated';
import {AppText, Badge, Icon} from '../../../components';
import {EventRow} from '../../../components/events/EventRow';
import {formatCount, joinDetails} from '../../../utils';

export function ManagedEventRow({event}: {event: ManagedEventCard}) {
  const navigation = useNavigation();
  return (
    <EventRow
      event={event}
      size="medium"
      trailing={<Icon name="chevron-right" color="textSecondary" />}
      onPress={() => navigation.navigate('ManagedEvent', {eventId: event.id})}>
      {event.status === 'draft' ? (
        <Badge tone="neutral" icon="pencil-outline" label="Draft" />
      ) : (
        <AppText variant="caption" color="accentText" isTabular>
          {joinDetails(
            formatCount(event.saveCount, 'save'),
            formatCount(event.ticketClickCount, 'ticket click'),
          )}
        </AppText>
      )}
      {event.requestCount > 0 && (
        <Badge
          tone="warning"
          icon="account-clock-outline"
          label={formatCount(event.requestCount, 'request')}
        />
      )}
    </EventRow>
  );
}
