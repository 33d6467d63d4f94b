import { describe, expect, it } from 'vitest';
import { darkPalette, lightPalette } from './palettes';

/** As WCAG 2 defines it. */
function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(first: string, second: string): number {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter! + 0.05) / (darker! + 0.05);
}

describe.each([lightPalette, darkPalette])('the $scheme palette', (palette) => {
  it.each(['ground', 'raised'] as const)('keeps text and outlines legible on the %s', (ground) => {
    for (const tone of ['ink', 'quiet', 'link', 'danger'] as const) {
      expect(contrast(palette[tone], palette[ground]), tone).toBeGreaterThanOrEqual(4.5);
    }
    expect(contrast(palette.outline, palette[ground])).toBeGreaterThanOrEqual(3);
  });

  it('keeps verdicts and highlights legible in glare', () => {
    for (const { text, ground } of [...Object.values(palette.verdict), ...Object.values(palette.highlight)]) {
      expect(contrast(text, ground), ground).toBeGreaterThanOrEqual(6);
    }
  });
});
