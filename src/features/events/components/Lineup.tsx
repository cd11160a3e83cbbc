import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import type {EventCard} from '../../../api/generated';
import {AppText, Divider, SectionHeader} from '../../../components';
import {LineupRow, TIME_COLUMN_WIDTH} from './LineupRow';

export function Lineup({event}: {event: EventCard}) {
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
          <LineupRow event={event} slot={slot} hasTimeColumn={hasSetTimes} />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: 6},
  indented: {marginLeft: TIME_COLUMN_WIDTH + 12},
});
