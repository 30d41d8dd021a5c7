import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';

export type PermissionName = 'camera' | 'microphone' | 'location';

export interface Permissions {
  /** Resolves to whether it is granted, without prompting. */
  checkPermission(name: PermissionName): Promise<boolean>;
  requestPermission(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}

type PermissionMethods = Record<'check' | 'request', () => Promise<PermissionResponse>>;

const METHODS: Record<PermissionName, PermissionMethods> = {
  camera: {
    check: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  microphone: { check: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  location: { check: getForegroundPermissionsAsync, request: requestForegroundPermissionsAsync },
};

export const permissions: Permissions = {
  checkPermission: async (name) => (await METHODS[name].check()).granted,
  requestPermission: async (name) => (await METHODS[name].request()).granted,
  openSettings: () => Linking.openSettings(),
};
