import {useEffect} from 'react';
import {useCreateClaim} from '../../api/claims';
import {useDjProfile} from '../../api/djs';
import type {DjProfile} from '../../api/generated';
import {useMe} from '../../api/me';
import {
  EmptyState,
  QueryContent,
  ScrollScreen,
  StackHeader,
} from '../../components';
import type {RootScreenProps} from '../../utils';
import {ClaimForm} from './components/ClaimForm';
import {ClaimFormSkeleton} from './components/ClaimSkeletons';

type ClaimDjScreenProps = RootScreenProps<'ClaimDj'>;

export function ClaimDjScreen({route, navigation}: ClaimDjScreenProps) {
  const djQuery = useDjProfile(route.params.djId);
  const {data: me} = useMe();
  const createClaim = useCreateClaim();
  const createdClaimId = createClaim.data?.id;
  const dj = djQuery.data;

  useEffect(() => {
    if (createdClaimId) {
      navigation.replace('ClaimStatus', {claimId: createdClaimId});
    }
  }, [createdClaimId, navigation]);

  if (dj && !dj.isClaimed && !dj.myPendingClaimId && !me?.djId) {
    return <ClaimForm dj={dj} createClaim={createClaim} />;
  }
  return (
    <ScrollScreen header={<StackHeader title="Claim this page" />}>
      <QueryContent query={djQuery} skeleton={<ClaimFormSkeleton />}>
        {profile => <UnavailableClaim dj={profile} navigation={navigation} />}
      </QueryContent>
    </ScrollScreen>
  );
}

type UnavailableClaimProps = Pick<ClaimDjScreenProps, 'navigation'> & {
  dj: DjProfile;
};

function UnavailableClaim({dj, navigation}: UnavailableClaimProps) {
  const claimId = dj.myPendingClaimId;
  if (claimId) {
    return (
      <EmptyState
        icon="clock-outline"
        tone="warning"
        title="Your claim is waiting"
        message={`A moderator is checking that you’re ${dj.name}.`}
        action={{
          label: 'View your claim',
          onPress: () => navigation.replace('ClaimStatus', {claimId}),
        }}
      />
    );
  }
  if (dj.isClaimed && !dj.isOwner) {
    return (
      <EmptyState
        icon="account-lock-outline"
        title="Already claimed"
        message={`Someone has claimed ${dj.name}. If that’s you and not them, report the page.`}
        action={{
          label: 'View DJ page',
          onPress: () => navigation.popTo('DjProfile', {djId: dj.id}),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="account-music-outline"
      title={dj.isOwner ? 'This page is yours' : 'You already have a page'}
      message={
        dj.isOwner
          ? 'Edit it and post clips in DJ Studio.'
          : `An account has one DJ page. If ${dj.name} is you too, flag it as a duplicate in DJ Studio.`
      }
      action={{
        label: 'Open DJ Studio',
        onPress: () => navigation.popTo('DjStudio'),
      }}
    />
  );
}
