import {useState} from 'react';

import {SignOutSheet} from '../../components/account/SignOutSheet';
import {usePersistedState} from '../../offline/usePersistedState';
import {useAndroidBack} from '../../utils';
import {CityStep} from './components/CityStep';
import {FollowStep} from './components/FollowStep';
import {GenreStep} from './components/GenreStep';

type Step = 'genres' | 'follows' | 'city';

/** The step is persisted, so a restart resumes where the user stopped. */
export function OnboardingScreen() {
  const [step, setStep] = usePersistedState<Step>('onboardingStep', 'genres');
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  const goBack = () => setStep(step === 'city' ? 'follows' : 'genres');
  useAndroidBack(step !== 'genres', goBack);

  switch (step) {
    case 'genres':
      return (
        <>
          <GenreStep
            onBack={() => setIsSignOutOpen(true)}
            onNext={() => setStep('follows')}
          />
          <SignOutSheet
            isOpen={isSignOutOpen}
            onClose={() => setIsSignOutOpen(false)}
          />
        </>
      );
    case 'follows':
      return <FollowStep onBack={goBack} onNext={() => setStep('city')} />;
    case 'city':
      return <CityStep onBack={goBack} />;
  }
}
