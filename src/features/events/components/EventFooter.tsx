import {StyleSheet} from 'react-native';
import {useRecordTicketClick} from '../../../api/events';
import type {EventCard} from '../../../api/generated';
import {Button, StickyFooter, useOpenUrl} from '../../../components';
import {hasEventEnded} from '../../../components/events/eventText';
import {SaveButton} from '../../../components/events/SaveButton';
import {useNow} from '../../../utils';

export function EventFooter({event}: {event: EventCard}) {
  return (
    <StickyFooter isRow>
      {event.status !== 'draft' && (
        <SaveButton event={event} appearance="button" style={styles.save} />
      )}
      <TicketsButton event={event} />
    </StickyFooter>
  );
}

function TicketsButton({event}: {event: EventCard}) {
  const now = useNow();
  const openUrl = useOpenUrl();
  const {mutate: recordTicketClick} = useRecordTicketClick();
  const {ticketUrl} = event;

  if (event.status === 'cancelled') {
    return <Button label="Cancelled" isDisabled style={styles.tickets} />;
  }
  if (hasEventEnded(event, now)) {
    return <Button label="Event ended" isDisabled style={styles.tickets} />;
  }
  if (!ticketUrl) {
    return (
      <Button label="Tickets not listed" isDisabled style={styles.tickets} />
    );
  }
  return (
    <Button
      label="Tickets"
      trailingIcon="open-in-new"
      accessibilityHint="Opens the seller’s page in your browser"
      onPress={() => {
        openUrl(ticketUrl);
        recordTicketClick(event.id);
      }}
      style={styles.tickets}
    />
  );
}

const styles = StyleSheet.create({
  save: {minWidth: 120},
  tickets: {flex: 1, paddingHorizontal: 8},
});
