import type {ContentReference} from '../../api/generated';
import {ClaimDjScreen} from '../../features/claims/ClaimDjScreen';
import {ClaimStatusScreen} from '../../features/claims/ClaimStatusScreen';
import {BlockedAccountsScreen} from '../../features/moderation/BlockedAccountsScreen';
import {ClaimReviewScreen} from '../../features/moderation/ClaimReviewScreen';
import {ContentReviewScreen} from '../../features/moderation/ContentReviewScreen';
import {ModerationLogScreen} from '../../features/moderation/ModerationLogScreen';
import {ModeratorQueueScreen} from '../../features/moderation/ModeratorQueueScreen';
import {RootStack} from '../navigators';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ClaimDj: {djId: string};
      ClaimStatus: {claimId: string};
      ModeratorQueue: undefined;
      ClaimReview: {claimId: string};
      ContentReview: ContentReference;
      ModerationLog: undefined;
      BlockedAccounts: undefined;
    }
  }
}

export const moderationScreens = (
  <>
    <RootStack.Screen name="ClaimDj" component={ClaimDjScreen} />
    <RootStack.Screen name="ClaimStatus" component={ClaimStatusScreen} />
    <RootStack.Screen name="ModeratorQueue" component={ModeratorQueueScreen} />
    <RootStack.Screen name="ClaimReview" component={ClaimReviewScreen} />
    <RootStack.Screen name="ContentReview" component={ContentReviewScreen} />
    <RootStack.Screen name="ModerationLog" component={ModerationLogScreen} />
    <RootStack.Screen
      name="BlockedAccounts"
      component={BlockedAccountsScreen}
    />
  </>
);
