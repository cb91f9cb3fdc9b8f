export interface PickedFile {
  name: string;
  /** In bytes. It is known before the file is read, so that a huge one can be refused at once. */
  size: number;
  read: () => Promise<Uint8Array>;
  /** Removes the app's own copy, if it made one. A statement must not linger unencrypted. */
  release?: () => void;
}

export interface FilePicker {
  /** Null if the owner cancels. Phones know no type for OFX, QFX or QBO, so name none for those. */
  pick: (mimeType?: string) => Promise<PickedFile | null>;
}
