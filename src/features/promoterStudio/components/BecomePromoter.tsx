import {getErrorMessage} from '../../../api/apiError';
import type {Me} from '../../../api/generated';
import {useUpdateMe} from '../../../api/me';
import {
  Banner,
  EmptyState,
  ScrollScreen,
  StackHeader,
} from '../../../components';

export function BecomePromoter({me}: {me: Me}) {
  const update = useUpdateMe();
  const roles = me.roles.filter(role => role !== 'moderator');
  return (
    <ScrollScreen header={<StackHeader title="Promoter Studio" />}>
      {update.error && (
        <Banner tone="danger" title={getErrorMessage(update.error)} />
      )}
      <EmptyState
        icon="bullhorn-outline"
        title="Put on a night"
        message="Post a flyer and a lineup, and every DJ’s followers see it. There’s no review: you’re live at once."
        action={{
          label: 'Become a promoter',
          isLoading: update.isPending,
          onPress: () => update.mutate({roles: [...roles, 'promoter']}),
        }}
      />
    </ScrollScreen>
  );
}
