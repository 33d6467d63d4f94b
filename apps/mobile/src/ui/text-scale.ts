import { Platform, useWindowDimensions, type TextStyle } from 'react-native';
import { typeScale, type TextVariant } from './tokens';

const BROWSER_DEFAULT_FONT_SIZE = 16;
const LARGE_TEXT_SCALE = 1.4;

/** Phones scale text by themselves. Browsers scale only relative units, so their setting is applied here. */
const browserScale =
  Platform.OS === 'web'
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_FONT_SIZE
    : 1;

export function typeStyle(variant: TextVariant): TextStyle & { fontSize: number } {
  const { maxScale, ...style } = typeScale[variant];
  const scale = Math.min(browserScale, maxScale);
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}

/** True when text is so large that things set side by side should stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale * browserScale >= LARGE_TEXT_SCALE;
}
