import fc from 'fast-check';

import { buildActivity, buildRoute } from '@test/builders';

import { MAX_SHARE_BYTES, MAX_SHARE_OBJECT_COUNT } from './limits';
import { planShare, type CandidateMedia, type ShareOptions, type SharePlan } from './planShare';

/** With a point every 10 s at 2.78 m/s, the visible part lasts from 80 s to 3,520 s. */
const ROUTE = buildRoute();
const HIDDEN = { isRouteEndsHidden: true };

function buildPhoto(id: string, overrides: Partial<CandidateMedia> = {}): CandidateMedia {
  return {
    id,
    mediaType: 'photo',
    offsetS: 1800,
    width: 4032,
    height: 3024,
    durationS: null,
    isCover: false,
    isFavorite: false,
    isMissing: false,
    clipSizeBytes: null,
    ...overrides,
  };
}

function buildClip(id: string, overrides: Partial<CandidateMedia> = {}): CandidateMedia {
  return buildPhoto(id, { mediaType: 'video', durationS: 10, clipSizeBytes: 10e6, ...overrides });
}

function planMedia(
  media: CandidateMedia[],
  options: Partial<ShareOptions> = {},
  route = ROUTE,
): SharePlan {
  const candidates = { activity: buildActivity(), route, media };
  return planShare(candidates, { includesClips: true, isRouteEndsHidden: false, ...options });
}

function listIds(plan: SharePlan): string[] {
  return plan.media.map(({ id }) => id);
}

describe('planShare', () => {
  it('keeps the whole route and a clip from its start by default', () => {
    const plan = planMedia([buildClip('clip', { offsetS: 0 })]);

    expect(plan).toMatchObject({ route: ROUTE, media: [{ id: 'clip', offsetS: 0 }] });
  });

  it('excludes clips when they are off, without reporting them', () => {
    const plan = planMedia([buildPhoto('photo'), buildClip('clip', { durationS: 90 })], {
      includesClips: false,
    });

    expect(plan).toMatchObject({ media: [{ id: 'photo' }], omittedCounts: { longClip: 0 } });
  });

  it('omits a clip over 60 s', () => {
    const plan = planMedia([
      buildClip('minute', { durationS: 60.03 }),
      buildClip('long', { durationS: 61 }),
    ]);

    expect(plan).toMatchObject({ media: [{ id: 'minute' }], omittedCounts: { longClip: 1 } });
  });

  it('omits an asset that is missing from the library', () => {
    expect(planMedia([buildPhoto('gone', { isMissing: true })])).toMatchObject({
      media: [],
      omittedCounts: { missing: 1 },
    });
  });

  it('estimates a clip in the cloud from its duration', () => {
    const plan = planMedia([buildClip('cloud', { clipSizeBytes: null, durationS: 30 })]);

    expect(plan.estimatedBytes).toBeGreaterThan(30e6);
  });
});

describe('above the size limit', () => {
  it('omits a clip rather than a later photo', () => {
    const photos = Array.from({ length: 100 }, (_, index) => buildPhoto(`photo-${index}`));

    const plan = planMedia([buildClip('clip', { offsetS: 100, clipSizeBytes: 250e6 }), ...photos]);

    expect(plan.omittedCounts).toMatchObject({ oversizeClip: 1, oversizePhoto: 0 });
  });

  it('keeps a small clip that follows one that does not fit', () => {
    const plan = planMedia([
      buildClip('large', { offsetS: 100, clipSizeBytes: 400e6 }),
      buildClip('small'),
    ]);

    expect(listIds(plan)).toEqual(['small']);
  });

  it('keeps the cover and the favorites among too many photos', () => {
    const photos = Array.from({ length: 500 }, (_, index) => buildPhoto(`photo-${index}`));
    const cover = buildPhoto('cover', { offsetS: 3000, isCover: true });
    const favorite = buildPhoto('favorite', { offsetS: 3000, isFavorite: true });

    expect(listIds(planMedia([...photos, favorite, cover]))).toEqual(
      expect.arrayContaining(['cover', 'favorite']),
    );
  });

  it('leaves one object for the manifest', () => {
    const photos = Array.from({ length: 2500 }, (_, index) =>
      buildPhoto(`${index}`, { width: 8, height: 8 }),
    );

    expect(planMedia(photos).media).toHaveLength(MAX_SHARE_OBJECT_COUNT - 1);
  });

  it('never plans more than 300 MB', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 400e6 }), { maxLength: 30 }), (sizes) => {
        const plan = planMedia(
          sizes.map((clipSizeBytes, index) => buildClip(`${index}`, { clipSizeBytes })),
        );

        expect(plan.estimatedBytes).toBeLessThanOrEqual(MAX_SHARE_BYTES);
      }),
      { seed: 1 },
    );
  });
});

describe('with the start and finish hidden', () => {
  it('moves a photo from a hidden part to the nearest visible end', () => {
    const media = [10, 1800, 3600].map((offsetS) => buildPhoto(`${offsetS}`, { offsetS }));

    expect(planMedia(media, HIDDEN).media.map(({ offsetS }) => offsetS)).toEqual([80, 1800, 3520]);
  });

  it('omits a clip that starts or ends in a hidden part', () => {
    const media = [75, 1800, 3515].map((offsetS) => buildClip(`${offsetS}`, { offsetS }));

    expect(planMedia(media, HIDDEN)).toMatchObject({
      media: [{ id: '1800' }],
      omittedCounts: { hiddenClip: 2 },
    });
  });

  it('keeps the photos and no route or clip when the whole route is hidden', () => {
    const plan = planMedia(
      [buildPhoto('photo'), buildClip('clip')],
      HIDDEN,
      buildRoute({ distanceM: 150 }),
    );

    expect(plan).toMatchObject({ route: [], media: [{ id: 'photo', offsetS: 1800 }] });
  });

  it('omits every clip of a workout that has no route', () => {
    expect(planMedia([buildClip('clip')], HIDDEN, []).omittedCounts.hiddenClip).toBe(1);
  });
});
