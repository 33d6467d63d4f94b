import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { HistoryState, Services, Settings } from '@/core';

/** Provided once the app has started. Screens reach every use case through it. */
export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('A screen was shown before the app had started.');
  return services;
}

export function useSettings<Value>(select: (settings: Settings & { saved: boolean }) => Value): Value {
  return useStore(useServices().settings.store, select);
}

export function useHistory<Value>(select: (history: HistoryState) => Value): Value {
  return useStore(useServices().history.store, select);
}
