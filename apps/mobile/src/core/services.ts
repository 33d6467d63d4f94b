import type { Analysis, Engine, Match, Mode, Span, Verdict } from '@gluten/engine';
import type { Box, PhotoDoubt, PhotoErrorCode, PhotoMark, ReadingProgress, TextRecogniser } from '@gluten/ocr';
import type { StoreApi } from 'zustand/vanilla';

import type { LabelPhoto, Scan, ScanDoubt } from './scan';

/** Every change is published through one of these. In React: `useStore(services.history.store, selector)`. */
export type Store<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** Functions here use no `this`, and none rejects unless it says so: failures are values. */
export interface Services {
  settings: SettingsService;
  connection: Store<{ status: ConnectionStatus }>;
  barcodes: BarcodeService;
  draft: DraftService;
  history: HistoryService;
  backup: BackupService;
  packs: PackService;
  haptics: HapticsService;
  /** For the menu check, and for the dictionary's version and languages. Rejects if its script cannot be fetched. */
  loadEngine(): Promise<Engine>;
  textRecogniser: TextRecogniser;
}

/** What `openServices()` gives. Settings work in every case, so each screen can be in the user's language. */
export type Startup = { settings: SettingsService } & (
  | { status: 'ready'; services: Services }
  /** `whenFree` settles by itself once the other tab has closed. */
  | { status: 'otherTab'; whenFree: Promise<Startup> }
  /** The database is left untouched. These services give verdicts, and every scan has `saved: false`. */
  | { status: 'storageUnavailable'; cause: 'cannotOpen' | 'newerRelease'; services: Services }
);

export interface Settings {
  mode: Mode;
  /** ISO 639-1, or null to follow the device. */
  uiLanguage: string | null;
  /** The dining card's language tag, or null for the interface's language. */
  cardLanguage: string | null;
  onboarded: boolean;
  haptics: boolean;
}

export interface SettingsService {
  /** `saved` is false when the last change could not be written. It still applies until the app closes. */
  store: Store<Settings & { saved: boolean }>;
  update(changes: Partial<Settings>): Promise<void>;
  /** ISO 639-1, most preferred first. */
  deviceLanguages(): string[];
}

/** `noServer` means that this build has no catalogue address, whatever the network does. */
export type ConnectionStatus = 'online' | 'offline' | 'noServer';

export interface HapticsService {
  /** Call once for a new result. Both obey the setting. */
  verdict(verdict: Verdict): void;
  selection(): void;
}

/** `unavailable`: the dictionary could not be loaded, which takes a first visit that lost its network. */
export type ScanOutcome = { status: 'done'; scan: Scan } | { status: 'unavailable' };

export type BarcodeOutcome = ScanOutcome | { status: 'invalid' } | { status: 'cancelled' };

export interface CameraRead {
  /** expo-camera's `type` and `data`, unchanged. */
  type: string;
  data: string;
}

export interface CameraSession {
  /** Pass every read. True once two equal reads make a product code that was not accepted in the last 10 s. */
  accept(read: CameraRead): boolean;
}

export interface BarcodeService {
  startCameraSession(): CameraSession;
  /** Looks the code up, in 6 s at most, and saves the scan. A string is what the user typed. */
  check(code: CameraRead | string, signal?: AbortSignal): Promise<BarcodeOutcome>;
  /** Asks the catalogue again, for "Try again" after it gave no answer. */
  lookUpAgain(scanId: string): Promise<void>;
  /** Gives the scan to show next, which is a new one when the user's own label was of another product. */
  answerShopCode(scanId: string, isThisProduct: boolean): Promise<Scan | null>;
}

export interface DraftState {
  /** The scan that saving will change: a barcode result, a retake or an edit. */
  target: Pick<Scan, 'id' | 'barcode' | 'productName'> | null;
  photos: LabelPhoto[];
  /** Set while a photo is read. `earlyAlarm` is a gluten word found so far. */
  reading: (Omit<ReadingProgress, 'partial'> & { uri: string; earlyAlarm: Match | null }) | null;
  /** Why the last photo was not added. */
  photoProblem: Exclude<PhotoErrorCode, 'cancelled'> | 'tooManyPhotos' | null;
  /** Empty beside photos means "No text found". */
  text: string;
  /** The user has typed, so ask before leaving or cropping. A new photo's text is added below theirs. */
  edited: boolean;
  /** The user's choice on the chip. Null means detected: show `analysis.language`. */
  language: string | null;
  /** Why the photos may not show the whole list. */
  photoDoubts: PhotoDoubt[];
  confirmedComplete: boolean;
  /** Always of `text`. Null until the dictionary has loaded. */
  analysis: Analysis<ScanDoubt> | null;
}

export interface DraftService {
  store: Store<DraftState>;
  /** Starts an empty draft. With a scan's id, saving replaces that scan's text and photos, and keeps its barcode. */
  start(scanId?: string): void;
  /** Starts from a scan's text and photos. False when there is no such scan. */
  edit(scanId: string): Promise<boolean>;
  /** Reads the photo, given at full size, and joins its text to the draft. */
  addPhoto(uri: string): Promise<void>;
  cancelReading(): void;
  /** These two rebuild the text from the photos, in place of any edits. */
  removePhoto(photoId: string): void;
  setCrop(photoId: string, crop: Box | null): void;
  setText(text: string): void;
  /** Choosing Chinese, Japanese or Korean reads the photos again, unless the text was edited. */
  setLanguage(language: string | null): void;
  setConfirmedComplete(confirmed: boolean): void;
  /** Waits for a photo that is being read. The draft stays as it is until the next `start` or `edit`. */
  save(): Promise<ScanOutcome>;
}

export interface HistoryState {
  /** Newest first. While `checking`, it holds only the scans whose verdict is up to date, and grows. */
  scans: Scan[];
  /** All scans, checked or not. */
  total: number;
  /** `unavailable`: the dictionary could not be loaded. `history.recheck` tries again. */
  status: 'checking' | 'ready' | 'unavailable';
  /** How many deleted scans `undoRemove` would bring back. Show the undo bar while it is above 0. */
  undoable: number;
  /** `limit`: old scans are about to be pruned. `backup`: there is much to lose. Offer a backup with both. */
  notice: 'limit' | 'backup' | null;
}

export interface HistoryFilter {
  query?: string;
  verdict?: Verdict | null;
  starredOnly?: boolean;
}

export interface ScanDetails {
  productName: string;
  userNotes: string;
  starred: boolean;
}

export interface HistoryService {
  /** Result selects its scan from here: missing while `checking` means wait, and missing when `ready` means gone. */
  store: Store<HistoryState>;
  /** Pure, and quick enough for every keystroke. */
  filter(scans: readonly Scan[], filter: HistoryFilter): Scan[];
  recheck(): void;
  loadPhotos(scanId: string): Promise<LabelPhoto[]>;
  /** Where each span of `text` is printed on the photos. */
  locate(photos: readonly LabelPhoto[], text: string, spans: readonly Span[]): Promise<PhotoMark[][]>;
  /** Call when Result opens. It refreshes a record that is over 30 days old, in the background. */
  refresh(scanId: string): Promise<void>;
  /** Call when the user leaves Result, so that `worsenedFrom` shows until then. */
  markSeen(scanId: string): Promise<void>;

  // Each of the following gives false when the change could not be written.
  update(scanId: string, changes: Partial<ScanDetails>): Promise<boolean>;
  /** Removes the record's allergen and trace warnings, for a user who has checked the pack. Ask first. */
  removeWarnings(scanId: string): Promise<boolean>;
  retrySave(scanId: string): Promise<boolean>;
  remove(scanId: string): Promise<boolean>;
  /** Brings back every scan of the present run of deletes. */
  undoRemove(): Promise<boolean>;
  clear(options: { savedProducts: boolean }): Promise<boolean>;
  /** Pruning starts only after the `limit` notice has been dismissed. */
  dismissNotice(): Promise<boolean>;
}

export type ExportOutcome = 'done' | 'failed';

export type RestoreProblem = 'notABackup' | 'damaged' | 'tooLarge' | 'newerFormat' | 'notSaved';

export type RestoreOutcome =
  | { status: 'restored'; added: number; updated: number; unchanged: number }
  | { status: 'refused'; cause: RestoreProblem }
  | { status: 'cancelled' };

export type CsvColumn = 'date' | 'name' | 'brand' | 'barcode' | 'verdict' | 'reason' | 'ingredients' | 'notes';

/** The export's words, in the user's language. */
export interface CsvWording {
  headings: Record<CsvColumn, string>;
  verdict(scan: Scan): string;
  reason(scan: Scan): string;
}

/** From 0 to 1. */
export type OnProgress = (fraction: number) => void;

export interface BackupService {
  /** Hands one file, with photos, to the share sheet or downloads it. */
  create(onProgress?: OnProgress): Promise<ExportOutcome>;
  /** Opens the file picker, so call it straight from a tap. Merges, or changes nothing. */
  restore(onProgress?: OnProgress): Promise<RestoreOutcome>;
  exportCsv(wording: CsvWording): Promise<ExportOutcome>;
}

export interface PackRow {
  name: string;
  /** ISO codes, for a title in the user's language. */
  country: string | null;
  language: string | null;
  productCount: number;
  bytes: number;
  builtAt: string;
  /** `paused` is a download that can be resumed. */
  status: 'available' | 'downloading' | 'paused' | 'installed' | 'updateAvailable';
  /** A whole version is on the device and answers look-ups, whatever `status` says. */
  installed: boolean;
  /** From 0 to 1, while downloading or paused. */
  progress: number;
  problem: 'connection' | 'damaged' | 'newerFormat' | 'notSaved' | null;
}

export interface PacksState {
  /** What the server offers, and what is on the device. */
  packs: PackRow[];
  listing: 'loading' | 'ready' | 'offline' | 'unreachable' | 'noServer';
}

export interface PackService {
  store: Store<PacksState>;
  /** Call when the list opens. */
  refresh(): Promise<void>;
  /** Also resumes and updates. */
  download(name: string): Promise<void>;
  pause(name: string): void;
  remove(name: string): Promise<void>;
}
