export type Unsubscribe = () => void;

export interface NetworkStatus {
  /** Calls `listener` with the current status and then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Gallery {
  /** Rejects with the DeviceError `gallery_permission_denied` or `storage_full`. */
  saveImage(jpegUri: string): Promise<void>;
}

export interface ShareSheet {
  /** Also resolves when the user dismisses the sheet. The caller may then delete the files. */
  shareImages(jpegUris: string[]): Promise<void>;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}

export interface Logger {
  /** Receives an error that no screen or retry expects, which therefore indicates a defect. */
  logError(error: unknown): void;
}
