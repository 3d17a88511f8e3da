import { z } from 'zod/mini';

import { isSameWorkout, type WorkoutSpan } from '@/features/activities/duplicates';
import { defineSingleton, type Services } from '@/platform/Services';
import { defineRecordStore, type StoredRecord } from '@/storage/recordStore';
import { SPORTS } from '@core/activity/types';

const choicesSchema = z.object({
  /** Identifies the workout under any id, so that the choices follow it between duplicates. */
  workout: z.object({ sport: z.enum(SPORTS), start: z.number(), end: z.number() }),
  /** References with the metadata that a placeholder needs once the asset is deleted. */
  manualAssets: z.array(
    z.object({
      id: z.string(),
      mediaType: z.enum(['photo', 'video']),
      takenAt: z.number(),
      width: z.number(),
      height: z.number(),
      durationS: z.nullable(z.number()),
      isFavorite: z.boolean(),
    }),
  ),
  excludedAssetIds: z.array(z.string()),
  coverAssetId: z.nullable(z.string()),
});

type ChoicesRecord = z.infer<typeof choicesSchema>;
export type PhotoChoices = Omit<ChoicesRecord, 'workout'>;

type IdentifiedWorkout = WorkoutSpan & { id: string };

const NO_CHOICES: PhotoChoices = { manualAssets: [], excludedAssetIds: [], coverAssetId: null };

const getChoicesStore = defineRecordStore({
  name: 'photoChoices',
  version: 1,
  schema: choicesSchema,
});

/** Every visible row searches the records, so they stay in memory until the next write. */
const getRecordCache = defineSingleton(() => ({
  records: null as Promise<StoredRecord<ChoicesRecord>[]> | null,
}));

async function listRecords(services: Services): Promise<StoredRecord<ChoicesRecord>[]> {
  const cache = getRecordCache(services);
  try {
    return await (cache.records ??= getChoicesStore(services).list());
  } catch (error) {
    cache.records = null;
    throw error;
  }
}

/** Returns the choices saved for `activity`, or else for another record of the same workout. */
export async function loadPhotoChoices(
  services: Services,
  activity: IdentifiedWorkout,
): Promise<PhotoChoices> {
  const records = await listRecords(services);
  const record =
    records.find(({ id }) => id === activity.id) ??
    records.find(({ value }) => isSameWorkout(value.workout, activity));
  return record?.value ?? NO_CHOICES;
}

/** Replaces the choices of `activity` and of every other record of the same workout. */
export async function savePhotoChoices(
  services: Services,
  activity: IdentifiedWorkout,
  choices: PhotoChoices,
): Promise<void> {
  const store = getChoicesStore(services);
  const { sport, start, end } = activity;
  const superseded = (await listRecords(services)).filter(
    ({ id, value }) => id !== activity.id && isSameWorkout(value.workout, activity),
  );
  try {
    await store.set(activity.id, { ...choices, workout: { sport, start, end } });
    await Promise.all(superseded.map(({ id }) => store.remove(id)));
  } finally {
    getRecordCache(services).records = null;
  }
}

export async function clearPhotoChoices(services: Services): Promise<void> {
  try {
    await getChoicesStore(services).clear();
  } finally {
    getRecordCache(services).records = null;
  }
}
