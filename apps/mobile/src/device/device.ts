import type { Clock } from './clock';
import type { Databases } from './databases';
import type { FilePicker } from './file-picker';
import type { FileSharer } from './file-sharer';
import type { PhoneLocation } from './location';
import type { Network } from './network';
import type { ScreenGuard } from './screen-guard';
import type { Notifications } from './notifications';
import type { Pictures } from './pictures';
import type { Secrets } from './secrets';

/** Everything that the app needs from the phone. An entry point hands each part in. */
export interface Device {
  clock: Clock;
  databases: Databases;
  filePicker: FilePicker;
  files: FileSharer;
  location: PhoneLocation;
  network: Network;
  screenGuard: ScreenGuard;
  notifications: Notifications;
  pictures: Pictures;
  secrets: Secrets;
}
