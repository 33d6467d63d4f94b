import { Camera, type PermissionResponse } from 'expo-camera';
import { Linking } from 'react-native';
import { watchForeground } from '../foreground';
import type { CameraPermissionStatus } from './types';

function toStatus({ granted, status, canAskAgain }: PermissionResponse): CameraPermissionStatus {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Reports the permission now, and again whenever the user returns, perhaps from Settings. */
export function watchPermission(listener: (status: CameraPermissionStatus) => void): void {
  const report = async (): Promise<void> => listener(toStatus(await Camera.getCameraPermissionsAsync()));
  watchForeground(() => void report());
  void report();
}

export async function requestPermission(): Promise<CameraPermissionStatus> {
  return toStatus(await Camera.requestCameraPermissionsAsync());
}

/** Null where the app cannot open them, and has to explain the way instead. */
export const openCameraSettings: (() => Promise<void>) | null = () => Linking.openSettings();
