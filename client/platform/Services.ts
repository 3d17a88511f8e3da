import type { Connectivity } from './connectivity/Connectivity';
import type { CacheDatabase } from './database/CacheDatabase';
import type { DocumentPicker } from './documents/DocumentPicker';
import type { FileStore } from './files/FileStore';
import type { HealthSource } from './health/HealthSource';
import type { KeyValueStore } from './KeyValueStore';
import type { PhotoLibrary } from './photos/PhotoLibrary';
import type { SecretStore } from './secrets/SecretStore';
import type { ShareSheet } from './shareSheet/ShareSheet';
import type { SystemSettings } from './systemSettings/SystemSettings';
import type { Uploader } from './upload/Uploader';

export interface ApiConnection {
  /** No trailing slash. */
  baseUrl: string;
  fetch(request: Request): Promise<Response>;
}

/** Every capability that an entry point passes to `<App>`. */
export interface Services {
  api: ApiConnection;
  cacheDatabase: CacheDatabase;
  connectivity: Connectivity;
  documentPicker: DocumentPicker;
  files: FileStore;
  health: HealthSource;
  keyValueStore: KeyValueStore;
  photos: PhotoLibrary;
  secrets: SecretStore;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  uploader: Uploader;
}

/** Returns a getter that calls `create` once for each `Services` object. */
export function defineSingleton<Instance extends object>(
  create: (services: Services) => Instance,
): (services: Services) => Instance {
  const instances = new WeakMap<Services, Instance>();
  return (services) => {
    const instance = instances.get(services) ?? create(services);
    instances.set(services, instance);
    return instance;
  };
}
