export { startServer, type RunningServer } from './http/server';
export { parseDate } from './import/dates';
export { importSources, type ImportProgress, type ImportSummary, type SkippedRow } from './import/import-sources';
export { buildPack, packsFolder } from './pack-builder';
export { createSampleCatalogue } from './sample-catalogue';
export { ProductStore } from './store';
