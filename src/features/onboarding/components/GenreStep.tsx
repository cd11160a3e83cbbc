import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../../api/apiError';
import {useMe, useUpdateMe} from '../../../api/me';
import {useSuggestedDjs} from '../../../api/suggestions';
import {
  AppText,
  AvatarStack,
  Banner,
  Button,
  ScrollScreen,
  ScreenTitle,
  StickyFooter,
} from '../../../components';
import {
  GenreChips,
  MAX_GENRE_COUNT,
} from '../../../components/genres/GenreChips';
import {usePersistedState} from '../../../offline/usePersistedState';
import {spacing} from '../../../theme';
import {formatCount} from '../../../utils';
import {StepHeader, type StepProps} from './StepHeader';

const AVATAR_COUNT = 3;

export function GenreStep({onBack, onNext}: StepProps) {
  const {data: me} = useMe();
  const updateMe = useUpdateMe();
  const [genreIds, setGenreIds] = usePersistedState(
    'onboardingGenreIds',
    me?.genreIds ?? [],
  );

  return (
    <ScrollScreen
      header={<StepHeader step={1} onBack={onBack} />}
      footer={
        <StickyFooter>
          {updateMe.isError && (
            <Banner
              tone="danger"
              title="Not saved yet"
              message={getErrorMessage(updateMe.error)}
            />
          )}
          <View style={styles.summary}>
            {genreIds.length > 0 ? (
              <MatchingDjs genreIds={genreIds} />
            ) : (
              <AppText variant="caption" color="textSecondary">
                Pick at least one
              </AppText>
            )}
            <AppText variant="buttonMedium" isTabular style={styles.counter}>
              {`${genreIds.length}/${MAX_GENRE_COUNT}`}
            </AppText>
          </View>
          <Button
            label={updateMe.isError ? 'Retry' : 'Continue'}
            isDisabled={genreIds.length === 0}
            isLoading={updateMe.isPending}
            onPress={() => updateMe.mutate({genreIds}, {onSuccess: onNext})}
          />
        </StickyFooter>
      }>
      <ScreenTitle
        title={'What do you\ndance to?'}
        subtitle={`Pick up to ${MAX_GENRE_COUNT} sounds. You can change them later.`}
        style={styles.title}
      />
      <GenreChips size="large" selectedIds={genreIds} onChange={setGenreIds} />
    </ScrollScreen>
  );
}

function MatchingDjs({genreIds}: {genreIds: string[]}) {
  const {data} = useSuggestedDjs({
    genreIds,
    includeFollowed: true,
    limit: AVATAR_COUNT,
  });
  if (!data?.totalCount) {
    return null;
  }
  const avatars = data.items
    .slice(0, data.totalCount)
    .map(({id, name, photoThumbUrl}) => ({id, name, url: photoThumbUrl}));
  const sounds = genreIds.length === 1 ? 'this sound' : 'these sounds';
  return (
    <>
      <AvatarStack avatars={avatars} />
      <AppText variant="caption" color="textSecondary" style={styles.count}>
        {`${formatCount(data.totalCount, 'DJ plays', 'DJs play')} ${sounds}`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  title: {marginBottom: spacing.lg},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 30,
  },
  count: {flexShrink: 1},
  counter: {marginLeft: 'auto'},
});
