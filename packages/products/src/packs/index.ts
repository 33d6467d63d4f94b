export { encodeLine } from './block';
export { createPackLibrary } from './library';
export * from './manifest';
export { encodeShard, findInShard, rangeHolding, type CompressedBlock } from './shard';
export * from './types';
