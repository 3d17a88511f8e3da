import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, RefreshControl } from 'react-native';

import { METERS_PER_DEGREE } from '@core/geo/distance';
import { buildRoute, HOUR_MS, MINUTE_MS, START } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { buildFakeAsset, buildFakeWorkout } from '@test/fakeBuilders';
import { renderApp } from '@test/renderApp';

const MISSING_TEXT = 'No longer in your library';
const workout = buildFakeWorkout({ start: START, route: buildRoute() });
const location = { lat: 47 + 5000 / METERS_PER_DEGREE, lon: 8 };
const photoAt1010 = buildFakeAsset({ id: '10:10', takenAt: START + 10 * MINUTE_MS });
const photoAt1030 = buildFakeAsset({ id: '10:30', takenAt: START + 30 * MINUTE_MS, location });
const photoAt1200 = buildFakeAsset({ id: '12:00', takenAt: START + 2 * HOUR_MS, location });

function createServices(assets = [photoAt1010, photoAt1030, photoAt1200]) {
  return createTestServices({ workouts: [workout], assets });
}

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function openPhotoMatches(): Promise<void> {
  await pressButton(/^Latest/);
  await pressButton('Photos');
}

async function renderPhotoMatches(services = createServices()): Promise<void> {
  await renderApp(services);
  await openPhotoMatches();
}

function findTile(time: string) {
  return screen.findByRole('checkbox', { name: new RegExp(`^Photo at ${time}`) });
}

async function pressTile(time: string): Promise<void> {
  fireEvent.press(await findTile(time));
}

async function waitForStory(): Promise<void> {
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
  await screen.findByRole('button', { name: 'Photos' });
}

async function saveAndReopen(): Promise<void> {
  await pressButton('Save');
  await waitForStory();
  await pressButton('Photos');
}

afterEach(() => jest.restoreAllMocks());

test('acceptance check 3: of photos at 10:30 on the route and at 12:00, only the first is matched', async () => {
  await renderPhotoMatches(createServices([photoAt1030, photoAt1200]));

  expect(await findTile('10:30')).toBeChecked();
  expect(await findTile('12:00')).not.toBeChecked();
});

test('acceptance check 4: an unticked photo stays excluded after a pull to refresh', async () => {
  await renderPhotoMatches();
  await pressTile('10:30');
  await pressButton('Save');
  await waitForStory();
  await pressButton('Back');

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByRole('button', { name: /^Latest.*1 photo$/ })).toBeOnTheScreen();
  await openPhotoMatches();
  expect(await findTile('10:30')).not.toBeChecked();
});

test('acceptance check 5: a deleted photo is a placeholder until Photo matches is saved', async () => {
  const services = createServices();
  await renderApp(services);
  await screen.findByRole('button', { name: /^Latest.*2 photos$/ });
  services.photos.deleteAsset('10:30');

  await pressButton(/^Latest/);
  expect(await screen.findAllByText(MISSING_TEXT, { hidden: true })).not.toEqual([]);
  await pressButton('Photos');
  expect(await screen.findByLabelText(`Photo at 10:30, ${MISSING_TEXT}`)).toBeOnTheScreen();
  await saveAndReopen();

  await findTile('10:10');
  expect(screen.queryAllByText(MISSING_TEXT, { hidden: true })).toEqual([]);
});

describe('ticks', () => {
  test('an asset from the day can be added', async () => {
    await renderPhotoMatches();
    await pressTile('12:00');

    await saveAndReopen();

    expect(await findTile('12:00')).toBeChecked();
  });

  test('a screenshot is offered unticked', async () => {
    await renderPhotoMatches(createServices([{ ...photoAt1010, isScreenshot: true }]));

    expect(await findTile('10:10, Screenshot')).not.toBeChecked();
  });

  test('Remove all unticks one section', async () => {
    await renderPhotoMatches();
    await pressTile('12:00');

    await pressButton('Remove all, Along the way');

    expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([await findTile('12:00')]);
  });

  test('unsaved ticks survive a change to the library', async () => {
    const services = createServices();
    await renderPhotoMatches(services);
    await pressTile('10:10');

    services.photos.addAsset(buildFakeAsset({ id: '10:00', takenAt: START }));

    expect(await findTile('10:00')).toBeChecked();
    expect(await findTile('10:10')).not.toBeChecked();
  });
});

describe('the cover', () => {
  test('is set by a long press, which also ticks the asset', async () => {
    await renderPhotoMatches();

    fireEvent(await findTile('12:00'), 'longPress');
    await saveAndReopen();

    expect(await findTile('12:00, Cover')).toBeChecked();
  });

  test('is set by the Set cover button and a tap', async () => {
    await renderPhotoMatches();

    await pressButton('Set cover');
    fireEvent.press(screen.getByRole('radio', { name: 'Photo at 10:10' }));

    expect(await findTile('10:10, Cover')).toBeChecked();
  });

  test("is set by the screen reader's action", async () => {
    await renderPhotoMatches();

    fireEvent(await findTile('10:10'), 'accessibilityAction', {
      nativeEvent: { actionName: 'setCover' },
    });

    expect(await findTile('10:10, Cover')).toBeChecked();
  });

  test('moves to another asset when it is unticked', async () => {
    await renderPhotoMatches();

    await pressTile('10:30, Cover');

    expect(await findTile('10:10, Cover')).toBeChecked();
  });
});

describe('leaving', () => {
  test('asks nothing when a tick was changed back', async () => {
    await renderPhotoMatches();
    await pressTile('10:10');
    await pressTile('10:10');

    await pressButton('Cancel');

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('Keep editing keeps the changes', async () => {
    await renderPhotoMatches();
    await pressTile('10:10');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(await findTile('10:10')).not.toBeChecked();
  });

  test('Discard drops the changes', async () => {
    await renderPhotoMatches();
    await pressTile('10:10');

    await pressButton('Cancel');
    await pressButton('Discard');

    await pressButton('Photos');
    expect(await findTile('10:10')).toBeChecked();
  });

  test("the system's back gesture asks too", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderPhotoMatches();
    await pressTile('10:10');

    act(() => void addEventListener.mock.calls[0][1]());

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('a failed save keeps the changes for a retry', async () => {
    const services = createServices();
    await renderPhotoMatches(services);
    await pressTile('10:10');
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));
    await pressButton('Save');
    await screen.findByText(/Your changes weren’t saved/);

    await pressButton('Retry');

    await waitForStory();
    await pressButton('Photos');
    expect(await findTile('10:10')).not.toBeChecked();
  });

  test('a failed load can be retried', async () => {
    const services = createServices();
    await renderApp(services);
    await pressButton(/^Latest/);
    await screen.findByRole('button', { name: 'Photos' });
    jest.spyOn(services.photos, 'listAssets').mockRejectedValueOnce(new Error('Library is busy'));
    await pressButton('Photos');

    await pressButton('Try again');

    expect(await findTile('10:10')).toBeChecked();
  });

  test('a corrupt record of choices is reported', async () => {
    const services = createServices();
    await services.keyValueStore.setItem(`photoChoices/${workout.id}`, '{');

    await renderApp(services);

    expect(await screen.findByText(/One saved item was damaged/)).toBeOnTheScreen();
  });

  test('originals in iCloud say that they need a connection while offline', async () => {
    const services = createServices([{ ...photoAt1010, isInCloud: true }]);
    services.connectivity.setOnline(false);

    await renderPhotoMatches(services);

    expect(await screen.findByText(/in iCloud and need a connection/)).toBeOnTheScreen();
  });
});

describe('access', () => {
  test('limited access offers the picker, whose photos then appear', async () => {
    const services = createServices([photoAt1010, { ...photoAt1030, isInLimitedSelection: false }]);
    services.photos.access = 'limited';
    await renderPhotoMatches(services);
    await findTile('10:10');

    await pressButton('Select more');

    expect(await findTile('10:30')).toBeChecked();
  });

  test('denied access can be requested again', async () => {
    const services = createServices();
    services.photos.access = 'denied';
    await renderPhotoMatches(services);
    await screen.findByText('Photos are off');

    await pressButton('Allow photos');

    expect(await findTile('10:10')).toBeChecked();
  });

  test('blocked access leads to the system settings', async () => {
    const services = createServices();
    services.photos.access = 'blocked';
    await renderPhotoMatches(services);
    await screen.findByText('Photos are off');

    await pressButton('Open Settings');

    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  test('a day without photos says so', async () => {
    await renderPhotoMatches(createServices([]));

    expect(await screen.findByText('No photos that day')).toBeOnTheScreen();
  });
});
