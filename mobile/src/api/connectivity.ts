import { statusRoutes } from '@sports-complex/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { call } from './call';
import { loadDevice, serverUrl } from './device';
import { isApiError } from './errors';
import { onNetworkChange } from './network-changes';
import { reportSignOuts } from './sign-out';

const RECHECK_MS = 3000;

// Online means that the server answers, which each call reports. The device's own opinion is only a hint.
onlineManager.setEventListener(() => undefined);

export function checkServer(): void {
  if (!serverUrl('')) return;
  call(statusRoutes.health).catch((error: unknown) => {
    if (isApiError(error, 'timeout')) onlineManager.setOnline(false);
  });
}

/** Notices when the server goes away and when it is back. Returns a function that stops watching. */
export function watchConnectivity(): () => void {
  const stopListening = onNetworkChange(checkServer);
  const stopReporting = onlineManager.subscribe((online) => online && void reportSignOuts());
  void loadDevice().then(reportSignOuts);
  const timer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) checkServer();
  }, RECHECK_MS);
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopListening();
    stopReporting();
    clearInterval(timer);
    foreground.remove();
  };
}

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
