/** Enough for small print, and well inside what the text reader accepts. */
const STILL_WIDTH = 4032;
const PREVIEW_WIDTH = 1920;
const JPEG_QUALITY = 0.95;

// From the Image Capture specification, which TypeScript's DOM types cover only in part.
type TorchCapabilities = MediaTrackCapabilities & { torch?: boolean };
type CameraConstraints = MediaTrackConstraintSet & { torch?: boolean; focusMode?: string };

function canTakeSensorPhotos(): boolean {
  return 'ImageCapture' in globalThis;
}

export async function openBackCamera(): Promise<MediaStream> {
  // Where a still can only be a video frame, the video itself must be large.
  const width = canTakeSensorPhotos() ? PREVIEW_WIDTH : STILL_WIDTH;
  const focus: CameraConstraints = { focusMode: 'continuous' };
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width, height: (width * 3) / 4, advanced: [focus] },
  });
}

export function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export function hasTorch(stream: MediaStream): boolean {
  const capabilities: TorchCapabilities | undefined = stream.getVideoTracks()[0]?.getCapabilities?.();
  return capabilities?.torch === true;
}

export async function setTorch(stream: MediaStream, isOn: boolean): Promise<void> {
  if (!hasTorch(stream)) return;
  const light: CameraConstraints = { torch: isOn };
  // A phone may refuse when it is hot or its battery is low. The user sees that no light came on.
  await stream
    .getVideoTracks()[0]
    ?.applyConstraints({ advanced: [light] })
    .catch(() => undefined);
}

async function takeSensorPhoto(track: MediaStreamTrack): Promise<Blob> {
  const capture = new ImageCapture(track);
  const widest = (await capture.getPhotoCapabilities()).imageWidth?.max;
  return capture.takePhoto(widest ? { imageWidth: Math.min(widest, STILL_WIDTH) } : {});
}

function copyFrame(video: HTMLVideoElement): Promise<Blob> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** The sensor's own photo where the browser and the camera offer one, and otherwise the present frame. */
export function takeStill(stream: MediaStream, video: HTMLVideoElement): Promise<Blob> {
  const [track] = stream.getVideoTracks();
  if (!track || !canTakeSensorPhotos()) return copyFrame(video);
  return takeSensorPhoto(track).catch(() => copyFrame(video));
}
