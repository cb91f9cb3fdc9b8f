export interface PickedFile {
  name: string;
  /** In bytes. It is known before the file is read, so that a huge one can be refused at once. */
  size: number;
  read: () => Promise<Uint8Array>;
  /** Removes the app's own copy, if it made one. A statement must not linger unencrypted. */
  release?: () => void;
}

export interface FilePicker {
  /** Null if the owner cancels. */
  pick: () => Promise<PickedFile | null>;
}
