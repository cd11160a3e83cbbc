import {useQuery} from '@tanstack/react-query';

import {
  approveClaim,
  dismissDuplicate,
  dismissReports,
  getClaimEvidence,
  getClaimReview,
  getContentReview,
  getQueueCounts,
  listModerationActions,
  listQueueItems,
  mergeDjs,
  reinstateAccount,
  rejectClaim,
  removeContent,
  restoreContent,
  revokeClaim,
  suspendAccount,
  type ContentReference,
  type DjMergeRequest,
  type QueueKind,
} from './generated';
import {queryKeys} from './queryKeys';
import {CONTENT_RESOURCES} from './safety';
import {useInvalidatingMutation} from './useInvalidatingMutation';
import {usePagedQuery} from './usePagedQuery';

// Other moderators work on the same queue, so every visit refetches.
const STALE_TIME_MS = 0;

export function useReviewQueue(kind: QueueKind | undefined) {
  return usePagedQuery({
    queryKey: queryKeys.moderation.list({name: 'queue', kind}),
    fetchPage: (cursor, signal) => listQueueItems({kind, cursor}, {signal}),
    staleTime: STALE_TIME_MS,
  });
}

export function useQueueCounts() {
  return useQuery({
    queryKey: queryKeys.moderation.list({name: 'counts'}),
    queryFn: ({signal}) => getQueueCounts({signal}),
    staleTime: STALE_TIME_MS,
  });
}

export function useModerationLog() {
  return usePagedQuery({
    queryKey: queryKeys.moderation.list({name: 'log'}),
    fetchPage: (cursor, signal) => listModerationActions({cursor}, {signal}),
    staleTime: STALE_TIME_MS,
  });
}

export function useClaimReview(claimId: string) {
  return useQuery({
    queryKey: queryKeys.moderation.detail(claimId),
    queryFn: ({signal}) => getClaimReview(claimId, {signal}),
    staleTime: STALE_TIME_MS,
  });
}

/** The image as a data URL. It leaves the cache when its screen closes. */
export function useClaimEvidence(claimId: string) {
  return useQuery({
    queryKey: queryKeys.moderation.part(claimId, 'evidence'),
    queryFn: async ({signal}) =>
      (await getClaimEvidence(claimId, {signal})).dataUrl,
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useContentReview({targetType, targetId}: ContentReference) {
  return useQuery({
    queryKey: queryKeys.moderation.detail(targetId),
    queryFn: ({signal}) => getContentReview(targetType, targetId, {signal}),
    staleTime: STALE_TIME_MS,
  });
}

export type ModeratorCommand =
  | {kind: 'approve_claim' | 'reject_claim'; claimId: string}
  | {kind: 'revoke_claim'; djId: string}
  | ({
      kind: 'dismiss_reports' | 'remove_content' | 'restore_content';
    } & ContentReference)
  | {kind: 'suspend_account' | 'reinstate_account'; accountId: string}
  | {kind: 'merge_djs'; merge: DjMergeRequest}
  | {kind: 'dismiss_duplicate'; pairId: string};

function sendCommand(command: ModeratorCommand, reason: string): Promise<void> {
  switch (command.kind) {
    case 'approve_claim':
      return approveClaim(command.claimId);
    case 'reject_claim':
      return rejectClaim(command.claimId, {reason});
    case 'revoke_claim':
      return revokeClaim(command.djId, {reason});
    case 'dismiss_reports':
      return dismissReports(command.targetType, command.targetId);
    case 'remove_content':
      return removeContent(command.targetType, command.targetId, {reason});
    case 'restore_content':
      return restoreContent(command.targetType, command.targetId, {reason});
    case 'suspend_account':
      return suspendAccount(command.accountId, {reason});
    case 'reinstate_account':
      return reinstateAccount(command.accountId, {reason});
    case 'merge_djs':
      return mergeDjs(command.merge);
    case 'dismiss_duplicate':
      return dismissDuplicate(command.pairId);
  }
}

export function useModeratorCommand() {
  return useInvalidatingMutation(
    ({command, reason}: {command: ModeratorCommand; reason: string}) =>
      sendCommand(command, reason),
    ['moderation', ...CONTENT_RESOURCES],
  );
}
