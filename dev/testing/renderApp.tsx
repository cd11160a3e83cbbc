import {render} from '@testing-library/react-native';

import {App} from '../../src/App';
import {
  createTestEnvironment,
  type EnvironmentOptions,
  type TestEnvironment,
} from './environment';
import {TestSafeArea} from './TestSafeArea';

/** Renders the whole app. It loads every screen, so `renderScreen` is faster. */
export async function renderApp(
  options?: EnvironmentOptions,
): Promise<TestEnvironment> {
  const environment = await createTestEnvironment(options);
  await render(<App services={environment.services} />, {
    wrapper: TestSafeArea,
  });
  return environment;
}
