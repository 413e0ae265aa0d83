export type DeviceErrorCode =
  | 'unsupported_image'
  | 'photo_too_large'
  | 'storage_full'
  | 'file_missing'
  | 'project_unreadable'
  | 'library_permission_denied'
  | 'gallery_permission_denied'
  | 'capture_failed'
  | 'billing_unavailable'
  | 'purchase_failed';

/** An on-device failure whose `code` has a user-facing message. */
export class DeviceError extends Error {
  readonly code: DeviceErrorCode;

  constructor(code: DeviceErrorCode, message: string) {
    super(message);
    this.name = 'DeviceError';
    this.code = code;
  }
}
