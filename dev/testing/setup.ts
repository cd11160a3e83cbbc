import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

setUpTests();
configureReanimatedLogger({level: ReanimatedLogLevel.error});
