import { saveShare } from '@/features/shares/shareStore';
import { buildOutlinePath } from '@core/route/outline';

import type { DevServices, Scenario } from './Scenario';
import { MS_PER_DAY } from '../fixtures/schedule';

const SHARE_LIFETIME_MS = 30 * MS_PER_DAY;

/** Stores a share of the newest outdoor ride or snow day that is old enough to have expired. */
async function seedExpiredShare(services: DevServices): Promise<void> {
  const createdAt = Date.now() - SHARE_LIFETIME_MS - 3 * MS_PER_DAY;
  const workout = services.health.workouts.find(
    ({ sport, end }) => sport !== 'run' && end < createdAt,
  );
  if (!workout) throw new Error(`No workout ends before createdAt=${createdAt}`);
  const { id, sport, start, utcOffsetMinutes, placeName, route } = workout;
  await saveShare(services, {
    id: 'expired-share',
    state: 'expired',
    activityId: id,
    activity: { sport, start, utcOffsetMinutes: utcOffsetMinutes ?? 0, placeName },
    outlinePath: buildOutlinePath(route),
    recipientLabel: 'Mum',
    includesClips: true,
    isRouteEndsHidden: false,
    createdAt,
    endedAt: createdAt + SHARE_LIFETIME_MS,
  });
}

export const sharingScenarios: Record<string, Scenario> = {
  offline: {
    group: 'Sharing',
    title: 'Offline',
    description: 'The phone has no connection.',
    network: 'offline',
  },
  'slow-server': {
    group: 'Sharing',
    title: 'Slow server',
    description: 'Every request waits three seconds.',
    network: 'slow',
  },
  'failing-server': {
    group: 'Sharing',
    title: 'Failing server',
    description: 'Uploads and weather lookups answer 503.',
    network: 'failing',
  },
  'expired-share': {
    group: 'Sharing',
    title: 'Expired share',
    description: 'A link ran out three days ago.',
    seed: seedExpiredShare,
  },
};
