import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {CardSlot, EventCard, LineupDj} from '../../../api/generated';
import {useGenreNames} from '../../../api/genres';
import {useFollowState} from '../../../api/library';
import {AppText, Avatar, ListRow} from '../../../components';
import {formatTime, joinDetails} from '../../../utils';

export const TIME_COLUMN_WIDTH = 44;

type LineupRowProps = {
  event: EventCard;
  slot: CardSlot;
  dj: LineupDj | undefined;
  hasTimeColumn: boolean;
};

export function LineupRow({event, slot, dj, hasTimeColumn}: LineupRowProps) {
  const navigation = useNavigation();
  const {isActive: isFollowed} = useFollowState('dj', slot.djId);
  const [genreName] = useGenreNames(dj?.genreIds ?? []);
  const partnerNames = getB2bPartnerNames(event.lineup, slot);

  return (
    <ListRow
      isFlush
      leading={
        <>
          {hasTimeColumn && (
            <AppText
              variant="label"
              color="textSecondary"
              isTabular
              style={styles.time}>
              {slot.setStart
                ? formatTime(slot.setStart, event.timeZone)
                : 'TBA'}
            </AppText>
          )}
          <Avatar id={slot.djId} name={slot.name} url={slot.photoThumbUrl} />
        </>
      }
      title={<AppText variant="heading">{slot.name}</AppText>}
      subtitle={joinDetails(
        slot.room,
        partnerNames.length > 0 && `b2b ${partnerNames.join(', ')}`,
        isFollowed ? 'Following' : genreName,
      )}
      onPress={() => navigation.navigate('DjProfile', {djId: slot.djId})}
    />
  );
}

function getB2bPartnerNames(lineup: CardSlot[], slot: CardSlot): string[] {
  if (slot.b2bGroup === null) {
    return [];
  }
  return lineup
    .filter(other => other !== slot && other.b2bGroup === slot.b2bGroup)
    .map(other => other.name);
}

const styles = StyleSheet.create({
  time: {minWidth: TIME_COLUMN_WIDTH},
});
