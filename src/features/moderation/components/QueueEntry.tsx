import {useNavigation} from '@react-navigation/native';
import uniq from 'lodash/uniq';
import {View} from 'react-native';
import type {QueueItem} from '../../../api/generated';
import {SectionHeader, TextButton} from '../../../components';
import {REPORT_REASON_LABELS} from '../../../components/safety/safetyText';
import {formatRelativeTime, useNow} from '../../../utils';
import type {StartAction} from '../moderatorActions';
import {ClaimCard} from './ClaimCard';
import {ClaimDecision} from './ClaimDecision';
import {ContentCard} from './ContentCard';
import {ContentDecision} from './ContentDecision';
import {DuplicateCard} from './DuplicateCard';
import {FactRow} from './FactRow';

type QueueEntryProps = {item: QueueItem; onAction: StartAction};

export function QueueEntry({item, onAction}: QueueEntryProps) {
  const navigation = useNavigation();
  const age = formatRelativeTime(item.createdAt, useNow());
  const {claim, report, duplicate} = item;

  if (claim) {
    const openClaim = () =>
      navigation.navigate('ClaimReview', {claimId: claim.id});
    return (
      <View>
        <SectionHeader title="Claim" detail={age} />
        <ClaimCard claim={claim} onPress={openClaim}>
          {claim.hasEvidence && (
            <FactRow label="Evidence">
              <TextButton label="View image" size="small" onPress={openClaim} />
            </FactRow>
          )}
          {claim.note ? <FactRow label="Note">{claim.note}</FactRow> : null}
          <ClaimDecision claim={claim} onAction={onAction} />
        </ClaimCard>
      </View>
    );
  }
  if (report) {
    const {targetType, targetId, latestReports} = report;
    const reasons = uniq(
      latestReports.map(({reason}) => REPORT_REASON_LABELS[reason]),
    );
    return (
      <View>
        <SectionHeader title="Report" detail={age} />
        <ContentCard
          content={report}
          onPress={() =>
            navigation.navigate('ContentReview', {targetType, targetId})
          }>
          <FactRow label="Reported for">{reasons.join(', ')}</FactRow>
          <ContentDecision content={report} onAction={onAction} />
        </ContentCard>
      </View>
    );
  }
  return (
    duplicate && (
      <View>
        <SectionHeader title="Possible duplicate" />
        {/* The key resets the selection when the list recycles this cell. */}
        <DuplicateCard
          key={duplicate.id}
          pair={duplicate}
          onAction={onAction}
        />
      </View>
    )
  );
}
