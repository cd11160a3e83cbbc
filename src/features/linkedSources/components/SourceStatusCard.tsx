import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import type {LinkedSource} from '../../../api/imports';
import {AppText, Button, Card, IconTile} from '../../../components';
import {useIosAnnouncement} from '../../../components/feedback/useIosAnnouncement';
import {
  formatAge,
  getSourceName,
  getSourceStatus,
} from '../../../components/linkedSources/sourceStatus';
import {spacing, tones} from '../../../theme';
import {useNow} from '../../../utils';

export function SourceStatusCard({source}: {source: LinkedSource}) {
  const now = useNow();
  const {icon, tone, summary} = getSourceStatus(source, now);
  const [hostName, path] = getSourceName(source).split(/(\/.*)/);
  const isFailing = tone === 'danger';
  useIosAnnouncement(
    isFailing ? (source.errorMessage ?? undefined) : undefined,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={40} />
        <View style={styles.headingText}>
          <View accessible role="heading">
            <AppText variant="heading" numberOfLines={path ? 1 : 2}>
              {hostName}
            </AppText>
            {path ? (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}>
                {path}
              </AppText>
            ) : null}
          </View>
          <AppText
            aria-live="polite"
            variant="caption"
            color={tones[tone].text}>
            {summary}
          </AppText>
        </View>
      </View>
      {isFailing && <AppText>{source.errorMessage}</AppText>}
      {isFailing && source.lastSyncAt ? (
        <AppText variant="caption" color="textSecondary">
          Last synced {formatAge(source.lastSyncAt, now)}. Those gigs stay on
          your page.
        </AppText>
      ) : null}
      <SourceActions source={source} />
    </Card>
  );
}

function SourceActions({source}: {source: LinkedSource}) {
  const navigation = useNavigation();
  const {djId, fileName, isOwnSchedule, isSyncing} = source;

  if (fileName !== null) {
    return (
      <Button
        label="Upload a new version"
        icon="tray-arrow-up"
        variant="neutral"
        size="medium"
        isLoading={isSyncing}
        onPress={() =>
          navigation.navigate('AddLinkedSource', {
            djId,
            kind: 'file',
            replacedFile: {name: fileName, isOwnSchedule},
          })
        }
      />
    );
  }
  if (!source.isUnsupported || isSyncing) {
    return null;
  }
  return (
    <View style={styles.actions}>
      <Button
        label="Link a calendar feed"
        size="medium"
        onPress={() =>
          navigation.navigate('AddLinkedSource', {djId, kind: 'url'})
        }
      />
      <Button
        label="Upload an .ics file"
        variant="neutral"
        size="medium"
        onPress={() =>
          navigation.navigate('AddLinkedSource', {djId, kind: 'file'})
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.flyerGap, gap: spacing.flyerGap},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  headingText: {flex: 1, gap: 2},
  actions: {gap: spacing.buttonGap},
});
