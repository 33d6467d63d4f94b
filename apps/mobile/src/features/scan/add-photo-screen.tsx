import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';
import { CameraScreen } from './camera-screen';
import { PhotoControls } from './photo-controls';
import { usePhotoCapture } from './use-photo-capture';
import { Viewfinder } from './viewfinder';

/** The camera, opened from Review text. With `retake`, the new photo replaces all that the draft holds. */
export function AddPhotoScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { draft } = useServices();
  const isRetake = useLocalSearchParams<{ retake?: string }>().retake !== undefined;
  const continuesList = useStore(draft.store, (state) => state.photos.length > 0) && !isRetake;

  function backToReview(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/review');
  }

  const [cameraRef, capture] = usePhotoCapture((uri) => {
    if (isRetake) draft.start(draft.store.getState().target?.id);
    void draft.addPhoto(uri);
    backToReview();
  });

  const addTitle = continuesList ? t('scan.addPhoto.title') : t('review.photos.addFirst');
  return (
    <CameraScreen
      title={isRetake ? t('scan.addPhoto.retakeTitle') : addTitle}
      onBack={backToReview}
      controls={<PhotoControls capture={capture} />}
    >
      <Viewfinder
        cameraRef={cameraRef}
        shape="photo"
        hint={continuesList ? t('scan.addPhoto.hint') : t('scan.hints.photo')}
        problem={capture.problem}
        onLiveChange={capture.setCameraLive}
      />
    </CameraScreen>
  );
}
