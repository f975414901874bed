import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface ScreenCapture {
  /** While `isEnabled`, the app switcher shows none of the app's content. */
  setProtection(isEnabled: boolean): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

export const nativeScreenCapture: ScreenCapture = {
  setProtection(isEnabled) {
    // The app switcher functions exist only on iOS. On Android, FLAG_SECURE blanks the thumbnail.
    if (Platform.OS === 'android') return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
