import type { BrowserLeaveGuard, OfflineReadiness } from './types';

const INSTALLED: OfflineReadiness = { state: 'ready', progress: 1 };

/** A phone app is installed whole, so there is nothing to fetch. */
export function startWebShell(): void {}

export function useOfflineReadiness(): OfflineReadiness {
  return INSTALLED;
}

/** On a phone, every way out of a screen goes through the navigator. */
export function useBrowserLeaveGuard(_guard: BrowserLeaveGuard): void {}
