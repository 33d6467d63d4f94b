import { router, type Href } from 'expo-router';

/** A screen opened by a link or a reload has nothing behind it, so it names the screen that it belongs under. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
