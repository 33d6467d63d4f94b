import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { Button, IconButton } from './button';
import { Column } from './column';
import { MarkedPhoto, type Photo } from './marked-photo';
import { darkPalette } from './palettes';
import { OnDark } from './theme';
import { size, space } from './tokens';
import { fitInside, keepInFrame, MAX_ZOOM, moveZoom, NO_ZOOM, type Position } from './zoom';

const CENTRE: Position = { x: 0, y: 0 };
const BUTTON_STEP = 2;
const KEY_STEP = 60;
const ARROW_KEYS: Record<string, Position> = {
  ArrowLeft: { x: KEY_STEP, y: 0 },
  ArrowRight: { x: -KEY_STEP, y: 0 },
  ArrowUp: { x: 0, y: KEY_STEP },
  ArrowDown: { x: 0, y: -KEY_STEP },
};

/** The point between the fingers, and how far apart they are: 0 for one finger. */
interface Grip extends Position {
  spread: number;
}

/** The photo on the whole screen. Pinch and drag, or use the buttons and the arrow keys. */
export function PhotoViewer({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [zoom, setZoom] = useState(NO_ZOOM);
  const lastGrip = useRef<Grip | null>(null);

  const controlsHeight = size.mainButton + 2 * space.md + insets.bottom;
  const frame = { width: window.width, height: window.height - controlsHeight };
  const shown = fitInside(photo, frame);

  function move(from: Position, to: Position, factor: number): void {
    setZoom((current) => keepInFrame(moveZoom(current, from, to, factor), shown, frame));
  }

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const [first, second = first] = nativeEvent.touches;
    if (!first || !second) return;
    const grip = {
      x: (first.pageX + second.pageX - frame.width) / 2,
      y: (first.pageY + second.pageY - frame.height) / 2,
      spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
    };
    const last = lastGrip.current;
    if (last) move(last, grip, last.spread && grip.spread ? grip.spread / last.spread : 1);
    lastGrip.current = grip;
  }

  // A finger that lands or lifts moves the grip without moving the photo.
  function regrip(): void {
    lastGrip.current = null;
  }

  function onKeyDown({ key }: KeyboardEvent): void {
    const step = ARROW_KEYS[key];
    if (step) move(CENTRE, step, 1);
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={photo.label} onRequestClose={onClose}>
      <StatusBar style="light" />
      <OnDark>
        <View style={styles.viewer} {...{ onKeyDown }}>
          <View
            style={styles.frame}
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderStart={regrip}
            onResponderEnd={regrip}
            onResponderMove={follow}
          >
            <View style={{ transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }] }}>
              <MarkedPhoto photo={photo} shown={shown} zoom={zoom.scale} />
            </View>
          </View>
          <Column style={[styles.controls, { paddingBottom: space.md + insets.bottom }]}>
            <Button label={t('common.close')} onPress={onClose} style={styles.close} />
            <IconButton
              icon="minus"
              label={t('common.zoomOut')}
              disabled={zoom.scale === 1}
              onPress={() => move(CENTRE, CENTRE, 1 / BUTTON_STEP)}
            />
            <IconButton
              icon="plus"
              label={t('common.zoomIn')}
              disabled={zoom.scale === MAX_ZOOM}
              onPress={() => move(CENTRE, CENTRE, BUTTON_STEP)}
            />
          </Column>
        </View>
      </OnDark>
    </Modal>
  );
}

// Without this a browser takes the pinch for itself. Phones ignore it.
const ownGestures = { touchAction: 'none' };

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkPalette.ground },
  frame: { flex: 1, overflow: 'hidden', alignItems: 'center', justifyContent: 'center', ...ownGestures },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.md },
  close: { flex: 1 },
});
