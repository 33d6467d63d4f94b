import { useStore } from 'zustand';
import type { DraftState } from '@/core';
import { useServices } from '@/services';

export function useDraft<Value>(select: (draft: DraftState) => Value): Value {
  return useStore(useServices().draft.store, select);
}
