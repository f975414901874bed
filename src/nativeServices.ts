import { createDatabase } from '@/db/database';
import { nativeBiometrics } from '@/platform/biometrics';
import { createCryptoProvider, type DeriveKey } from '@/platform/cryptoProvider';
import { NativeDatePicker } from '@/platform/DatePicker';
import { getDeviceLocale } from '@/platform/deviceLocale';
import { nativeFileSystem } from '@/platform/fileSystem';
import { nativeMailComposer } from '@/platform/mailComposer';
import { nativePdfPrinter } from '@/platform/pdfPrinter';
import { nativePreferences } from '@/platform/preferences';
import { nativeScreenCapture } from '@/platform/screenCapture';
import { nativeSecureStore } from '@/platform/secureStore';
import type { Services } from '@/platform/services';
import { nativeSharing } from '@/platform/sharing';
import type { Snackbar } from '@/platform/snackbar';
import { openNativeConnection } from '@/platform/sqlite';

/** `snackbar` and `deriveKey` are parameters because Expo Go lacks their native modules. */
export function createNativeServices(snackbar: Snackbar, deriveKey: DeriveKey): Services {
  return {
    database: createDatabase(openNativeConnection),
    preferences: nativePreferences,
    secureStore: nativeSecureStore,
    biometrics: nativeBiometrics,
    cryptoProvider: createCryptoProvider(deriveKey),
    fileSystem: nativeFileSystem,
    sharing: nativeSharing,
    pdfPrinter: nativePdfPrinter,
    mailComposer: nativeMailComposer,
    screenCapture: nativeScreenCapture,
    snackbar,
    getDeviceLocale,
    DatePicker: NativeDatePicker,
  };
}
