import {useRef, useState, type ComponentRef} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';

import type {DjMatch} from '../../../api/generated';
import {
  Badge,
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  SearchField,
  SkeletonRows,
  TextButton,
} from '../../../components';
import {
  DJ_MATCH_DIVIDER_INSET,
  DjMatchRow,
} from '../../../components/djs/DjMatchRow';
import {useDjNameSearch} from '../../../components/djs/useDjNameSearch';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {spacing} from '../../../theme';
import {
  createUnlistedDj,
  toDraftDj,
  type DraftDj,
  type DraftSlot,
} from '../draft/draftSlots';

const VISIBLE_MATCH_COUNT = 5;

type DjSearchProps = {
  slots: DraftSlot[];
  onAdd: (dj: DraftDj) => void;
  onPaste: () => void;
};

/** Offers to add an unlisted DJ only below the DJs with similar names. */
export function DjSearch({slots, onAdd, onPaste}: DjSearchProps) {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const {text, setText, name, matchesQuery, isCurrent} = useDjNameSearch();
  const [isAddingUnlisted, setIsAddingUnlisted] = useState(false);
  const isNarrow = useIsNarrowLayout();
  const matches = name ? (matchesQuery.data ?? []) : [];
  const isSearching = !isCurrent || matchesQuery.isFetching;

  function addDj(dj: DraftDj) {
    setText('');
    setIsAddingUnlisted(false);
    onAdd(dj);
  }

  function renderMatch(dj: DjMatch) {
    const isAdded = slots.some(slot => slot.dj.id === dj.id);
    return (
      <DjMatchRow
        key={dj.id}
        dj={dj}
        accessory={
          isAdded ? (
            <Badge label="On the bill" />
          ) : (
            <Icon name="plus" color="accentText" />
          )
        }
        onPress={() => addDj(toDraftDj(dj))}
      />
    );
  }

  function renderLastRow() {
    if (isSearching) {
      return (
        <View style={styles.skeleton}>
          <SkeletonRows count={1} />
        </View>
      );
    }
    if (matchesQuery.isError) {
      return (
        <ListRow
          leading={<IconTile icon="refresh" tone="warning" size={44} />}
          title="Couldn’t search. Try again"
          subtitle="Check your connection."
          hasChevron={false}
          onPress={() => matchesQuery.refetch()}
        />
      );
    }
    return (
      <ListRow
        leading={
          <IconTile icon="account-plus-outline" tone="accent" size={44} />
        }
        title={`Add “${name}” as an unlisted DJ`}
        subtitle="Creates a page that they can claim."
        hasChevron={false}
        onPress={() => addDj(createUnlistedDj(name))}
      />
    );
  }

  return (
    <View style={styles.search}>
      <SearchField
        ref={inputRef}
        placeholder={isAddingUnlisted ? 'Type the DJ’s name' : 'Search DJs'}
        value={text}
        maxLength={80}
        autoCapitalize="words"
        onChangeText={setText}
      />
      {text.trim() ? (
        <ListGroup dividerInset={DJ_MATCH_DIVIDER_INSET}>
          {matches.slice(0, VISIBLE_MATCH_COUNT).map(renderMatch)}
          {renderLastRow()}
        </ListGroup>
      ) : (
        <View style={styles.actions}>
          <TextButton
            label="Paste a lineup"
            icon={isNarrow ? undefined : 'clipboard-text-outline'}
            onPress={() => onPaste()}
          />
          <TextButton
            label="Add unlisted DJ"
            icon={isNarrow ? undefined : 'account-plus-outline'}
            onPress={() => {
              setIsAddingUnlisted(true);
              inputRef.current?.focus();
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: {gap: spacing.md},
  skeleton: {paddingHorizontal: 14},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xl,
    paddingHorizontal: spacing.xs,
  },
});
