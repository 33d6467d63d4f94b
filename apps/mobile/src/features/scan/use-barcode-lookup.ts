import { useFocusEffect, useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useCallback, useRef, useState } from 'react';
import type { BarcodeOutcome, CameraRead } from '@/core';
import { useServices } from '@/services';

/** Most look-ups end sooner than this, and should neither flash a spinner nor wait for one to be drawn. */
const SLOW_AFTER_MS = 200;

interface BarcodeLookup {
  state: 'idle' | 'slow' | 'unavailable';
  /** Takes every read of the camera. */
  checkRead: (read: CameraRead) => void;
  checkTyped: (digits: string) => Promise<BarcodeOutcome['status']>;
  cancel: () => void;
}

/** Looks up one barcode at a time, and opens its result. */
export function useBarcodeLookup(): BarcodeLookup {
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
    const timer = setTimeout(() => signal.aborted || setState('slow'), SLOW_AFTER_MS);
    const outcome = await barcodes.check(code, signal);
    clearTimeout(timer);
    if (signal.aborted) return 'cancelled';

    running.current = null;
    setState(outcome.status === 'unavailable' ? 'unavailable' : 'idle');
    if (outcome.status === 'done') {
      // Not `router.push`, which first draws the app's root again, and then parses an address.
      navigation.dispatch(StackActions.push('result/[id]', { id: outcome.scan.id, fresh: '1' }));
    }
    return outcome.status;
  }

  function checkRead(read: CameraRead): void {
    if (!running.current && navigation.isFocused() && session.accept(read)) void check(read);
  }

  return { state, checkRead, checkTyped: check, cancel };
}
