import { expose, type Endpoint } from 'comlink';
import type { Models } from '../pipeline/models';

export interface ModelWorker extends Models {
  load(): Promise<void>;
}

/** The worker's side of `startModelPool`. */
export function serveModels(models: Promise<Models>, endpoint?: Endpoint): void {
  const worker: ModelWorker = {
    load: async () => void (await models),
    detect: async (view) => (await models).detect(view),
    recognise: async (strip) => (await models).recognise(strip),
  };
  expose(worker, endpoint);
}
