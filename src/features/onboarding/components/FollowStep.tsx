import {useLibrary} from '../../../api/library';
import {useMe} from '../../../api/me';
import {useSuggestedDjs} from '../../../api/suggestions';
import {Button, Screen, StickyFooter} from '../../../components';
import {FollowProgress, TARGET_FOLLOW_COUNT} from './FollowProgress';
import {StepHeader, type StepProps} from './StepHeader';
import {SuggestedDjGrid} from './SuggestedDjGrid';

export function FollowStep({onBack, onNext}: StepProps) {
  const {data: me} = useMe();
  const {followedDjIds} = useLibrary();
  const suggestionsQuery = useSuggestedDjs({
    genreIds: me?.genreIds,
    includeFollowed: true,
  });

  const suggestedDjs = suggestionsQuery.data?.items ?? [];
  const followCount = followedDjIds.length;
  const hasNothingToFollow =
    !suggestionsQuery.isPending && suggestedDjs.length === 0;
  const isBelowTarget = followCount > 0 && followCount < TARGET_FOLLOW_COUNT;

  return (
    <Screen
      header={<StepHeader step={2} onBack={onBack} />}
      footer={
        <StickyFooter>
          <FollowProgress suggestedDjs={suggestedDjs} />
          <Button
            label={isBelowTarget ? `Continue with ${followCount}` : 'Continue'}
            variant={isBelowTarget ? 'neutral' : 'primary'}
            isDisabled={followCount === 0 && !hasNothingToFollow}
            onPress={onNext}
          />
        </StickyFooter>
      }>
      <SuggestedDjGrid
        title="Follow five DJs"
        subtitle="Their clips and gigs become your feed."
        query={suggestionsQuery}
      />
    </Screen>
  );
}
