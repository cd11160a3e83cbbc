import {fireEvent, screen} from '@testing-library/react-native';
import {buildEventCard, buildPage, renderScreen} from '../../../dev/testing';
import type {BrandDetail} from '../../api/generated';
import {BrandProfileScreen} from './BrandProfileScreen';

const BRAND: BrandDetail = {
  id: 'brand-madhouse',
  name: 'Madhouse Nights',
  kind: 'series',
  cityName: 'Berlin',
  logoUrl: null,
  logoMediaId: null,
  coverUrl: null,
  followerCount: 12,
  description: 'Long sets, dark rooms.',
  isOwner: false,
  isBlocked: false,
};

function renderBrand(overrides: Partial<BrandDetail> = {}) {
  return renderScreen(BrandProfileScreen, {
    params: {brandId: BRAND.id},
    routes: {
      'GET /brands/:id': {...BRAND, ...overrides},
      'GET /brands/:id/events': ({query}) =>
        buildPage([buildEventCard({title: `The ${query.period} event`})]),
    },
  });
}

test('the subtitle names the kind, the city and the follower count', async () => {
  await renderBrand();

  expect(
    await screen.findByText('Party series · Berlin · 12 followers'),
  ).toBeOnTheScreen();
});

test('Past replaces the upcoming events', async () => {
  await renderBrand();
  await screen.findByRole('button', {name: /The upcoming event/});

  await fireEvent.press(screen.getByRole('tab', {name: 'Past'}));

  await screen.findByRole('button', {name: /The past event/});
  expect(screen.queryByText('The upcoming event')).toBeNull();
});

test('the owner can open the brand editor', async () => {
  const {navigations} = await renderBrand({isOwner: true});

  await fireEvent.press(
    await screen.findByRole('button', {name: 'Edit brand'}),
  );

  expect(navigations).toMatchObject([
    {name: 'BrandEditor', params: {brandId: BRAND.id}},
  ]);
});

test('a blocked brand offers Unblock', async () => {
  await renderBrand({isBlocked: true});

  expect(
    await screen.findByRole('button', {name: 'Unblock'}),
  ).toBeOnTheScreen();
});
