import type {
  ActionKind,
  ClaimReview,
  DjSummary,
  DuplicateReview,
  LoggedAction,
  ModeratedAccount,
} from '../../api/generated';
import type {ModeratorCommand} from '../../api/moderation';
import {
  CONTENT_TYPES,
  type NamedContent,
} from '../../components/safety/safetyText';

/** A command, with the text of the sheet that confirms it. */
export type ModeratorAction = {
  command: ModeratorCommand;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Present when the command needs a reason. Each label fills in its text. */
  reasonPresets?: Record<string, string>;
};

export type StartAction = (action: ModeratorAction) => void;

export const ACTION_LABELS: Record<ActionKind, string> = {
  approve_claim: 'Claim approved',
  reject_claim: 'Claim rejected',
  revoke_claim: 'Claim revoked',
  dismiss_reports: 'Reports dismissed',
  remove_content: 'Content removed',
  restore_content: 'Content restored',
  suspend_account: 'Account suspended',
  reinstate_account: 'Account reinstated',
  merge_djs: 'Pages merged',
  dismiss_duplicate: 'Both pages kept',
};

const VIOLATION_PRESETS = {
  Spam: 'Spam or a scam.',
  Abuse: 'Hate or harassment.',
  Impersonation: 'Pretends to be someone else.',
};
const REVERSAL_PRESETS = {
  Mistake: 'The decision was a mistake.',
  Appeal: 'The appeal was upheld.',
};

export function getAccountName(account: ModeratedAccount): string {
  return account.email ?? account.displayName;
}

export function createApproval(claim: ClaimReview): ModeratorAction {
  const otherClaims =
    claim.competingClaimCount > 0 ? ' Other claims on it are rejected.' : '';
  return {
    command: {kind: 'approve_claim', claimId: claim.id},
    title: 'Approve this claim?',
    message: `${getAccountName(claim.claimant)} becomes the owner of ${claim.dj.name}.${otherClaims}`,
    confirmLabel: 'Approve claim',
  };
}

export function createRejection(claim: ClaimReview): ModeratorAction {
  return {
    command: {kind: 'reject_claim', claimId: claim.id},
    title: 'Reject this claim?',
    message: `${getAccountName(claim.claimant)} sees your reason and can send a new claim.`,
    confirmLabel: 'Reject claim',
    isDestructive: true,
    reasonPresets:
      claim.method === 'code'
        ? {
            'Code not found': 'We couldn’t find the code on that page.',
            'Wrong page': 'That page doesn’t clearly belong to this DJ.',
          }
        : {
            Unreadable: 'We couldn’t read the image.',
            'Not enough': 'The image doesn’t show that you’re this DJ.',
          },
  };
}

export function createRevocation(
  djId: string,
  djName: string,
): ModeratorAction {
  return {
    command: {kind: 'revoke_claim', djId},
    title: 'Revoke this claim?',
    message: `${djName} becomes unclaimed and keeps its gigs and followers. The owner’s bio, photo, clips, tracks and mixes are hidden, and come back if you approve a new claim by them.`,
    confirmLabel: 'Revoke claim',
    isDestructive: true,
    reasonPresets: {
      'Not this DJ': 'This page belongs to someone else.',
      Mistake: 'The claim was approved by mistake.',
    },
  };
}

export function createReportDismissal({
  targetType,
  targetId,
}: NamedContent): ModeratorAction {
  return {
    command: {kind: 'dismiss_reports', targetType, targetId},
    title: 'Dismiss these reports?',
    message: `The ${CONTENT_TYPES[targetType].noun} stays up. A new report brings it back to the queue.`,
    confirmLabel: 'Dismiss reports',
  };
}

export function createRemoval({
  targetType,
  targetId,
}: NamedContent): ModeratorAction {
  const {noun} = CONTENT_TYPES[targetType];
  return {
    command: {kind: 'remove_content', targetType, targetId},
    title: `Remove this ${noun}?`,
    message: 'It’s hidden from everyone. You can restore it from the log.',
    confirmLabel: `Remove ${noun}`,
    isDestructive: true,
    reasonPresets: VIOLATION_PRESETS,
  };
}

export function createRestoration({
  targetType,
  targetId,
}: NamedContent): ModeratorAction {
  const {noun} = CONTENT_TYPES[targetType];
  return {
    command: {kind: 'restore_content', targetType, targetId},
    title: `Restore this ${noun}?`,
    message: 'Everyone can see it again.',
    confirmLabel: `Restore ${noun}`,
    reasonPresets: REVERSAL_PRESETS,
  };
}

export function createSuspension(account: ModeratedAccount): ModeratorAction {
  return {
    command: {kind: 'suspend_account', accountId: account.id},
    title: 'Suspend this account?',
    message: `${getAccountName(account)} is signed out and can’t sign in. What they posted stays up until you remove it.`,
    confirmLabel: 'Suspend account',
    isDestructive: true,
    reasonPresets: VIOLATION_PRESETS,
  };
}

export function createReinstatement(
  account: ModeratedAccount,
): ModeratorAction {
  return {
    command: {kind: 'reinstate_account', accountId: account.id},
    title: 'Reinstate this account?',
    message: `${getAccountName(account)} can sign in again.`,
    confirmLabel: 'Reinstate account',
    reasonPresets: REVERSAL_PRESETS,
  };
}

export function createMerge(
  keptDj: DjSummary,
  mergedDj: DjSummary,
): ModeratorAction {
  return {
    command: {
      kind: 'merge_djs',
      merge: {keptDjId: keptDj.id, mergedDjId: mergedDj.id},
    },
    title: `Merge into ${keptDj.name}?`,
    message: `The followers, gigs, clips and music of ${mergedDj.name} move over, and its links open the page you keep. This can’t be undone.`,
    confirmLabel: 'Merge pages',
  };
}

export function createDuplicateDismissal(
  pair: DuplicateReview,
): ModeratorAction {
  return {
    command: {kind: 'dismiss_duplicate', pairId: pair.id},
    title: 'Keep both pages?',
    message: `${pair.firstDj.name} and ${pair.secondDj.name} won’t be suggested together again.`,
    confirmLabel: 'Keep both pages',
  };
}

/** Returns the action that undoes a log entry, if there still is one. */
export function findReversal(
  entry: LoggedAction,
): {label: string; action: ModeratorAction} | undefined {
  const {kind, account, targetType, targetId, targetName: name} = entry;
  if (entry.isUndone) {
    return undefined;
  }
  if (kind === 'suspend_account' && account) {
    return {label: 'Reinstate', action: createReinstatement(account)};
  }
  if (kind === 'approve_claim' && account && targetId && name) {
    return {label: 'Revoke', action: createRevocation(targetId, name)};
  }
  if (kind === 'remove_content' && targetType && targetId && name) {
    const action = createRestoration({targetType, targetId, name});
    return {label: 'Restore', action};
  }
  return undefined;
}
