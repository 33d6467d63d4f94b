import type { Engine } from '@gluten/engine';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import type { Startup } from '@/core';
import { openSettings } from '@/core/settings/settings';
import { startServices } from '@/core/start-services';

import { connectToDatabase } from './database';
import { createDevice } from './device';
import { claimStorage, waitForStorage } from './storage-access';

/** Wires the platform to the use cases. Call it once. */
export async function openServices(): Promise<Startup> {
  const device = createDevice();
  const [settings, claimed] = await Promise.all([
    openSettings({ storage: AsyncStorage, deviceLanguages, now: device.now }),
    claimStorage(),
  ]);
  const loadEngine = async (): Promise<Engine> => (await import('@/core/bundled-engine')).engine;
  const wiring = { device, settings, connectToDatabase, loadEngine };
  if (claimed) return startServices(wiring);

  const whenFree = waitForStorage().then(async () => {
    // The other tab may have changed the mode.
    await settings.reload();
    return startServices(wiring);
  });
  return { status: 'otherTab', settings, whenFree };
}

function deviceLanguages(): string[] {
  return [...new Set(getLocales().flatMap((locale) => locale.languageCode ?? []))];
}
