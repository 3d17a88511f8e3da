import { randomBytes } from 'node:crypto';

import type { ApiConnection } from '@/platform/Services';
import { MAX_OBJECT_BYTES, MAX_SHARE_BYTES, MAX_SHARE_OBJECT_COUNT } from '@core/share/limits';

import { DAY_MS } from './builders';
import { buildWeatherResponse } from './FakeWeatherApi';
import { simulateLatency } from '../dev/fakes/simulateLatency';

const ROUTES = {
  createShare: /^POST \/shares$/,
  putObject: /^PUT \/shares\/([\w-]{22})\/objects\/([\w-]{22})$/,
  putPreview: /^PUT \/shares\/([\w-]{22})\/preview$/,
  finalize: /^POST \/shares\/([\w-]{22})\/finalize$/,
  getStatus: /^GET \/shares\/([\w-]{22})$/,
  deleteShare: /^DELETE \/shares\/([\w-]{22})$/,
  getManifest: /^GET \/shares\/([\w-]{22})\/manifest$/,
  getObject: /^GET \/shares\/([\w-]{22})\/objects\/([\w-]{22})$/,
  getWeather: /^GET \/weather$/,
};
export type RouteName = keyof typeof ROUTES;

/**
 * A status answers without effect; `dropped` and `stalled` never reach the server;
 * `lostResponse` takes effect and then drops the connection.
 */
export type Fault = number | 'dropped' | 'stalled' | 'lostResponse';

export interface RecordedRequest {
  route: RouteName | undefined;
  url: string;
  headers: Record<string, string>;
  body: Buffer;
}

interface FaultRule {
  route: RouteName;
  fault: Fault;
  skipCount: number;
  repeatCount: number;
}

interface StoredShare {
  ownerSecret: string;
  expiresAt: number;
  viewCount: number;
  objects: Map<string, Buffer<ArrayBuffer>>;
  card: unknown;
  contents: { manifestObjectId: string; mediaObjectIds: string[] } | null;
}

function createEmptyResponse(status: number): Response {
  return new Response(null, { status });
}

function createJsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), { status });
}

function createStatusResponse({ viewCount, expiresAt, contents }: StoredShare): Response {
  const isFinalized = contents !== null;
  return createJsonResponse({
    viewCount,
    expiresAt: new Date(expiresAt).toISOString(),
    isFinalized,
  });
}

/** Returns the content of the only part of a multipart body. */
function extractFileField(body: Buffer): Buffer<ArrayBuffer> {
  return Buffer.from(body.subarray(body.indexOf('\r\n\r\n') + 4, body.lastIndexOf('\r\n--')));
}

function storeObject(share: StoredShare, objectId: string, bytes: Buffer<ArrayBuffer>): Response {
  if (share.contents !== null || share.objects.has(objectId)) return createEmptyResponse(409);
  const totalBytes = [...share.objects.values(), bytes].reduce(
    (sum, { length }) => sum + length,
    0,
  );
  const isShareFull = totalBytes > MAX_SHARE_BYTES || share.objects.size >= MAX_SHARE_OBJECT_COUNT;
  if (bytes.length > MAX_OBJECT_BYTES || isShareFull) return createEmptyResponse(413);
  share.objects.set(objectId, bytes);
  return createEmptyResponse(204);
}

function finalizeShare(
  share: StoredShare,
  contents: NonNullable<StoredShare['contents']>,
): Response {
  const objectIds = [contents.manifestObjectId, ...contents.mediaObjectIds];
  const isChanged =
    share.contents !== null && JSON.stringify(share.contents) !== JSON.stringify(contents);
  if (isChanged || !objectIds.every((id) => share.objects.has(id))) return createEmptyResponse(409);
  share.contents = contents;
  return createStatusResponse(share);
}

function readObject(share: StoredShare, objectId: string | undefined): Response {
  if (share.contents === null) return createEmptyResponse(410);
  const { manifestObjectId, mediaObjectIds } = share.contents;
  if (objectId === undefined) share.viewCount += 1;
  else if (![manifestObjectId, ...mediaObjectIds].includes(objectId))
    return createEmptyResponse(404);
  return new Response(share.objects.get(objectId ?? manifestObjectId));
}

function rejectWhenAborted(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    if (signal.aborted) reject(new Error('request was aborted'));
    signal.addEventListener('abort', () => reject(new Error('request was aborted')));
  });
}

/** The API in memory. `shareContract.ts` holds it to the behavior of the real server. */
export class FakeApiServer implements ApiConnection {
  readonly baseUrl = 'https://api.safelight.test';
  readonly shares = new Map<string, StoredShare>();
  readonly requests: RecordedRequest[] = [];
  isOffline = false;
  latencyMs = 0;

  private responseGate: Promise<void> = Promise.resolve();
  private faultRules: FaultRule[] = [];
  private readonly requestListeners = new Set<() => void>();

  /** Lets `skipCount` requests of `route` pass, then applies `fault` to the next `repeatCount`. */
  addFault(route: RouteName, fault: Fault, { skipCount = 0, repeatCount = Infinity } = {}): void {
    this.faultRules.push({ route, fault, skipCount, repeatCount });
  }

  clearFaults(): void {
    this.faultRules = [];
  }

  /** Holds every response until the returned function is called. */
  pauseResponses(): () => void {
    let resume = (): void => undefined;
    this.responseGate = new Promise((resolve) => {
      resume = resolve;
    });
    return resume;
  }

  listRequests(route: RouteName): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  /** Resolves once `requestCount` requests of `route` have arrived. It uses no timer. */
  waitForRequests(route: RouteName, requestCount = 1): Promise<void> {
    return new Promise((resolve) => {
      const checkCount = (): void => {
        if (this.listRequests(route).length >= requestCount) resolve();
      };
      this.requestListeners.add(checkCount);
      checkCount();
    });
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    if (this.isOffline) throw new TypeError('Network request failed');
    const requestLine = `${request.method} ${new URL(request.url).pathname}`;
    const route = (Object.keys(ROUTES) as RouteName[]).find((name) =>
      ROUTES[name].test(requestLine),
    );
    const body = Buffer.from(await request.arrayBuffer());
    const recorded = {
      route,
      url: request.url,
      headers: Object.fromEntries(request.headers),
      body,
    };
    const fault = this.takeFault(route);
    this.requests.push(recorded);
    this.requestListeners.forEach((listener) => listener());

    await this.responseGate;
    if (this.latencyMs > 0) await simulateLatency(this.latencyMs);
    if (typeof fault === 'number') return createEmptyResponse(fault);
    if (fault === 'stalled') return rejectWhenAborted(request.signal);
    if (fault === 'dropped') throw new TypeError('Network request failed');
    const response = this.handleRequest(recorded, requestLine);
    if (fault === 'lostResponse') throw new TypeError('Network request failed');
    return response;
  };

  private takeFault(route: RouteName | undefined): Fault | undefined {
    const rule = this.faultRules.find(
      (candidate) => candidate.route === route && candidate.repeatCount > 0,
    );
    if (rule === undefined) return undefined;
    if (rule.skipCount > 0) {
      rule.skipCount -= 1;
      return undefined;
    }
    rule.repeatCount -= 1;
    return rule.fault;
  }

  private createShare(): Response {
    const id = randomBytes(16).toString('base64url');
    const ownerSecret = randomBytes(32).toString('base64url');
    const expiresAt = Date.now() + 30 * DAY_MS;
    this.shares.set(id, {
      ownerSecret,
      expiresAt,
      viewCount: 0,
      objects: new Map(),
      card: null,
      contents: null,
    });
    return createJsonResponse(
      { id, ownerSecret, expiresAt: new Date(expiresAt).toISOString() },
      201,
    );
  }

  private handleRequest({ route, headers, body }: RecordedRequest, requestLine: string): Response {
    if (route === undefined) return createEmptyResponse(404);
    if (route === 'createShare') return this.createShare();
    if (route === 'getWeather') return createJsonResponse(buildWeatherResponse());

    const [, shareId, objectId] = ROUTES[route].exec(requestLine) ?? [];
    const share = this.shares.get(shareId);
    if (share === undefined || share.expiresAt <= Date.now()) return createEmptyResponse(410);
    if (route === 'getManifest' || route === 'getObject') return readObject(share, objectId);
    if (headers.authorization !== `Bearer ${share.ownerSecret}`) return createEmptyResponse(401);

    switch (route) {
      case 'putObject':
        return storeObject(share, objectId, extractFileField(body));
      case 'putPreview':
        share.card = JSON.parse(body.toString());
        return createEmptyResponse(204);
      case 'finalize':
        return finalizeShare(share, JSON.parse(body.toString()));
      case 'getStatus':
        return createStatusResponse(share);
      case 'deleteShare':
        this.shares.delete(shareId);
        return createEmptyResponse(204);
    }
  }
}
