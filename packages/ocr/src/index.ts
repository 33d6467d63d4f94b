export { unlessAborted } from './abort';
export { cornersOf, turnsToUpright } from './geometry';
export { composeLabel, findEarlyAlarm } from './label/compose-label';
export { locateSpans } from './label/locate-spans';
export * from './photo-error';
export { checkPhotoFile, checkPhotoLength } from './photo-file';
export * from './types';
