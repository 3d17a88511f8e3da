import { countActivities } from '@/features/activities/cache/activityReads';
import { loadActivityDetails } from '@/features/activities/loadActivityDetails';
import { createShare } from '@/features/shares/createShare';
import { revokeShare } from '@/features/shares/revokeShare';
import { listStoredShares } from '@/features/shares/shareStore';
import { runImport } from '@test/importedServices';
import {
  createActiveShare,
  createShareFixture,
  listResidue,
  NO_RESIDUE,
} from '@test/shares/shareFixture';

import { deleteLocalData } from './deleteLocalData';

jest.mock('expo-crypto', () => jest.requireActual('@test/shares/mockExpoCrypto'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@test/shares/mockImageManipulator'));

it('keeps an active share, so that Unshare still works', async () => {
  const fixture = await createShareFixture();
  const share = await createActiveShare(fixture);

  await deleteLocalData(fixture.services);

  expect(await revokeShare(fixture.services, share)).toBe('revoked');
});

describe('while a share uploads', () => {
  async function deleteDuringUpload() {
    const fixture = await createShareFixture();
    jest.spyOn(fixture.photos, 'exportClip').mockReturnValue(new Promise(() => undefined));
    void createShare(fixture.services, fixture.request);
    await fixture.server.waitForRequests('putObject');
    await deleteLocalData(fixture.services);
    return fixture;
  }

  it('deletes the partial upload and its secrets', async () => {
    const fixture = await deleteDuringUpload();

    expect(await listResidue(fixture)).toMatchObject({ serverShareIds: [], secretKeys: [] });
  });

  it('deletes the record with its label', async () => {
    const { services } = await deleteDuringUpload();

    expect(await listStoredShares(services)).toEqual([]);
  });
});

it('publishes no share whose photo choices it deletes before they are read', async () => {
  const fixture = await createShareFixture();
  const { services, request } = fixture;
  let deletion = Promise.resolve();
  jest.spyOn(services.health, 'getHeartRate').mockImplementationOnce(async () => {
    deletion = deleteLocalData(services);
    await deletion;
    return [];
  });

  await createShare(services, request);
  await deletion;

  expect(await listResidue(fixture)).toEqual(NO_RESIDUE);
});

it('is not undone by a load that finds the cache empty', async () => {
  const { services, request } = await createShareFixture();
  await deleteLocalData(services);

  await Promise.allSettled([
    loadActivityDetails(services, request.activityId, { requestConsent: false }),
  ]);

  expect(await countActivities(services)).toBe(0);
});

it('lets the next import restore the workouts', async () => {
  const { services } = await createShareFixture();
  await deleteLocalData(services);

  await runImport(services);

  expect(await countActivities(services)).toBe(1);
});
