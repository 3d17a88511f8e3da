import type { ShareSheet } from '@/platform/shareSheet/ShareSheet';

import { Emitter } from './Emitter';

export type SharedItem = { kind: 'link'; url: string } | { kind: 'image'; fileUri: string };

export class FakeShareSheet implements ShareSheet {
  readonly sharedLinks: string[] = [];
  readonly sharedImageUris: string[] = [];
  readonly sharedItems = new Emitter<SharedItem>();

  async shareLink(url: string): Promise<void> {
    this.sharedLinks.push(url);
    this.sharedItems.emit({ kind: 'link', url });
  }

  async shareImage(fileUri: string): Promise<void> {
    this.sharedImageUris.push(fileUri);
    this.sharedItems.emit({ kind: 'image', fileUri });
  }
}
