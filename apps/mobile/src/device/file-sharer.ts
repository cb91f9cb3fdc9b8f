import type { Write } from '@mileage/core/export/output';

export interface SharedFile {
  /** With its extension, from which iOS tells the type. */
  name: string;
  mimeType: string;
  /** Writes the content, whole or piece by piece. If it fails, nothing is shared. */
  fill: (write: Write) => void | Promise<void>;
}

export interface FileSharer {
  /** Hands a file to the share sheet, and leaves no copy of it on the phone. */
  share: (file: SharedFile) => Promise<void>;
}
