export { fold } from './history/fold';
export * from './scan';
export type * from './services';
