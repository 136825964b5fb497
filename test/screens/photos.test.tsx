import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import {
  fillField,
  launchWithJournal,
  openTripEditor,
  pressButton,
  relaunchApp,
} from '../support/app';
import { readJournal } from '../support/installation';

let services;

beforeEach(async () => {
  services = await launchWithJournal();
  await openTripEditor();
});

const createImage = () => services.photoPicker.createImage('library');

async function pickPhotos(uris) {
  services.photoPicker.nextUris = uris;
  await pressButton('Add photo');
  await pressButton('Choose from library');
}

async function saveAndReadPhotos() {
  await pressButton('Save trip');
  return (await readJournal(services)).entries[0].photos;
}

it('stores a photo at 2048 px under a relative path', async () => {
  await pickPhotos([createImage()]);

  expect(await saveAndReadPhotos()).toMatchObject([
    { width: 2048, height: 1536, localUri: services.documentFiles.listPaths('photos')[0] },
  ]);
});

it('stops at 20 photos', async () => {
  await pickPhotos(times(21, createImage));

  expect(screen.getByText('Photos · 20 of 20')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

it('keeps the other photos when one fails', async () => {
  await pickPhotos([createImage(), 'memory://missing', createImage()]);

  expect(screen.getByText(/^One photo couldn’t be added/)).toBeOnTheScreen();
  expect(await saveAndReadPhotos()).toHaveLength(2);
});

it('deletes the file of a photo removed before saving', async () => {
  await pickPhotos(times(2, createImage));
  await pressButton('Remove photo 1');
  await pressButton('Remove');

  const [photo] = await saveAndReadPhotos();

  expect(services.documentFiles.listPaths('photos')).toEqual([photo.localUri]);
});

it('deletes the files of a discarded draft', async () => {
  await pickPhotos([createImage()]);

  await pressButton('Close');
  await pressButton('Discard');

  expect(services.documentFiles.listPaths('photos')).toEqual([]);
});

it('opens the system settings after a denial', async () => {
  services.photoPicker.deniedSources = ['library'];
  await pickPhotos([]);

  await pressButton('Open Settings');

  expect(services.systemSettings.openCount).toBe(1);
});

it('opens a gallery photo in the viewer', async () => {
  await pickPhotos(times(2, createImage));
  await pressButton('Save trip');

  await pressButton('Photo 2 of 2');

  expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

async function relaunchFromCamera(pendingUris) {
  services.photoPicker.pickPhotos = () => new Promise(() => {});
  await pressButton('Add photo');
  await pressButton('Take a photo');
  services.photoPicker.pendingUris = pendingUris;
  await relaunchApp(services);
}

it('reports a photo that the system lost when it killed the app', async () => {
  await relaunchFromCamera([]);

  expect(screen.getByText(/^One photo couldn’t be added/)).toBeOnTheScreen();
});

describe('when the system kills the app while the camera is open', () => {
  beforeEach(async () => {
    await fillField('Notes', 'Typed before the camera opened');
    await relaunchFromCamera([createImage()]);
  });

  it('restores the typed text', () => {
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Typed before the camera opened');
  });

  it('collects the photo', async () => {
    expect(await saveAndReadPhotos()).toHaveLength(1);
  });

  it('asks before discarding the restored draft', async () => {
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('does not restore the draft again once it is saved', async () => {
    await pressButton('Save trip');

    await relaunchApp(services);

    expect(screen.getByText('Why 59?')).toBeOnTheScreen();
  });
});
