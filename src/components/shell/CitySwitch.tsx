import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSelectedCity} from '../../offline/preferences';
import {AppText} from '../basics/AppText';
import {Icon} from '../basics/Icon';
import {Touchable} from '../basics/Touchable';

/** The touch target extends over the title below the switch. */
const HIT_SLOP = {top: 8, bottom: 24, left: 12, right: 12};

export function CitySwitch() {
  const navigation = useNavigation();
  const {city} = useSelectedCity();
  return (
    <Touchable
      accessibilityLabel={city ? `${city.name}, change city` : 'Choose a city'}
      hitSlop={HIT_SLOP}
      onPress={() => navigation.navigate('CityPicker')}
      style={styles.button}>
      <AppText
        variant="overlineLarge"
        color="accentText"
        numberOfLines={1}
        style={styles.name}>
        {city?.name ?? 'Choose a city'}
      </AppText>
      <Icon name="chevron-down" size={16} color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
  },
  name: {flexShrink: 1},
});
