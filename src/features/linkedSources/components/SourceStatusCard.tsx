import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../../api/apiError';
import {useSyncSource, type LinkedSource} from '../../../api/imports';
import {AppText, Button, Card, IconTile, showToast} from '../../../components';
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
  const isFailing = tone === 'danger';

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={48} />
        <View style={styles.headingText}>
          <AppText role="heading" variant="heading" numberOfLines={3}>
            {getSourceName(source)}
          </AppText>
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
  const sync = useSyncSource(source.id);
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
  return (
    <View style={styles.actions}>
      {source.isUnsupported && !isSyncing && (
        <>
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
        </>
      )}
      <Button
        label="Sync now"
        icon="sync"
        variant="neutral"
        size="medium"
        isLoading={isSyncing || sync.isPending}
        onPress={() =>
          sync.mutate(undefined, {
            onError: error =>
              showToast(getErrorMessage(error), {tone: 'danger'}),
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.lg, gap: spacing.flyerGap},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  headingText: {flex: 1, gap: 2},
  actions: {gap: spacing.buttonGap},
});
