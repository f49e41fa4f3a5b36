export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Text is written as UTF-8. */
  contents: string | Uint8Array<ArrayBuffer>;
}
