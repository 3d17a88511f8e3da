import { createTestServices } from '@test/createTestServices';
import { interruptServices } from '@test/shares/interruptServices';
import { openShareLink } from '@test/shares/openShareLink';
import {
  createActiveShare,
  createFailedShare,
  createShareFixture,
  getShareLink,
  listResidue,
  NO_RESIDUE,
  type ShareFixture,
} from '@test/shares/shareFixture';

import { createShare } from './createShare';
import { recoverShares } from './recoverShares';
import { revokeShare } from './revokeShare';
import { getRunningUploads } from './RunningUploads';
import { listShares } from './shareStore';

jest.mock('expo-crypto', () => jest.requireActual('@test/shares/mockExpoCrypto'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@test/shares/mockImageManipulator'));

/** The last test of each group fails when the code gains or loses a step. */
const CREATE_STEP_COUNT = 24;
const REVOKE_STEP_COUNT = 5;

function listIndices(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

async function relaunchApp(fixture: ShareFixture): Promise<void> {
  await recoverShares(createTestServices(fixture.services));
}

async function interruptCreation(stepIndex: number, mode: 'kill' | 'failOnce') {
  const fixture = await createShareFixture();
  // Caches the weather, as opening the story does before a share.
  await revokeShare(fixture.services, await createActiveShare(fixture, { recipientLabel: null }));
  const { services, wasInterrupted } = interruptServices(fixture.services, stepIndex, mode);
  await Promise.allSettled([createShare(services, fixture.request)]);
  await relaunchApp(fixture);
  const shares = (await listShares(fixture.services)).filter(({ state }) => state !== 'revoked');
  return { fixture, shares, wasInterrupted: wasInterrupted() };
}

/** A draft whose id the app never stored is empty, and the server deletes it after a day. */
function listSharesWithContent({ server }: ShareFixture): unknown[] {
  return [...server.shares.values()].filter(
    ({ objects, card }) => objects.size > 0 || card !== null,
  );
}

describe('creating a share', () => {
  it.each(listIndices(CREATE_STEP_COUNT))(
    'leaves nothing after a kill at step %i and a launch',
    async (stepIndex) => {
      const { fixture, shares } = await interruptCreation(stepIndex, 'kill');

      expect(shares).toMatchObject(
        stepIndex === 0 ? [] : [{ state: 'failed', failure: 'interrupted' }],
      );
      expect(await listResidue(fixture)).toMatchObject({ secretKeys: [], temporaryUris: [] });
      expect(listSharesWithContent(fixture)).toEqual([]);
    },
  );

  it.each(listIndices(CREATE_STEP_COUNT))(
    'leaves server content only for an active share after an error at step %i',
    async (stepIndex) => {
      const { fixture, shares } = await interruptCreation(stepIndex, 'failOnce');

      const activeCount = shares.filter(({ state }) => state === 'active').length;
      expect(listSharesWithContent(fixture)).toHaveLength(activeCount);
      expect((await listResidue(fixture)).secretKeys).toHaveLength(2 * activeCount);
    },
  );

  it(`takes ${CREATE_STEP_COUNT} steps`, async () => {
    expect(await interruptCreation(CREATE_STEP_COUNT - 1, 'kill')).toMatchObject({
      wasInterrupted: true,
    });
    expect(await interruptCreation(CREATE_STEP_COUNT, 'kill')).toMatchObject({
      wasInterrupted: false,
    });
  });
});

describe('revoking a share', () => {
  async function killRevocation(stepIndex: number) {
    const fixture = await createShareFixture();
    const share = await createActiveShare(fixture);
    const { services, wasInterrupted } = interruptServices(fixture.services, stepIndex, 'kill');
    await Promise.allSettled([revokeShare(services, share)]);
    await relaunchApp(fixture);
    return { fixture, wasInterrupted: wasInterrupted() };
  }

  it('stays active when killed before the intent is stored', async () => {
    const { fixture } = await killRevocation(0);

    expect(await listShares(fixture.services)).toMatchObject([
      { state: 'active', revocation: null },
    ]);
  });

  it.each(listIndices(REVOKE_STEP_COUNT).slice(1))(
    'completes at launch after a kill at step %i',
    async (stepIndex) => {
      const { fixture } = await killRevocation(stepIndex);

      expect(await listShares(fixture.services)).toMatchObject([{ state: 'revoked' }]);
      expect(await listResidue(fixture)).toEqual(NO_RESIDUE);
    },
  );

  it(`takes ${REVOKE_STEP_COUNT} steps`, async () => {
    expect(await killRevocation(REVOKE_STEP_COUNT - 1)).toMatchObject({ wasInterrupted: true });
    expect(await killRevocation(REVOKE_STEP_COUNT)).toMatchObject({ wasInterrupted: false });
  });
});

describe('a launch', () => {
  it('sends the DELETE that a failed share could not', async () => {
    const fixture = await createShareFixture();
    await createFailedShare(fixture, { isDeleteDropped: true });
    expect(fixture.server.shares.size).toBe(1);

    await relaunchApp(fixture);

    expect(await listResidue(fixture)).toEqual(NO_RESIDUE);
  });

  it('keeps that DELETE for the next launch while offline', async () => {
    const fixture = await createShareFixture();
    await createFailedShare(fixture, { isDeleteDropped: true });
    fixture.server.isOffline = true;
    await relaunchApp(fixture);
    fixture.server.isOffline = false;

    await relaunchApp(fixture);

    expect(await listResidue(fixture)).toEqual(NO_RESIDUE);
  });

  it('leaves an active share working', async () => {
    const fixture = await createShareFixture();
    const share = await createActiveShare(fixture);

    await relaunchApp(fixture);

    const { manifest } = await openShareLink(fixture.server, await getShareLink(fixture, share));
    expect(manifest.activity.placeName).toBe('Malbun');
  });

  it('sends no request when nothing is pending', async () => {
    const fixture = await createShareFixture();
    await createActiveShare(fixture);
    await createFailedShare(fixture);
    const requestCount = fixture.server.requests.length;

    await relaunchApp(fixture);

    expect(fixture.server.requests).toHaveLength(requestCount);
  });
});

it('does not disturb an upload that is running in the same process', async () => {
  const { server, services, request } = await createShareFixture({ assets: [] });
  server.addFault('putObject', 'stalled');
  const result = createShare(services, request);
  await server.waitForRequests('putObject');

  await recoverShares(services);

  const [share] = await listShares(services);
  expect(share.state).toBe('uploading');
  expect(services.files.listTemporaryUris()).toHaveLength(1);
  getRunningUploads(services).stop(share.id);
  await result;
});
