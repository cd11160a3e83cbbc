import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {CardBrand, EventCard, EventDetail} from '../../../api/generated';
import {useGenreNames} from '../../../api/genres';
import {
  AppText,
  Badge,
  Banner,
  BrandLogo,
  Touchable,
} from '../../../components';
import {
  getTonightLabel,
  hasEventEnded,
} from '../../../components/events/eventText';
import {SyncBadge} from '../../../components/events/SyncBadge';
import {fonts, getHitSlop, spacing} from '../../../theme';
import {useNow} from '../../../utils';
import {EventFacts} from './EventFacts';

const LONG_TITLE_LENGTH = 32;

type EventSummaryProps = {event: EventCard; detail: EventDetail | undefined};

export function EventSummary({event, detail}: EventSummaryProps) {
  const now = useNow();
  const genreNames = useGenreNames(event.genreIds);
  const tonightLabel = getTonightLabel(event, now);

  return (
    <View style={styles.summary}>
      {event.status === 'cancelled' && (
        <Banner
          tone="danger"
          icon="calendar-remove-outline"
          title="This event is cancelled"
          message="Have a ticket? Ask the seller about a refund."
          style={styles.banner}
        />
      )}
      {event.status === 'draft' && (
        <Banner
          icon="eye-off-outline"
          title="This is a draft"
          message="Only you can see it until you publish it."
          style={styles.banner}
        />
      )}
      {event.brand && <BrandLine brand={event.brand} />}
      <AppText
        role="heading"
        variant="display"
        style={event.title.length > LONG_TITLE_LENGTH && styles.longTitle}>
        {event.title}
      </AppText>
      <View style={styles.badges}>
        {tonightLabel && (
          <Badge tone="tonight" icon="clock-outline" label={tonightLabel} />
        )}
        {hasEventEnded(event, now) && <Badge tone="neutral" label="Ended" />}
        {genreNames.map(name => (
          <Badge key={name} label={name} />
        ))}
        <SyncBadge event={event} />
      </View>
      <EventFacts event={event} detail={detail} />
    </View>
  );
}

function BrandLine({brand}: {brand: CardBrand}) {
  const navigation = useNavigation();
  return (
    <Touchable
      hitSlop={getHitSlop(20)}
      onPress={() => navigation.navigate('BrandProfile', {brandId: brand.id})}
      style={styles.brand}>
      <BrandLogo
        id={brand.id}
        name={brand.name}
        url={brand.logoUrl}
        size={20}
      />
      <AppText variant="caption" color="textSecondary" style={styles.brandText}>
        <AppText variant="caption" style={styles.brandName}>
          {brand.name}
        </AppText>
        {' presents'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 6, paddingTop: spacing.lg},
  banner: {marginBottom: spacing.buttonGap},
  longTitle: {fontSize: 26, lineHeight: 30},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4},
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  brandText: {flexShrink: 1},
  brandName: {fontFamily: fonts.semiBold},
});
