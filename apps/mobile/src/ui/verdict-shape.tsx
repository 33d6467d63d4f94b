import type { Verdict } from '@gluten/engine';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from './theme';

/** Each verdict has its own outline, so it can be told in greyscale. The clear one is empty: it promises nothing. */
const SHAPES: Record<Verdict, { outline: string; sign: string | null }> = {
  contains: { outline: 'M15.5 3.5h17l12 12v17l-12 12h-17l-12-12v-17z', sign: 'M16.5 16.5l15 15M31.5 16.5l-15 15' },
  caution: { outline: 'M24 5 45 42H3z', sign: 'M24 19v10M24 35.5v.01' },
  noGluten: { outline: 'M4.5 24a19.5 19.5 0 1 0 39 0a19.5 19.5 0 1 0-39 0', sign: null },
  unknown: { outline: 'M6 6h36v36H6z', sign: 'M18.5 19a5.5 5.5 0 1 1 8.6 4.5c-2 1.4-3.1 2.2-3.1 4.5M24 34.5v.01' },
};

interface VerdictShapeProps {
  verdict: Verdict;
  size?: number;
  /** Drawn on the verdict's own colour, as in the banner. */
  onBanner?: boolean;
}

/** Decoration only: always set the verdict's words beside it. */
export function VerdictShape({ verdict, size = 32, onBanner = false }: VerdictShapeProps): ReactElement {
  const theme = useTheme();
  const { text, ground } = theme.verdict[verdict];
  const { outline, sign } = SHAPES[verdict];
  const isAlarm = verdict === 'contains' || verdict === 'caution';
  const [fill, ink] = onBanner && isAlarm ? [text, ground] : [ground, text];
  // Amber on white and red on black are too alike in lightness to do without a rim.
  const alarmRim = onBanner ? fill : theme.highlight[verdict === 'contains' ? 'gluten' : 'caution'].text;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" style={{ flexShrink: 0 }} aria-hidden>
      <Path
        d={outline}
        fill={fill}
        stroke={isAlarm ? alarmRim : ink}
        strokeWidth={isAlarm && onBanner ? 5 : 3.5}
        strokeLinejoin="round"
      />
      {sign && <Path d={sign} fill="none" stroke={ink} strokeWidth={isAlarm ? 4.5 : 3.5} strokeLinecap="round" />}
    </Svg>
  );
}
