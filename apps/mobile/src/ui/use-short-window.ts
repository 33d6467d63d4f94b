import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 640;

/** True on a small phone, or one on its side, where pictures must give way to words and buttons. */
export function useShortWindow(): boolean {
  return useWindowDimensions().height < ROOMY_HEIGHT;
}
