import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useGenreNames} from '../../../api/genres';
import {
  AppText,
  ListGroup,
  ListRow,
  SectionHeader,
  Sheet,
} from '../../../components';
import {formatEventHours} from '../../../components/events/eventText';
import {FeaturedEventCard} from '../../../components/events/FeaturedEventCard';
import {GenreChips} from '../../../components/genres/GenreChips';
import {spacing} from '../../../theme';
import {formatCount, formatNightDate, joinDetails} from '../../../utils';
import {RepeatStepper} from '../components/RepeatStepper';
import {buildPreviewCard, type EventBody} from '../draft/draftValidation';
import type {EditorStep} from '../draft/eventDraft';
import type {StepProps} from './stepProps';

const SUMMARY_NAME_COUNT = 2;

type ReviewStepProps = StepProps & {
  body: EventBody;
  canRepeat: boolean;
  onOpenStep: (step: EditorStep) => void;
};

function formatNameSummary(names: string[]): string {
  const summary = names.slice(0, SUMMARY_NAME_COUNT).join(', ');
  const otherCount = names.length - SUMMARY_NAME_COUNT;
  return otherCount > 0 ? `${summary} and ${otherCount} more` : summary;
}

export function ReviewStep({
  draft,
  onChange,
  body,
  canRepeat,
  onOpenStep,
}: ReviewStepProps) {
  const [isGenreSheetOpen, setIsGenreSheetOpen] = useState(false);
  const closeGenreSheet = () => setIsGenreSheetOpen(false);
  const genreNames = useGenreNames(body.genreIds);
  const card = buildPreviewCard(draft, body);
  if (!card) {
    return null;
  }

  return (
    <View>
      <View aria-hidden style={styles.preview}>
        <FeaturedEventCard event={card} />
      </View>
      <ListGroup>
        <ListRow
          icon="calendar-blank-outline"
          title={joinDetails(
            formatNightDate(draft.schedule.date),
            formatEventHours(card),
          )}
          subtitle={joinDetails(card.venue.name, card.venue.cityName)}
          onPress={() => onOpenStep('schedule')}
        />
        <ListRow
          icon="account-music-outline"
          title={
            card.lineup.length > 0
              ? formatCount(card.lineup.length, 'DJ')
              : 'No lineup yet'
          }
          subtitle={formatNameSummary(card.lineup.map(slot => slot.name))}
          onPress={() => onOpenStep('lineup')}
        />
        <ListRow
          icon="music-note-outline"
          title={genreNames.join(', ') || 'Add genres'}
          subtitle={
            draft.genreIds === null &&
            genreNames.length > 0 &&
            'Taken from the lineup'
          }
          onPress={() => setIsGenreSheetOpen(true)}
        />
        <ListRow
          icon="ticket-outline"
          title={body.ticketUrl?.split('/')[2] ?? 'Tickets not listed'}
          subtitle={joinDetails(
            body.priceText,
            body.minimumAge !== null && `${body.minimumAge}+`,
            card.brand && `By ${card.brand.name}`,
          )}
          onPress={() => onOpenStep('details')}
        />
      </ListGroup>
      {canRepeat && (
        <RepeatStepper
          nightDate={card.nightDate}
          value={draft.repeatCount}
          minValue={0}
          onChange={repeatCount => onChange({repeatCount})}
          style={styles.repeat}
        />
      )}
      <Sheet isOpen={isGenreSheetOpen} onClose={closeGenreSheet}>
        <SectionHeader
          title="Genres"
          variant="title"
          action={{label: 'Done', onPress: closeGenreSheet}}
          style={styles.sheetHeader}
        />
        <AppText color="textSecondary">
          Fans of these genres see the night in For You.
        </AppText>
        <GenreChips
          selectedIds={body.genreIds}
          onChange={genreIds => onChange({genreIds})}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {pointerEvents: 'none'},
  sheetHeader: {paddingTop: spacing.sm, paddingBottom: 0},
  repeat: {marginTop: spacing.md},
});
