import { DAY_MS } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import type { Fault } from '@test/FakeApiServer';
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

import { recoverShares } from './recoverShares';
import { refreshShares } from './refreshShares';
import { clearEndedShares } from './removeShares';
import { revokeShare } from './revokeShare';
import type { ActiveShare } from './share';
import { deleteShareSecrets } from './shareSecrets';
import { listShares, listStoredShares, updateShare } from './shareStore';

jest.mock('expo-crypto', () => jest.requireActual('@test/shares/mockExpoCrypto'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@test/shares/mockImageManipulator'));

let fixture: ShareFixture;
let share: ActiveShare;

beforeEach(async () => {
  fixture = await createShareFixture();
  share = await createActiveShare(fixture);
});

afterEach(() => jest.restoreAllMocks());

describe('revokeShare', () => {
  it('lists the share as revoked and leaves nothing', async () => {
    await revokeShare(fixture.services, share);

    expect(await listShares(fixture.services)).toMatchObject([{ state: 'revoked' }]);
    expect(await listResidue(fixture)).toEqual(NO_RESIDUE);
  });

  it('treats 410 as revoked', async () => {
    fixture.server.shares.clear();

    expect(await revokeShare(fixture.services, share)).toBe('revoked');
  });

  it.each<Fault>(['dropped', 'lostResponse', 503, 200])(
    'stays active with its secrets after %s',
    async (fault) => {
      fixture.server.addFault('deleteShare', fault);

      await revokeShare(fixture.services, share);

      expect(await listShares(fixture.services)).toMatchObject([
        { state: 'active', revocation: 'pending' },
      ]);
      expect(await fixture.services.secrets.listKeys()).toHaveLength(2);
    },
  );

  it('is repeated at launch when the server was unreachable', async () => {
    fixture.server.addFault('deleteShare', 'dropped', { repeatCount: 1 });
    await revokeShare(fixture.services, share);

    await recoverShares(createTestServices(fixture.services));

    expect(await listShares(fixture.services)).toMatchObject([{ state: 'revoked' }]);
  });

  it('keeps the share listed after 401', async () => {
    fixture.server.addFault('deleteShare', 401);

    expect(await revokeShare(fixture.services, share)).toBe('rejected');
    expect(await listShares(fixture.services)).toMatchObject([
      { state: 'active', revocation: 'rejected' },
    ]);
  });

  it('is rejected when the secret store has lost the secret', async () => {
    await deleteShareSecrets(fixture.services, share.id);

    expect(await revokeShare(fixture.services, share)).toBe('rejected');
  });

  it('is not undone by a view count that arrives later', async () => {
    await revokeShare(fixture.services, share);

    await updateShare(fixture.services, share, (current) => ({ ...current, viewCount: 1 }));

    expect(await listShares(fixture.services)).toMatchObject([{ state: 'revoked' }]);
  });
});

describe('refreshShares', () => {
  it('stores the view count', async () => {
    await openShareLink(fixture.server, await getShareLink(fixture, share));

    await refreshShares(fixture.services);

    expect(await listShares(fixture.services)).toMatchObject([{ viewCount: 1 }]);
  });

  it('ends a share that the operator deleted', async () => {
    fixture.server.shares.clear();

    await refreshShares(fixture.services);

    expect(await listShares(fixture.services)).toMatchObject([{ state: 'revoked' }]);
  });

  it('repeats a pending revocation', async () => {
    fixture.server.addFault('deleteShare', 503, { repeatCount: 1 });
    await revokeShare(fixture.services, share);

    await refreshShares(fixture.services);

    expect(await listResidue(fixture)).toEqual(NO_RESIDUE);
  });

  it('reports a failure and changes nothing while offline', async () => {
    fixture.server.isOffline = true;

    expect(await refreshShares(fixture.services)).toEqual({ failedCount: 1 });
    expect(await listShares(fixture.services)).toMatchObject([{ state: 'active' }]);
  });
});

describe('after 30 days', () => {
  beforeEach(() => {
    jest.spyOn(Date, 'now').mockReturnValue(share.expiresAt + DAY_MS);
  });

  it('lists the share as expired without asking the server', async () => {
    expect(await listShares(fixture.services)).toMatchObject([
      { state: 'expired', endedAt: share.expiresAt },
    ]);
  });

  it('deletes the secrets once the server confirms', async () => {
    await refreshShares(fixture.services);

    expect(await fixture.services.secrets.listKeys()).toEqual([]);
  });

  it('can still unshare when the device clock turns out to have been wrong', async () => {
    await recoverShares(createTestServices(fixture.services));
    jest.restoreAllMocks();

    expect(await revokeShare(fixture.services, share)).toBe('revoked');
  });
});

describe('clearEndedShares', () => {
  it('keeps an active share, so that Unshare still works', async () => {
    await clearEndedShares(fixture.services);

    expect(await revokeShare(fixture.services, share)).toBe('revoked');
  });

  it('removes revoked and failed shares', async () => {
    await revokeShare(fixture.services, share);
    await createFailedShare(fixture);

    await clearEndedShares(fixture.services);

    expect(await listStoredShares(fixture.services)).toEqual([]);
  });

  it('keeps pending revocations, which the next launch sends', async () => {
    await createFailedShare(fixture, { isDeleteDropped: true });
    fixture.server.addFault('deleteShare', 'dropped', { repeatCount: 1 });
    await revokeShare(fixture.services, share);

    await clearEndedShares(fixture.services);
    await recoverShares(createTestServices(fixture.services));

    expect(await listResidue(fixture)).toEqual(NO_RESIDUE);
  });

  it('erases the label of a failed share that it must keep for its DELETE', async () => {
    await revokeShare(fixture.services, share);
    await createFailedShare(fixture, { isDeleteDropped: true });

    await clearEndedShares(fixture.services);

    expect([...fixture.services.keyValueStore.items.values()].join()).not.toMatch(
      /Grandmother|Malbun/,
    );
  });
});
