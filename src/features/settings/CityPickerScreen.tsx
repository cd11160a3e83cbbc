import {getErrorMessage} from '../../api/apiError';
import type {CityChoice} from '../../api/cities';
import {useMe, useUpdateMe} from '../../api/me';
import {Banner, FormScreen, StackHeader} from '../../components';
import {CitySearch} from '../../components/cities/CitySearch';
import {LocateCity} from '../../components/cities/LocateCity';
import {useSelectedCity} from '../../offline/preferences';
import type {RootScreenProps} from '../../utils';

/** Switches the city of Events and Map, or with `isHomeCity` the account's. */
export function CityPickerScreen({
  route,
  navigation,
}: RootScreenProps<'CityPicker'>) {
  const isHomeCity = route.params?.isHomeCity ?? false;
  const homeCity = useMe().data?.homeCity ?? null;
  const updateMe = useUpdateMe();
  const {city: selectedCity, selectCity, resetCity} = useSelectedCity();

  function chooseCity({city, position}: CityChoice) {
    if (!isHomeCity) {
      selectCity(city);
      navigation.goBack();
      return;
    }
    updateMe.mutate(
      {homeCityId: city.id, position},
      {
        onSuccess: () => {
          resetCity();
          navigation.goBack();
        },
      },
    );
  }

  return (
    <FormScreen
      header={
        <StackHeader
          title={isHomeCity ? 'Home city' : 'Switch city'}
          backIcon="close"
        />
      }>
      <LocateCity onLocate={chooseCity} />
      {updateMe.isPending && <Banner title="Saving your home city…" />}
      {updateMe.isError && (
        <Banner
          tone="danger"
          title="Not saved"
          message={getErrorMessage(updateMe.error)}
        />
      )}
      <CitySearch
        selectedCity={isHomeCity ? homeCity : selectedCity}
        pinnedCity={homeCity}
        onSelect={city => chooseCity({city, position: null})}
      />
    </FormScreen>
  );
}
