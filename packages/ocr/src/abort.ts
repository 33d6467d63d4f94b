import { PhotoError, type PhotoErrorCode } from './photo-error';

/** Rejects as soon as the signal aborts, without waiting for work that cannot be interrupted. */
export function unlessAborted<Result>(
  signal: AbortSignal | undefined,
  code: PhotoErrorCode,
  work: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const abort = (): void => reject(new PhotoError(code));
    if (signal?.aborted) return abort();
    signal?.addEventListener('abort', abort);
    work()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', abort));
  });
}
