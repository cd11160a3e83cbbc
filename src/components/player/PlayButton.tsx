import {RoundButton} from '../controls/RoundButton';
import type {PlaybackControl} from './playback';

type PlayButtonProps = {control: PlaybackControl; name: string};

export function PlayButton({control, name}: PlayButtonProps) {
  const {isCurrent, isPlaying, toggle} = control;
  return (
    <RoundButton
      icon={isPlaying ? 'pause' : 'play'}
      accessibilityLabel={`${isPlaying ? 'Pause' : 'Play'} ${name}`}
      variant={isCurrent ? 'primary' : 'surface'}
      onPress={toggle}
    />
  );
}
