import { accountRoutes } from '@sports-complex/contract';
import { useEffect, useState } from 'react';
import { callQuietly, currentToken, isSigningOut, setToken, useToken } from '@/api';
import { onReady } from '@/realtime';

async function restoreToken(): Promise<void> {
  if (currentToken() || isSigningOut()) return;
  const restored = await callQuietly(accountRoutes.restoreSession);
  if (restored?.token) setToken(restored.token);
}

/**
 * Safari clears a site's storage after a week without a visit, but not a cookie that the server set.
 * True once it is known whether anyone is signed in.
 */
export function useSessionCookie(isDeviceLoaded: boolean): boolean {
  const [hasAsked, setHasAsked] = useState(false);
  useEffect(() => {
    if (isDeviceLoaded) void restoreToken().then(() => setHasAsked(true));
  }, [isDeviceLoaded]);
  useEffect(() => onReady(() => void callQuietly(accountRoutes.keepSession)), []);
  return useToken() !== null || hasAsked;
}
