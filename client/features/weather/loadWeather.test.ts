import { buildActivity, buildRoute, DAY_MS, MINUTE_MS, START } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { buildWeatherResponse, FakeWeatherApi, type FakeWeatherMode } from '@test/FakeWeatherApi';

import { WEATHER_TIMEOUT_MS } from './fetchTypicalWeather';
import { clearWeather, loadWeather } from './loadWeather';

const activity = buildActivity();
const route = buildRoute();

function createScenario(mode: FakeWeatherMode = 'available') {
  const api = new FakeWeatherApi();
  api.mode = mode;
  return { api, services: createTestServices({ api }) };
}

beforeEach(() => jest.useFakeTimers({ now: START + DAY_MS }));
afterEach(() => jest.useRealTimers());

describe('the request', () => {
  it('carries only the start point rounded to 0.1° and the start time rounded to the hour', async () => {
    const { api, services } = createScenario();
    const start = Date.parse('2025-09-06T10:12:34.567Z');

    await loadWeather(
      services,
      buildActivity({ start }),
      buildRoute({ start, lat: -34.92345, lon: -56.15678 }),
    );

    expect(api.listQueries()).toEqual([
      { lat: '-34.9', lon: '-56.2', t: '2025-09-06T10:00:00.000Z' },
    ]);
  });

  it('rounds a start late in the hour up, across midnight too', async () => {
    const { api, services } = createScenario();

    await loadWeather(services, buildActivity({ start: Date.parse('2025-12-31T23:44Z') }), route);

    expect(api.listQueries()).toMatchObject([{ t: '2026-01-01T00:00:00.000Z' }]);
  });

  it('is not sent for a workout without a route', async () => {
    const { api, services } = createScenario();

    expect(await loadWeather(services, activity, [])).toBeNull();
    expect(api.requests).toEqual([]);
  });

  it('is sent once the route becomes available', async () => {
    const { services } = createScenario();
    await loadWeather(services, activity, []);

    expect(await loadWeather(services, activity, route)).not.toBeNull();
  });

  it('is shared by concurrent loads', async () => {
    const { api, services } = createScenario();

    await Promise.all([
      loadWeather(services, activity, route),
      loadWeather(services, activity, route),
    ]);

    expect(api.requests).toHaveLength(1);
  });
});

describe('the cache', () => {
  it('answers without a request after a relaunch, years later', async () => {
    const { api, services } = createScenario();
    await loadWeather(services, activity, route);
    jest.setSystemTime(START + 3650 * DAY_MS);

    const weather = await loadWeather(createTestServices(services), activity, route);

    expect(weather).toEqual({ recorded: null, typical: buildWeatherResponse() });
    expect(api.requests).toHaveLength(1);
  });

  it('answers offline', async () => {
    const { services } = createScenario();
    await loadWeather(services, activity, route);
    services.connectivity.setOnline(false);

    expect(await loadWeather(services, activity, route)).not.toBeNull();
  });

  it('is separate for each activity', async () => {
    const { api, services } = createScenario();
    await loadWeather(services, activity, route);
    api.response = buildWeatherResponse({ tempC: -4 });

    const weather = await loadWeather(services, buildActivity({ id: 'activity-2' }), route);

    expect(weather?.typical?.tempC).toBe(-4);
  });

  it('opens a version 1 record', async () => {
    const { services } = createScenario('failing');
    await services.keyValueStore.setItem(
      'weather/activity-1',
      '{"version":1,"value":{"fetchedAt":1,"typical":{"tempC":8,"condition":"snow","windKph":6,"attribution":"A"}}}',
    );

    expect((await loadWeather(services, activity, route))?.typical?.condition).toBe('snow');
  });

  it('is empty after clearWeather, even with a request pending', async () => {
    const { services } = createScenario();

    await Promise.all([loadWeather(services, activity, route), clearWeather(services)]);

    expect(await services.keyValueStore.getAllKeys()).toEqual([]);
  });
});

describe('a failure', () => {
  it.each(['failing', 'unreachable', 'captivePortal'] as const)(
    'gives no weather when the server is %s',
    async (mode) => {
      const { services } = createScenario(mode);

      expect(await loadWeather(services, activity, route)).toBeNull();
    },
  );

  it('gives no weather for a response that fails validation', async () => {
    const { api, services } = createScenario();
    api.response = buildWeatherResponse({ windKph: -1 });

    expect(await loadWeather(services, activity, route)).toBeNull();
  });

  it('gives no weather once a stalled request times out', async () => {
    const { services } = createScenario('stalled');

    const load = loadWeather(services, activity, route);
    await jest.advanceTimersByTimeAsync(WEATHER_TIMEOUT_MS);

    expect(await load).toBeNull();
  });

  it('is not retried within a day, even after a relaunch', async () => {
    const { api, services } = createScenario('failing');
    await loadWeather(services, activity, route);
    jest.advanceTimersByTime(DAY_MS - MINUTE_MS);

    await loadWeather(createTestServices(services), activity, route);

    expect(api.requests).toHaveLength(1);
  });

  it('is retried after a day', async () => {
    const { api, services } = createScenario('failing');
    await loadWeather(services, activity, route);
    api.mode = 'available';
    jest.advanceTimersByTime(DAY_MS);

    expect(await loadWeather(services, activity, route)).not.toBeNull();
  });

  it('of the retry starts another day without requests', async () => {
    const { api, services } = createScenario('failing');
    await loadWeather(services, activity, route);
    jest.advanceTimersByTime(DAY_MS);

    await loadWeather(services, activity, route);
    await loadWeather(services, activity, route);

    expect(api.requests).toHaveLength(2);
  });

  it('is retried after the clock is set back by more than a day', async () => {
    const { api, services } = createScenario('failing');
    await loadWeather(services, activity, route);
    jest.setSystemTime(START - 365 * DAY_MS);

    await loadWeather(services, activity, route);

    expect(api.requests).toHaveLength(2);
  });
});

describe('offline', () => {
  it('gives no weather and sends nothing', async () => {
    const { api, services } = createScenario();
    services.connectivity.setOnline(false);

    expect(await loadWeather(services, activity, route)).toBeNull();
    expect(api.requests).toEqual([]);
  });

  it('does not count as the request of that day', async () => {
    const { services } = createScenario();
    services.connectivity.setOnline(false);
    await loadWeather(services, activity, route);
    services.connectivity.setOnline(true);

    expect(await loadWeather(services, activity, route)).not.toBeNull();
  });
});

describe('recorded weather', () => {
  const recordedWeather = { tempC: 0, condition: null };

  it('is returned for a workout without a route', async () => {
    const { services } = createScenario();

    const weather = await loadWeather(services, buildActivity({ recordedWeather }), []);

    expect(weather).toEqual({ recorded: recordedWeather, typical: null });
  });

  it('is returned when the request fails', async () => {
    const { services } = createScenario('failing');

    const weather = await loadWeather(services, buildActivity({ recordedWeather }), route);

    expect(weather).toEqual({ recorded: recordedWeather, typical: null });
  });

  it('is ignored when it has no value', async () => {
    const { services } = createScenario();
    const indoorActivity = buildActivity({ recordedWeather: { tempC: null, condition: null } });

    expect(await loadWeather(services, indoorActivity, [])).toBeNull();
  });
});
