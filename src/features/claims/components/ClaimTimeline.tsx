import {StyleSheet, View} from 'react-native';
import {AppText, Icon} from '../../../components';
import {colors, radii, spacing} from '../../../theme';
import type {ClaimStep, StepStatus} from '../claimProgress';
import {CopyableCode} from './CopyableCode';

const NODE_SIZE = 28;
const STATUS_LABELS: Record<StepStatus, string> = {
  done: 'done',
  current: 'in progress',
  failed: 'stopped',
  upcoming: 'still to come',
};

export function ClaimTimeline({steps}: {steps: ClaimStep[]}) {
  return (
    <View>
      {steps.map(({title, detail, status, code}, index) => (
        <View key={title} style={styles.step}>
          <View style={styles.rail}>
            <StepNode status={status} />
            {index < steps.length - 1 && (
              <View
                style={[styles.connector, status === 'done' && styles.reached]}
              />
            )}
          </View>
          <View style={styles.content}>
            <AppText
              variant="button"
              accessibilityLabel={`${title}, ${STATUS_LABELS[status]}`}
              color={status === 'upcoming' ? 'textSecondary' : 'textPrimary'}>
              {title}
            </AppText>
            {detail ? (
              <AppText variant="caption" color="textSecondary">
                {detail}
              </AppText>
            ) : null}
            {code ? (
              <View style={styles.attachment}>
                <CopyableCode code={code} />
              </View>
            ) : null}
          </View>
        </View>
      ))}
    </View>
  );
}

function StepNode({status}: {status: StepStatus}) {
  return (
    <View style={[styles.node, nodeStyles[status]]}>
      {status === 'done' && <Icon name="check-bold" size={16} color="white" />}
      {status === 'failed' && (
        <Icon name="close-thick" size={15} color="dangerText" />
      )}
      {status === 'current' && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  step: {flexDirection: 'row', gap: 14},
  rail: {alignItems: 'center', width: NODE_SIZE},
  node: {
    alignItems: 'center',
    justifyContent: 'center',
    width: NODE_SIZE,
    height: NODE_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.warningText,
  },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xs,
    backgroundColor: colors.surfaceRaised,
  },
  reached: {backgroundColor: colors.accent},
  content: {flex: 1, gap: 3, paddingTop: spacing.xs, paddingBottom: spacing.xl},
  attachment: {marginTop: 6},
});

const nodeStyles = StyleSheet.create({
  done: {borderColor: colors.accentFill, backgroundColor: colors.accentFill},
  current: {
    borderColor: colors.warningText,
    backgroundColor: colors.warningTint,
  },
  failed: {borderColor: colors.dangerText, backgroundColor: colors.dangerTint},
  upcoming: {borderColor: colors.controlOutline},
});
