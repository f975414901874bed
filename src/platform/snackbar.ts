// react-native-snackbar needs its native module at import, so only index.ts imports nativeSnackbar.
import { AccessibilityInfo, Platform } from 'react-native';
import { Snackbar as SnackbarModule } from 'react-native-snackbar';

/** `marginBottom` is in points from the bottom edge of the window. */
export type SnackbarMessage = {
  text: string;
  marginBottom: number;
  textColor: string;
  backgroundColor: string;
};

export interface Snackbar {
  showMessage(message: SnackbarMessage): void;
  dismissMessage(): void;
}

export const nativeSnackbar: Snackbar = {
  showMessage(message) {
    SnackbarModule.show({ ...message, duration: SnackbarModule.LENGTH_LONG, numberOfLines: 4 });
    // TalkBack announces a snackbar by itself; VoiceOver does not.
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message.text, { queue: true });
  },
  dismissMessage: () => SnackbarModule.dismiss(),
};
