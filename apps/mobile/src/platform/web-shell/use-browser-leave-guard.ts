import { useEffectEvent, useLayoutEffect } from 'react';
import type { BrowserLeaveGuard } from './types';

let onPopState: ((event: PopStateEvent) => void) | undefined;

// Listeners run in the order in which they were added, and this one must come before the router's.
window.addEventListener('popstate', (event) => onPopState?.(event));

function askBeforeUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** Guards the ways out that the navigator cannot hold back: closing, reloading and the browser's back button. */
export function useBrowserLeaveGuard({ hasUnsavedWork, isInFront, onBack }: BrowserLeaveGuard): void {
  const holdBack = useEffectEvent((event: PopStateEvent, entry: { url: URL; state: unknown }) => {
    if (!isInFront() || location.pathname === entry.url.pathname) return;
    // The browser has already moved. The router must not hear of it, and the entry is put back.
    event.stopImmediatePropagation();
    history.pushState(entry.state, '', entry.url);
    onBack();
  });

  useLayoutEffect(() => {
    if (!hasUnsavedWork) return undefined;
    const entry = { url: new URL(location.href), state: history.state };
    onPopState = (event) => holdBack(event, entry);
    window.addEventListener('beforeunload', askBeforeUnload);
    return () => {
      onPopState = undefined;
      window.removeEventListener('beforeunload', askBeforeUnload);
    };
  }, [hasUnsavedWork]);
}
