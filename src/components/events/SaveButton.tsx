import type {StyleProp, ViewStyle} from 'react-native';
import Animated from 'react-native-reanimated';
import type {EventCard} from '../../api/generated';
import {useSaveState} from '../../api/library';
import {sizes} from '../../theme';
import {useToggleBounce} from '../basics/useToggleBounce';
import {Button, type ButtonSize, type ButtonVariant} from '../controls/Button';
import {RoundButton} from '../controls/RoundButton';

type SaveButtonProps = {
  event: EventCard;
  appearance?: 'icon' | 'round' | 'button';
  size?: ButtonSize;
  /** The variant while the event is not saved. */
  variant?: ButtonVariant;
  style?: StyleProp<ViewStyle>;
};

export function SaveButton({
  event,
  appearance = 'icon',
  size,
  variant = 'surface',
  style,
}: SaveButtonProps) {
  const {isActive: isSaved, toggle} = useSaveState(event);
  const {bounceStyle, startBounce} = useToggleBounce();
  const buttonProps = {
    icon: isSaved ? 'bookmark' : 'bookmark-outline',
    variant: isSaved ? 'tinted' : variant,
    accessibilityLabel: `${isSaved ? 'Saved' : 'Save'} ${event.title}`,
    accessibilityHint: isSaved ? 'Removes it from Saved' : undefined,
    onPress: () => {
      startBounce();
      toggle();
    },
  } as const;

  if (appearance === 'button') {
    return (
      <Button
        {...buttonProps}
        label={isSaved ? 'Saved' : 'Save'}
        size={size}
        style={style}
        contentStyle={bounceStyle}
      />
    );
  }
  return (
    <Animated.View style={[style, bounceStyle]}>
      {appearance === 'round' && <RoundButton {...buttonProps} />}
      {appearance === 'icon' && (
        <RoundButton
          {...buttonProps}
          variant="plain"
          size={sizes.touchTarget}
          iconSize={24}
          iconColor={isSaved ? 'accentText' : 'textSecondary'}
        />
      )}
    </Animated.View>
  );
}
