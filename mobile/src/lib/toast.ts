import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { errorMessage } from './error-message';

export type ToastKind = 'success' | 'info' | 'error';

const VISIBLE_MS: Record<ToastKind, number> = { success: 3000, info: 5000, error: 6000 };

let latest: { kind: ToastKind; text: string; until: number; onPress?: () => void } | null = null;

/** Draws the current toast again, for when the sheet that showed it has closed. */
export function resumeToast(): void {
  if (!latest || latest.until <= Date.now()) return;
  const { kind, text, until, onPress } = latest;
  Toast.show({
    type: kind,
    text1: text,
    visibilityTime: until - Date.now(),
    onPress() {
      latest = null;
      Toast.hide();
      onPress?.();
    },
  });
}

function show(kind: ToastKind, text: string, onPress?: () => void): void {
  latest = { kind, text, onPress, until: Date.now() + VISIBLE_MS[kind] };
  resumeToast();
  // Only a browser reads out a new `alert` by itself.
  AccessibilityInfo.announceForAccessibility(text);
}

export const toast = {
  success: (text: string): void => show('success', text),
  info: (text: string, onPress?: () => void): void => show('info', text, onPress),
  error: (error: unknown): void => show('error', errorMessage(error)),
};
