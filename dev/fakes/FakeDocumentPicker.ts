import type { DocumentPicker, PickedDocument } from '@/platform/documents/DocumentPicker';

export class FakeDocumentPicker implements DocumentPicker {
  /** The user's next choice; null cancels. */
  nextDocument: PickedDocument | null = null;

  async pickDocument(): Promise<PickedDocument | null> {
    return this.nextDocument;
  }
}
