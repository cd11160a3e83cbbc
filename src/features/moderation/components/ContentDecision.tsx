import type {ContentReview} from '../../../api/generated';
import type {ButtonProps} from '../../../components';
import {
  createRemoval,
  createReportDismissal,
  createRestoration,
  type StartAction,
} from '../moderatorActions';
import {DecisionButtons} from './DecisionButtons';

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
  const dismissButton: ButtonProps = {
    label: 'Dismiss',
    variant: 'neutral',
    onPress: () => onAction(createReportDismissal(content)),
  };
  const removeButton: ButtonProps = {
    label: 'Remove',
    icon: 'eye-off-outline',
    variant: 'danger',
    onPress: () => onAction(createRemoval(content)),
  };
  const restoreButton: ButtonProps = {
    label: 'Restore',
    icon: 'restore',
    variant: 'tinted',
    onPress: () => onAction(createRestoration(content)),
  };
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
