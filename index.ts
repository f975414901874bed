import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createNativeServices } from '@/nativeServices';
import { deriveKeyNatively } from '@/platform/pbkdf2';
import { nativeSnackbar } from '@/platform/snackbar';

const services = createNativeServices(nativeSnackbar, deriveKeyNatively);

registerRootComponent(() => createElement(App, { services }));
