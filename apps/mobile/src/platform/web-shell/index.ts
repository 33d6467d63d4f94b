import type { OfflineReadiness } from './types';

const INSTALLED: OfflineReadiness = { state: 'ready', progress: 1 };

/** A phone app is installed whole, so there is nothing to fetch. */
export function startWebShell(): void {}

export function useOfflineReadiness(): OfflineReadiness {
  return INSTALLED;
}

/** A phone app has no tab to close, and no reload. */
export function useWarningBeforeUnload(_hasUnsavedWork: boolean): void {}
