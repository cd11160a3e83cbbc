import {useNavigation} from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DuplicateBasis, DuplicateReview} from '../../../api/generated';
import {AppText, Avatar, Card, TextButton} from '../../../components';
import {ChoiceCard} from '../../../components/controls/ChoiceCard';
import {EqualColumns} from '../../../components/layout/EqualColumns';
import {spacing} from '../../../theme';
import {formatCount, joinDetails} from '../../../utils';
import {
  createDuplicateDismissal,
  createMerge,
  type StartAction,
} from '../moderatorActions';
import {DecisionButtons} from './DecisionButtons';

const BASIS_TEXTS: Record<DuplicateBasis, string> = {
  same_name: 'Same name or alias.',
  similar_name: 'Similar name.',
  same_event: 'Same gig, similar name.',
  flagged_by_owner: 'The DJ says both are theirs.',
};

type DuplicateCardProps = {pair: DuplicateReview; onAction: StartAction};

export function DuplicateCard({pair, onAction}: DuplicateCardProps) {
  const djs = orderBy(
    [pair.firstDj, pair.secondDj],
    ['isClaimed', 'eventCount', 'followerCount'],
    ['desc', 'desc', 'desc'],
  );
  const [keptId, setKeptId] = useState(djs[0].id);
  const [keptDj, mergedDj] = keptId === djs[0].id ? djs : [djs[1], djs[0]];

  return (
    <Card testID={`duplicate-${pair.id}`} style={styles.card}>
      <AppText variant="caption" color="textSecondary">
        {BASIS_TEXTS[pair.basis]} Pick the page to keep.
      </AppText>
      <View role="radiogroup">
        <EqualColumns>
          {djs.map(dj => (
            <DuplicateChoice
              key={dj.id}
              dj={dj}
              isSelected={dj.id === keptId}
              onSelect={() => setKeptId(dj.id)}
            />
          ))}
        </EqualColumns>
      </View>
      <DecisionButtons
        buttons={[
          {
            label: 'Keep both',
            variant: 'neutral',
            onPress: () => onAction(createDuplicateDismissal(pair)),
          },
          {
            label: 'Merge',
            icon: 'call-merge',
            variant: 'tinted',
            onPress: () => onAction(createMerge(keptDj, mergedDj)),
          },
        ]}
      />
    </Card>
  );
}

type DuplicateChoiceProps = {
  dj: DuplicateReview['firstDj'];
  isSelected: boolean;
  onSelect: () => void;
};

function DuplicateChoice({dj, isSelected, onSelect}: DuplicateChoiceProps) {
  const navigation = useNavigation();
  const detail = joinDetails(
    dj.isClaimed ? 'Claimed' : 'Unclaimed',
    formatCount(dj.eventCount, 'gig'),
  );
  return (
    <>
      <ChoiceCard
        accessibilityLabel={`Keep ${dj.name}, ${detail}`}
        isSelected={isSelected}
        onPress={onSelect}
        style={styles.choice}>
        <Avatar
          id={dj.id}
          name={dj.name}
          url={dj.photoThumbUrl}
          size={60}
          style={styles.avatar}
        />
        <AppText variant="label" align="center">
          {dj.name}
        </AppText>
        <AppText variant="micro" color="textSecondary" align="center">
          {detail}
        </AppText>
      </ChoiceCard>
      <TextButton
        label="View page"
        accessibilityLabel={`View the page of ${dj.name}`}
        size="small"
        onPress={() => navigation.navigate('DjProfile', {djId: dj.id})}
        style={styles.link}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: 14},
  choice: {paddingTop: spacing.lg, paddingHorizontal: spacing.sm},
  avatar: {alignSelf: 'center', marginBottom: spacing.sm},
  link: {alignSelf: 'center', marginTop: spacing.md},
});
