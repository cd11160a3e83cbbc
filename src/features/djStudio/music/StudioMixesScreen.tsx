import {useState} from 'react';

import {useDeleteMix, useMixes} from '../../../api/djStudio';
import {IconTile, ListRow, RoundButton} from '../../../components';
import type {RootScreenProps} from '../../../utils';
import {DeletionSheet} from '../DeletionSheet';
import {MusicList} from './MusicList';

export function StudioMixesScreen({
  route,
  navigation,
}: RootScreenProps<'StudioMixes'>) {
  const {djId} = route.params;
  const mixesQuery = useMixes(djId);
  const deleteMix = useDeleteMix();
  const [deletingId, setDeletingId] = useState<string | null>(null);

  return (
    <>
      <MusicList
        title="Mixes"
        description="Link the sets you want fans to hear. They’re listed on your page, newest first."
        query={mixesQuery}
        empty={{icon: 'headphones', title: 'No mixes yet'}}
        addLabel="Add a mix"
        onAdd={() => navigation.navigate('MixEditor', {djId})}
        renderRow={mix => (
          <ListRow
            key={mix.id}
            leading={
              <IconTile
                icon={mix.isPlayable ? 'headphones' : 'open-in-new'}
                tone="accent"
              />
            }
            title={mix.title}
            subtitle={mix.isPlayable ? 'Plays in Setlight' : 'Opens outside'}
            accessibilityLabel={`Edit ${mix.title}`}
            onPress={() => navigation.navigate('MixEditor', {djId, mix})}
            trailing={
              <RoundButton
                icon="trash-can-outline"
                variant="plain"
                accessibilityLabel={`Delete ${mix.title}`}
                onPress={() => setDeletingId(mix.id)}
              />
            }
          />
        )}
      />
      <DeletionSheet
        targetId={deletingId}
        mutation={deleteMix}
        title="Delete this mix?"
        message="The link is removed from your page."
        confirmLabel="Delete"
        onClose={() => setDeletingId(null)}
      />
    </>
  );
}
