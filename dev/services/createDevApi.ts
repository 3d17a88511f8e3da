import type { ApiConnection } from '@/platform/Services';

import { simulateLatency } from '../fakes/simulateLatency';
import type { NetworkCondition } from '../scenarios/Scenario';

const SLOW_RESPONSE_DELAY_MS = 3000;

/** Connects to the real server through a simulated network condition. */
export function createDevApi(condition: NetworkCondition): ApiConnection {
  const baseUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';
  return {
    baseUrl: baseUrl.replace(/\/+$/, ''),
    async fetch(request) {
      if (condition === 'offline') throw new TypeError('Network request failed');
      if (condition === 'slow') await simulateLatency(SLOW_RESPONSE_DELAY_MS);
      if (
        condition === 'failing' &&
        (request.method === 'PUT' || request.url.includes('/weather'))
      ) {
        return new Response(null, { status: 503 });
      }
      return fetch(request);
    },
  };
}
