import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createNativeServices } from '@/nativeServices';

import { createBrowserServices } from './browserServices';
import { PhoneFrame } from './PhoneFrame';
import { deriveKeyInJavaScript } from './standIns/pbkdf2';
import { SnackbarView, standInSnackbar } from './standIns/Snackbar';
import { SystemDialogView } from './standIns/SystemDialog';

const services =
  Platform.OS === 'web'
    ? createBrowserServices()
    : createNativeServices(standInSnackbar, deriveKeyInJavaScript);

function DevApp(): ReactNode {
  return (
    <PhoneFrame>
      <App services={services} />
      <SnackbarView />
      <SystemDialogView />
    </PhoneFrame>
  );
}

registerRootComponent(DevApp);
