import { transfer, wrap, type Endpoint, type Remote } from 'comlink';
import { unlessAborted } from '../abort';
import type { Models } from '../pipeline/models';
import type { ModelWorker } from './serve-models';

/** More would cost a phone's browser too much memory. */
const MAX_WORKERS = 4;

type Connection = Remote<ModelWorker>;

/**
 * Models on a worker for each core: whole strips side by side use the cores far better than threads within one do.
 * A worker that dies must call `onFailure`, since its calls would never be answered.
 */
export async function startModelPool(cores: number, startWorker: (onFailure: () => void) => Endpoint): Promise<Models> {
  const life = new AbortController();
  const connect = (): Connection => wrap(startWorker(() => life.abort()));
  const idle = Array.from({ length: Math.min(MAX_WORKERS, cores) }, connect);
  const waiting: ((worker: Connection) => void)[] = [];

  async function onIdleWorker<Result>(work: (worker: Connection) => Promise<Result>): Promise<Result> {
    const worker = idle.pop() ?? (await new Promise<Connection>((resolve) => waiting.push(resolve)));
    try {
      return await unlessAborted(life.signal, 'readerFailed', () => work(worker));
    } finally {
      const next = waiting.shift();
      if (next) next(worker);
      else idle.push(worker);
    }
  }

  await unlessAborted(life.signal, 'readerUnavailable', () => Promise.all(idle.map((worker) => worker.load())));
  return {
    detect: (view) => onIdleWorker((worker) => worker.detect(transfer(view, [view.data.buffer]))),
    recognise: (strip) => onIdleWorker((worker) => worker.recognise(transfer(strip, [strip.data.buffer]))),
  };
}
