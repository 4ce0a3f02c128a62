/** A desktop browser that stands in for the phone's web view. */
export interface EngineBrowser {
  canReadFiles: boolean;
  /** Replaces the current page. */
  loadPage(url: string, onCrash: () => void): Promise<void>;
  close(): Promise<void>;
}
