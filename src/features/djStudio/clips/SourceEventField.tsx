import {useState} from 'react';
import {View} from 'react-native';

import {usePlayedEvents} from '../../../api/clips';
import type {EventCard} from '../../../api/generated';
import {
  EmptyState,
  Field,
  IconTile,
  ListGroup,
  ListRow,
  NextPageFooter,
  QueryContent,
  RadioMark,
  Sheet,
  SkeletonRows,
} from '../../../components';
import {EventFlyer} from '../../../components/events/EventFlyer';
import {formatEventNight} from '../../../components/events/eventText';
import {joinDetails, useNow} from '../../../utils';

const ARTWORK_WIDTH = 40;

type SourceEventFieldProps = {
  djId: string;
  event: EventCard | null;
  isDisabled: boolean;
  onChange: (event: EventCard | null) => void;
};

/** Chooses the past event at which a clip was recorded. */
export function SourceEventField({
  djId,
  event: selectedEvent,
  isDisabled,
  onChange,
}: SourceEventFieldProps) {
  const now = useNow();
  const eventsQuery = usePlayedEvents(djId);
  const [isOpen, setIsOpen] = useState(false);

  function getRowProps(event: EventCard) {
    return {
      title: event.title,
      subtitle: joinDetails(formatEventNight(event, now), event.venue.name),
      leading: <EventFlyer event={event} width={ARTWORK_WIDTH} />,
    };
  }

  function renderOption(event: EventCard | null) {
    const isSelected = event?.id === selectedEvent?.id;
    return (
      <ListRow
        key={event?.id}
        isFlush
        role="radio"
        aria-checked={isSelected}
        title="No gig"
        leading={<IconTile icon="calendar-remove-outline" />}
        {...(event && getRowProps(event))}
        accessory={<RadioMark isSelected={isSelected} />}
        onPress={() => {
          onChange(event);
          setIsOpen(false);
        }}
      />
    );
  }

  function renderOptions() {
    if (eventsQuery.items.length === 0 && !eventsQuery.hasNextPage) {
      return (
        <EmptyState
          isCompact
          icon="calendar-clock-outline"
          title="No past gigs yet"
          message="Gigs you’ve played show up here. You can post this clip without one."
        />
      );
    }
    return (
      <View>
        {selectedEvent && renderOption(null)}
        {eventsQuery.items.map(renderOption)}
        {eventsQuery.hasNextPage && <NextPageFooter query={eventsQuery} />}
      </View>
    );
  }

  return (
    <Field label="From which gig?">
      <ListGroup>
        <ListRow
          title="Choose a past gig"
          subtitle="Fans see it under your name"
          leading={<IconTile icon="calendar-blank-outline" />}
          {...(selectedEvent && getRowProps(selectedEvent))}
          isDisabled={isDisabled}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet
        isOpen={isOpen}
        title="Your past gigs"
        onClose={() => setIsOpen(false)}>
        <QueryContent
          query={eventsQuery}
          isCompact
          skeleton={<SkeletonRows count={3} />}>
          {renderOptions}
        </QueryContent>
      </Sheet>
    </Field>
  );
}
