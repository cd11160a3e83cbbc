import type {StyleProp, ViewStyle} from 'react-native';
import Animated from 'react-native-reanimated';
import {useFollowState} from '../../api/library';
import {useToggleBounce} from '../basics/useToggleBounce';
import {Button, type ButtonSize, type ButtonVariant} from '../controls/Button';

/** The width of the "Following" label, so that toggling moves nothing. */
const SMALL_MIN_WIDTH = 96;

type FollowButtonProps = {
  targetType: 'dj' | 'brand';
  targetId: string;
  name: string;
  size?: ButtonSize;
  /** The variant while the target is not followed. */
  variant?: ButtonVariant;
  style?: StyleProp<ViewStyle>;
};

export function FollowButton({
  targetType,
  targetId,
  name,
  size = 'small',
  variant = size === 'small' ? 'neutral' : 'primary',
  style,
}: FollowButtonProps) {
  const {isActive: isFollowed, toggle} = useFollowState(targetType, targetId);
  const {bounceStyle, startBounce} = useToggleBounce(1.08);
  const label = isFollowed ? 'Following' : 'Follow';
  const icon = isFollowed ? 'check' : 'plus';

  return (
    <Animated.View
      style={[
        size === 'small' && {minWidth: SMALL_MIN_WIDTH},
        style,
        bounceStyle,
      ]}>
      <Button
        label={label}
        accessibilityLabel={`${label} ${name}`}
        accessibilityHint={isFollowed ? 'Unfollows' : undefined}
        icon={size === 'small' ? undefined : icon}
        size={size}
        variant={isFollowed ? 'tinted' : variant}
        onPress={() => {
          startBounce();
          toggle();
        }}
      />
    </Animated.View>
  );
}
