import {useSetOwnerBlocked} from '../../api/safety';
import {EmptyState} from '../feedback/EmptyState';
import {showErrorToast} from '../feedback/toast';
import {ScrollScreen} from '../layout/ScrollScreen';
import {StackHeader} from '../layout/StackHeader';
import {SafetyMenuButton} from '../safety/SafetyMenuButton';
import {CONTENT_TYPES} from '../safety/safetyText';

type BlockedProfileProps = {
  targetType: 'dj' | 'brand';
  profile: {id: string; name: string};
};

export function BlockedProfile({targetType, profile}: BlockedProfileProps) {
  const setOwnerBlocked = useSetOwnerBlocked();
  const target = {targetType, targetId: profile.id};

  function unblockOwner() {
    setOwnerBlocked.mutate(
      {...target, isBlocked: false},
      {onError: showErrorToast},
    );
  }

  return (
    <ScrollScreen
      header={
        <StackHeader
          trailing={
            <SafetyMenuButton
              {...target}
              name={profile.name}
              isBlocked
              variant="surface"
            />
          }
        />
      }>
      <EmptyState
        icon="cancel"
        tone="neutral"
        title={`You blocked this ${CONTENT_TYPES[targetType].noun}`}
        message={`Unblock ${profile.name} to see their page and events again.`}
        action={{
          label: 'Unblock',
          isLoading: setOwnerBlocked.isPending,
          onPress: unblockOwner,
        }}
      />
    </ScrollScreen>
  );
}
