import {fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import {FlyerScreen} from './FlyerScreen';

const FLYER_URL = 'https://media.example.com/flyer.jpg';

function queryImages() {
  return screen.container.queryAll(element => element.type === 'Image');
}

test('a flyer that failed to load can be retried', async () => {
  await renderScreen(FlyerScreen, {
    params: {url: FLYER_URL, title: 'Low Tide'},
  });
  await fireEvent(queryImages()[0], 'error');

  await pressButton('Try again');

  expect(queryImages()[0]).toHaveProp('source', {uri: FLYER_URL});
});
