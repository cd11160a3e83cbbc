import {StyleSheet, View} from 'react-native';

import {AppText, Flyer, StepIndicator} from '../../../components';
import {useIosAnnouncement} from '../../../components/feedback/useIosAnnouncement';
import {spacing} from '../../../theme';
import {formatNightDate, joinDetails} from '../../../utils';
import {
  EDITOR_STEPS,
  type EditorStep,
  type EventDraft,
} from '../draft/eventDraft';

const TITLES: Record<EditorStep, string> = {
  details: 'Details',
  schedule: 'Venue and time',
  lineup: 'Lineup',
  review: 'Review',
};

type StepHeadingProps = {step: EditorStep; draft: EventDraft};

export function StepHeading({step, draft}: StepHeadingProps) {
  useIosAnnouncement(TITLES[step]);
  const {date} = draft.schedule;
  const summary = joinDetails(draft.title, date && formatNightDate(date));
  const subtitles: Record<EditorStep, string> = {
    details: 'Only the title is required.',
    schedule: summary,
    lineup: summary,
    review: 'This is how fans will see it.',
  };
  return (
    <View style={styles.heading}>
      <StepIndicator
        step={EDITOR_STEPS.indexOf(step) + 1}
        stepCount={EDITOR_STEPS.length}
      />
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" aria-live="polite" variant="display">
            {TITLES[step]}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitles[step]}
          </AppText>
        </View>
        {step === 'lineup' && (
          <Flyer
            id={draft.id}
            title={draft.title}
            nightDate={date}
            url={draft.flyer?.url}
            width={48}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: spacing.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1, gap: spacing.xs},
});
