import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ClaimReview} from '../../../api/generated';
import {
  AppText,
  Avatar,
  Card,
  Icon,
  ListRow,
  Touchable,
  useOpenUrl,
} from '../../../components';
import {getHitSlop, spacing} from '../../../theme';
import {formatCount} from '../../../utils';
import {formatUrl} from '../../../utils/urls';
import {getAccountName} from '../moderatorActions';
import {FactRow} from './FactRow';

const LINK_HEIGHT = 18;

type ClaimCardProps = {
  claim: ClaimReview;
  onPress: () => void;
  children?: ReactNode;
};

export function ClaimCard({claim, onPress, children}: ClaimCardProps) {
  const {dj, code, evidenceUrl, competingClaimCount} = claim;
  return (
    <Card testID={`claim-${dj.id}`} style={styles.card}>
      <ListRow
        isFlush
        title={<AppText variant="heading">{dj.name}</AppText>}
        subtitle={`Claimed by ${getAccountName(claim.claimant)}`}
        leading={
          <Avatar id={dj.id} name={dj.name} url={dj.photoThumbUrl} size={48} />
        }
        onPress={onPress}
      />
      {code ? (
        <FactRow label="Code">
          <AppText
            variant="buttonSmall"
            isTabular
            selectable
            style={styles.code}>
            {code}
          </AppText>
        </FactRow>
      ) : null}
      {evidenceUrl ? (
        <FactRow label="Posted on">
          <ExternalLink url={evidenceUrl} />
        </FactRow>
      ) : null}
      {competingClaimCount > 0 && (
        <FactRow label="Also waiting">
          <AppText variant="caption" color="warningText">
            {formatCount(competingClaimCount, 'other claim')}
          </AppText>
        </FactRow>
      )}
      {children}
    </Card>
  );
}

function ExternalLink({url}: {url: string}) {
  const openUrl = useOpenUrl();
  return (
    <Touchable
      role="link"
      hitSlop={getHitSlop(LINK_HEIGHT)}
      onPress={() => openUrl(url)}
      style={styles.link}>
      <AppText variant="caption" color="accentText" style={styles.linkText}>
        {formatUrl(url)}
      </AppText>
      <Icon name="open-in-new" size={14} color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 6, paddingHorizontal: 14},
  code: {letterSpacing: 1.2},
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  linkText: {flexShrink: 1},
});
