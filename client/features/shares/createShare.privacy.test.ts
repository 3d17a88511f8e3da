import { loadStoryMap } from '@/features/maps/loadStoryMap';
import { computeDistanceM } from '@core/geo/distance';
import { toStoryInput } from '@core/manifest/toStoryInput';
import { trimRouteEnds } from '@core/route/trim';
import { buildRoute } from '@test/builders';
import { buildWeatherResponse } from '@test/FakeWeatherApi';
import { loadStoryInput } from '@test/loadStoryInput';
import {
  buildClip,
  createActiveShare,
  createAndOpenShare,
  createShareFixture,
  getShareLink,
} from '@test/shares/shareFixture';

jest.mock('expo-crypto', () => jest.requireActual('@test/shares/mockExpoCrypto'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@test/shares/mockImageManipulator'));

const HIDDEN = { isRouteEndsHidden: true };

describe('the manifest', () => {
  it('gives the story input that the athlete sees', async () => {
    const fixture = await createShareFixture();
    const local = await loadStoryInput(fixture.services, fixture.request.activityId);

    const shared = toStoryInput((await createAndOpenShare(fixture)).manifest);

    expect(local.activity).toMatchObject(shared.activity);
    expect(shared.map).toEqual(local.map);
    expect(shared.media.map(({ offsetS }) => offsetS)).toEqual(
      local.media.map(({ offsetS }) => offsetS),
    );
    expect(shared.route).toEqual(
      local.route.map((point) => ({ ...point, lat: expect.closeTo(point.lat, 6) })),
    );
  });

  it('carries the weather', async () => {
    const { manifest } = await createAndOpenShare(await createShareFixture());

    expect(manifest.weather).toEqual({ recorded: null, typical: buildWeatherResponse() });
  });

  it('carries no label, asset id, workout id or source name', async () => {
    const fixture = await createShareFixture({ workout: { sourceName: 'Forerunner' } });

    const { manifestText } = await createAndOpenShare(fixture);

    expect(manifestText).not.toMatch(/Grandmother|photo-1|clip-1|workout-1|Forerunner/);
  });
});

describe('the phone', () => {
  it('keeps the key and the owner secret out of ordinary storage', async () => {
    const fixture = await createShareFixture();
    const share = await createActiveShare(fixture);
    const keyB64 = new URL(await getShareLink(fixture, share)).hash.slice('#k='.length);

    const storedText = [...fixture.services.keyValueStore.items.values()].join();

    expect(storedText).not.toContain(keyB64);
    expect(storedText).not.toContain(fixture.server.shares.get(share.serverId)?.ownerSecret);
  });

  it('stages only ciphertext', async () => {
    const fixture = await createShareFixture();
    const { files, uploader } = fixture.services;
    const uploadFile = uploader.uploadFile.bind(uploader);
    const stagedFiles: Buffer[] = [];
    jest.spyOn(uploader, 'uploadFile').mockImplementation((request) => {
      stagedFiles.push(Buffer.from(files.contents.get(request.fileUri) ?? []));
      return uploadFile(request);
    });

    await createActiveShare(fixture);

    const clipBytes = fixture.photos.clipBytes.get('clip-1') ?? '';
    expect(stagedFiles).toHaveLength(4);
    expect(
      stagedFiles.filter((file) => file.includes('jpeg of') || file.includes(clipBytes)),
    ).toEqual([]);
  });

  it('has no temporary file after a success', async () => {
    const fixture = await createShareFixture();

    await createActiveShare(fixture);

    expect(fixture.services.files.listTemporaryUris()).toEqual([]);
  });
});

describe('with the start and finish hidden', () => {
  it('shares no point within 200 m of either end', async () => {
    const route = buildRoute();
    const { manifest } = await createAndOpenShare(await createShareFixture(), HIDDEN);

    const distancesM = toStoryInput(manifest).route.flatMap((point) => [
      computeDistanceM(point, route[0]),
      computeDistanceM(point, route[route.length - 1]),
    ]);

    expect(Math.min(...distancesM)).toBeCloseTo(222, 0);
  });

  it('keeps the true totals', async () => {
    const { manifest } = await createAndOpenShare(await createShareFixture(), HIDDEN);

    expect(manifest.activity).toMatchObject({
      distanceM: 10_000,
      durationS: 3600,
      movingDurationS: 3600,
    });
  });

  it('frames the map on the visible route', async () => {
    const fixture = await createShareFixture();
    const { route } = await loadStoryInput(fixture.services, fixture.request.activityId);

    const { manifest } = await createAndOpenShare(fixture, HIDDEN);

    expect(manifest.map).toEqual(await loadStoryMap(fixture.services, trimRouteEnds(route)));
  });

  it('shares the same manifest and card for two workouts that differ only in their hidden ends', async () => {
    const [westShare, eastShare] = await Promise.all(
      [-1, 1].map(async (direction) => {
        // The first and last 70 s bend sideways by up to 37 m.
        const route = buildRoute().map((point, index, { length }) => {
          const stepCount = Math.max(0, 7 - Math.min(index, length - 1 - index));
          return { ...point, lon: point.lon + direction * stepCount * 0.00007 };
        });
        const fixture = await createShareFixture({ assets: [], workout: { route } });
        const { manifest } = await createAndOpenShare(fixture, HIDDEN);
        return { ...manifest, expiresAt: 0, card: [...fixture.server.shares.values()][0].card };
      }),
    );

    expect(westShare).toEqual(eastShare);
  });

  it('drops typical weather that was looked up in a cell that only the hidden start lies in', async () => {
    const fixture = await createShareFixture({ workout: { route: buildRoute({ lat: 47.049 }) } });

    const { manifest } = await createAndOpenShare(fixture, HIDDEN);

    expect(manifest.weather).toBeNull();
  });

  it('keeps typical weather whose cell the visible start lies in', async () => {
    const { manifest } = await createAndOpenShare(await createShareFixture(), HIDDEN);

    expect(manifest.weather?.typical).toEqual(buildWeatherResponse());
  });

  it('shares a numbers-only story without a map or typical weather when no route remains', async () => {
    const recordedWeather = { tempC: 18, condition: null };
    const workout = { route: buildRoute({ distanceM: 150 }), recordedWeather };

    const { manifest } = await createAndOpenShare(await createShareFixture({ workout }), HIDDEN);

    expect(manifest).toMatchObject({
      route: { lat: [], lon: [] },
      map: null,
      weather: { recorded: recordedWeather, typical: null },
    });
  });

  it('never exports a clip from a hidden part', async () => {
    const fixture = await createShareFixture({ assets: [buildClip('clip-1', 5)] });
    const exportClip = jest.spyOn(fixture.photos, 'exportClip');

    await createActiveShare(fixture, HIDDEN);

    expect(exportClip).not.toHaveBeenCalled();
  });
});
