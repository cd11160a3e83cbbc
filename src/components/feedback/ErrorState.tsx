import {EmptyState, type EmptyStateProps} from './EmptyState';

type ErrorStateProps = Partial<
  Pick<EmptyStateProps, 'title' | 'message' | 'icon' | 'isCompact'>
> & {onRetry: () => void};

export function ErrorState({
  title = 'That didn’t load',
  message = 'Check your connection and try again.',
  icon = 'alert-circle-outline',
  onRetry,
  ...emptyStateProps
}: ErrorStateProps) {
  return (
    <EmptyState
      {...emptyStateProps}
      title={title}
      message={message}
      icon={icon}
      tone="warning"
      action={{label: 'Try again', icon: 'refresh', onPress: () => onRetry()}}
    />
  );
}
