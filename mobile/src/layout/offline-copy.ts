import { Asset } from 'expo-asset';
import { Platform } from 'react-native';

/** Lets the web build reopen offline. Browsers offer service workers only over HTTPS and on localhost. */
export async function keepOfflineCopy(assets: (number | string)[]): Promise<void> {
  if (__DEV__ || Platform.OS !== 'web' || !('serviceWorker' in navigator)) return;
  await navigator.serviceWorker.register('/service-worker.js');
  const { active } = await navigator.serviceWorker.ready;
  active?.postMessage(assets.map((asset) => Asset.fromModule(asset).uri));
}
