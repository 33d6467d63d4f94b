/** A file of the web build, as the build lists it for the service worker. */
export interface OfflineFile {
  url: string;
  revision: string;
  integrity: string | undefined;
  bytes: number;
}

/** The service worker broadcasts the share of the build that it has stored, from 0 to 1. */
export const PROGRESS_CHANNEL = 'offline-progress';
