import type { DecodedCode } from '@gluten/products/decoder';
import { transfer, wrap } from 'comlink';
import type { Decode, Frame } from './decoder-worker';

/** A rest after a frame with no code, to spare the battery. A frame with one is followed up at once. */
const IDLE_PAUSE_MS = 60;

type Decoder = (frame: Frame) => Promise<DecodedCode | null>;

/** Kept between scans, so that "Scan next" reads at once. */
let decoder: Decoder | undefined;

function startDecoder(): Decoder {
  const worker = new Worker(new URL('./decoder-worker', window.location.href));
  const decode = wrap<Decode>(worker);
  let rejectPending: ((reason: unknown) => void) | undefined;
  const discard = (reason: unknown): void => {
    worker.terminate();
    decoder = undefined;
    rejectPending?.(reason);
  };
  worker.addEventListener('error', discard);

  return (frame) =>
    new Promise((resolve, reject) => {
      rejectPending = reject;
      decode(transfer(frame, [frame.picture])).then(resolve, discard);
    });
}

/** A VideoFrame moves to the worker as it is. A bitmap is converted here first, which takes tens of milliseconds. */
async function grabPicture(video: HTMLVideoElement): Promise<Frame['picture'] | null> {
  try {
    return new VideoFrame(video);
  } catch {
    // Some browsers lack VideoFrame, and Chromium refuses a stream's first frames.
    return createImageBitmap(video).catch(() => null);
  }
}

/** Null while the view has no size or no picture, as during a transition. */
async function grabFrame(video: HTMLVideoElement): Promise<Frame | null> {
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  if (!videoWidth || !clientWidth || !clientHeight) return null;
  const picture = await grabPicture(video);
  const scale = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  return (
    picture && {
      picture,
      size: { width: videoWidth, height: videoHeight },
      visible: { width: clientWidth / scale, height: clientHeight / scale },
    }
  );
}

function nextFrame(video: HTMLVideoElement): Promise<unknown> {
  return new Promise((resolve) => video.requestVideoFrameCallback(resolve));
}

/** Reports the code in each new frame, until the function that it returns is called. */
export function watchForBarcodes(
  video: HTMLVideoElement,
  onRead: (code: DecodedCode) => void,
  onFailure: () => void,
): () => void {
  let isWatching = true;

  async function watch(): Promise<void> {
    while (isWatching) {
      const decode = (decoder ??= startDecoder());
      await nextFrame(video);
      if (!isWatching) return;
      if (decode !== decoder) throw new Error('The barcode decoder could not be loaded.');
      const frame = await grabFrame(video);
      const code = frame && (await decode(frame));
      if (code && isWatching) onRead(code);
      else await new Promise((resolve) => setTimeout(resolve, IDLE_PAUSE_MS));
    }
  }

  watch().catch(() => isWatching && onFailure());
  return () => {
    isWatching = false;
  };
}
