import {getErrorMessage} from '../../../api/apiError';
import type {DjProfile} from '../../../api/generated';
import {useSetOwnerBlocked} from '../../../api/safety';
import {
  EmptyState,
  ScrollScreen,
  showToast,
  StackHeader,
} from '../../../components';
import {SafetyMenuButton} from '../../../components/safety/SafetyMenuButton';

export function BlockedDj({dj}: {dj: DjProfile}) {
  const setOwnerBlocked = useSetOwnerBlocked();
  const target = {targetType: 'dj', targetId: dj.id} as const;

  function unblockOwner() {
    setOwnerBlocked.mutate(
      {...target, isBlocked: false},
      {onError: error => showToast(getErrorMessage(error), {tone: 'danger'})},
    );
  }

  return (
    <ScrollScreen
      header={
        <StackHeader
          trailing={
            <SafetyMenuButton
              {...target}
              name={dj.name}
              isBlocked
              variant="surface"
            />
          }
        />
      }>
      <EmptyState
        icon="cancel"
        tone="neutral"
        title={`You blocked ${dj.name}`}
        message="Unblock them to see their gigs, clips and mixes again."
        action={{
          label: 'Unblock',
          isLoading: setOwnerBlocked.isPending,
          onPress: unblockOwner,
        }}
      />
    </ScrollScreen>
  );
}
