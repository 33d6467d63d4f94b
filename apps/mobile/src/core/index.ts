export * from './scan';
export type * from './services';
