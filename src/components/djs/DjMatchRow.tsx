import {StyleSheet} from 'react-native';

import type {DjMatch} from '../../api/generated';
import {spacing} from '../../theme';
import {formatNightDate} from '../../utils';
import {Avatar} from '../artwork/Avatar';
import {ListRow, type ListRowProps} from '../lists/ListRow';

export const DJ_MATCH_DIVIDER_INSET = 70;

const SHOWN_GENRE_COUNT = 2;

/** The genres and the last event, which distinguish DJs with the same name. */
export function describeDjMatch({genreNames, lastEvent}: DjMatch): string {
  const lines = [
    genreNames.slice(0, SHOWN_GENRE_COUNT).join(', '),
    lastEvent
      ? `Last at ${lastEvent.venueName}, ${formatNightDate(
          lastEvent.nightDate,
          'MMM yyyy',
        )}`
      : 'No past gigs',
  ];
  return lines.filter(Boolean).join('\n');
}

type DjMatchRowProps = Pick<
  ListRowProps,
  'onPress' | 'accessory' | 'trailing'
> & {dj: DjMatch};

export function DjMatchRow({dj, ...rowProps}: DjMatchRowProps) {
  return (
    <ListRow
      leading={<Avatar id={dj.id} name={dj.name} url={dj.photoThumbUrl} />}
      title={dj.name}
      subtitle={describeDjMatch(dj)}
      style={styles.row}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.xs},
});
