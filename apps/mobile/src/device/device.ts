import type { AppStore } from './app-store';
import type { BankSignIn } from './bank-sign-in';
import type { CardReader } from './card-reader';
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
  /** Null in a build that has no billing key. */
  appStore: AppStore | null;
  bankSignIn: BankSignIn;
  cardReader: CardReader;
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
