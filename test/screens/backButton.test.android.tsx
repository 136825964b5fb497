import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { chooseOption, launchWithJournal, pressButton, runAction } from '../support/app';

const pressBackButton = () => runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));

beforeEach(async () => {
  await launchWithJournal();
  await pressButton('Log catch');
});

it('closes an open sheet before its screen', async () => {
  await pressButton('Add photo');

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Save catch' })).toBeOnTheScreen();
});

it('asks before leaving a changed form', async () => {
  await chooseOption('Walleye');

  await pressBackButton();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
