import { useLinkingURL } from 'expo-linking';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { currentToken } from '@/api';
import { onServerMessage } from '@/realtime';

/** A web origin, or a phone's `sportscomplex://`, where the path begins at once. */
const ORIGIN = /^(https?:\/\/[^/?#]+|[\w+.-]+:)[/\\]*/;
/** The last is the link with which `expo run` opens a build. */
const LEADS_NOWHERE = /^\/(visit|sign-in|sign-up|code|set-up|expo-development-client)?\/?([?#]|$)/;

/** `token` is the session that the link was opened in, which the server may yet refuse. */
let pending: { path: string; token: string | null } | null = null;

/** Keeps a link until a session is known to be good, since the guard turns it into Sign in otherwise. */
export function useKeepPendingLink(isDeviceLoaded: boolean): void {
  const url = useLinkingURL();
  useEffect(() => {
    if (!isDeviceLoaded || !url) return;
    const path = url.replace(ORIGIN, '/');
    if (!LEADS_NOWHERE.test(path)) pending = { path, token: currentToken() };
    return onServerMessage(() => {
      if (pending?.token === currentToken()) pending = null;
    });
  }, [isDeviceLoaded, url]);
}

export function openAfterSignIn(path: string): void {
  pending = { path, token: null };
}

/** Takes a visitor through sign-up, or sign-in if they prefer, and then to `path`. */
export function signUpThenOpen(path: string): void {
  openAfterSignIn(path);
  router.push('/sign-up');
}

/** Where signing in will lead, if not to Home. */
export function pendingLink(): string | undefined {
  return pending?.path;
}

export function openPendingLink(): void {
  if (!pending || pending.token === currentToken()) return;
  router.navigate(pending.path as Href);
  pending = null;
}
