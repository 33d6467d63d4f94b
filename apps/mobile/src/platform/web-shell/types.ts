export interface OfflineReadiness {
  /**
   * `paused`: the download failed and will be tried again.
   * `unsupported`: this browser keeps no offline copy, as on plain HTTP or in some private windows.
   */
  state: 'ready' | 'preparing' | 'paused' | 'unsupported';
  /** From 0 to 1. */
  progress: number;
}

export interface BrowserLeaveGuard {
  hasUnsavedWork: boolean;
  /** False while another screen lies on top. Going back from that one loses nothing. */
  isInFront(): boolean;
  /** Called in place of the browser's back button. */
  onBack(): void;
}
