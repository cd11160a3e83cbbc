import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {ActionKind, LoggedAction} from '../../../api/generated';
import {
  AppText,
  Badge,
  Button,
  IconTile,
  type IconName,
} from '../../../components';
import {CONTENT_TYPES} from '../../../components/safety/safetyText';
import {colors, spacing, type Tone} from '../../../theme';
import {formatRelativeTime, joinDetails, useNow} from '../../../utils';
import {
  ACTION_LABELS,
  findReversal,
  getAccountName,
  type StartAction,
} from '../moderatorActions';

const TILES: Record<ActionKind, {icon: IconName; tone: Tone}> = {
  approve_claim: {icon: 'check', tone: 'success'},
  reject_claim: {icon: 'close', tone: 'danger'},
  revoke_claim: {icon: 'account-remove-outline', tone: 'danger'},
  dismiss_reports: {icon: 'flag-off-outline', tone: 'neutral'},
  remove_content: {icon: 'eye-off-outline', tone: 'danger'},
  restore_content: {icon: 'restore', tone: 'success'},
  suspend_account: {icon: 'account-cancel-outline', tone: 'danger'},
  reinstate_account: {icon: 'account-check-outline', tone: 'success'},
  merge_djs: {icon: 'call-merge', tone: 'accent'},
  dismiss_duplicate: {icon: 'call-split', tone: 'neutral'},
};

type LogRowProps = {entry: LoggedAction; onAction: StartAction};

export function LogRow({entry, onAction}: LogRowProps) {
  const navigation = useNavigation();
  const {kind, targetType, targetId, targetName, account, reason} = entry;
  const age = formatRelativeTime(entry.createdAt, useNow());
  const reversal = findReversal(entry);
  const accountName = account && getAccountName(account);
  const subject = targetType
    ? `${CONTENT_TYPES[targetType].label}: ${targetName}`
    : (accountName ?? 'Deleted account');

  return (
    <View style={styles.row}>
      <IconTile {...TILES[kind]} />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="label">{ACTION_LABELS[kind]}</AppText>
          {entry.isUndone && <Badge label="Undone" tone="neutral" />}
        </View>
        <AppText variant="caption">{subject}</AppText>
        {targetType && accountName ? (
          <AppText variant="caption" color="textSecondary">
            {accountName}
          </AppText>
        ) : null}
        {reason ? (
          <AppText variant="caption" color="textSecondary">
            “{reason}”
          </AppText>
        ) : null}
        <AppText variant="micro" color="textMuted">
          {joinDetails(entry.moderatorName ?? 'Former moderator', age)}
        </AppText>
        {reversal && (
          <View style={[styles.line, styles.buttons]}>
            {kind === 'remove_content' && targetType && targetId && (
              <Button
                label={`View ${CONTENT_TYPES[targetType].noun}`}
                accessibilityHint={subject}
                variant="neutral"
                size="small"
                onPress={() =>
                  navigation.navigate('ContentReview', {targetType, targetId})
                }
              />
            )}
            <Button
              label={reversal.label}
              accessibilityHint={subject}
              variant="neutral"
              size="small"
              onPress={() => onAction(reversal.action)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: {flex: 1, gap: 3},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  buttons: {marginTop: spacing.sm},
});
