/** A temporary copy of the picked file, which the caller persists or deletes. */
export interface PickedDocument {
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
