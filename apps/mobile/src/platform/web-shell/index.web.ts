import { create } from 'zustand';
import { PROGRESS_CHANNEL } from './protocol';
import type { OfflineReadiness } from './types';

export { useBrowserLeaveGuard } from './use-browser-leave-guard';

const RETRY_AFTER_MS = 30_000;
const READY: OfflineReadiness = { state: 'ready', progress: 1 };

function initialReadiness(): OfflineReadiness {
  if (__DEV__ || !('serviceWorker' in navigator)) return { state: 'unsupported', progress: 0 };
  return navigator.serviceWorker.controller ? READY : { state: 'preparing', progress: 0 };
}

const useReadiness = create<OfflineReadiness>(initialReadiness);
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** An update downloads behind a version that already works offline, so it never takes readiness away. */
function report(change: Partial<OfflineReadiness>): void {
  if (useReadiness.getState().state !== 'ready') useReadiness.setState(change);
}

function pauseAndRetry(): void {
  if (useReadiness.getState().state === 'ready') return;
  report({ state: 'paused' });
  clearTimeout(retryTimer);
  retryTimer = setTimeout(register, RETRY_AFTER_MS);
}

/** Files that an earlier attempt stored are kept, so registering again resumes the download. */
async function register(): Promise<void> {
  try {
    const { installing } = await navigator.serviceWorker.register('/sw.js');
    report({ state: 'preparing' });
    installing?.addEventListener('statechange', () => {
      if (installing.state === 'redundant') pauseAndRetry();
    });
  } catch (error) {
    // The specification gives a TypeError for a network failure. Any other is a refusal that a retry would meet again.
    if (error instanceof TypeError) pauseAndRetry();
    else report({ state: 'unsupported' });
  }
}

/** Starts storing the whole app, recognition models included. Call it once the first screen is up. */
export function startWebShell(): void {
  if (useReadiness.getState().state === 'unsupported') return;

  const progressChannel = new BroadcastChannel(PROGRESS_CHANNEL);
  progressChannel.onmessage = ({ data: progress }: MessageEvent<number>) => report({ progress });
  // A worker becomes active only after it has stored every file.
  void navigator.serviceWorker.ready.then(() => report(READY));
  window.addEventListener('online', register);
  void register();
}

export function useOfflineReadiness(): OfflineReadiness {
  return useReadiness();
}
