import { useEffect } from 'react';
import { create } from 'zustand';
import { requestPermission, watchPermission } from './permission';
import type { CameraPermissionStatus } from './types';

interface CameraPermission {
  status: CameraPermissionStatus | 'checking';
  /** Shows the system's question. It settles once that is answered, and never rejects. */
  request(): Promise<void>;
}

const usePermission = create<CameraPermission>((set) => ({
  status: 'checking',
  request: async () => set({ status: await requestPermission() }),
}));

let isWatching = false;

export function useCameraPermission(): CameraPermission {
  useEffect(() => {
    if (isWatching) return;
    isWatching = true;
    watchPermission((status) => usePermission.setState({ status }));
  }, []);
  return usePermission();
}
