declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ClaimDj: {djId: string};
      ClaimStatus: {claimId: string};
      ModeratorQueue: undefined;
      BlockedAccounts: undefined;
    }
  }
}

export const moderationScreens = <></>;
