import {useState} from 'react';
import {StyleSheet} from 'react-native';

import type {DjMatch} from '../../../api/generated';
import {useCreateReport} from '../../../api/safety';
import {
  AppText,
  Button,
  ConfirmSheet,
  EmptyState,
  ListGroup,
  QueryContent,
  ScrollScreen,
  SearchField,
  showToast,
  SkeletonRows,
  StackHeader,
} from '../../../components';
import {
  DJ_MATCH_DIVIDER_INSET,
  DjMatchRow,
} from '../../../components/djs/DjMatchRow';
import {useDjNameSearch} from '../../../components/djs/useDjNameSearch';
import {spacing} from '../../../theme';
import type {RootScreenProps} from '../../../utils';
import {MAX_NAME_LENGTH} from './profileForm';

export function FlagDuplicateDjScreen({
  route,
  navigation,
}: RootScreenProps<'FlagDuplicateDj'>) {
  const {djId, name: ownName} = route.params;
  const {text, setText, name, matchesQuery} = useDjNameSearch(ownName);
  const createReport = useCreateReport();
  const [flaggedDj, setFlaggedDj] = useState<DjMatch>();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmFlag(dj: DjMatch) {
    createReport.reset();
    setFlaggedDj(dj);
    setIsConfirming(true);
  }

  function sendFlag(targetId: string) {
    createReport.mutate(
      {targetType: 'dj', targetId, reason: 'duplicate'},
      {
        onSuccess: () => {
          setIsConfirming(false);
          showToast('Sent to a moderator', {tone: 'success'});
        },
      },
    );
  }

  function renderMatches(matches: DjMatch[]) {
    const otherDjs = matches.filter(dj => dj.id !== djId);
    if (otherDjs.length === 0) {
      return (
        <EmptyState
          isCompact
          icon="account-search-outline"
          title="No other page like that"
          message="Try a misspelling, or a name you used to play under."
        />
      );
    }
    return (
      <ListGroup dividerInset={DJ_MATCH_DIVIDER_INSET}>
        {otherDjs.map(dj => (
          <DjMatchRow
            key={dj.id}
            dj={dj}
            onPress={() => navigation.navigate('DjProfile', {djId: dj.id})}
            trailing={
              <Button
                label="Flag"
                accessibilityLabel={`Flag ${dj.name}`}
                variant="neutral"
                size="small"
                onPress={() => confirmFlag(dj)}
              />
            }
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <ScrollScreen
      header={<StackHeader title="Flag a duplicate" />}
      contentStyle={styles.content}>
      <AppText color="textSecondary">
        Found a second page for you? A moderator merges it into yours, with its
        gigs and followers.
      </AppText>
      <SearchField
        placeholder="Search DJs"
        maxLength={MAX_NAME_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {name !== '' && (
        <QueryContent
          query={matchesQuery}
          isCompact
          skeleton={<SkeletonRows count={3} />}>
          {renderMatches}
        </QueryContent>
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Is “${flaggedDj?.name}” also you?`}
        message="A moderator compares both pages before merging them."
        confirmLabel="Flag as duplicate"
        isLoading={createReport.isPending}
        error={createReport.error}
        onConfirm={() => flaggedDj && sendFlag(flaggedDj.id)}
        onClose={() => setIsConfirming(false)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingTop: spacing.sm},
});
