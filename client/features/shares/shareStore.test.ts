import { createTestServices } from '@test/createTestServices';

import { listStoredShares } from './shareStore';

const DETAILS = {
  id: 'share-1',
  activityId: 'workout-1',
  activity: { sport: 'hike', start: 1790406000000, utcOffsetMinutes: 120, placeName: 'Malbun' },
  outlinePath: 'M0 0L1000 1000',
  recipientLabel: 'Mum',
  includesClips: true,
  isRouteEndsHidden: false,
  createdAt: 1790420000000,
};

// Phones hold records in exactly these forms. Never edit them; a new version needs a migration.
it.each([
  { state: 'preparing' },
  { state: 'uploading', serverId: 'server-1' },
  {
    state: 'active',
    serverId: 'server-1',
    url: 'https://example.com/s/server-1',
    expiresAt: 1793012000000,
    viewCount: 2,
    skippedMediaCount: 0,
    revocation: 'pending',
  },
  { state: 'failed', failure: 'connection', serverId: 'server-1', isDismissed: false },
  { state: 'revoked', endedAt: 1790500000000 },
  { state: 'expired', endedAt: 1793012000000 },
])('reads a version 1 record in the state $state', async (stateFields) => {
  const services = createTestServices();
  const value = { ...DETAILS, ...stateFields };
  await services.keyValueStore.setItem('shares/share-1', JSON.stringify({ version: 1, value }));

  expect(await listStoredShares(services)).toEqual([value]);
});
