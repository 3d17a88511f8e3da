import { createTestServices } from '@test/createTestServices';

import { fetchTypicalWeather } from './fetchTypicalWeather';

it("accepts the real server's response", async () => {
  const services = createTestServices({
    api: { baseUrl: String(process.env.TEST_API_URL), fetch: (request) => fetch(request) },
  });
  const madrid = { lat: 40.4153, lon: -3.6845 };

  const weather = await fetchTypicalWeather(services, madrid, Date.parse('2025-07-15T14:20Z'));

  expect(weather.condition).toBe('sunny');
  expect(weather.tempC).toBeGreaterThan(28);
});
