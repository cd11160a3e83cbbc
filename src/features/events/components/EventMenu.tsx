import {useNavigation} from '@react-navigation/native';
import compact from 'lodash/compact';
import {useState} from 'react';
import type {EventCard, EventDetail} from '../../../api/generated';
import {ActionSheet, RoundButton, type SheetAction} from '../../../components';
import {hasEventEnded} from '../../../components/events/eventText';
import {useSafetyMenu} from '../../../components/safety/useSafetyMenu';
import {useAddToCalendar} from '../../../components/sharing/useAddToCalendar';
import {useNow} from '../../../utils';

type EventMenuProps = {event: EventCard; detail: EventDetail | undefined};

export function EventMenu({event, detail}: EventMenuProps) {
  const navigation = useNavigation();
  const addToCalendar = useAddToCalendar();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const eventId = event.id;
  const isOwner = detail?.isOwner ?? false;
  const safetyMenu = useSafetyMenu({
    targetType: 'event',
    targetId: eventId,
    name: event.title,
    hasOwner: detail?.source !== 'import',
  });
  const isUpcoming = event.status === 'published' && !hasEventEnded(event, now);
  const hasSetTimes = event.lineup.some(slot => slot.setStart);

  const actions = compact<SheetAction>([
    isOwner && {
      label: 'Edit event',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EventEditor', {eventId}),
    },
    isUpcoming &&
      hasSetTimes && {
        label: 'Set times',
        icon: 'clock-outline',
        onPress: () => navigation.navigate('Tonight', {eventId}),
      },
    isUpcoming && {
      label: 'Add to calendar',
      icon: 'calendar-plus',
      onPress: () => addToCalendar(eventId),
    },
    {
      label: `More at ${event.venue.name}`,
      icon: 'map-marker-outline',
      onPress: () =>
        navigation.navigate('VenueProfile', {venueId: event.venue.id}),
    },
  ]);

  return (
    <>
      <RoundButton
        icon="dots-horizontal"
        accessibilityLabel="More options"
        variant="overlay"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={event.title}
        actions={isOwner ? actions : [...actions, ...safetyMenu.actions]}
      />
      {safetyMenu.sheets}
    </>
  );
}
