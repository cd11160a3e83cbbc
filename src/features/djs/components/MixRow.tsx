import type {DjMix, DjProfile} from '../../../api/generated';
import {Equalizer, IconTile, ListRow, RoundButton} from '../../../components';
import {PlayButton} from '../../../components/player/PlayButton';
import {useMixControl} from '../useMixControl';

export function MixRow({dj, mix}: {dj: DjProfile; mix: DjMix}) {
  const control = useMixControl(dj, mix);
  return (
    <ListRow
      isFlush
      leading={<IconTile icon="waveform" tone="accent" size={48} />}
      title={mix.title}
      subtitle={mix.isPlayable ? 'Plays here' : 'Opens in your browser'}
      accessory={control.isPlaying && <Equalizer />}
      onPress={control.toggle}
      trailing={
        mix.isPlayable ? (
          <PlayButton control={control} name={mix.title} />
        ) : (
          <RoundButton
            icon="open-in-new"
            iconSize={18}
            accessibilityLabel={`Open ${mix.title}`}
            onPress={control.toggle}
          />
        )
      }
    />
  );
}
