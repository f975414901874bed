import { createDatabase } from '@/db/database';
import { createNativeServices } from '@/nativeServices';
import type { Services } from '@/platform/services';

import { openPreviewConnection } from './previewConnection';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserFileSystem, browserPdfPrinter, downloadCacheFile } from './standIns/browserFiles';
import { deriveKeyWithWebCrypto } from './standIns/pbkdf2';
import { standInSnackbar } from './standIns/Snackbar';
import { showSystemDialog } from './standIns/SystemDialog';
import { waitForStorage } from './storageLock';

const SECRET_KEY = 'lockSecret';

/** SQLite, AsyncStorage, AES and the locale are the real libraries. The rest are stand-ins. */
export function createBrowserServices(): Services {
  const storageReady = waitForStorage();
  const services: Services = {
    ...createNativeServices(standInSnackbar, deriveKeyWithWebCrypto),
    database: createDatabase(async () => {
      await storageReady;
      return openPreviewConnection(services, new URLSearchParams(location.search));
    }),
    fileSystem: browserFileSystem,
    pdfPrinter: browserPdfPrinter,
    DatePicker: BrowserDatePicker,
    secureStore: {
      readText: async () => localStorage.getItem(SECRET_KEY),
      writeText: async (text) => localStorage.setItem(SECRET_KEY, text),
      deleteText: async () => localStorage.removeItem(SECRET_KEY),
    },
    biometrics: {
      getSupport: async () => ({ type: 'fingerprint', isEnrolled: true }),
      authenticateUser: async ({ promptMessage }) =>
        (await showSystemDialog('Biometric prompt', promptMessage, ['Fail', 'Pass'])) === 'Pass',
    },
    sharing: {
      shareFile: async (uri) => downloadCacheFile(uri),
      async shareText(text) {
        await showSystemDialog('Share sheet', text, ['OK']);
      },
    },
    mailComposer: {
      async composeMail({ recipients, subject }) {
        await showSystemDialog('Mail composer', `To: ${recipients.join(', ')}\nSubject: ${subject}`, ['OK']);
        return 'opened';
      },
    },
    // A browser has no app switcher to protect.
    screenCapture: { setProtection: async () => undefined },
  };
  return services;
}
