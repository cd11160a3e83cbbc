import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {
  useLinkedSources,
  useRemoveSource,
  useSetOwnSchedule,
  useSyncSource,
  type LinkedSource,
} from '../../api/imports';
import {
  ConfirmSheet,
  EmptyState,
  QueryContent,
  RoundButton,
  Screen,
  ScrollScreen,
  showErrorToast,
  showToast,
  StackHeader,
} from '../../components';
import {ListGroupSkeleton} from '../../components/lists/ListGroupSkeleton';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import type {RootScreenProps} from '../../utils';
import {OwnScheduleSwitch} from './components/OwnScheduleSwitch';
import {SourceResults} from './components/SourceResults';
import {SourceStatusCard} from './components/SourceStatusCard';

const TITLE = 'Source';

export function LinkedSourceDetailScreen({
  route,
  navigation,
}: RootScreenProps<'LinkedSourceDetail'>) {
  const {djId, sourceId} = route.params;
  const query = useLinkedSources(djId);
  const source = query.data?.find(({id}) => id === sourceId);

  if (source) {
    return <SourceDetail source={source} query={query} />;
  }
  return (
    <ScrollScreen header={<StackHeader title={TITLE} />}>
      <QueryContent query={query} skeleton={<ListGroupSkeleton />}>
        {() => (
          <EmptyState
            icon="link-variant-off"
            title="Source removed"
            message="Its gigs stay on your page."
            action={{label: 'Go back', onPress: navigation.goBack}}
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

type SourceDetailProps = {
  source: LinkedSource;
  query: ReturnType<typeof useLinkedSources>;
};

function SourceDetail({source, query}: SourceDetailProps) {
  const navigation = useNavigation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const sync = useSyncSource(source.id);
  const setOwnSchedule = useSetOwnSchedule(source.id);
  const removal = useRemoveSource(source, () => {
    showToast('Source removed');
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <StackHeader
          title={TITLE}
          trailing={
            <>
              {source.url !== null && (
                <RoundButton
                  icon="sync"
                  accessibilityLabel="Sync now"
                  isDisabled={source.isSyncing || sync.isPending}
                  onPress={() =>
                    sync.mutate(undefined, {onError: showErrorToast})
                  }
                />
              )}
              <RoundButton
                icon="trash-can-outline"
                accessibilityLabel="Remove source"
                onPress={() => setIsConfirmingRemoval(true)}
              />
            </>
          }
        />
      }>
      <SourceResults
        source={source}
        onRefresh={query.refetch}
        header={
          <>
            <OfflineBanner query={query} />
            <SourceStatusCard source={source} />
            {source.url !== null && !source.isUnsupported && (
              <OwnScheduleSwitch
                value={
                  setOwnSchedule.isPending
                    ? setOwnSchedule.variables
                    : source.isOwnSchedule
                }
                onValueChange={value =>
                  setOwnSchedule.mutate(value, {onError: showErrorToast})
                }
              />
            )}
          </>
        }
      />
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
        title="Remove this source?"
        message="The gigs it imported stay on your page, but won’t be updated any more."
        confirmLabel="Remove"
        isDestructive
        isLoading={removal.isPending}
        error={removal.error}
        onConfirm={removal.mutate}
      />
    </Screen>
  );
}
