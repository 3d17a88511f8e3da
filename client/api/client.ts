import createClient from 'openapi-fetch';

import { defineSingleton } from '@/platform/Services';

import type { paths } from './schema';

export const getApiClient = defineSingleton(({ api }) =>
  createClient<paths>({ baseUrl: api.baseUrl, fetch: (request) => api.fetch(request) }),
);
