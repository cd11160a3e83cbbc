import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import type {InboxItem} from '../../api/generated';
import {
  useInbox,
  useMarkRead,
  useUnreadNotificationCount,
} from '../../api/notifications';
import {
  EmptyState,
  PagedList,
  RoundButton,
  Screen,
  ScreenTitle,
  showErrorToast,
  SkeletonRows,
  StackHeader,
  TextButton,
} from '../../components';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {spacing} from '../../theme';
import {useNow} from '../../utils';
import {InboxRow} from './components/InboxRow';
import {buildInboxRows} from './inboxRows';
import {createOpenAction} from './notificationTargets';

export function NotificationsScreen() {
  const navigation = useNavigation();
  const inbox = useInbox();
  const markRead = useMarkRead();
  const now = useNow();
  const rows = useMemo(
    () => buildInboxRows(inbox.items, now),
    [inbox.items, now],
  );

  function openItem({id, isRead, kind, event, claimId}: InboxItem) {
    if (!isRead) {
      markRead.mutate(id);
    }
    navigation.dispatch(createOpenAction({kind, claimId, eventId: event?.id}));
  }

  return (
    <Screen
      header={
        <StackHeader trailing={<HeaderActions hasItems={rows.length > 0} />} />
      }>
      <PagedList
        query={inbox}
        items={rows}
        keyExtractor={row => row.item.id}
        renderItem={({item: row}) => (
          <InboxRow {...row} onPress={() => openItem(row.item)} />
        )}
        ListHeaderComponent={
          <View style={styles.title}>
            <ScreenTitle title="Notifications" />
            {inbox.data && <OfflineBanner query={inbox} />}
          </View>
        }
        skeleton={<SkeletonRows count={7} />}
        empty={
          <EmptyState
            icon="bell-outline"
            title="Nothing yet"
            message="New gigs from DJs you follow and changes to your saved nights land here."
            action={{
              label: 'Discover DJs',
              icon: 'compass-outline',
              onPress: () => navigation.navigate('DiscoverDjs'),
            }}
          />
        }
      />
    </Screen>
  );
}

function HeaderActions({hasItems}: {hasItems: boolean}) {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkRead();
  return (
    <>
      {hasItems && unreadCount > 0 && (
        <TextButton
          label="Mark all read"
          isDisabled={markRead.isPending}
          onPress={() =>
            markRead.mutate('all', {
              onError: showErrorToast,
            })
          }
          style={styles.markAll}
        />
      )}
      <RoundButton
        icon="cog-outline"
        variant="surface"
        accessibilityLabel="Notification settings"
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: {gap: spacing.md, paddingBottom: spacing.sm},
  markAll: {marginRight: spacing.sm},
});
