import { useLayoutEffect, useState } from 'react';
import type { SettingsService, Startup } from '@/core';
import { setInterfaceLanguage } from '@/i18n';

export type OpenServices = () => Promise<Startup>;

async function followLanguage({ store }: SettingsService): Promise<void> {
  store.subscribe((settings, before) => {
    if (settings.uiLanguage !== before.uiLanguage) void setInterfaceLanguage(settings.uiLanguage);
  });
  await setInterfaceLanguage(store.getState().uiLanguage);
}

async function openInLanguage(open: OpenServices): Promise<Startup> {
  const startup = await open();
  await followLanguage(startup.settings);
  return startup;
}

/** Null until the app has started. A failure is thrown to the error boundary. */
export function useStartup(open: OpenServices): Startup | null {
  const [startup, setStartup] = useState<Startup | null>(null);
  const [failure, setFailure] = useState<unknown>(null);

  // Before the first paint, since the database opens on another thread.
  useLayoutEffect(() => {
    async function follow(opening: Promise<Startup>): Promise<void> {
      const next = await opening;
      setStartup(next);
      if (next.status === 'otherTab') await follow(next.whenFree);
    }
    follow(openInLanguage(open)).catch(setFailure);
  }, [open]);

  if (failure) throw failure;
  return startup;
}
