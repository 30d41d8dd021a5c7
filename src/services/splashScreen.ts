import { hide, preventAutoHideAsync } from 'expo-splash-screen';

export interface SplashScreen {
  /** Does nothing once it is hidden. */
  hideSplash(): void;
}

/** Call it before the first render, which would hide the splash while storage is still being read. */
export function createSplashScreen(): SplashScreen {
  void preventAutoHideAsync();
  return { hideSplash: hide };
}
