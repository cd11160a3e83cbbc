import keyBy from 'lodash/keyBy';
import uniqBy from 'lodash/uniqBy';
import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import type {EventCard, LineupDj} from '../../../api/generated';
import {AppText, Divider, SectionHeader} from '../../../components';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {playQueue, type QueueEntry} from '../../../components/player/playback';
import {spacing} from '../../../theme';
import {LineupRow, TIME_COLUMN_WIDTH} from './LineupRow';

type LineupProps = {
  event: EventCard;
  /** Undefined until the event's detail has loaded. */
  lineupDjs: LineupDj[] | undefined;
};

export function Lineup({event, lineupDjs}: LineupProps) {
  const isNarrow = useIsNarrowLayout();
  const hasTimeColumn = !isNarrow && event.lineup.some(slot => slot.setStart);
  const djsById = keyBy(lineupDjs, dj => dj.id);
  const canPlay = lineupDjs?.some(dj => dj.hasTrackPreviews);

  /** One entry per DJ with track previews, from `startIndex` of the lineup. */
  function createQueue(startIndex: number): QueueEntry[] {
    return uniqBy(event.lineup.slice(startIndex), slot => slot.djId)
      .filter(slot => djsById[slot.djId]?.hasTrackPreviews)
      .map(({djId, name, photoThumbUrl}) => ({
        dj: {id: djId, name, photoThumbUrl},
      }));
  }

  return (
    <>
      <SectionHeader
        variant="title"
        title="Lineup"
        action={
          canPlay
            ? {label: 'Play all', onPress: () => playQueue(createQueue(0))}
            : undefined
        }
        style={styles.header}
      />
      {event.lineup.length === 0 && (
        <AppText color="textSecondary">Lineup to be announced.</AppText>
      )}
      {event.lineup.map((slot, index) => (
        <Fragment key={slot.id}>
          {index > 0 && <Divider style={hasTimeColumn && styles.indented} />}
          <LineupRow
            event={event}
            slot={slot}
            dj={djsById[slot.djId]}
            getQueue={() => createQueue(index)}
            hasTimeColumn={hasTimeColumn}
          />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: 6},
  indented: {marginLeft: TIME_COLUMN_WIDTH + spacing.md},
});
