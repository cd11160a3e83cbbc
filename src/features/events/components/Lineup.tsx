import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import type {EventCard, LineupDj} from '../../../api/generated';
import {AppText, Divider, SectionHeader} from '../../../components';
import {LineupRow, TIME_COLUMN_WIDTH} from './LineupRow';

type LineupProps = {
  event: EventCard;
  /** Undefined until the event's detail has loaded. */
  lineupDjs: LineupDj[] | undefined;
};

export function Lineup({event, lineupDjs}: LineupProps) {
  const hasSetTimes = event.lineup.some(slot => slot.setStart);
  return (
    <>
      <SectionHeader variant="title" title="Lineup" style={styles.header} />
      {event.lineup.length === 0 && (
        <AppText color="textSecondary">Lineup to be announced.</AppText>
      )}
      {event.lineup.map((slot, index) => (
        <Fragment key={slot.id}>
          {index > 0 && <Divider style={hasSetTimes && styles.indented} />}
          <LineupRow
            event={event}
            slot={slot}
            dj={lineupDjs?.find(dj => dj.id === slot.djId)}
            hasTimeColumn={hasSetTimes}
          />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: 6},
  indented: {marginLeft: TIME_COLUMN_WIDTH + 12},
});
