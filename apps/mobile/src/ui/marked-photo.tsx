import type { Box, Point, Quad, Size } from '@gluten/ocr';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Polygon } from 'react-native-svg';
import { lightPalette } from './palettes';

export interface PhotoMarking {
  quad: Quad;
  severity: 'gluten' | 'caution';
}

/** `width` and `height` are those of the coordinates that the marks use. */
export interface Photo extends Size {
  uri: string;
  /** What a screen reader says. */
  label: string;
  marks: readonly PhotoMarking[];
  /** What lies outside it is dimmed. */
  crop?: Box | null;
}

/** A pack can be any colour, so the marks keep theirs in both themes and have a rim to stand on. */
const MARK_COLORS = { gluten: { line: '#E0190F', rim: '#FFFFFF' }, caution: { line: '#FFC53D', rim: '#14181C' } };
const LINE_WIDTH = 2.5;

export function fitInside(photo: Size, frame: Size): Size {
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

function outline({ x, y, width, height }: Box, scale: number): string {
  return `M${x * scale} ${y * scale}h${width * scale}v${height * scale}h${-width * scale}z`;
}

/** The photo drawn at `shown` size, with a box round each match: solid for gluten, dashed for caution. */
export function MarkedPhoto({ photo, shown }: { photo: Photo; shown: Size }): ReactElement {
  const scale = shown.width / photo.width;
  const toShown = ([x, y]: Point): string => `${x * scale},${y * scale}`;

  return (
    <View style={[shown, styles.untouchable]}>
      <Image
        source={{ uri: photo.uri }}
        accessibilityLabel={photo.label}
        accessible
        resizeMode="stretch"
        style={shown}
      />
      <Svg width={shown.width} height={shown.height} style={StyleSheet.absoluteFill} aria-hidden>
        {photo.crop && (
          <Path
            d={outline({ x: 0, y: 0, ...shown }, 1) + outline(photo.crop, scale)}
            fillRule="evenodd"
            fill={lightPalette.scrim}
          />
        )}
        {photo.marks.map(({ quad, severity }, index) => {
          const points = quad.map(toShown).join(' ');
          const { line, rim } = MARK_COLORS[severity];
          return (
            <G key={index} testID={`photo-mark-${severity}`} fill="none" strokeLinejoin="round">
              <Polygon points={points} stroke={rim} strokeWidth={LINE_WIDTH + 1.5} />
              <Polygon
                points={points}
                stroke={line}
                strokeWidth={LINE_WIDTH}
                strokeDasharray={severity === 'caution' ? '6 3' : undefined}
              />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
