import {StyleSheet} from 'react-native';

import {useMe} from '../../api/me';
import {useNotificationSettings} from '../../api/notifications';
import {
  AppText,
  ListGroup,
  QueryContent,
  ScreenTitle,
  ScrollScreen,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  StackHeader,
  SwitchRow,
} from '../../components';
import {NotificationSwitch} from '../../components/notifications/NotificationSwitch';
import {PermissionBanner} from '../../components/notifications/PermissionBanner';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {useRemindersSetting} from '../../offline/preferences';
import {radii, spacing} from '../../theme';

export function NotificationSettingsScreen() {
  const settingsQuery = useNotificationSettings();
  return (
    <ScrollScreen header={<StackHeader />} onRefresh={settingsQuery.refetch}>
      <ScreenTitle overline="Settings" title="Notifications" />
      {settingsQuery.data && (
        <OfflineBanner query={settingsQuery} style={styles.banner} />
      )}
      <PermissionBanner
        message="You won’t get reminders on this phone."
        style={styles.banner}
      />
      <QueryContent query={settingsQuery} skeleton={<SettingsSkeleton />}>
        {() => <SettingsGroups />}
      </QueryContent>
    </ScrollScreen>
  );
}

function SettingsGroups() {
  const {areRemindersOn, setRemindersOn} = useRemindersSetting();
  const email = useMe().data?.email;
  return (
    <>
      <SectionHeader title="Going out" />
      <ListGroup>
        <NotificationSwitch
          name="newEvents"
          subtitle="In your city, brands too"
        />
        <NotificationSwitch
          name="savedEventChanges"
          subtitle="Cancelled, moved or set times"
        />
        <SwitchRow
          icon="alarm"
          title="Reminders"
          subtitle="Before doors and your DJs’ sets"
          value={areRemindersOn}
          onValueChange={setRemindersOn}
        />
      </ListGroup>

      <SectionHeader title="DJs and promoters" />
      <ListGroup>
        <NotificationSwitch
          name="lineupChanges"
          subtitle="Requests and answers"
        />
        <NotificationSwitch name="claimResults" subtitle="Approved or not" />
        <NotificationSwitch name="clipResults" subtitle="Live or failed" />
      </ListGroup>

      {email ? (
        <>
          <SectionHeader title="Email" />
          <ListGroup>
            <NotificationSwitch
              name="updateEmails"
              subtitle="Saved events and claim results"
            />
            <NotificationSwitch
              name="digestEmails"
              subtitle="New gigs you haven’t seen yet"
            />
          </ListGroup>
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {`Emails go to ${email}, so news reaches you while Setlight is closed. They cover only the topics you’ve turned on.`}
          </AppText>
        </>
      ) : null}
    </>
  );
}

function SettingsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={180} radius={radii.card} />
      <Skeleton height={164} radius={radii.card} />
      <Skeleton height={110} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  banner: {marginTop: spacing.lg},
  note: {marginTop: spacing.md},
  skeleton: {gap: 46, paddingTop: 46},
});
