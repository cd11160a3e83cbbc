import type {ClaimDetail, ClaimState} from '../../api/generated';
import type {IconName} from '../../components';
import type {Tone} from '../../theme';
import {formatInZone} from '../../utils';
import {formatUrl} from '../../utils/urls';

export const CLAIM_STATES: Record<
  ClaimState,
  {label: string; tone: Tone; icon: IconName; summary: string}
> = {
  pending: {
    label: 'Pending',
    tone: 'warning',
    icon: 'clock-outline',
    summary: 'We’re checking that this page is yours.',
  },
  approved: {
    label: 'Approved',
    tone: 'success',
    icon: 'check',
    summary: 'This page is yours now.',
  },
  rejected: {
    label: 'Rejected',
    tone: 'danger',
    icon: 'close',
    summary: 'We couldn’t confirm that this page is yours.',
  },
  revoked: {
    label: 'Revoked',
    tone: 'danger',
    icon: 'close',
    summary: 'This page is no longer linked to your account.',
  },
};

export type StepStatus = 'done' | 'current' | 'failed' | 'upcoming';

export type ClaimStep = {
  title: string;
  detail?: string;
  status: StepStatus;
  code?: string | null;
};

const TIME_PATTERN = 'EEE d MMM, HH:mm';
const OWNERSHIP_STEP = {
  title: 'Page is yours',
  detail: 'Edit your bio, post clips and join lineups.',
};

export function getClaimSteps(
  claim: ClaimDetail,
  timeZone: string,
): ClaimStep[] {
  return [
    ...getOriginSteps(claim, timeZone),
    ...getReviewSteps(claim, timeZone),
  ];
}

function getOriginSteps(claim: ClaimDetail, timeZone: string): ClaimStep[] {
  // The `createdAt` of such a claim is the time of its revocation.
  if (claim.method === 'created') {
    return [
      {
        title: 'Page created',
        detail: 'You set it up in DJ Studio.',
        status: 'done',
      },
    ];
  }
  const sentStep: ClaimStep = {
    title: 'Claim sent',
    detail: formatInZone(claim.createdAt, timeZone, TIME_PATTERN),
    status: 'done',
  };
  return [sentStep, getProofStep(claim)];
}

function getProofStep({evidenceUrl, code, state}: ClaimDetail): ClaimStep {
  return evidenceUrl
    ? {
        title: 'Code posted',
        detail: `On ${formatUrl(evidenceUrl)}`,
        status: 'done',
        code: state === 'pending' ? code : null,
      }
    : {
        title: 'Evidence uploaded',
        detail: 'Only moderators see it. We delete it 30 days after deciding.',
        status: 'done',
      };
}

function getReviewSteps(claim: ClaimDetail, timeZone: string): ClaimStep[] {
  if (claim.decidedAt === null) {
    const reminder = claim.code
      ? 'Keep the code on your page until we decide. '
      : '';
    return [
      {
        title: 'With a moderator',
        detail: `${reminder}We’ll notify you of the result.`,
        status: 'current',
      },
      {...OWNERSHIP_STEP, status: 'upcoming'},
    ];
  }
  const reviewStep: ClaimStep = {
    title: 'Reviewed by a moderator',
    detail: formatInZone(claim.decidedAt, timeZone, TIME_PATTERN),
    status: 'done',
  };
  return [
    reviewStep,
    claim.state === 'approved'
      ? {...OWNERSHIP_STEP, status: 'done'}
      : {
          title:
            claim.state === 'revoked' ? 'Ownership revoked' : 'Not approved',
          status: 'failed',
        },
  ];
}
