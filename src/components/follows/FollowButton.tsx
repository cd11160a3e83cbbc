import type {StyleProp, ViewStyle} from 'react-native';
import {useFollowState} from '../../api/library';
import {useToggleBounce} from '../basics/useToggleBounce';
import {Button, type ButtonSize} from '../controls/Button';

/** The width of the "Following" label, so that toggling moves nothing. */
const SMALL_MIN_WIDTH = 96;

type FollowButtonProps = {
  targetType: 'dj' | 'brand';
  targetId: string;
  name: string;
  size?: ButtonSize;
  style?: StyleProp<ViewStyle>;
};

export function FollowButton({
  targetType,
  targetId,
  name,
  size = 'small',
  style,
}: FollowButtonProps) {
  const {isActive: isFollowed, toggle} = useFollowState(targetType, targetId);
  const {bounceStyle, startBounce} = useToggleBounce();
  const label = isFollowed ? 'Following' : 'Follow';
  const unfollowedVariant = size === 'small' ? 'neutral' : 'primary';
  const icon = isFollowed ? 'check' : 'plus';

  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${name}`}
      accessibilityHint={isFollowed ? 'Unfollows' : undefined}
      icon={size === 'small' ? undefined : icon}
      size={size}
      variant={isFollowed ? 'tinted' : unfollowedVariant}
      onPress={() => {
        startBounce();
        toggle();
      }}
      style={[size === 'small' && {minWidth: SMALL_MIN_WIDTH}, style]}
      contentStyle={bounceStyle}
    />
  );
}
