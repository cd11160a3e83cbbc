import {act, screen} from '@testing-library/react-native';

import {failToConnect, renderScreen} from '../../../dev/testing';
import {createDeferredResponse} from '../../../dev/testing/deferredResponse';
import {fillField, pressButton} from '../../../dev/testing/interactions';
import {BrandEditorScreen} from './BrandEditorScreen';

test('a brand created after its editor has closed leaves no draft', async () => {
  const creation = createDeferredResponse({
    id: 'brand-1',
    name: 'Basement Society',
  });
  const {services} = await renderScreen(BrandEditorScreen, {
    routes: {'POST /brands': creation.handler},
  });
  await fillField('Name', 'Basement Society');
  await pressButton('Create brand');
  await pressButton('Back');

  await act(creation.respond);

  await screen.findByText('Basement Society is live');
  expect(await services.storage.getAllKeys()).not.toContainEqual(
    expect.stringContaining('brandDraft'),
  );
});

test('a brand that failed to save is kept across a restart', async () => {
  const routes = {'POST /brands': failToConnect};
  const {services} = await renderScreen(BrandEditorScreen, {routes});
  await fillField('Name', 'Basement Society');
  await pressButton('Create brand');
  await screen.findByRole('alert');
  await screen.unmount();

  await renderScreen(BrandEditorScreen, {routes, services});

  expect(await screen.findByDisplayValue('Basement Society')).toBeOnTheScreen();
});

test('Discard keeps the text until it is confirmed', async () => {
  await renderScreen(BrandEditorScreen);
  await fillField('Name', 'Basement Society');

  await pressButton('Discard');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Basement Society')).toBeOnTheScreen();
});
