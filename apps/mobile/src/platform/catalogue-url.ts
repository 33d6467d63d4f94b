import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** App config gives an address, an empty string for "no server", or nothing. */
export function readCatalogueUrl(): string | null {
  const configured: unknown = Constants.expoConfig?.extra?.catalogueUrl;
  if (typeof configured === 'string') return configured || null;
  return Platform.OS === 'web' ? window.location.origin : null;
}
