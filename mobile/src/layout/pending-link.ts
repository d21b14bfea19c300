import { useLinkingURL } from 'expo-linking';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { currentToken } from '@/api';

/** A web origin, or a phone's `sportscomplex://`, where the path begins at once. */
const ORIGIN = /^(https?:\/\/[^/?#]+|[\w+.-]+:)[/\\]*/;
const LEADS_NOWHERE = /^\/(sign-in|sign-up|code|set-up)?\/?([?#]|$)/;

let pending: string | null = null;

/** Keeps the link that a signed-out member opens, since the guard turns it into Sign in. */
export function useKeepPendingLink(isDeviceLoaded: boolean): void {
  const url = useLinkingURL();
  useEffect(() => {
    if (!isDeviceLoaded || !url || currentToken()) return;
    const path = url.replace(ORIGIN, '/');
    if (!LEADS_NOWHERE.test(path)) pending = path;
  }, [isDeviceLoaded, url]);
}

export function openPendingLink(): void {
  if (pending) router.navigate(pending as Href);
  pending = null;
}
