import {StyleSheet} from 'react-native';

import {useMe} from '../../api/me';
import {
  Button,
  HeaderBackdrop,
  ListGroup,
  ListRow,
  QueryContent,
  ScrollScreen,
  SectionHeader,
  StackHeader,
} from '../../components';
import {NotificationSwitches} from '../../components/notifications/NotificationSwitches';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {spacing} from '../../theme';
import type {RootScreenProps} from '../../utils';
import {AccountSection} from './components/AccountSection';
import {AppSection} from './components/AppSection';
import {ProfileSummary} from './components/ProfileSummary';
import {StudioCards} from './components/StudioCards';
import {TasteSection} from './components/TasteSection';

export function ProfileScreen({navigation}: RootScreenProps<'Profile'>) {
  const meQuery = useMe();
  return (
    <ScrollScreen
      backdrop={meQuery.data && <HeaderBackdrop id={meQuery.data.id} />}
      header={
        <StackHeader
          trailing={
            <Button
              label="Edit"
              variant="neutral"
              size="small"
              onPress={() => navigation.navigate('EditName')}
            />
          }
        />
      }
      onRefresh={meQuery.refetch}>
      <QueryContent query={meQuery}>
        {me => (
          <>
            <ProfileSummary me={me} />
            <OfflineBanner query={meQuery} style={styles.banner} />
            <SectionHeader title="Switch role" />
            <StudioCards roles={me.roles} />
            {me.roles.includes('moderator') && (
              <ListGroup style={styles.moderation}>
                <ListRow
                  icon="shield-check-outline"
                  title="Moderator queue"
                  onPress={() => navigation.navigate('ModeratorQueue')}
                />
              </ListGroup>
            )}
            <TasteSection me={me} />
            <SectionHeader title="Notifications" />
            <NotificationSwitches />
            <AppSection />
            <AccountSection me={me} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  banner: {marginTop: spacing.lg},
  moderation: {marginTop: spacing.buttonGap},
});
