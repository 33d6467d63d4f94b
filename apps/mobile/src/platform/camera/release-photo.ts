import { File, Paths } from 'expo-file-system';

/** Deletes the full-size copy that the camera or the picker left in the app's cache. It may hold location data. */
export function releasePhoto(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
