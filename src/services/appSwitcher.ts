import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface AppSwitcher {
  /** Keeps the app's content out of the app switcher. Returns the function that ends this. */
  hideContent(): () => void;
}

export const appSwitcher: AppSwitcher = {
  hideContent() {
    // iOS takes its snapshot after the `inactive` state, in which PrivacyCover has rendered.
    if (Platform.OS !== 'android') {
      return () => undefined;
    }
    // Android takes it before JavaScript can render, so the window gets FLAG_SECURE, which a Modal
    // copies and which also blocks screenshots. Both calls reject once the activity is gone.
    void preventScreenCaptureAsync().catch(() => undefined);
    return () => void allowScreenCaptureAsync().catch(() => undefined);
  },
};
