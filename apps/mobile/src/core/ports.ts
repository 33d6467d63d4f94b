import type { Size, TextRecogniser } from '@gluten/ocr';

export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. */
export interface Sql {
  /** Takes several statements, and no parameters. */
  exec(statements: string): Promise<void>;
  run(statement: string, parameters?: SqlValue[]): Promise<void>;
  all<Row>(query: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface OutgoingFile {
  write(chunk: Uint8Array): void;
  /** Opens the share sheet, or downloads the file. */
  send(): Promise<void>;
}

export interface IncomingFile {
  size: number;
  /** The range must lie inside the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export interface FileExchange {
  create(name: string, mimeType: string): OutgoingFile;
  /** Null when the user cancels. */
  pick(): Promise<IncomingFile | null>;
}

export type Haptic = 'error' | 'warning' | 'tap' | 'selection';

/** All that the use cases need from the platform, apart from the database and the settings' storage. */
export interface Device {
  now(): Date;
  newId(): string;
  sha256(bytes: Uint8Array): Promise<ArrayBuffer>;
  /** Null when this build has no catalogue. */
  catalogueUrl: string | null;
  /** Reports the present state, and then every change. */
  watchNetwork(listener: (online: boolean) => void): void;
  /** Reports each return of the app to the foreground. */
  watchForeground(listener: () => void): void;
  textRecogniser: TextRecogniser;
  /** Draws the photo again, upright and at this size, as a JPEG with no metadata. */
  reducePhoto(uri: string, size: Size): Promise<Uint8Array>;
  files: FileExchange;
  playHaptic(haptic: Haptic): void;
  /** Asks the system not to evict the app's data. */
  requestPersistentStorage(): void;
}
