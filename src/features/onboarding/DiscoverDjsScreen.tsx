import {useLibrary} from '../../api/library';
import {useSuggestedDjs} from '../../api/suggestions';
import {Button, Screen, StackHeader, StickyFooter} from '../../components';
import type {RootScreenProps} from '../../utils';
import {FollowProgress, TARGET_FOLLOW_COUNT} from './components/FollowProgress';
import {SuggestedDjGrid} from './components/SuggestedDjGrid';

export function DiscoverDjsScreen({
  navigation,
}: RootScreenProps<'DiscoverDjs'>) {
  const {followedDjIds} = useLibrary();
  const suggestionsQuery = useSuggestedDjs();

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <StickyFooter>
          {followedDjIds.length <= TARGET_FOLLOW_COUNT && (
            <FollowProgress suggestedDjs={suggestionsQuery.data?.items ?? []} />
          )}
          <Button
            label="Done"
            variant={followedDjIds.length > 0 ? 'primary' : 'neutral'}
            onPress={() => navigation.goBack()}
          />
        </StickyFooter>
      }>
      <SuggestedDjGrid
        title="Discover DJs"
        subtitle="Picked from your sounds, follows and saves."
        query={suggestionsQuery}
      />
    </Screen>
  );
}
