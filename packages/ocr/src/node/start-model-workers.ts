import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import nodeEndpoint from 'comlink/dist/umd/node-adapter';
import type { Models } from '../pipeline/models';
import { MODEL_WORKER_FILE } from '../runtime/model-files';
import { startModelPool } from '../runtime/model-pool';

export interface ModelWorkers {
  models: Promise<Models>;
  stop(): Promise<void>;
}

export function startModelWorkers(folder: string, cores = availableParallelism()): ModelWorkers {
  const workers: Worker[] = [];
  const models = startModelPool(cores, (onFailure) => {
    const worker = new Worker(join(folder, MODEL_WORKER_FILE), { workerData: folder });
    workers.push(worker.on('error', onFailure));
    return nodeEndpoint(worker);
  });
  return { models, stop: async () => void (await Promise.all(workers.map((worker) => worker.terminate()))) };
}
