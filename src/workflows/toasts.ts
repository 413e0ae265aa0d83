import {onlineManager} from '@tanstack/react-query';
import {getErrorCode} from '../api/getErrorCode';
import type {Toast} from '../store/toastStore';
import {getErrorMessage, UNSTORED_EDITS_DETAIL} from '../text/errorMessages';
import type {AppContext} from './AppContext';
import {logError} from './logError';

export function showToast({services, stores}: AppContext, toast: Toast): void {
  if (toast.tone !== 'info') {
    services.haptics.playEffect(toast.tone);
  }
  stores.toasts.setState({toast});
}

export function createErrorToast(context: AppContext, error: unknown): Toast {
  const {title, detail, needsSettings} = getErrorMessage(error);
  const hasUnstoredEdits =
    getErrorCode(error) === 'storage_full' && context.stores.projects.hasUnwrittenChanges();
  const settingsAction = {
    label: 'Open settings',
    onPress: () => context.services.systemSettings.openAppSettings(),
  };
  return {
    tone: 'error',
    title,
    detail: hasUnstoredEdits ? UNSTORED_EDITS_DETAIL : detail,
    action: needsSettings ? settingsAction : undefined,
  };
}

export function showErrorToast(context: AppContext, error: unknown): void {
  logError(context, error);
  showToast(context, createErrorToast(context, error));
}

export function dismissToast({stores}: AppContext): void {
  stores.toasts.setState({toast: null});
}

export function dismissErrorToast(context: AppContext): void {
  if (context.stores.toasts.getState().toast?.tone === 'error') {
    dismissToast(context);
  }
}

export function showCancellationToast(context: AppContext): void {
  const detail = onlineManager.isOnline()
    ? 'Your photo is unchanged and your credits come back.'
    : 'Your photo is unchanged. Your credits come back when you reconnect.';
  showToast(context, {tone: 'info', title: 'Edit cancelled', detail});
}
