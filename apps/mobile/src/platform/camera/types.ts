import type { Ref } from 'react';
import type { CameraRead } from '@/core';

/** `blocked` is a refusal that only the system's or the browser's settings can undo. */
export type CameraPermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CameraHandle {
  /** Gives the address of a full-resolution photo. Rejects when the camera delivers none. */
  takePhoto(): Promise<string>;
}

/** The camera is held for as long as the view is mounted. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  torch: boolean;
  /** Barcodes are reported only while this is set. */
  onRead: ((read: CameraRead) => void) | undefined;
  onReady(features: { hasTorch: boolean }): void;
  /** There is no camera, another app holds it, or it stopped. */
  onFailure(): void;
}
