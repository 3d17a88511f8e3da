import type { Services } from '@/platform/Services';
import { buildShareLink } from '@core/share/link';

import type { ActiveShare } from './share';
import { loadShareSecret } from './shareSecrets';

export class ShareKeyMissingError extends Error {
  override name = 'ShareKeyMissingError';
}

/** Opens the system share sheet. The link is the only form in which the key leaves the app. */
export async function sendShareLink(services: Services, share: ActiveShare): Promise<void> {
  const keyB64 = await loadShareSecret(services, share.id, 'keyB64');
  if (keyB64 === null)
    throw new ShareKeyMissingError(`no keyB64 is stored for shareId=${share.id}`);
  await services.shareSheet.shareLink(buildShareLink(share.url, keyB64));
}
