import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {useMyClaims} from '../../../api/claims';
import {useCreateOwnDj} from '../../../api/djStudio';
import type {DjNameMatch} from '../../../api/generated';
import {
  AppText,
  Badge,
  Button,
  ConfirmSheet,
  HeaderBackdrop,
  ListGroup,
  QueryContent,
  ScreenTitle,
  ScrollScreen,
  SearchField,
  SectionHeader,
  SkeletonRows,
  StackHeader,
} from '../../../components';
import {
  DJ_MATCH_DIVIDER_INSET,
  DjMatchRow,
} from '../../../components/djs/DjMatchRow';
import {useDjNameSearch} from '../../../components/djs/useDjNameSearch';
import {usePersistedState} from '../../../offline/usePersistedState';
import {spacing} from '../../../theme';
import {MAX_NAME_LENGTH} from '../profile/profileForm';
import {OpenClaims} from './OpenClaims';
import {StudioBenefits} from './StudioBenefits';

/** DJ Studio for an account without a page: claim one, or create one. */
export function DjSetup() {
  const [failedName, setFailedName, clearFailedName] = usePersistedState(
    'draft/djName',
    '',
  );
  const {text, setText, name, matchesQuery, isCurrent} =
    useDjNameSearch(failedName);

  function changeText(nextText: string) {
    clearFailedName();
    setText(nextText);
  }
  return (
    <ScrollScreen
      backdrop={<HeaderBackdrop id="studio" />}
      header={<StackHeader isOverArtwork />}>
      <ScreenTitle overline="DJ Studio" title="Find your page" />
      <AppText style={styles.introduction}>
        If you’ve been on a lineup, your page may already be here, with its gigs
        and followers.
      </AppText>
      <SearchField
        placeholder="Your DJ name"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={text}
        onChangeText={changeText}
      />
      {name === '' ? (
        <>
          <OpenClaims />
          <StudioBenefits />
        </>
      ) : (
        <QueryContent
          query={matchesQuery}
          isCompact
          skeleton={<SkeletonRows count={3} style={styles.skeleton} />}>
          {matches => (
            <>
              {matches.length > 0 && <ClaimablePages matches={matches} />}
              <NewPageOffer
                name={name}
                matches={matches}
                isDisabled={!isCurrent}
                onFailure={() => setFailedName(name)}
              />
            </>
          )}
        </QueryContent>
      )}
    </ScrollScreen>
  );
}

function ClaimablePages({matches}: {matches: DjNameMatch[]}) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Is this you?" />
      <ListGroup dividerInset={DJ_MATCH_DIVIDER_INSET}>
        {matches.map(dj => (
          <DjMatchRow
            key={dj.id}
            dj={dj}
            onPress={() => navigation.navigate('DjProfile', {djId: dj.id})}
            trailing={<ClaimAction dj={dj} />}
          />
        ))}
      </ListGroup>
    </>
  );
}

function ClaimAction({dj}: {dj: DjNameMatch}) {
  const navigation = useNavigation();
  const pendingClaim = useMyClaims().items.find(
    claim => claim.dj.id === dj.id && claim.state === 'pending',
  );
  if (dj.isClaimed) {
    return <Badge label="Claimed" tone="neutral" />;
  }
  return pendingClaim ? (
    <Button
      label="Pending"
      accessibilityLabel={`Pending claim for ${dj.name}`}
      variant="neutral"
      size="small"
      onPress={() =>
        navigation.navigate('ClaimStatus', {claimId: pendingClaim.id})
      }
    />
  ) : (
    <Button
      label="Claim"
      accessibilityLabel={`Claim ${dj.name}`}
      variant="tinted"
      size="small"
      onPress={() => navigation.navigate('ClaimDj', {djId: dj.id})}
    />
  );
}

type NewPageOfferProps = {
  name: string;
  matches: DjNameMatch[];
  isDisabled: boolean;
  onFailure: () => void;
};

function NewPageOffer({
  name,
  matches,
  isDisabled,
  onFailure,
}: NewPageOfferProps) {
  const createOwnDj = useCreateOwnDj();
  const [isConfirming, setIsConfirming] = useState(false);
  const isNameTaken = matches.some(dj => dj.isExactMatch);

  return (
    <>
      <SectionHeader title={matches.length > 0 ? 'Not you?' : 'No page yet'} />
      <AppText color="textSecondary">
        {isNameTaken
          ? 'This name is taken. If you’re a different DJ, add something to it, such as your city.'
          : `Start a page as ${name}. It’s yours straight away.`}
      </AppText>
      {!isNameTaken && (
        <Button
          label="Create my page"
          icon="plus"
          variant={matches.length > 0 ? 'neutral' : 'primary'}
          isDisabled={isDisabled}
          onPress={() => {
            createOwnDj.reset();
            setIsConfirming(true);
          }}
          style={styles.createButton}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Create “${name}”?`}
        message="Check the spelling. An account has one DJ page, and its name stays as it is."
        confirmLabel="Create page"
        isLoading={createOwnDj.isPending}
        error={createOwnDj.error}
        onConfirm={() => createOwnDj.mutate({name}, {onError: onFailure})}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {marginTop: spacing.sm, marginBottom: spacing.lg},
  skeleton: {marginTop: spacing.xl},
  createButton: {marginTop: spacing.md},
});
