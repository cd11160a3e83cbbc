import {StyleSheet} from 'react-native';

import type {VenueDetail} from '../../api/generated';
import {joinDetails} from '../../utils';
import {IconTile} from '../basics/IconTile';
import {ListRow, type ListRowProps} from '../lists/ListRow';

export const VENUE_ROW_DIVIDER_INSET = 64;

type VenueRowProps = Pick<ListRowProps, 'onPress' | 'trailing'> & {
  venue: VenueDetail;
  isSelected?: boolean;
};

export function VenueRow({venue, isSelected, ...rowProps}: VenueRowProps) {
  const {name, address, cityName} = venue;
  return (
    <ListRow
      {...rowProps}
      title={name}
      subtitle={joinDetails(address, !address.includes(cityName) && cityName)}
      leading={
        <IconTile
          icon={isSelected ? 'map-marker' : 'map-marker-outline'}
          tone={isSelected ? 'accent' : 'neutral'}
          size={38}
        />
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 62},
});
