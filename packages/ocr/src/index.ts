export * from './photo-error';
export * from './types';
