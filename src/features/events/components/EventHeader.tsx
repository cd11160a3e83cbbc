import type {EventCard, EventDetail} from '../../../api/generated';
import {RoundButton} from '../../../components';
import {
  CollapsingHeader,
  type CollapsingHeaderProps,
} from '../../../components/layout/CollapsingHeader';
import {useShare} from '../../../components/sharing/useShare';
import {EventMenu} from './EventMenu';

type EventHeaderProps = Pick<
  CollapsingHeaderProps,
  'scrollOffset' | 'collapseOffset'
> & {
  event: EventCard;
  detail: EventDetail | undefined;
};

export function EventHeader({event, detail, ...scrollProps}: EventHeaderProps) {
  const {shareEvent} = useShare();
  return (
    <CollapsingHeader
      {...scrollProps}
      title={event.title}
      artwork={{id: event.id, url: event.flyerThumbUrl}}
      trailing={
        <>
          {event.status !== 'draft' && (
            <RoundButton
              icon="export-variant"
              accessibilityLabel="Share"
              variant="overlay"
              onPress={() => shareEvent(event)}
            />
          )}
          <EventMenu event={event} detail={detail} />
        </>
      }
    />
  );
}
