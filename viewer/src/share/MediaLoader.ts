import type { ManifestMedia, ObjectReference } from '@core/manifest/schema';

export const MAX_CONCURRENT_REQUESTS = 3;

/** In descending order of urgency. */
const PRIORITIES = ['visible', 'upcoming', 'background'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** The image of a clip is its poster frame. */
export type ResourceKind = 'image' | 'video';

export type ResourceState =
  | { status: 'loading'; fraction: number }
  | { status: 'loaded'; url: string }
  | { status: 'failed' };

interface Subscription {
  priority: Priority;
  onChange: () => void;
}

interface Resource {
  mimeType: string;
  references: ObjectReference[];
  /** The decrypted objects so far. The browser may keep a Blob on disk, unlike an ArrayBuffer. */
  parts: Blob[];
  isFetching: boolean;
  state: ResourceState;
  subscriptions: Set<Subscription>;
}

function createResource(media: ManifestMedia, kind: ResourceKind): Resource {
  const image = media.mediaType === 'photo' ? media : media.poster;
  const imageReferences = image === null ? [] : [image];
  const references = kind === 'video' ? [media, ...media.parts] : imageReferences;
  return {
    mimeType: kind === 'video' ? 'video/mp4' : 'image/jpeg',
    references,
    parts: [],
    isFetching: false,
    state: references.length > 0 ? { status: 'loading', fraction: 0 } : { status: 'failed' },
    subscriptions: new Set(),
  };
}

/**
 * Downloads the photos and clips that have a subscriber, most urgent first. A clip takes one
 * request at a time, so a photo can overtake it, and it stops when its last subscriber leaves.
 */
export class MediaLoader {
  private readonly resources: Map<string, Record<ResourceKind, Resource>>;
  private requestCount = 0;

  constructor(
    media: readonly ManifestMedia[],
    private readonly fetchObject: (reference: ObjectReference) => Promise<ArrayBuffer>,
    private readonly onError: (error: unknown) => void,
  ) {
    this.resources = new Map(
      media.map((item) => [
        item.objectId,
        { image: createResource(item, 'image'), video: createResource(item, 'video') },
      ]),
    );
  }

  getState(mediaId: string, kind: ResourceKind): ResourceState {
    return this.getResource(mediaId, kind).state;
  }

  /** Returns the function that unsubscribes. */
  subscribe(mediaId: string, kind: ResourceKind, subscription: Subscription): () => void {
    const { subscriptions } = this.getResource(mediaId, kind);
    subscriptions.add(subscription);
    // The subscriptions of one render are all registered before any of them takes a request.
    queueMicrotask(() => this.startRequests());
    return () => subscriptions.delete(subscription);
  }

  /** Resumes a failed download at the object that failed. */
  retry(mediaId: string, kind: ResourceKind): void {
    const resource = this.getResource(mediaId, kind);
    if (resource.state.status !== 'failed' || resource.references.length === 0) return;
    this.setState(resource, this.createProgressState(resource));
    this.startRequests();
  }

  /** Releases the decrypted media and starts no further request. */
  dispose(): void {
    for (const resource of this.listResources()) {
      if (resource.state.status === 'loaded') URL.revokeObjectURL(resource.state.url);
      resource.subscriptions.clear();
    }
  }

  private getResource(mediaId: string, kind: ResourceKind): Resource {
    const resource = this.resources.get(mediaId)?.[kind];
    if (resource === undefined) throw new Error(`mediaId=${mediaId} is not in the manifest`);
    return resource;
  }

  private listResources(): Resource[] {
    return [...this.resources.values()].flatMap(({ image, video }) => [image, video]);
  }

  private startRequests(): void {
    const waitingResources = this.listResources().filter(
      ({ state, isFetching }) => state.status === 'loading' && !isFetching,
    );
    for (const priority of PRIORITIES) {
      for (const resource of waitingResources) {
        if (this.requestCount === MAX_CONCURRENT_REQUESTS) return;
        const isRequested = [...resource.subscriptions].some((item) => item.priority === priority);
        if (isRequested && !resource.isFetching) void this.fetchNextPart(resource);
      }
    }
  }

  private async fetchNextPart(resource: Resource): Promise<void> {
    resource.isFetching = true;
    this.requestCount++;
    try {
      const bytes = await this.fetchObject(resource.references[resource.parts.length]);
      resource.parts.push(new Blob([bytes]));
      this.setState(resource, this.createProgressState(resource));
    } catch (error) {
      this.setState(resource, { status: 'failed' });
      this.onError(error);
    }
    resource.isFetching = false;
    this.requestCount--;
    this.startRequests();
  }

  private createProgressState({ parts, references, mimeType }: Resource): ResourceState {
    const fraction = parts.length / references.length;
    if (fraction < 1) return { status: 'loading', fraction };
    return { status: 'loaded', url: URL.createObjectURL(new Blob(parts, { type: mimeType })) };
  }

  private setState(resource: Resource, state: ResourceState): void {
    resource.state = state;
    for (const { onChange } of [...resource.subscriptions]) onChange();
  }
}
