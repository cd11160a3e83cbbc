import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {CardSlot, EventCard, LineupDj} from '../../../api/generated';
import {useGenreNames} from '../../../api/genres';
import {useFollowState} from '../../../api/library';
import {AppText, Avatar, Equalizer, ListRow} from '../../../components';
import {
  usePlaybackControl,
  type QueueEntry,
} from '../../../components/player/playback';
import {PlayButton} from '../../../components/player/PlayButton';
import {formatTime, joinDetails} from '../../../utils';

export const TIME_COLUMN_WIDTH = 44;

type LineupRowProps = {
  event: EventCard;
  slot: CardSlot;
  dj: LineupDj | undefined;
  /** Without the column, the set time is part of the subtitle. */
  hasTimeColumn: boolean;
  getQueue: () => QueueEntry[];
};

export function LineupRow({
  event,
  slot,
  dj,
  hasTimeColumn,
  getQueue,
}: LineupRowProps) {
  const navigation = useNavigation();
  const {isActive: isFollowed} = useFollowState('dj', slot.djId);
  const [genreName] = useGenreNames(dj?.genreIds ?? []);
  const partnerNames = getB2bPartnerNames(event.lineup, slot);
  const setTime = slot.setStart && formatTime(slot.setStart, event.timeZone);
  const lacksTrackPreviews = dj?.hasTrackPreviews === false;
  const control = usePlaybackControl(
    entry => entry.dj.id === slot.djId && entry.audio?.kind !== 'mix',
    getQueue,
  );

  return (
    <ListRow
      isFlush
      leading={
        <>
          {hasTimeColumn && (
            <AppText
              variant="label"
              color={control.isCurrent ? 'accentText' : 'textSecondary'}
              isTabular
              style={styles.time}>
              {setTime ?? 'TBA'}
            </AppText>
          )}
          <Avatar id={slot.djId} name={slot.name} url={slot.photoThumbUrl} />
        </>
      }
      title={<AppText variant="heading">{slot.name}</AppText>}
      subtitle={joinDetails(
        !hasTimeColumn && setTime,
        slot.room,
        partnerNames.length > 0 && `b2b ${partnerNames.join(', ')}`,
        isFollowed ? 'Following' : !lacksTrackPreviews && genreName,
        lacksTrackPreviews && 'No previews available',
      )}
      accessory={control.isPlaying && <Equalizer />}
      hasChevron={false}
      trailing={
        dj?.hasTrackPreviews && (
          <PlayButton control={control} name={slot.name} />
        )
      }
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
