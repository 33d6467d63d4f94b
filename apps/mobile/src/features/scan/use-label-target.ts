import { useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import type { Scan } from '@/core';
import { useHistory } from '@/services';

export interface LabelTarget {
  /** The scan that the next label belongs to. */
  scan: Scan | undefined;
  clear: () => void;
  /** Call before opening Review text, so that coming back unsaved finds the same target. */
  keepDuringReview: () => void;
}

/**
 * Follows the `labelFor` parameter. It is dropped once the label is saved or the user goes elsewhere,
 * since a link that lingered would put the next pack's ingredients under this pack's barcode.
 */
export function useLabelTarget(): LabelTarget {
  const navigation = useNavigation<{ setParams(params: { labelFor: undefined }): void }>();
  const isFocused = useIsFocused();
  const { labelFor } = useLocalSearchParams<{ labelFor?: string }>();
  const scan = useHistory(({ scans }) => (labelFor ? scans.find(({ id }) => id === labelFor) : undefined));
  const versionInReview = useRef<string | null>(null);
  const clear = useCallback(() => navigation.setParams({ labelFor: undefined }), [navigation]);

  const version = scan?.updatedAt;
  useEffect(() => {
    if (isFocused) versionInReview.current = null;
    else if (version && version !== versionInReview.current) clear();
  }, [isFocused, version, clear]);

  const keepDuringReview = useCallback(() => {
    versionInReview.current = version ?? null;
  }, [version]);

  return useMemo(() => ({ scan, clear, keepDuringReview }), [scan, clear, keepDuringReview]);
}
