import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { loadSettings, updateSettings } from '@/features/settings/settingsStore';
import { listShares } from '@/features/shares/shareStore';
import type { RootScreenProps, RootStackParamList } from '@/navigation/routes';
import { buildRoute } from '@test/builders';
import { renderWithProviders } from '@test/renderApp';
import {
  buildClip,
  buildPhoto,
  createActiveShare,
  createShareFixture,
  type ShareFixture,
} from '@test/shares/shareFixture';

import { ShareScreen } from './ShareScreen';

jest.mock('expo-crypto', () => jest.requireActual('@test/shares/mockExpoCrypto'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@test/shares/mockImageManipulator'));

const Stack = createNativeStackNavigator<RootStackParamList>();

function StoryStub({ navigation, route }: RootScreenProps<'Story'>) {
  return <Button label="Share" onPress={() => navigation.navigate('Share', route.params)} />;
}

async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function pressToggle(name: string): Promise<void> {
  const toggle = await screen.findByRole('switch', { name });
  await act(async () => fireEvent.press(toggle));
}

async function typeLabel(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Who is it for?'), text);
}

async function openShareScreen({ services, request }: ShareFixture): Promise<void> {
  await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen
        name="Story"
        component={StoryStub}
        initialParams={{ activityId: request.activityId }}
      />
      <Stack.Screen name="Share" component={ShareScreen} />
    </Stack.Navigator>,
    services,
  );
  await pressButton('Share');
}

describe('before the upload', () => {
  it('shows the card that the recipient will see', async () => {
    await openShareScreen(await createShareFixture());

    expect(
      await screen.findByRole('img', {
        name: /^Link preview: Run · 6 Sept? 2025, Malbun, 10.0 km, 1:00:00 time/,
      }),
    ).toBeVisible();
  });

  it('sends no request', async () => {
    const fixture = await createShareFixture();

    await openShareScreen(fixture);

    await screen.findByRole('button', { name: 'Create link' });
    expect(fixture.server.requests).toEqual([]);
  });

  it('includes clips and shows the ends by default', async () => {
    await openShareScreen(await createShareFixture());

    expect(await screen.findByRole('switch', { name: 'Include clips' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Hide start and finish' })).not.toBeChecked();
  });

  it('shows a smaller size without the clips', async () => {
    const assets = [buildPhoto('photo-1', 1200), buildClip('clip-1', 2400, 14_000_000)];
    await openShareScreen(await createShareFixture({ assets }));
    expect(await screen.findByText('about 15.4 MB')).toBeVisible();

    await pressToggle('Include clips');

    expect(screen.getByText('about 0.9 MB')).toBeVisible();
  });

  it('says that a clip over 60 s is left out', async () => {
    await openShareScreen(
      await createShareFixture({ assets: [buildClip('clip-1', 2400, 1000, 75)] }),
    );

    expect(await screen.findByText('Left out: 1 clip longer than 60 seconds')).toBeVisible();
  });

  it('does not export a long clip to measure it', async () => {
    const fixture = await createShareFixture({ assets: [buildClip('clip-1', 2400, 1000, 75)] });
    const getClipSizeBytes = jest.spyOn(fixture.photos, 'getClipSizeBytes');

    await openShareScreen(fixture);

    expect(getClipSizeBytes).not.toHaveBeenCalled();
  });

  it('says that a clip is left out above 300 MB', async () => {
    const fixture = await createShareFixture();
    jest.spyOn(fixture.photos, 'getClipSizeBytes').mockResolvedValue(310e6);

    await openShareScreen(fixture);

    expect(await screen.findByText('Left out: 1 clip, to stay under 300 MB')).toBeVisible();
  });

  it('says that a clip from the hidden part is left out', async () => {
    await openShareScreen(await createShareFixture({ assets: [buildClip('clip-1', 5)] }));

    await pressToggle('Hide start and finish');

    expect(screen.getByText(/^Left out: 1 clip from the hidden part/)).toBeVisible();
  });

  it('says that the map is left out when the whole route is hidden', async () => {
    await openShareScreen(
      await createShareFixture({ workout: { route: buildRoute({ distanceM: 150 }) } }),
    );

    await pressToggle('Hide start and finish');

    expect(screen.getByText(/^Left out: the map/)).toBeVisible();
  });

  it('remembers Hide start and finish', async () => {
    const fixture = await createShareFixture();
    await openShareScreen(fixture);

    await pressToggle('Hide start and finish');

    expect(await loadSettings(fixture.services)).toMatchObject({ isRouteEndsHidden: true });
  });

  it('needs a connection while offline', async () => {
    const fixture = await createShareFixture();
    fixture.services.connectivity.setOnline(false);

    await openShareScreen(fixture);

    expect(await screen.findByRole('button', { name: 'Needs a connection' })).toBeDisabled();
  });

  it('offers a new link for a story that was shared before', async () => {
    const fixture = await createShareFixture();
    await createActiveShare(fixture);

    await openShareScreen(fixture);

    expect(await screen.findByRole('button', { name: 'Create link' })).toBeEnabled();
  });

  it('asks before it loses a typed label', async () => {
    await openShareScreen(await createShareFixture());
    await typeLabel('Mum');

    await pressButton('Cancel');

    expect(screen.getByText('Leave without a link?')).toBeVisible();
  });

  it('offers Try again when the story cannot be loaded', async () => {
    const fixture = await createShareFixture();
    jest
      .spyOn(fixture.photos, 'getClipSizeBytes')
      .mockRejectedValueOnce(new Error('library is busy'));
    await openShareScreen(fixture);

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Create link' })).toBeVisible();
  });
});

describe('Create link', () => {
  it('opens the share sheet with the link', async () => {
    const fixture = await createShareFixture();
    await openShareScreen(fixture);

    await pressButton('Create link');

    await waitFor(() =>
      expect(fixture.services.shareSheet.sharedLinks).toEqual([
        expect.stringMatching(/\/s\/[\w-]{22}#k=[\w-]{43}$/),
      ]),
    );
  });

  it('stores the trimmed label and the remembered option', async () => {
    const fixture = await createShareFixture();
    await updateSettings(fixture.services, { isRouteEndsHidden: true });
    await openShareScreen(fixture);
    await typeLabel('  Mum <3 ');

    await pressButton('Create link');

    await screen.findByText('Your link is ready');
    expect(await listShares(fixture.services)).toMatchObject([
      { recipientLabel: 'Mum <3', isRouteEndsHidden: true },
    ]);
  });

  it('shows progress until Stop', async () => {
    const fixture = await createShareFixture();
    fixture.server.addFault('putObject', 'stalled', { skipCount: 1 });
    await openShareScreen(fixture);
    await pressButton('Create link');
    expect(await screen.findByText('Sending 2 of 3')).toBeVisible();

    await pressButton('Stop');

    expect(await screen.findByText('You stopped the upload')).toBeVisible();
  });

  it('shows the running upload when the screen is opened again', async () => {
    const fixture = await createShareFixture();
    fixture.server.addFault('putObject', 'stalled');
    await openShareScreen(fixture);
    await pressButton('Create link');
    await pressButton('Close');

    await pressButton('Share');

    expect(await screen.findByText('Sending 1 of 3')).toBeVisible();
    await pressButton('Stop');
    await screen.findByRole('button', { name: 'Retry' });
  });

  it('opens the share sheet when the upload ends after the screen has closed', async () => {
    const fixture = await createShareFixture();
    const resumeServer = fixture.server.pauseResponses();
    await openShareScreen(fixture);
    await pressButton('Create link');

    await pressButton('Close');
    resumeServer();

    await waitFor(() => expect(fixture.services.shareSheet.sharedLinks).toHaveLength(1));
  });

  it('reports a failure that happens after the screen has closed', async () => {
    const fixture = await createShareFixture();
    fixture.server.addFault('createShare', 503);
    const resumeServer = fixture.server.pauseResponses();
    await openShareScreen(fixture);
    await pressButton('Create link');

    await pressButton('Close');
    resumeServer();

    expect(await screen.findByText(/^Your story wasn’t sent/)).toBeOnTheScreen();
  });

  it.each([
    ['createShare', 429, 'Too many new links'],
    ['putObject', 413, 'The story is too large'],
    ['putObject', 507, 'The server is out of space'],
  ] as const)('names the cause when %s answers %i', async (route, status, expectedMessage) => {
    const fixture = await createShareFixture();
    fixture.server.addFault(route, status);
    await openShareScreen(fixture);

    await pressButton('Create link');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it('retries with the options as they were changed after the failure', async () => {
    const fixture = await createShareFixture();
    fixture.server.addFault('putObject', 413, { repeatCount: 1 });
    await openShareScreen(fixture);
    await pressButton('Create link');
    await screen.findByText('The story is too large');

    await pressToggle('Include clips');
    await pressButton('Retry');

    await screen.findByText('Your link is ready');
    expect(await listShares(fixture.services)).toMatchObject([
      { state: 'active', includesClips: false },
    ]);
  });
});
