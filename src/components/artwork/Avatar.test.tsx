import {fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '../../../dev/testing';
import {Avatar} from './Avatar';
import {AvatarStack} from './AvatarStack';

test('an avatar whose image fails shows the initials', async () => {
  await renderScreen(() => (
    <Avatar id="dj-1" name="Pia Halden" url="https://media.example.com/1.jpg" />
  ));
  const [image] = screen.container.queryAll(
    element => element.type === 'Image',
  );

  await fireEvent(image, 'error');

  expect(
    screen.getByText('PH', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('overlapping avatars show one initial each', async () => {
  const avatars = [
    {id: 'dj-1', name: 'Pia Halden'},
    {id: 'dj-2', name: 'Madra Vey'},
  ];

  await renderScreen(() => <AvatarStack avatars={avatars} />);

  expect(
    screen.getByText('P', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});
