import { transfer, wrap } from 'comlink';
import type { DecodedCode } from './decode-frame';
import type { Decode } from './decoder-worker';

/** A rest after a frame with no code, to spare the battery. A frame with one is followed up at once. */
const IDLE_PAUSE_MS = 60;

type Decoder = (frame: ImageBitmap) => Promise<DecodedCode | null>;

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
      decode(transfer(frame, [frame])).then(resolve, discard);
    });
}

/** Only what the preview shows: a code outside it belongs to some other product on the shelf. */
function grabVisibleFrame(video: HTMLVideoElement): Promise<ImageBitmap> {
  const scale = Math.max(video.clientWidth / video.videoWidth, video.clientHeight / video.videoHeight);
  const width = video.clientWidth / scale;
  const height = video.clientHeight / scale;
  return createImageBitmap(video, (video.videoWidth - width) / 2, (video.videoHeight - height) / 2, width, height);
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
      // There is no picture while the view has no size, as during a transition.
      const frame = await grabVisibleFrame(video).catch(() => null);
      if (decode !== decoder) throw new Error('The barcode decoder could not be loaded.');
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
