export * from './concepts';
export * from './types';
