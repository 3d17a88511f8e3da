import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { revokeShare } from '@/features/shares/revokeShare';
import { deleteShareSecrets } from '@/features/shares/shareSecrets';
import { saveShare } from '@/features/shares/shareStore';
import { openTab, renderApp } from '@test/renderApp';
import { openShareLink } from '@test/shares/openShareLink';
import {
  createActiveShare,
  createFailedShare,
  createShareFixture,
  getShareLink,
  type ShareFixture,
} from '@test/shares/shareFixture';

jest.mock('expo-crypto', () => jest.requireActual('@test/shares/mockExpoCrypto'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@test/shares/mockImageManipulator'));

let fixture: ShareFixture;

beforeEach(async () => {
  fixture = await createShareFixture();
});

/** A dialog's button comes last, after the button of the same name that opened it. */
async function pressButton(name: string): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons[buttons.length - 1]));
}

async function openSharedTab(): Promise<void> {
  await renderApp(fixture.services);
  await openTab('Shared');
}

async function confirmUnshare(): Promise<void> {
  await pressButton('Unshare');
  await pressButton('Unshare');
}

it('says how to share when there is no share', async () => {
  await openSharedTab();

  expect(await screen.findByText(/^Open a story and tap Share/)).toBeOnTheScreen();
});

describe('an active share', () => {
  it('shows its label, date and days left', async () => {
    await createActiveShare(fixture);

    await openSharedTab();

    expect(await screen.findByLabelText('For Grandmother')).toHaveTextContent(
      /Malbun · Sent \d+\s\w+30\s+days leftNot watched yet/,
    );
  });

  it('shows the view count from the server', async () => {
    await openShareLink(
      fixture.server,
      await getShareLink(fixture, await createActiveShare(fixture)),
    );

    await openSharedTab();

    expect(await screen.findByText('1 view')).toBeOnTheScreen();
  });

  it('warns that the view count may be stale when the server fails', async () => {
    await createActiveShare(fixture);
    fixture.server.addFault('getStatus', 503);

    await openSharedTab();

    expect(await screen.findByText(/View counts may be out of date/)).toBeOnTheScreen();
  });

  it('sends the same link again', async () => {
    const link = await getShareLink(fixture, await createActiveShare(fixture));
    await openSharedTab();

    await pressButton('Send again');

    expect(fixture.services.shareSheet.sharedLinks).toEqual([link, link]);
  });

  it('says so when its key is lost', async () => {
    await deleteShareSecrets(fixture.services, (await createActiveShare(fixture)).id);
    await openSharedTab();

    await pressButton('Send again');

    expect(await screen.findByText(/no longer has the key/)).toBeOnTheScreen();
  });
});

describe('Unshare', () => {
  beforeEach(async () => {
    await createActiveShare(fixture);
    await openSharedTab();
  });

  it('deletes nothing when the confirmation is declined', async () => {
    await pressButton('Unshare');

    await pressButton('Keep sharing');

    expect(fixture.server.shares.size).toBe(1);
  });

  it('moves the share to Ended', async () => {
    await confirmUnshare();

    expect(await screen.findByText(/^Malbun · Unshared \d+/)).toBeOnTheScreen();
  });

  it('shows an error and keeps the share listed after 401', async () => {
    fixture.server.addFault('deleteShare', 401);

    await confirmUnshare();

    expect(
      await screen.findByText(/^The server refused to unshare this\. The link works/),
    ).toBeOnTheScreen();
  });

  it('says that the link still works while the server is unreachable', async () => {
    fixture.server.isOffline = true;

    await confirmUnshare();

    expect(await screen.findByText(/^Not unshared yet/)).toBeOnTheScreen();
  });

  it('completes by itself when the connection returns', async () => {
    fixture.server.isOffline = true;
    await confirmUnshare();
    await screen.findByText(/^Not unshared yet/);

    fixture.server.isOffline = false;
    await act(async () => fixture.services.connectivity.setOnline(true));

    expect(await screen.findByText(/^Malbun · Unshared \d+/)).toBeOnTheScreen();
  });
});

describe('a failed share', () => {
  it('opens the share sheet after Retry', async () => {
    await createFailedShare(fixture);
    await openSharedTab();

    await pressButton('Retry');

    await waitFor(() => expect(fixture.services.shareSheet.sharedLinks).toHaveLength(1));
  });

  it('leaves the list after Remove', async () => {
    await createFailedShare(fixture);
    await openSharedTab();

    await pressButton('Remove');

    expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
  });

  it('is what an upload becomes when the app launches after a kill', async () => {
    await saveShare(fixture.services, {
      ...fixture.request,
      id: 'killed',
      state: 'preparing',
      createdAt: Date.now(),
    });

    await openSharedTab();

    expect(await screen.findByText('Safelight closed while sending')).toBeOnTheScreen();
  });
});

it('lists expired and revoked shares without actions', async () => {
  await revokeShare(fixture.services, await createActiveShare(fixture));
  const share = await createActiveShare(fixture);
  await saveShare(fixture.services, { ...share, expiresAt: Date.parse('2025-03-17T12:00Z') });

  await openSharedTab();

  expect(await screen.findByText('Malbun · Expired 17 Mar 2025')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Send again|Unshare/ })).toBeNull();
});
