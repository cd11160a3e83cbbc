import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {createFakeServices} from '../../dev/testing/fakeServices';
import {ServicesProvider} from '../services/ServicesProvider';
import {DeepLinkProvider, usePendingLinks} from './DeepLinkProvider';

function PendingLinkList() {
  const {links, removeLink} = usePendingLinks();
  return links.map(link => (
    <Text key={link.name} testID="link" onPress={() => removeLink(link)}>
      {JSON.stringify(link.params)}
    </Text>
  ));
}

/** Returns a function that starts the app, each time on the same storage. */
function createLauncher() {
  const {storage} = createFakeServices();
  return async (initialUrl = null, now = '2027-01-15T19:00:00Z') => {
    const services = {
      ...createFakeServices(undefined, initialUrl),
      storage,
      clock: {getNow: () => new Date(now)},
    };
    await render(
      <ServicesProvider services={services}>
        <DeepLinkProvider>
          <PendingLinkList />
        </DeepLinkProvider>
      </ServicesProvider>,
    );
  };
}

test('an unopened link survives a restart', async () => {
  const launchApp = createLauncher();
  await launchApp('setlight://events/first');

  await launchApp();

  expect(screen.getByTestId('link')).toHaveTextContent(/first/);
});

test('the launching link replaces a stored link to the same route', async () => {
  const launchApp = createLauncher();
  await launchApp('setlight://events/first');

  await launchApp('setlight://events/second');

  expect(screen.getByTestId('link')).toHaveTextContent(/second/);
});

test('an opened link is not restored', async () => {
  const launchApp = createLauncher();
  await launchApp('setlight://events/first');
  await fireEvent.press(screen.getByTestId('link'));

  await launchApp();

  expect(screen.queryByTestId('link')).toBeNull();
});

test('a link older than a day is not restored', async () => {
  const launchApp = createLauncher();
  await launchApp('setlight://events/first');

  await launchApp(null, '2027-01-16T19:01:00Z');

  expect(screen.queryByTestId('link')).toBeNull();
});

test('a sign-in link is not restored', async () => {
  const launchApp = createLauncher();
  await launchApp('setlight://sign-in?token=secret');

  await launchApp();

  expect(screen.queryByTestId('link')).toBeNull();
});
