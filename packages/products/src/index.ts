export { BackendProductSource } from './backend-source';
export type { Fetch } from './bounded-get';
export * from './evidence';
export * from './gtin';
export * from './local-source';
export * from './read-gate';
export * from './record';
export * from './record-schema';
export * from './source';
