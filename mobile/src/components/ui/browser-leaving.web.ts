import type { NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';

/** Has the browser ask before the page is reloaded or closed. */
export function useUnloadPrompt(asks: boolean): void {
  useEffect(() => {
    if (!asks) return;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [asks]);
}

/** The browser's back button, which arrives as a reset, has moved through history before it can be refused. */
export function restoreAddress(refused: NavigationAction): void {
  if (refused.type === 'RESET') window.history.forward();
}
