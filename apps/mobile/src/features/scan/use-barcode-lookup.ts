import { useFocusEffect, useNavigation, useRouter } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import type { BarcodeOutcome, CameraRead } from '@/core';
import { useServices } from '@/services';

interface BarcodeLookup {
  state: 'idle' | 'busy' | 'unavailable';
  /** Takes every read of the camera. */
  checkRead: (read: CameraRead) => void;
  checkTyped: (digits: string) => Promise<BarcodeOutcome['status']>;
  cancel: () => void;
}

/** Looks up one barcode at a time, and opens its result. */
export function useBarcodeLookup(): BarcodeLookup {
  const router = useRouter();
  const navigation = useNavigation();
  const { barcodes } = useServices();
  // It outlives each result, so that "Scan next" does not reopen the pack that is still in view.
  const [session] = useState(barcodes.startCameraSession);
  const [state, setState] = useState<BarcodeLookup['state']>('idle');
  const running = useRef<AbortController | null>(null);

  const cancel = useCallback(() => {
    running.current?.abort();
    running.current = null;
    setState('idle');
  }, []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function check(code: CameraRead | string): Promise<BarcodeOutcome['status']> {
    if (running.current) return 'cancelled';
    const { signal } = (running.current = new AbortController());
    setState('busy');
    const outcome = await barcodes.check(code, signal);
    if (signal.aborted) return 'cancelled';

    running.current = null;
    setState(outcome.status === 'unavailable' ? 'unavailable' : 'idle');
    if (outcome.status === 'done') {
      router.push({ pathname: '/result/[id]', params: { id: outcome.scan.id, fresh: '1' } });
    }
    return outcome.status;
  }

  function checkRead(read: CameraRead): void {
    if (!running.current && navigation.isFocused() && session.accept(read)) void check(read);
  }

  return { state, checkRead, checkTyped: check, cancel };
}
