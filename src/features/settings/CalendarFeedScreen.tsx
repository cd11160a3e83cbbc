import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../api/apiError';
import {
  useCalendarFeed,
  useSetCalendarFeedEnabled,
} from '../../api/calendarFeed';
import {
  AppText,
  Banner,
  Button,
  ConfirmSheet,
  FormScreen,
  ListGroup,
  ListRow,
  QueryContent,
  ScreenTitle,
  showToast,
  Skeleton,
  SkeletonGroup,
  StackHeader,
  SwitchRow,
  useOpenUrl,
} from '../../components';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {useServices} from '../../services/ServicesProvider';
import {radii, spacing} from '../../theme';

export function CalendarFeedScreen() {
  const feedQuery = useCalendarFeed();
  const setFeedEnabled = useSetCalendarFeedEnabled();
  const [isRevokeOpen, setIsRevokeOpen] = useState(false);

  function revokeFeed() {
    setFeedEnabled.mutate(false, {onSettled: () => setIsRevokeOpen(false)});
  }

  return (
    <FormScreen header={<StackHeader />}>
      <ScreenTitle
        title="Calendar"
        subtitle="Subscribe once and your saved events appear in your calendar. Changes and cancellations follow when it refreshes."
      />
      {feedQuery.data && <OfflineBanner query={feedQuery} />}
      {setFeedEnabled.isError && (
        <Banner
          tone="danger"
          title="Not saved"
          message={getErrorMessage(setFeedEnabled.error)}
        />
      )}
      <QueryContent
        query={feedQuery}
        skeleton={
          <SkeletonGroup>
            <Skeleton height={52} radius={radii.card} />
          </SkeletonGroup>
        }
        isCompact>
        {({url}) => (
          <>
            <ListGroup>
              <SwitchRow
                icon="calendar-sync-outline"
                title="Private calendar link"
                value={url !== null}
                isDisabled={setFeedEnabled.isPending}
                onValueChange={isOn =>
                  isOn ? setFeedEnabled.mutate(true) : setIsRevokeOpen(true)
                }
              />
              {url !== null && (
                <ListRow
                  icon="lock-outline"
                  title="Keep it to yourself"
                  subtitle="Anyone with the link can see your saved events."
                />
              )}
            </ListGroup>
            {url !== null && <FeedActions url={url} />}
          </>
        )}
      </QueryContent>
      <ConfirmSheet
        isOpen={isRevokeOpen}
        title="Turn the link off?"
        message="Calendars that use it stop updating. Turning it on again makes a new link."
        confirmLabel="Turn off"
        isDestructive
        isLoading={setFeedEnabled.isPending}
        onConfirm={revokeFeed}
        onClose={() => setIsRevokeOpen(false)}
      />
    </FormScreen>
  );
}

function FeedActions({url}: {url: string}) {
  const {clipboard} = useServices();
  const openUrl = useOpenUrl();
  // Android's calendar apps do not handle the webcal scheme.
  const canSubscribe = Platform.OS !== 'android';

  function copyUrl() {
    clipboard.setText(url);
    showToast('Link copied', {tone: 'success'});
  }

  return (
    <View style={styles.actions}>
      {canSubscribe && (
        <Button
          label="Subscribe in Calendar"
          icon="calendar-plus"
          onPress={() => openUrl(url.replace(/^https?:/, 'webcal:'))}
        />
      )}
      <Button
        label="Copy link"
        icon="content-copy"
        variant={canSubscribe ? 'neutral' : 'primary'}
        onPress={copyUrl}
      />
      <AppText variant="caption" color="textSecondary">
        For Google Calendar, open it in a browser, choose Other calendars, then
        From URL, and paste the link.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({actions: {gap: spacing.buttonGap}});
