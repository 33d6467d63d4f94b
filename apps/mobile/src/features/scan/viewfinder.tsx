import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, type Ref, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState, ScrollView, StyleSheet, View } from 'react-native';
import type { CameraRead } from '@/core';
import { useTranslation } from '@/i18n';
import { Camera, type CameraHandle, useCameraPermission } from '@/platform/camera';
import { Column, IconButton, Notice, size, space, Text, useAfterPaint, useLargeText, useTheme } from '@/ui';
import { AimingFrame, type FrameShape } from './aiming-frame';
import { CameraUnavailable } from './camera-unavailable';

interface ViewfinderProps {
  cameraRef: Ref<CameraHandle>;
  shape: FrameShape;
  hint: string;
  /** What has just gone wrong, if anything. */
  problem: string | null;
  banners?: ReactNode;
  onRead?: (read: CameraRead) => void;
  onLiveChange: (isLive: boolean) => void;
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The live picture, or the reason that there is none. The camera is held only while the user can see it. */
export function Viewfinder({ banners, problem, ...picture }: ViewfinderProps): ReactElement {
  const permission = useCameraPermission();
  const notices = (
    <Column style={styles.notices}>
      {banners}
      {problem && <Notice urgent title={problem} />}
    </Column>
  );

  if (permission.status === 'checking') return notices;
  if (permission.status !== 'granted') {
    return (
      <Explanation notices={notices}>
        <CameraUnavailable cause={permission.status} onRetry={permission.request} />
      </Explanation>
    );
  }
  return (
    <WhileSeen otherwise={notices}>
      <LivePicture {...picture} notices={notices} />
    </WhileSeen>
  );
}

function WhileSeen({ otherwise, children }: { otherwise: ReactNode; children: ReactNode }): ReactNode {
  // Closing the camera takes a moment, so it waits until the next screen has been drawn.
  const isFocused = useIsFocused();
  const wasFocused = useAfterPaint(isFocused);
  // iOS is also "inactive" under a permission question or Control Centre, which should not restart the camera.
  const isAppVisible = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  return (isFocused || wasFocused) && isAppVisible ? children : otherwise;
}

function Explanation({ notices, children }: { notices: ReactNode; children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
      {notices}
      <Column style={styles.grow}>{children}</Column>
    </ScrollView>
  );
}

type LivePictureProps = Omit<ViewfinderProps, 'banners' | 'problem'> & { notices: ReactNode };

function LivePicture({ cameraRef, shape, hint, notices, onRead, onLiveChange }: LivePictureProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [camera, setCamera] = useState<'starting' | 'failed' | { hasTorch: boolean }>('starting');
  // Large text would cover the picture, and the mode switch says much the same as the hint.
  const showsHint = !useLargeText();
  const [isTorchOn, setTorchOn] = useState(false);

  const isLive = typeof camera === 'object';
  useEffect(() => {
    onLiveChange(isLive);
    return () => onLiveChange(false);
  }, [isLive, onLiveChange]);

  if (camera === 'failed') {
    return (
      <Explanation notices={notices}>
        <CameraUnavailable cause="failed" onRetry={() => setCamera('starting')} />
      </Explanation>
    );
  }

  return (
    <View style={styles.fill} testID={isLive ? 'camera-live' : undefined}>
      <Camera
        ref={cameraRef}
        torch={isTorchOn}
        onRead={onRead}
        onReady={setCamera}
        onFailure={() => setCamera('failed')}
      />
      {notices}
      <Column style={styles.fill}>
        <AimingFrame shape={shape} />
      </Column>
      <Column style={styles.foot}>
        <View style={styles.side}>
          {isLive && camera.hasTorch && (
            <IconButton
              icon="torch"
              label={t('scan.torch')}
              checked={isTorchOn}
              onPress={() => setTorchOn(!isTorchOn)}
              color={isTorchOn ? theme.ground : theme.ink}
              style={{ backgroundColor: isTorchOn ? theme.ink : theme.scrim }}
            />
          )}
        </View>
        {showsHint && (
          <Text variant="label" style={[styles.hint, { backgroundColor: theme.scrim }]}>
            {hint}
          </Text>
        )}
        <View style={styles.side} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  notices: { zIndex: 1, gap: space.sm, paddingTop: space.md },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    marginVertical: space.md,
  },
  side: { flexGrow: 1, flexShrink: 0, alignItems: 'flex-start' },
  hint: {
    flexShrink: 1,
    textAlign: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: size.radius,
    overflow: 'hidden',
  },
});
