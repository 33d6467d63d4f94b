import { useNavigation } from 'expo-router';
import { useState } from 'react';
import type { DraftService } from '@/core';
import { useServices } from '@/services';

interface Analyse {
  saving: 'idle' | 'busy' | 'unavailable';
  analyse: () => Promise<void>;
}

/** Waits for the photo that is being read, if any. False when it failed or was cancelled, so that a part is missing. */
function finishReading({ store }: DraftService): Promise<boolean> {
  const { reading, photos } = store.getState();
  if (!reading) return Promise.resolve(true);
  return new Promise((resolve) => {
    const stop = store.subscribe((state) => {
      if (state.reading) return;
      stop();
      resolve(state.photos !== photos && state.text.trim() !== '');
    });
  });
}

/** Saves the draft once all of it has been read, and hands on the scan's id. */
export function useAnalyse(onSaved: (scanId: string) => void): Analyse {
  const { draft } = useServices();
  const navigation = useNavigation();
  const [saving, setSaving] = useState<Analyse['saving']>('idle');

  async function analyse(): Promise<void> {
    setSaving('busy');
    const outcome = (await finishReading(draft)) && navigation.isFocused() ? await draft.save() : null;
    setSaving(outcome?.status === 'unavailable' ? 'unavailable' : 'idle');
    if (outcome?.status === 'done' && navigation.isFocused()) onSaved(outcome.scan.id);
  }

  return { saving, analyse };
}
