import {StyleSheet} from 'react-native';
import {useModerationLog} from '../../api/moderation';
import {EmptyState, PagedList, Screen, StackHeader} from '../../components';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {spacing} from '../../theme';
import type {RootScreenProps} from '../../utils';
import {LogRow} from './components/LogRow';
import {useModeratorSheet} from './useModeratorSheet';

export function ModerationLogScreen({
  navigation,
}: RootScreenProps<'ModerationLog'>) {
  const log = useModerationLog();
  const {startAction, sheet} = useModeratorSheet();
  return (
    <Screen header={<StackHeader title="Moderation log" />}>
      <PagedList
        query={log}
        items={log.items}
        keyExtractor={entry => entry.id}
        renderItem={({item}) => <LogRow entry={item} onAction={startAction} />}
        ListHeaderComponent={
          log.data && <OfflineBanner query={log} style={styles.banner} />
        }
        empty={
          <EmptyState
            icon="history"
            title="No decisions yet"
            message="Every decision is listed here, and this is where you undo one."
            action={{
              label: 'Back to the queue',
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {marginTop: spacing.sm},
});
