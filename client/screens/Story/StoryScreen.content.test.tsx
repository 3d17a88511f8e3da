import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { importSummaries } from '@/features/activities/importSummaries';
import { buildRoute, MINUTE_MS, START } from '@test/builders';
import { buildFakeAsset } from '@test/fakeBuilders';
import { MockVideoPlayer, mountedPlayers } from '@test/mockExpoVideo';
import { renderApp } from '@test/renderApp';
import {
  advanceClock,
  buildStoryWorkout,
  createStoryServices,
  getReading,
  pressButton,
  renderStory,
  scrubTo,
} from '@test/renderStory';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///poster.png' }));

const takenAt = START + 30 * MINUTE_MS;

jest.useFakeTimers();

describe('photos', () => {
  it('shows a photo with its time and distance', async () => {
    await renderStory(createStoryServices({ assets: [buildFakeAsset({ takenAt })] }));
    await scrubTo(0.5);
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    expect(screen.getByText('10:30 · km 5.00')).toBeOnTheScreen();
  });

  it('opens the photo of a pin', async () => {
    await renderStory(createStoryServices({ assets: [buildFakeAsset({ takenAt })] }));
    await scrubTo(0.8);
    pressButton(/^Show photo from 10:30/);
    expect(screen.getByRole('heading', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  it('pages through the gallery', async () => {
    const assets = [
      buildFakeAsset({ takenAt }),
      buildFakeAsset({ id: 'asset-2', takenAt: takenAt + MINUTE_MS }),
    ];
    await renderStory(createStoryServices({ assets }));
    await scrubTo(1);
    pressButton('Photo 1 of 2');
    pressButton('Next');
    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  it('offers to change denied access', async () => {
    const services = createStoryServices();
    services.photos.setAccess('denied');
    await renderStory(services);
    expect(await screen.findByText('Stories play without photos.')).toBeOnTheScreen();
  });
});

describe('a clip', () => {
  const assets = [buildFakeAsset({ takenAt, mediaType: 'video' })];

  it('plays muted for its segment only', async () => {
    await renderStory(createStoryServices({ assets }));
    expect([...mountedPlayers]).toMatchObject([{ playing: false }]);

    await scrubTo(0.5);

    expect([...mountedPlayers]).toMatchObject([
      { playing: true, muted: true, audioMixingMode: 'mixWithOthers' },
    ]);
  });

  it('shows the frame of the scrubbed position', async () => {
    await renderStory(createStoryServices({ assets }));
    pressButton('Pause');
    await scrubTo(0.5);
    expect([...mountedPlayers]).toMatchObject([{ playing: false, currentTime: 2 }]);
  });

  it('pauses the story and plays from its start with sound after a tap', async () => {
    await renderStory(createStoryServices({ assets }));
    await scrubTo(0.5);

    pressButton('Clip 1 of 1');

    await waitFor(() =>
      expect([...mountedPlayers]).toMatchObject([
        { playing: false },
        { playing: true, muted: false, currentTime: 0 },
      ]),
    );
  });

  it('shows a message when the library cannot open it', async () => {
    jest.spyOn(MockVideoPlayer.prototype, 'replaceAsync').mockRejectedValueOnce(new Error('load'));
    await renderStory(createStoryServices({ assets }));
    await scrubTo(0.5);

    pressButton('Clip 1 of 1');

    expect(await screen.findByText(/^This clip can’t be played/)).toBeOnTheScreen();
  });
});

describe('the end card', () => {
  it('lists the highlights', async () => {
    const route = buildRoute().map((point, index) => ({ ...point, altM: 400 + index }));
    await renderStory(createStoryServices({ workouts: [buildStoryWorkout({ route })] }));
    await scrubTo(1);
    expect([getReading('Fastest km'), getReading('Highest point')]).toEqual(['6:00', '760 m']);
  });

  it('shares the poster', async () => {
    const services = createStoryServices();
    const shareImage = jest.spyOn(services.shareSheet, 'shareImage');
    await renderStory(services);
    await scrubTo(1);

    pressButton('Share poster');
    pressButton('Share image');
    await advanceClock(0.1);

    expect(shareImage).toHaveBeenCalledWith('file:///poster.png');
  });
});

describe('without a route', () => {
  it('plays the numbers and no map', async () => {
    await renderStory(createStoryServices({ workouts: [buildStoryWorkout({ route: [] })] }));
    pressButton('Pause');
    await scrubTo(0.5);
    expect([getReading('Distance'), getReading('Pace')]).toEqual(['5.00 km', '6:00 /km']);
    expect(screen.queryByLabelText('Map of the route')).toBeNull();
  });

  it('asks again for a route whose consent was refused', async () => {
    const services = createStoryServices();
    Object.assign(services.health, { isRouteConsentRequired: true, grantsRouteConsent: false });
    await renderStory(services);

    await scrubTo(0);
    services.health.grantsRouteConsent = true;
    pressButton('Show route');

    expect(await screen.findByLabelText('Map of the route')).toBeOnTheScreen();
  });
});

describe('without street detail', () => {
  it('does not offer a street map again once dismissed', async () => {
    await renderStory(createStoryServices());
    await scrubTo(0);
    pressButton('Don’t offer a street map again');
    pressButton('Back');

    fireEvent.press(await screen.findByRole('button', { name: /^Latest/ }));
    await screen.findByRole('button', { name: 'Pause' });

    expect(screen.queryByRole('button', { name: 'Add a street map' })).toBeNull();
  });
});

describe('failures', () => {
  it('plays without a map that cannot be read, and says so', async () => {
    const services = createStoryServices();
    jest.spyOn(services.files, 'openBundledAsset').mockRejectedValue(new Error('I/O error'));
    await renderStory(services);
    expect(screen.getByText('The map couldn’t be loaded.')).toBeOnTheScreen();
  });

  it('opens the story on a retry after an error', async () => {
    const services = createStoryServices();
    jest.spyOn(console, 'warn').mockImplementation();
    const getRoute = jest
      .spyOn(services.health, 'getRoute')
      .mockRejectedValue(new Error('I/O error'));
    await renderApp(services);
    fireEvent.press(await screen.findByRole('button', { name: /^Latest/ }));
    const retryButton = await screen.findByRole('button', { name: 'Try again' });

    getRoute.mockRestore();
    fireEvent.press(retryButton);

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('says that a workout left the health store before its story opened', async () => {
    const services = createStoryServices();
    await renderApp(services);
    const card = await screen.findByRole('button', { name: /^Latest/ });
    services.health.workouts = [];
    await importSummaries(services);

    fireEvent.press(card);

    expect(await screen.findByRole('heading', { name: 'Workout not found' })).toBeOnTheScreen();
  });
});
