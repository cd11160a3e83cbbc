import {
  getErrorMessage,
  hasErrorCode,
  isRefusal,
  isUnreachableError,
} from '../../../api/apiError';
import {Banner} from '../../../components';

type SignInErrorBannerProps = {error: Error; onRetry: () => void};

export function SignInErrorBanner({error, onRetry}: SignInErrorBannerProps) {
  const retryAction = {label: 'Retry', onPress: onRetry};

  if (hasErrorCode(error, 'link_expired')) {
    return (
      <Banner
        tone="warning"
        icon="link-variant-off"
        title="Link expired"
        message="Enter your email and we’ll send a new one."
      />
    );
  }
  if (isUnreachableError(error)) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title="Setlight isn’t answering"
        message="Check your connection."
        action={retryAction}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      title="Sign-in failed"
      message={getErrorMessage(error)}
      action={isRefusal(error) ? undefined : retryAction}
    />
  );
}
