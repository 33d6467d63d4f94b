import { Appearance, Platform } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

const isDark = createStore(() => Appearance.getColorScheme() === 'dark');
// Chromium sends no change event to a query that was read first, and react-native-web reads its own while drawing.
const ownQuery = Platform.OS === 'web' ? matchMedia('(prefers-color-scheme: dark)') : null;

if (ownQuery) {
  ownQuery.addEventListener('change', ({ matches }) => isDark.setState(matches));
} else {
  Appearance.addChangeListener(({ colorScheme }) => isDark.setState(colorScheme === 'dark'));
}

export function useDarkMode(): boolean {
  return useStore(isDark);
}
