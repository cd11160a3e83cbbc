import {StyleSheet, View} from 'react-native';
import {useClaim} from '../../api/claims';
import type {ClaimDetail} from '../../api/generated';
import {useMe} from '../../api/me';
import {
  AppText,
  Avatar,
  Badge,
  Banner,
  Button,
  HeaderBackdrop,
  QueryContent,
  ScrollScreen,
  StackHeader,
  StickyFooter,
} from '../../components';
import {usePermissionPrompt} from '../../components/notifications/usePermissionPrompt';
import {ProfileName} from '../../components/profiles/ProfileName';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {colors, spacing} from '../../theme';
import type {RootScreenProps} from '../../utils';
import {CLAIM_STATES, getClaimSteps} from './claimProgress';
import {ClaimStatusSkeleton} from './components/ClaimSkeletons';
import {ClaimTimeline} from './components/ClaimTimeline';
import {WithdrawClaimButton} from './components/WithdrawClaimButton';

type ClaimStatusScreenProps = RootScreenProps<'ClaimStatus'>;

export function ClaimStatusScreen({route, navigation}: ClaimStatusScreenProps) {
  const claimQuery = useClaim(route.params.claimId);
  const dj = claimQuery.data?.dj;
  usePermissionPrompt(claimQuery.data?.state === 'pending');
  return (
    <ScrollScreen
      backdrop={
        dj && <HeaderBackdrop id={dj.id} url={dj.photoThumbUrl} height={340} />
      }
      header={<StackHeader title="Your claim" isOverArtwork />}
      footer={
        claimQuery.data && (
          <StickyFooter>
            <NextStepButton claim={claimQuery.data} navigation={navigation} />
          </StickyFooter>
        )
      }
      onRefresh={claimQuery.refetch}>
      {claimQuery.data && (
        <OfflineBanner query={claimQuery} style={styles.banner} />
      )}
      <QueryContent query={claimQuery} skeleton={<ClaimStatusSkeleton />}>
        {claim => <ClaimProgress claim={claim} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function ClaimProgress({claim}: {claim: ClaimDetail}) {
  const timeZone = useMe().data?.homeCity?.tz ?? 'UTC';
  const {summary, ...badge} = CLAIM_STATES[claim.state];
  const {id, name, photoThumbUrl} = claim.dj;
  return (
    <>
      <View style={styles.summary}>
        <Avatar
          id={id}
          name={name}
          url={photoThumbUrl}
          size={100}
          style={styles.avatar}
        />
        <Badge {...badge} style={styles.badge} />
        <ProfileName name={name} align="center" />
        <AppText color="textSecondary" align="center" aria-live="polite">
          {summary}
        </AppText>
      </View>
      {claim.decisionReason ? (
        <Banner
          tone="danger"
          title="Reason"
          message={claim.decisionReason}
          style={styles.reason}
        />
      ) : null}
      <ClaimTimeline steps={getClaimSteps(claim, timeZone)} />
      {claim.state === 'pending' && <WithdrawClaimButton claimId={claim.id} />}
    </>
  );
}

type NextStepButtonProps = Pick<ClaimStatusScreenProps, 'navigation'> & {
  claim: ClaimDetail;
};

function NextStepButton({
  claim: {state, method, dj},
  navigation,
}: NextStepButtonProps) {
  if (state === 'approved') {
    return (
      <Button
        label="Open DJ Studio"
        onPress={() => navigation.popTo('DjStudio')}
      />
    );
  }
  if (state !== 'pending' && !dj.isClaimed) {
    return (
      <Button
        label={method === 'created' ? 'Claim this page' : 'Send a new claim'}
        onPress={() => navigation.replace('ClaimDj', {djId: dj.id})}
      />
    );
  }
  return (
    <Button
      label="View DJ page"
      variant="neutral"
      onPress={() => navigation.popTo('DjProfile', {djId: dj.id})}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginVertical: spacing.sm},
  summary: {
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.sm,
    marginBottom: spacing.xxl,
  },
  reason: {marginBottom: spacing.xxl},
  avatar: {borderWidth: 2, borderColor: colors.borderStrong},
  badge: {alignSelf: 'center', marginTop: -18, marginBottom: 2},
});
