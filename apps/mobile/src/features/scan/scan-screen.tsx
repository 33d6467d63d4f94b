import { useRouter } from 'expo-router';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';
import { SegmentedControl, space } from '@/ui';
import { BarcodeEntry } from './barcode-entry';
import { CameraScreen } from './camera-screen';
import { ConnectionBanner } from './connection-banner';
import { LabelTargetBanner } from './label-target-banner';
import { LookupProgress } from './lookup-progress';
import { PhotoControls, SHUTTER_SIZE } from './photo-controls';
import { useBarcodeLookup } from './use-barcode-lookup';
import { type LabelTarget, useLabelTarget } from './use-label-target';
import { usePhotoCapture } from './use-photo-capture';
import { Viewfinder } from './viewfinder';

type ScanMode = 'barcode' | 'photo';

export function ScanScreen(): ReactElement {
  return <Scanner target={useLabelTarget()} />;
}

/** Apart from `useLabelTarget`, which follows the focus, so that opening a result does not draw all this again. */
const Scanner = memo(function Scanner({ target }: { target: LabelTarget }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { draft, haptics, loadEngine, textRecogniser } = useServices();
  const lookup = useBarcodeLookup();
  const [chosenMode, setChosenMode] = useState<ScanMode>('barcode');
  const mode = target.scan ? 'photo' : chosenMode;

  function openReview(photoUri?: string): void {
    draft.start(target.scan?.id);
    if (photoUri) void draft.addPhoto(photoUri);
    target.keepDuringReview();
    router.push('/review');
  }
  const [cameraRef, capture] = usePhotoCapture(openReview);

  function changeMode(next: ScanMode): void {
    haptics.selection();
    lookup.cancel();
    if (next === 'barcode') target.clear();
    setChosenMode(next);
  }

  // Both load while the user aims. A failure is met again, and reported, when they are needed.
  useEffect(() => void loadEngine().catch(() => undefined), [loadEngine]);
  useEffect(() => {
    if (mode === 'photo') void textRecogniser.warmUp();
  }, [mode, textRecogniser]);

  const modes = [
    { value: 'barcode', label: t('scan.modes.barcode'), icon: 'barcode' },
    { value: 'photo', label: t('scan.modes.photo'), icon: 'camera' },
  ] as const;
  const dictionaryProblem = lookup.state === 'unavailable' ? t('common.dictionaryUnavailable.title') : null;

  const controls = (
    <>
      <SegmentedControl label={t('scan.modes.label')} options={modes} value={mode} onChange={changeMode} />
      <View style={styles.modeControls}>
        {mode === 'photo' && <PhotoControls capture={capture} onType={() => openReview()} />}
        {mode === 'barcode' && <BarcodeEntry onSubmit={lookup.checkTyped} busy={lookup.state === 'slow'} />}
      </View>
    </>
  );

  return (
    <CameraScreen inTabs title={t('scan.title')} controls={controls}>
      <Viewfinder
        cameraRef={cameraRef}
        shape={mode}
        hint={t(`scan.hints.${mode}`)}
        problem={mode === 'photo' ? capture.problem : dictionaryProblem}
        onRead={mode === 'barcode' && lookup.state !== 'slow' ? lookup.checkRead : undefined}
        onLiveChange={capture.setCameraLive}
        banners={target.scan ? <LabelTargetBanner scan={target.scan} onClear={target.clear} /> : <ConnectionBanner />}
      />
      {lookup.state === 'slow' && <LookupProgress onCancel={lookup.cancel} />}
    </CameraScreen>
  );
});

const styles = StyleSheet.create({
  // As tall in both modes, so that the picture does not jump when the user switches.
  modeControls: { minHeight: SHUTTER_SIZE, marginTop: space.xs, justifyContent: 'center' },
});
