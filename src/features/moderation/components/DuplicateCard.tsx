import {useNavigation} from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DuplicateBasis, DuplicateReview} from '../../../api/generated';
import {AppText, Avatar, Card, TextButton} from '../../../components';
import {ChoiceCard} from '../../../components/controls/ChoiceCard';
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
  const navigation = useNavigation();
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
      <View role="radiogroup" style={styles.row}>
        {djs.map(dj => {
          const detail = joinDetails(
            dj.isClaimed ? 'Claimed' : 'Unclaimed',
            formatCount(dj.eventCount, 'gig'),
          );
          return (
            <ChoiceCard
              key={dj.id}
              accessibilityLabel={`Keep ${dj.name}, ${detail}`}
              isSelected={dj.id === keptId}
              onPress={() => setKeptId(dj.id)}
              style={styles.choice}>
              <Avatar
                id={dj.id}
                name={dj.name}
                url={dj.photoThumbUrl}
                size={60}
              />
              <AppText variant="label" align="center" style={styles.name}>
                {dj.name}
              </AppText>
              <AppText variant="micro" color="textSecondary" align="center">
                {detail}
              </AppText>
            </ChoiceCard>
          );
        })}
      </View>
      <View style={styles.links}>
        {djs.map(dj => (
          <TextButton
            key={dj.id}
            label="View page"
            accessibilityLabel={`View the page of ${dj.name}`}
            size="small"
            onPress={() => navigation.navigate('DjProfile', {djId: dj.id})}
          />
        ))}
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

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: 14},
  row: {flexDirection: 'row', gap: spacing.buttonGap},
  choice: {
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  name: {marginTop: spacing.sm},
  links: {flexDirection: 'row', justifyContent: 'space-around'},
});
