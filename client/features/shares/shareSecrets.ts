import type { Services } from '@/platform/Services';

const SECRET_NAMES = ['ownerSecret', 'keyB64'] as const;
type SecretName = (typeof SECRET_NAMES)[number];

function buildSecretKey(shareId: string, name: SecretName): string {
  return `share.${shareId}.${name}`;
}

export async function saveShareSecrets(
  { secrets }: Services,
  shareId: string,
  values: Record<SecretName, string>,
): Promise<void> {
  for (const name of SECRET_NAMES)
    await secrets.setSecret(buildSecretKey(shareId, name), values[name]);
}

/** Null when the secret store has lost the value, as after a transfer to another phone. */
export function loadShareSecret(
  { secrets }: Services,
  shareId: string,
  name: SecretName,
): Promise<string | null> {
  return secrets.getSecret(buildSecretKey(shareId, name));
}

export async function deleteShareSecrets({ secrets }: Services, shareId: string): Promise<void> {
  for (const name of SECRET_NAMES) await secrets.deleteSecret(buildSecretKey(shareId, name));
}
