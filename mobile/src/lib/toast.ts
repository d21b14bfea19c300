import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { errorMessage } from './error-message';

export type ToastKind = 'success' | 'info' | 'error';

const VISIBLE_MS: Record<ToastKind, number> = { success: 3000, info: 5000, error: 6000 };

/** A button in the toast, such as Undo. */
export type ToastAction = { label: string; onPress: () => unknown };
type Shown = { kind: ToastKind; text: string; onPress?: () => void; action?: ToastAction };

const VISIBLE_WITH_ACTION_MS = 8000;

let latest: (Shown & { until: number }) | null = null;

export function dismissToast(): void {
  latest = null;
  Toast.hide();
}

/** Draws the current toast again, for when the sheet that showed it has closed. */
export function resumeToast(): void {
  if (!latest || latest.until <= Date.now()) return;
  const { kind, text, until, onPress, action } = latest;
  Toast.show({
    type: kind,
    text1: text,
    props: { action },
    visibilityTime: until - Date.now(),
    onPress() {
      dismissToast();
      onPress?.();
    },
  });
}

function show(shown: Shown): void {
  latest = { ...shown, until: Date.now() + (shown.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS[shown.kind]) };
  resumeToast();
  // Only a browser reads out a new `alert` by itself.
  AccessibilityInfo.announceForAccessibility(shown.text);
}

export const toast = {
  success: (text: string, action?: ToastAction): void => show({ kind: 'success', text, action }),
  info: (text: string, onPress?: () => void): void => show({ kind: 'info', text, onPress }),
  error: (error: unknown): void => show({ kind: 'error', text: errorMessage(error) }),
};
