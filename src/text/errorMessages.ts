import {type ApiErrorCode, NetworkError, type NetworkErrorCode} from '../api/errors';
import {getErrorCode} from '../api/getErrorCode';
import type {DeviceErrorCode} from '../services/DeviceError';

/** The user-facing text of an error. */
export interface ErrorMessage {
  title: string;
  detail: string;
  /** True when the remedy is in the system's settings. */
  needsSettings?: boolean;
}

const FALLBACK_MESSAGE: ErrorMessage = {
  title: 'Something went wrong',
  detail: 'Nothing was lost. Please try again.',
};

/** Replaces the detail of a failed write while the only copy of an edit is in memory. */
export const UNSTORED_EDITS_DETAIL =
  "Your latest edits aren't stored, and will be lost if Safelight closes. Free up some space, then come back.";

const DEVICE_MESSAGES: Record<DeviceErrorCode, ErrorMessage> = {
  unsupported_image: {
    title: 'Unsupported image',
    detail: "This phone can't read the file as a photo. Try another one.",
  },
  photo_too_large: {
    title: 'This photo is too large',
    detail: 'Safelight opens photos up to 250 megapixels and 100 MB.',
  },
  storage_full: {
    title: 'Your storage is full',
    detail: 'Free up some space, then try again. Your saved prints are safe.',
  },
  file_missing: {
    title: 'The photo file is missing',
    detail: "It's no longer on this phone. You can delete the print.",
  },
  project_unreadable: {
    title: "This print can't be opened",
    detail: 'Its saved edits are unreadable. You can delete the print.',
  },
  library_permission_denied: {
    title: "Safelight can't open your photos",
    detail: 'Allow photo access in Settings, then try again.',
    needsSettings: true,
  },
  gallery_permission_denied: {
    title: "Safelight can't add to your gallery",
    detail: 'Allow photo access in Settings, then try again.',
    needsSettings: true,
  },
  capture_failed: {
    title: "That photo wasn't taken",
    detail: 'Please press the shutter again.',
  },
  billing_unavailable: {
    title: 'The store is unavailable',
    detail: "Check that you're signed in to your app store and that purchases are allowed.",
  },
  purchase_failed: {
    title: "The purchase didn't go through",
    detail: 'Please try again. If you were charged, Restore purchases adds your credits.',
  },
};

export function isDeviceFailure(errorCode: string): boolean {
  return errorCode in DEVICE_MESSAGES || errorCode === 'unexpected';
}

const NETWORK_MESSAGES: Record<NetworkErrorCode, ErrorMessage> = {
  offline: {title: "You're offline", detail: 'Reconnect and try again. The free tools still work.'},
  unreachable: {
    title: "Can't reach the server",
    detail: "You're online, but our server isn't answering. Try again soon.",
  },
  timeout: {title: 'That took too long', detail: 'Check your connection and try again.'},
};

const API_MESSAGES: Partial<Record<ApiErrorCode, ErrorMessage>> = {
  insufficient_credits: {title: 'Not enough credits', detail: 'Buy a pack to continue.'},
  rate_limited: {title: 'Too many requests', detail: 'Wait a little, then try again.'},
  invalid_image: {title: "This photo couldn't be sent", detail: 'No credits were spent.'},
  image_too_large: {title: 'This photo is too large to send', detail: 'No credits were spent.'},
  invalid_receipt: {
    title: "We couldn't verify this purchase",
    detail: 'If you were charged, try again later or ask your app store for a refund.',
  },
  store_unavailable: {title: "Your app store isn't answering", detail: 'Try again soon.'},
  invalid_email: {title: 'Email address not valid', detail: 'It should look like you@example.com.'},
  mail_unavailable: {
    title: "We couldn't send the email",
    detail: 'Check the address, or try again soon.',
  },
  invalid_code: {title: 'Code not valid', detail: 'Use the latest email, or send a new code.'},
  too_many_attempts: {
    title: 'Too many attempts',
    detail: 'That code no longer works. Send a new one.',
  },
  invalid_token: {
    title: "You've been signed out",
    detail: 'Sign in again in Me to reach your credits.',
  },
};

export function getAccountDeletionMessage(error: unknown): ErrorMessage {
  const message = getErrorMessage(error);
  // After any other network error, the request may have reached the server.
  return error instanceof NetworkError && error.code === 'offline'
    ? {...message, detail: "Your account wasn't deleted. Reconnect and try again."}
    : message;
}

const MESSAGE_BY_CODE: Partial<Record<string, ErrorMessage>> = {
  ...DEVICE_MESSAGES,
  ...NETWORK_MESSAGES,
  ...API_MESSAGES,
};

/** `errorCode` is a result of `getErrorCode`, which may have been stored. */
export function getMessageForCode(errorCode: string): ErrorMessage {
  return MESSAGE_BY_CODE[errorCode] ?? FALLBACK_MESSAGE;
}

export function getErrorMessage(error: unknown): ErrorMessage {
  return getMessageForCode(getErrorCode(error));
}
