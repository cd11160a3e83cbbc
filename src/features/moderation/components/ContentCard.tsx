import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ContentReview} from '../../../api/generated';
import {AppText, Avatar, Card, ListRow} from '../../../components';
import {CONTENT_TYPES} from '../../../components/safety/safetyText';
import {formatCount, joinDetails} from '../../../utils';
import {
  createRemoval,
  createReportDismissal,
  createRestoration,
  type StartAction,
} from '../moderatorActions';
import {DecisionButtons} from './DecisionButtons';

type ContentCardProps = {
  content: ContentReview;
  onPress?: () => void;
  children?: ReactNode;
};

export function ContentCard({content, onPress, children}: ContentCardProps) {
  const {targetType, targetId, name, reportCount} = content;
  return (
    <Card testID={`content-${targetId}`} style={styles.card}>
      <ListRow
        isFlush
        title={<AppText variant="heading">{name}</AppText>}
        subtitle={joinDetails(
          CONTENT_TYPES[targetType].label,
          content.isRemoved
            ? 'Removed'
            : formatCount(reportCount, 'open report'),
        )}
        leading={
          <Avatar
            id={targetId}
            name={name}
            url={content.imageUrl}
            size={48}
            shape={targetType === 'dj' ? 'circle' : 'rounded'}
          />
        }
        onPress={onPress}
      />
      {children}
    </Card>
  );
}

type ContentDecisionProps = {
  content: ContentReview;
  size?: 'medium' | 'large';
  onAction: StartAction;
};

export function ContentDecision({
  content,
  size,
  onAction,
}: ContentDecisionProps) {
  const dismissButton = {
    label: 'Dismiss',
    variant: 'neutral',
    onPress: () => onAction(createReportDismissal(content)),
  } as const;
  const removeButton = {
    label: 'Remove',
    icon: 'eye-off-outline',
    variant: 'danger',
    onPress: () => onAction(createRemoval(content)),
  } as const;
  const restoreButton = {
    label: 'Restore',
    icon: 'restore',
    variant: 'tinted',
    onPress: () => onAction(createRestoration(content)),
  } as const;
  const visibilityButton = content.isRemoved ? restoreButton : removeButton;
  return (
    <DecisionButtons
      size={size}
      buttons={
        content.reportCount > 0
          ? [dismissButton, visibilityButton]
          : [visibilityButton]
      }
    />
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 6, paddingHorizontal: 14},
});
