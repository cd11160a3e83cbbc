import {StyleSheet} from 'react-native';
import type {BlockedAccount} from '../../api/generated';
import {useBlockedAccounts, useDeleteBlock} from '../../api/safety';
import {
  Button,
  EmptyState,
  IconTile,
  ListRow,
  PagedList,
  Screen,
  showErrorToast,
  showToast,
  StackHeader,
} from '../../components';
import {CONTENT_TYPES, getOwnerName} from '../../components/safety/safetyText';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {spacing} from '../../theme';
import {formatRelativeTime, joinDetails, useNow} from '../../utils';

export function BlockedAccountsScreen() {
  const blocks = useBlockedAccounts();
  return (
    <Screen header={<StackHeader title="Blocked" />}>
      <PagedList
        query={blocks}
        items={blocks.items}
        keyExtractor={block => block.id}
        // The key resets the mutation's state when the list recycles a cell.
        renderItem={({item}) => <BlockRow key={item.id} block={item} />}
        ListHeaderComponent={
          blocks.data && <OfflineBanner query={blocks} style={styles.banner} />
        }
        contentContainerStyle={styles.content}
        empty={
          <EmptyState
            icon="shield-check-outline"
            title="Nobody is blocked"
            message="To block someone, open the menu on their clip, page, event or brand."
          />
        }
      />
    </Screen>
  );
}

function BlockRow({block}: {block: BlockedAccount}) {
  const deleteBlock = useDeleteBlock();
  const age = formatRelativeTime(block.createdAt, useNow());
  const ownerName = getOwnerName(block.targetType, block.targetName);
  const {icon, label} = CONTENT_TYPES[block.targetType];

  function unblockAccount() {
    deleteBlock.mutate(block.id, {
      onSuccess: () => showToast(`Unblocked ${ownerName}`),
      onError: showErrorToast,
    });
  }

  return (
    <ListRow
      isFlush
      title={block.targetName}
      subtitle={joinDetails(
        block.targetType === 'event' ? 'Event promoter' : label,
        age,
      )}
      leading={<IconTile icon={icon} size={44} />}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${ownerName}`}
          variant="neutral"
          size="small"
          isLoading={deleteBlock.isPending || deleteBlock.isSuccess}
          onPress={unblockAccount}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: spacing.sm},
  banner: {marginBottom: spacing.md},
});
