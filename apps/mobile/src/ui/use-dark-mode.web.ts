import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

// Chromium sends no change event to a query that was read first, and react-native-web reads its own on every render.
const query = matchMedia('(prefers-color-scheme: dark)');
const isDark = createStore(() => query.matches);
query.addEventListener('change', ({ matches }) => isDark.setState(matches));

export function useDarkMode(): boolean {
  return useStore(isDark);
}
