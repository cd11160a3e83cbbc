import {useQuery} from '@tanstack/react-query';

import {
  createClaim,
  getClaim,
  issueClaimCode,
  listMyClaims,
  withdrawClaim,
  type ClaimCreate,
} from './generated';
import {queryKeys} from './queryKeys';
import {useInvalidatingMutation} from './useInvalidatingMutation';
import {usePagedQuery} from './usePagedQuery';

/** The account's claims in every state, newest first. */
export function useMyClaims() {
  return usePagedQuery({
    queryKey: queryKeys.claims.list(),
    fetchPage: (cursor, signal) => listMyClaims({cursor}, {signal}),
  });
}

export function useClaim(claimId: string) {
  return useQuery({
    queryKey: queryKeys.claims.detail(claimId),
    queryFn: ({signal}) => getClaim(claimId, {signal}),
  });
}

/** The account's code for the page of `djId`, which never changes. */
export function useClaimCode(djId: string) {
  return useQuery({
    queryKey: queryKeys.claims.part(djId, 'code'),
    queryFn: async ({signal}) => (await issueClaimCode({djId}, {signal})).code,
    staleTime: 'static',
  });
}

export function useCreateClaim() {
  return useInvalidatingMutation(
    (claim: ClaimCreate) => createClaim(claim),
    ['claims', 'djs'],
  );
}

export function useWithdrawClaim() {
  return useInvalidatingMutation(
    (claimId: string) => withdrawClaim(claimId),
    ['claims', 'djs'],
  );
}
