import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Button} from '../controls/Button';
import {useIsShortScreen} from '../layout/useIsShortScreen';
import {ListGroup} from '../lists/ListGroup';
import {ListRow} from '../lists/ListRow';
import {EmptyState, type EmptyStateProps} from './EmptyState';

type ErrorStateProps = Partial<
  Pick<EmptyStateProps, 'title' | 'message' | 'icon' | 'isCompact'>
> & {onRetry: () => void};

export function ErrorState({
  title = 'That didn’t load',
  message = 'Check your connection and try again.',
  icon = 'alert-circle-outline',
  isCompact,
  onRetry,
}: ErrorStateProps) {
  const isShortScreen = useIsShortScreen();
  const action = {label: 'Try again', onPress: () => onRetry()};

  // Below a screen's other content, only one row fits without scrolling.
  if (isCompact && isShortScreen) {
    return (
      <ListGroup style={styles.card}>
        <ListRow
          title={title}
          subtitle={message}
          trailing={<Button {...action} variant="neutral" size="small" />}
        />
      </ListGroup>
    );
  }
  return (
    <EmptyState
      isCompact={isCompact}
      title={title}
      message={message}
      icon={icon}
      tone="warning"
      action={{...action, icon: 'refresh'}}
    />
  );
}

const styles = StyleSheet.create({
  card: {marginTop: spacing.sm, paddingVertical: spacing.xs},
});
