import { useNavigation } from 'expo-router';
import { type RefObject, useRef, useState } from 'react';
import { useTranslation } from '@/i18n';
import { type CameraHandle, pickPhoto, releasePhoto } from '@/platform/camera';

export interface PhotoCapture {
  take: () => void;
  choose: () => void;
  isBusy: boolean;
  problem: string | null;
  isCameraLive: boolean;
  setCameraLive: (isLive: boolean) => void;
}

/** Gets one photo at a time from the camera or the library, and hands its address to `onPhoto`. */
export function usePhotoCapture(onPhoto: (uri: string) => void): [RefObject<CameraHandle | null>, PhotoCapture] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const camera = useRef<CameraHandle>(null);
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');
  const [isCameraLive, setCameraLive] = useState(false);

  async function deliver(photo: Promise<string | null>): Promise<void> {
    try {
      const uri = await photo;
      setState('idle');
      if (!uri) return;
      // The user may have left meanwhile, or a second tap may have brought a second photo.
      if (navigation.isFocused()) onPhoto(uri);
      else releasePhoto(uri);
    } catch {
      setState(navigation.isFocused() ? 'failed' : 'idle');
    }
  }

  function take(): void {
    if (state === 'busy' || !camera.current) return;
    setState('busy');
    void deliver(camera.current.takePhoto());
  }

  const choose = (): void => void deliver(pickPhoto());
  const problem = state === 'failed' ? t('scan.photoFailed') : null;
  return [camera, { take, choose, isBusy: state === 'busy', problem, isCameraLive, setCameraLive }];
}
