import { useEffect } from 'react';
import { whenQuiet } from '@/api';
import { RELEASE } from '@/lib/release';
import { onReady } from '@/realtime';

/** Without the copy the app still works, as long as it is opened online. */
function keepCopy(): void {
  if (RELEASE) navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
}

async function reloadIfOutdated(): Promise<void> {
  const page = await fetch('/').then((response) => response.text());
  const served = /data-release="(\w+)"/.exec(page)?.[1];
  if (served && served !== RELEASE) location.reload();
}

// Browsers offer service workers only over HTTPS and on localhost. A new one reloads any page that doesn't answer.
navigator.serviceWorker?.addEventListener('message', ({ ports }) => ports[0]?.postMessage(RELEASE));

/** Keeps a copy that opens offline, and moves to a new release once the server has restarted with one. */
export function usePageUpkeep(): void {
  useEffect(() => onReady(() => void reloadIfOutdated().catch(() => undefined)), []);
  useEffect(() => whenQuiet(keepCopy), []);
}
