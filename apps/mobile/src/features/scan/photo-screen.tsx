import type { ReactElement } from 'react';
import { CameraScreen } from './camera-screen';
import { PhotoControls } from './photo-controls';
import { usePhotoCapture } from './use-photo-capture';
import { Viewfinder } from './viewfinder';

interface PhotoScreenProps {
  title: string;
  hint: string;
  shutterLabel?: string;
  onPhoto: (uri: string) => void;
  onBack: () => void;
}

/** Gets one photo, from the camera or the library, for the screen underneath. */
export function PhotoScreen({ title, hint, shutterLabel, onPhoto, onBack }: PhotoScreenProps): ReactElement {
  const [cameraRef, capture] = usePhotoCapture(onPhoto);
  return (
    <CameraScreen
      title={title}
      onBack={onBack}
      controls={<PhotoControls capture={capture} shutterLabel={shutterLabel} />}
    >
      <Viewfinder
        cameraRef={cameraRef}
        shape="photo"
        hint={hint}
        problem={capture.problem}
        onLiveChange={capture.setCameraLive}
      />
    </CameraScreen>
  );
}
