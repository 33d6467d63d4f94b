// expo-sqlite's web worker replies with each blob as a view of SQLite's memory. The next row overwrites it, and posting
// it copies all of that memory. metro.config.js gives the worker this module, whose blobs are copies.
import { Factory as createApi } from '../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-api';

export * from '../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-constants';

/** @param {unknown} wasmModule */
export function Factory(wasmModule) {
  const api = createApi(wasmModule);
  const viewBlob = api.column_blob;
  api.column_blob = (statement, column) => viewBlob(statement, column).slice();
  return api;
}
