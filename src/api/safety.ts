import {useMutation} from '@tanstack/react-query';

import {
  blockOwner,
  createReport,
  deleteBlock,
  listBlocks,
  unblockOwner,
  type ContentReference,
  type ReportCreate,
} from './generated';
import {queryKeys, type ResourceName} from './queryKeys';
import {useInvalidatingMutation} from './useInvalidatingMutation';
import {usePagedQuery} from './usePagedQuery';

/** Everything that changes when content is hidden or shown again. */
export const CONTENT_RESOURCES: ResourceName[] = [
  'brands',
  'clips',
  'djs',
  'eventPins',
  'events',
  'feed',
  'follows',
  'genres',
  'userLibrary',
  'saved',
  'search',
  'suggestions',
  'venues',
];
const BLOCK_RESOURCES: ResourceName[] = ['blocks', ...CONTENT_RESOURCES];

export function useCreateReport() {
  return useMutation({
    mutationFn: (report: ReportCreate) => createReport(report),
  });
}

export function useBlockedAccounts() {
  return usePagedQuery({
    queryKey: queryKeys.blocks.list(),
    fetchPage: (cursor, signal) => listBlocks({cursor}, {signal}),
  });
}

/** Blocks or unblocks the account behind a clip, DJ, event or brand. */
export function useSetOwnerBlocked() {
  return useInvalidatingMutation(
    ({isBlocked, ...content}: ContentReference & {isBlocked: boolean}) =>
      isBlocked
        ? blockOwner(content)
        : unblockOwner(content.targetType, content.targetId),
    BLOCK_RESOURCES,
  );
}

export function useDeleteBlock() {
  return useInvalidatingMutation(
    (blockId: string) => deleteBlock(blockId),
    BLOCK_RESOURCES,
  );
}
