import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Icon, space, useMotion, useTheme } from '@/ui';

/** How far a finger moves sideways before that counts as a swipe, not a tap or a scroll. */
const SWIPE_SLOP = 12;
const DELETE_DISTANCE = 96;
const EXIT_DISTANCE = 600;

interface SwipeToDeleteProps {
  /** Gives false when the row is still there. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const theme = useTheme();
  const moveTo = useMotion();
  const [offset] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const start = useRef<{ x: number; y: number } | null>(null);

  function noteStart({ nativeEvent }: GestureResponderEvent): boolean {
    start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  function leftwardTravel({ nativeEvent }: GestureResponderEvent): number {
    return start.current ? start.current.x - nativeEvent.pageX : 0;
  }

  function isSwipe(event: GestureResponderEvent): boolean {
    const drift = Math.abs(event.nativeEvent.pageY - (start.current?.y ?? 0));
    return leftwardTravel(event) > Math.max(SWIPE_SLOP, 2 * drift);
  }

  function grab(): boolean {
    setSwiping(true);
    // True keeps Android's list from scrolling under the swipe.
    return true;
  }

  function springBack(): void {
    moveTo(offset, 0, () => setSwiping(false));
  }

  function release(event: GestureResponderEvent): void {
    if (leftwardTravel(event) < DELETE_DISTANCE) return springBack();
    moveTo(offset, -EXIT_DISTANCE, async () => {
      if (!(await onDelete())) springBack();
    });
  }

  return (
    <View
      style={styles.frame}
      onStartShouldSetResponderCapture={noteStart}
      onMoveShouldSetResponderCapture={isSwipe}
      onResponderGrant={grab}
      onResponderMove={(event) => offset.setValue(-Math.max(0, leftwardTravel(event)))}
      onResponderRelease={release}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={springBack}
    >
      {swiping && (
        <View style={[styles.behind, { backgroundColor: theme.ink }]}>
          <Icon name="trash" color={theme.ground} />
        </View>
      )}
      <Animated.View style={{ backgroundColor: theme.ground, transform: [{ translateX: offset }] }}>
        {children}
      </Animated.View>
      {/* Takes the click that a mouse would otherwise make on the row when the swipe ends. */}
      {swiping && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

// A browser keeps the vertical drags and leaves the sideways ones to the row. Phones ignore this.
const browserGestures = { touchAction: 'pan-y', userSelect: 'none' };

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', ...browserGestures },
  behind: { ...StyleSheet.absoluteFill, alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.xl },
});
