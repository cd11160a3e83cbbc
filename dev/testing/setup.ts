import {configure} from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

import {abortPendingRequests} from './FakeApi';

setUpTests();
configureReanimatedLogger({level: ReanimatedLogLevel.error});

// The default of 1 s is too short for a screen's first render on a busy machine.
configure({asyncUtilTimeout: 10_000});

afterAll(abortPendingRequests);
