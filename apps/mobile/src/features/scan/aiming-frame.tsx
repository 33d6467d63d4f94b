import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { space, useTheme } from '@/ui';

export type FrameShape = 'barcode' | 'photo';

const BARCODE_FRAME = { width: 300, height: 180 };
const ARM = 32;
const RADIUS = 14;
const LINE = 4;
const RIM = 7;

function cornerMarks(width: number, height: number): string {
  const corners = [
    { x: RIM, y: RIM, right: 1, down: 1 },
    { x: width - RIM, y: RIM, right: -1, down: 1 },
    { x: RIM, y: height - RIM, right: 1, down: -1 },
    { x: width - RIM, y: height - RIM, right: -1, down: -1 },
  ];
  return corners
    .map(({ x, y, right, down }) => {
      return `M${x} ${y + down * ARM}V${y + down * RADIUS}Q${x} ${y} ${x + right * RADIUS} ${y}H${x + right * ARM}`;
    })
    .join('');
}

/** Corner marks with a dark rim, so that they show on a white pack too. A label's frame takes all the room it has. */
export function AimingFrame({ shape }: { shape: FrameShape }): ReactElement {
  const theme = useTheme();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const limit = shape === 'barcode' ? BARCODE_FRAME : room;
  const width = Math.min(limit.width, room.width);
  const height = Math.min(limit.height, room.height);
  const marks = cornerMarks(width, height);

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {height > 2 * (ARM + RIM) && (
        <>
          <View style={[styles.window, { width: width - 2 * RIM, height: height - 2 * RIM }]} />
          <Svg width={width} height={height} fill="none" strokeLinecap="round" style={styles.marks} aria-hidden>
            <Path d={marks} stroke={theme.ground} strokeOpacity={0.55} strokeWidth={RIM} />
            <Path d={marks} stroke={theme.ink} strokeWidth={LINE} />
          </Svg>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', marginTop: space.sm },
  // The shadow dims all of the picture that lies outside the frame.
  window: { position: 'absolute', borderRadius: RADIUS, boxShadow: '0 0 0 1500px rgba(16, 18, 20, 0.45)' },
  marks: { position: 'absolute' },
});
