export { unlessAborted } from './abort';
export { cornersOf, turnsToUpright } from './geometry';
export { composeLabel, findEarlyAlarm } from './label/compose-label';
export { locateSpans } from './label/locate-spans';
export { pageText } from './label/page-text';
export * from './photo-error';
export { checkPhotoFile, checkPhotoLength } from './photo-file';
export { inspectionSize, withHiddenPrint } from './pipeline/inspect-copy';
export * from './types';
