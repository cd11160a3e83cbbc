import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../../api/apiError';
import type {CityChoice} from '../../../api/cities';
import {useUpdateMe} from '../../../api/me';
import {ScreenTitle, ScrollScreen, SectionHeader} from '../../../components';
import {CitySearch} from '../../../components/cities/CitySearch';
import {LocateCity} from '../../../components/cities/LocateCity';
import {SubmitFooter} from '../../../components/forms/SubmitFooter';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {spacing} from '../../../theme';
import {useKeyboardHeight} from '../../../utils';
import {StepHeader, type StepProps} from './StepHeader';

/** Saving the home city completes the onboarding, which replaces this screen. */
export function CityStep({onBack}: Pick<StepProps, 'onBack'>) {
  const updateMe = useUpdateMe();
  const [choice, setChoice] = useState<CityChoice>();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const isNarrow = useIsNarrowLayout();

  function saveHomeCity() {
    if (choice) {
      updateMe.mutate({homeCityId: choice.city.id, position: choice.position});
    }
  }

  return (
    <ScrollScreen
      header={<StepHeader step={3} onBack={onBack} />}
      footer={
        <SubmitFooter
          label={choice ? `Show me ${choice.city.name}` : 'Choose a city'}
          errorMessage={updateMe.error && getErrorMessage(updateMe.error)}
          isDisabled={!choice}
          isLoading={updateMe.isPending}
          onPress={saveHomeCity}
        />
      }>
      <View style={isKeyboardOpen && styles.hidden}>
        <ScreenTitle
          title={'Where do you go\u00a0out?'}
          subtitle="We use this to show nights near you."
          style={styles.title}
        />
        <LocateCity hasArtwork={!isNarrow} onLocate={setChoice} />
        <SectionHeader title="Or choose a city" />
      </View>
      <CitySearch
        selectedCity={choice?.city ?? null}
        onSelect={city => setChoice({city, position: null})}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  title: {marginBottom: spacing.lg},
  hidden: {display: 'none'},
});
