import type { components } from '@/api/schema';
import type { ApiConnection } from '@/platform/Services';

export type WeatherResponse = components['schemas']['TypicalWeather'];

export type FakeWeatherMode = 'available' | 'failing' | 'unreachable' | 'stalled' | 'captivePortal';

export function buildWeatherResponse(overrides: Partial<WeatherResponse> = {}): WeatherResponse {
  return {
    tempC: 12.3,
    condition: 'partlyCloudy',
    windKph: 17.2,
    attribution: 'Example climate data',
    ...overrides,
  };
}

/** An in-memory `GET /weather`. Pass it to `createTestServices` as `api`. */
export class FakeWeatherApi implements ApiConnection {
  readonly baseUrl = 'https://api.safelight.test';
  readonly requests: Request[] = [];
  mode: FakeWeatherMode = 'available';
  response = buildWeatherResponse();

  listQueries(): Record<string, string>[] {
    return this.requests.map(({ url }) => Object.fromEntries(new URL(url).searchParams));
  }

  async fetch(request: Request): Promise<Response> {
    if (new URL(request.url).pathname !== '/weather') return new Response(null, { status: 404 });
    this.requests.push(request);
    switch (this.mode) {
      case 'available':
        return new Response(JSON.stringify(this.response));
      case 'failing':
        return new Response('Service Unavailable', { status: 503 });
      case 'unreachable':
        throw new TypeError('Network request failed');
      case 'stalled':
        return new Promise(() => {});
      case 'captivePortal':
        return new Response('<!doctype html><title>Wi-Fi sign-in</title>');
    }
  }
}
