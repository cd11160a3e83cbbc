import {useClaimEvidence, useClaimReview} from '../../api/moderation';
import {
  QueryContent,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
} from '../../components';
import {radii} from '../../theme';
import {
  formatCompactNumber,
  formatRelativeTime,
  useNow,
  type RootScreenProps,
} from '../../utils';
import {AccountSection} from './components/AccountSection';
import {ClaimCard} from './components/ClaimCard';
import {ClaimDecision} from './components/ClaimDecision';
import {FactRow} from './components/FactRow';
import {REVIEW_MEDIA_HEIGHT, ReviewImage} from './components/ReviewMedia';
import {ReviewScreen} from './components/ReviewScreen';
import {createRevocation} from './moderatorActions';

export function ClaimReviewScreen({
  route,
  navigation,
}: RootScreenProps<'ClaimReview'>) {
  const claimQuery = useClaimReview(route.params.claimId);
  const now = useNow();

  return (
    <ReviewScreen
      title="Review claim"
      query={claimQuery}
      renderDecision={(claim, startAction) => (
        <ClaimDecision claim={claim} size="large" onAction={startAction} />
      )}>
      {(claim, startAction) => (
        <>
          <SectionHeader
            title="Claim"
            detail={formatRelativeTime(claim.createdAt, now)}
          />
          <ClaimCard
            claim={claim}
            onPress={() =>
              navigation.navigate('DjProfile', {djId: claim.dj.id})
            }>
            <FactRow label="Followers">
              {formatCompactNumber(claim.dj.followerCount)}
            </FactRow>
            <FactRow label="Past rejections">
              {String(claim.rejectedClaimCount)}
            </FactRow>
            {claim.note ? <FactRow label="Note">{claim.note}</FactRow> : null}
          </ClaimCard>
          {claim.hasEvidence && <EvidenceSection claimId={claim.id} />}
          <AccountSection
            title="Claimant"
            account={claim.claimant}
            revocation={
              claim.state === 'approved'
                ? createRevocation(claim.dj.id, claim.dj.name)
                : undefined
            }
            onAction={startAction}
          />
        </>
      )}
    </ReviewScreen>
  );
}

function EvidenceSection({claimId}: {claimId: string}) {
  const evidenceQuery = useClaimEvidence(claimId);
  return (
    <>
      <SectionHeader title="Evidence" />
      <QueryContent
        query={evidenceQuery}
        isCompact
        skeleton={
          <SkeletonGroup>
            <Skeleton height={REVIEW_MEDIA_HEIGHT} radius={radii.card} />
          </SkeletonGroup>
        }>
        {dataUrl => <ReviewImage url={dataUrl} label="Uploaded evidence" />}
      </QueryContent>
    </>
  );
}
