import {useNavigation} from '@react-navigation/native';
import {Image, StyleSheet, View} from 'react-native';

import type {Role} from '../../../api/generated';
import {useUpdateMe} from '../../../api/me';
import djStudioImage from '../../../assets/images/dj-studio.jpg';
import promoterStudioImage from '../../../assets/images/promoter-studio.jpg';
import {
  AppText,
  Badge,
  Scrim,
  Touchable,
  useFontScale,
} from '../../../components';
import {EqualColumns} from '../../../components/layout/EqualColumns';
import {colors, radii, spacing} from '../../../theme';
import {ROLE_LABELS} from '../roleLabels';

/** Multiplied by the font scale, so that the text stays on the dark part of the scrim. */
const CARD_HEIGHT = 116;

const STUDIOS = [
  {
    role: 'dj',
    routeName: 'DjStudio',
    title: 'DJ Studio',
    image: djStudioImage,
  },
  {
    role: 'promoter',
    routeName: 'PromoterStudio',
    title: 'Promoter Studio',
    image: promoterStudioImage,
  },
] as const;

/** Opening a studio adds its role to the account. */
export function StudioCards({roles}: {roles: Role[]}) {
  const navigation = useNavigation();
  const updateMe = useUpdateMe();
  const fontScale = useFontScale();

  function openStudio({role, routeName}: (typeof STUDIOS)[number]) {
    // Permissions follow ownership, so the studio need not wait for the role.
    if (!roles.includes(role)) {
      updateMe.mutate({roles: [...roles, role]});
    }
    navigation.navigate(routeName);
  }

  return (
    <EqualColumns>
      {STUDIOS.map(studio => (
        <Touchable
          key={studio.role}
          accessibilityLabel={studio.title}
          accessibilityHint={ROLE_LABELS[studio.role].subtitle}
          onPress={() => openStudio(studio)}
          style={[styles.card, {minHeight: CARD_HEIGHT * fontScale}]}>
          <Image source={studio.image} style={styles.image} />
          <Scrim opacities={[0, 0.68, 0.92]} locations={[0.15, 0.6, 1]} />
          {roles.includes(studio.role) && (
            <Badge label="Active" icon="check" style={styles.badge} />
          )}
          <View style={styles.text}>
            <AppText variant="buttonMedium">{studio.title}</AppText>
            <AppText variant="micro">
              {ROLE_LABELS[studio.role].subtitle}
            </AppText>
          </View>
        </Touchable>
      ))}
    </EqualColumns>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    borderWidth: 1,
    borderColor: colors.artworkBorder,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  image: {position: 'absolute', width: '100%', height: '100%'},
  badge: {margin: spacing.sm},
  text: {marginTop: 'auto', padding: spacing.md},
});
