import { screen, userEvent } from '@testing-library/react-native';

import { createTestServices, type TestServicesOptions } from '@test/createTestServices';
import { renderFirstLaunch } from '@test/renderApp';

import { FakeHealthSource } from '../../../dev/fakes/FakeHealthSource';
import { FakePhotoLibrary } from '../../../dev/fakes/FakePhotoLibrary';

async function continueFromWelcome(options: TestServicesOptions): Promise<void> {
  await renderFirstLaunch(createTestServices(options));
  await userEvent.press(await screen.findByRole('button', { name: 'Continue' }));
}

it('requests no permission before Continue', async () => {
  const health = new FakeHealthSource({ access: 'undetermined' });
  const photos = new FakePhotoLibrary({ access: 'undetermined' });
  await renderFirstLaunch(createTestServices({ health, photos }));
  await screen.findByRole('button', { name: 'Continue' });

  expect([await health.getAccess(), await photos.getAccess()]).toEqual([
    'undetermined',
    'undetermined',
  ]);
});

it('opens Activities when both permissions are granted', async () => {
  await continueFromWelcome({
    health: new FakeHealthSource({ access: 'undetermined' }),
    photos: new FakePhotoLibrary({ access: 'undetermined' }),
  });

  expect(await screen.findByText('No workouts found.')).toBeOnTheScreen();
});

it.each([
  ['denied', 'Not allowed, so no workouts can be shown'],
  ['updateRequired', 'Health Connect needs installing or updating'],
  ['unsupported', 'Not available on this device'],
] as const)('explains health access %s', async (access, expectedText) => {
  await continueFromWelcome({
    health: new FakeHealthSource({ access, accessAfterRequest: access }),
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['limited', 'Only the photos you picked'],
  ['blocked', 'Not allowed, so stories play without photos'],
] as const)('explains photo access %s', async (accessAfterRequest, expectedText) => {
  await continueFromWelcome({
    photos: new FakePhotoLibrary({ access: 'undetermined', accessAfterRequest }),
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('lets the user go on without photo access', async () => {
  await continueFromWelcome({ photos: new FakePhotoLibrary({ access: 'blocked' }) });

  await userEvent.press(await screen.findByRole('button', { name: 'Show my workouts' }));

  expect(await screen.findByText('No workouts found.')).toBeOnTheScreen();
});
