import { z } from 'zod/mini';

import { getApiClient } from '@/api/client';
import { ApiConnectionError, ApiStatusError } from '@/api/errors';
import type { components } from '@/api/schema';
import { sendRequest } from '@/api/sendRequest';
import type { Services } from '@/platform/Services';
import { ID_PATTERN } from '@core/share/link';
import type { PreviewCard } from '@core/share/previewCard';

export const REQUEST_TIMEOUT_MS = 20_000;
/** Progress counts bytes handed to the socket, whose buffer drains slowly on a weak link. */
export const STALL_TIMEOUT_MS = 60_000;

const timestampSchema = z.pipe(z.iso.datetime({ offset: true }), z.transform(Date.parse));
const createdShareSchema = z.object({
  id: z.string().check(z.regex(ID_PATTERN)),
  ownerSecret: z.string(),
  expiresAt: timestampSchema,
});
const shareStatusSchema = z.object({ viewCount: z.int(), isFinalized: z.boolean() });

export type CreatedShare = z.infer<typeof createdShareSchema>;
export type ShareStatus = z.infer<typeof shareStatusSchema>;
export type ShareContents = components['schemas']['ShareContents'];

export interface ShareCredentials {
  id: string;
  ownerSecret: string;
}

export interface ObjectUpload {
  objectId: string;
  fileUri: string;
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

interface ApiResult {
  data?: unknown;
  response: { status: number };
}

/** Only `expectedStatus` is a success, because a captive portal answers 200 to anything. */
function assertStatus(status: number, expectedStatus: number): void {
  if (status >= 400) throw new ApiStatusError(status);
  if (status !== expectedStatus) {
    throw new ApiConnectionError(`status=${status} differs from expectedStatus=${expectedStatus}`);
  }
}

async function requestData(
  expectedStatus: number,
  signal: AbortSignal | undefined,
  send: (signal: AbortSignal) => Promise<ApiResult>,
): Promise<unknown> {
  const { data, response } = await sendRequest(
    { timeoutMs: REQUEST_TIMEOUT_MS, signal },
    (controls) => send(controls.signal),
  );
  assertStatus(response.status, expectedStatus);
  return data;
}

function parseBody<Body>(schema: z.ZodMiniType<Body>, data: unknown): Body {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw new ApiConnectionError('response body does not match its schema', { cause: result.error });
}

function buildOwnerOptions({ id, ownerSecret }: ShareCredentials) {
  return { params: { path: { id } }, headers: { Authorization: `Bearer ${ownerSecret}` } };
}

export async function postShare(services: Services, signal?: AbortSignal): Promise<CreatedShare> {
  const data = await requestData(201, signal, (requestSignal) =>
    getApiClient(services).POST('/shares', { signal: requestSignal }),
  );
  return parseBody(createdShareSchema, data);
}

export async function putObject(
  services: Services,
  credentials: ShareCredentials,
  { objectId, fileUri, signal, onProgress }: ObjectUpload,
): Promise<void> {
  const { status } = await sendRequest({ timeoutMs: STALL_TIMEOUT_MS, signal }, (controls) =>
    services.uploader.uploadFile({
      url: `${services.api.baseUrl}/shares/${credentials.id}/objects/${objectId}`,
      fileUri,
      headers: buildOwnerOptions(credentials).headers,
      signal: controls.signal,
      onProgress(sentBytes) {
        controls.restartTimeout();
        onProgress(sentBytes);
      },
    }),
  );
  assertStatus(status, 204);
}

export async function putPreview(
  services: Services,
  credentials: ShareCredentials,
  card: PreviewCard,
  signal?: AbortSignal,
): Promise<void> {
  await requestData(204, signal, (requestSignal) =>
    getApiClient(services).PUT('/shares/{id}/preview', {
      ...buildOwnerOptions(credentials),
      body: card,
      signal: requestSignal,
    }),
  );
}

export async function postFinalize(
  services: Services,
  credentials: ShareCredentials,
  contents: ShareContents,
  signal?: AbortSignal,
): Promise<ShareStatus> {
  const data = await requestData(200, signal, (requestSignal) =>
    getApiClient(services).POST('/shares/{id}/finalize', {
      ...buildOwnerOptions(credentials),
      body: contents,
      signal: requestSignal,
    }),
  );
  return parseBody(shareStatusSchema, data);
}

export async function getShareStatus(
  services: Services,
  credentials: ShareCredentials,
): Promise<ShareStatus> {
  const data = await requestData(200, undefined, (signal) =>
    getApiClient(services).GET('/shares/{id}', { ...buildOwnerOptions(credentials), signal }),
  );
  return parseBody(shareStatusSchema, data);
}

export async function deleteShare(
  services: Services,
  credentials: ShareCredentials,
): Promise<void> {
  await requestData(204, undefined, (signal) =>
    getApiClient(services).DELETE('/shares/{id}', { ...buildOwnerOptions(credentials), signal }),
  );
}
