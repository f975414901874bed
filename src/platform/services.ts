import type { ComponentType } from 'react';

import type { Biometrics } from './biometrics';
import type { CryptoProvider } from './cryptoProvider';
import type { DatePickerProps } from './DatePicker';
import type { DeviceLocale } from './deviceLocale';
import type { FileSystem } from './fileSystem';
import type { MailComposer } from './mailComposer';
import type { PdfPrinter } from './pdfPrinter';
import type { ScreenCapture } from './screenCapture';
import type { Sharing } from './sharing';
import type { Snackbar } from './snackbar';
import type { Database } from './sqlite';
import type { TextStore } from './textStore';

/** Every device capability that the app uses. Each entry point hands its own implementations to App. */
export interface Services {
  database: Database;
  preferences: TextStore;
  secureStore: TextStore;
  biometrics: Biometrics;
  cryptoProvider: CryptoProvider;
  fileSystem: FileSystem;
  sharing: Sharing;
  pdfPrinter: PdfPrinter;
  mailComposer: MailComposer;
  screenCapture: ScreenCapture;
  snackbar: Snackbar;
  getDeviceLocale: () => DeviceLocale;
  DatePicker: ComponentType<DatePickerProps>;
}
