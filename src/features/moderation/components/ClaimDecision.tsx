import {StyleSheet} from 'react-native';
import type {ClaimReview} from '../../../api/generated';
import {AppText} from '../../../components';
import {spacing} from '../../../theme';
import {
  createApproval,
  createRejection,
  type StartAction,
} from '../moderatorActions';
import {DecisionButtons} from './DecisionButtons';

type ClaimDecisionProps = {
  claim: ClaimReview;
  size?: 'medium' | 'large';
  onAction: StartAction;
};

export function ClaimDecision({claim, size, onAction}: ClaimDecisionProps) {
  if (claim.state !== 'pending' || claim.isOwnClaim) {
    return (
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        style={styles.notice}>
        {claim.state === 'pending'
          ? 'Another moderator has to decide your own claim.'
          : `This claim was ${claim.state}.`}
      </AppText>
    );
  }
  return (
    <DecisionButtons
      size={size}
      buttons={[
        {
          label: 'Reject',
          icon: 'close',
          variant: 'danger',
          onPress: () => onAction(createRejection(claim)),
        },
        {
          label: 'Approve',
          icon: 'check',
          onPress: () => onAction(createApproval(claim)),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({notice: {paddingVertical: spacing.sm}});
